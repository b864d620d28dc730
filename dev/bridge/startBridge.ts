import { existsSync, mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { AudioFocusChange, ProjectionTransport, TransportEvent } from '@/types/transport';
import { createEmitter } from '@/utils/createEmitter';

import { startBridgeProcess } from './bridgeProcess';

/** What the JVM's devices received. Times are epoch milliseconds, and records are by channel id. */
type BridgeRecording = {
  videoFrameTimesMs: number[];
  /** Writes of at most 20 ms each, taken after the jitter buffer. */
  audioWrites: Record<number, { timeMs: number; byteCount: number }[]>;
  /** Every volume applied to an open output, starting with the one it was opened with. */
  volumes: Record<number, number[]>;
  audioFocusRequests: string[];
  hasAudioFocus: boolean;
  decoderCount: number;
  isDecoderOpen: boolean;
  isMicrophoneOpen: boolean;
};

type BridgeResourceUsage = {
  /** After a garbage collection. */
  heapByteCount: number;
  threadCount: number;
  /** Null on a system without /proc. */
  socketCount: number | null;
};

export type Bridge = Awaited<ReturnType<typeof startBridge>>;

/**
 * Runs the Kotlin transport on a JVM, with devices that record into `outputDirectory`.
 * There is no surface at first. The microphone produces the samples 0, 1, 2 and so on.
 */
export async function startBridge({ outputDirectory }: { outputDirectory: string }) {
  mkdirSync(outputDirectory, { recursive: true });
  const events = createEmitter<TransportEvent>();
  let isSurfaceAvailable = false;

  const { call, isRunning, stop } = startBridgeProcess(outputDirectory, (event) => {
    if (event.type === 'surfaceChanged') isSurfaceAvailable = event.available;
    events.emit(event);
  });

  /** For calls without a result. A rejection is left unhandled, so that it fails the test. */
  function sendNotification(...request: Parameters<typeof call>) {
    if (isRunning()) void call(...request);
  }

  function readRecordedFile(fileName: string) {
    const file = path.join(outputDirectory, fileName);
    return existsSync(file) ? readFileSync(file) : Buffer.alloc(0);
  }

  const transport: ProjectionTransport = {
    listen: ({ credential, ...options }) => call('listen', { ...options, ...credential }),
    stopListening: () => sendNotification('stopListening'),
    connect: ({ credential, ...options }) => call('connect', { ...options, ...credential }),
    close: () => call('close'),
    send: (message) => sendNotification('send', message),
    setMediaRoutes: (routes) => sendNotification('setMediaRoutes', { routes }),
    setChannelVolume: (channelId, volume) =>
      sendNotification('setChannelVolume', { channelId, volume }),
    requestAudioFocus: (gain) => call('requestAudioFocus', { gain }),
    abandonAudioFocus: () => sendNotification('abandonAudioFocus'),
    startMicrophone: (options) => call('startMicrophone', options),
    stopMicrophone: () => sendNotification('stopMicrophone'),
    getStatistics: () => call('getStatistics'),
    isSurfaceAvailable: () => isSurfaceAvailable,
    subscribe: events.subscribe,
  };

  // Also waits until the JVM has started.
  await call('clearRecording');

  return {
    transport,
    setSurfaceAvailable: (available: boolean) => call('setSurfaceAvailable', { available }),
    setMicrophoneAvailable: (available: boolean) => call('setMicrophoneAvailable', { available }),
    injectDecoderFault: () => call('injectDecoderFault'),
    /** Acts as another app that takes or returns Android audio focus. */
    changeAudioFocus: (change: AudioFocusChange) => call('changeAudioFocus', { change }),
    /** Everything queued to decoders: each one's codec configuration, then its frames. */
    readVideo: () => readRecordedFile('video.h264'),
    readAudio: (channelId: number) => readRecordedFile(`audio-${channelId}.pcm`),
    getRecording: () => call<BridgeRecording>('getRecording'),
    clearRecording: () => call('clearRecording'),
    getResourceUsage: () => call<BridgeResourceUsage>('getResourceUsage'),
    stop,
  };
}
