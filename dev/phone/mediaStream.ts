import {
  type Codec,
  MediaAckSchema,
  MediaConfigSchema,
  MediaMessageId,
  MediaSetupSchema,
  MediaStartSchema,
  MediaStopSchema,
  SinkState,
} from '@/services/projection/proto';
import type { CancelTimeout } from '@/types/clock';
import { createTimer } from '@/utils/createTimer';

import { encodeMediaData } from './rawMessages';
import { checkRule, decodeStrictly } from './strictDecoding';
import type { ChannelContext, MediaClip, PhoneChannel, StreamRecord } from './types';

const ACK_TIMEOUT_MS = 10_000;

type UnackedPacket = { sessionId: number; dueAtMs: number; cancelAckTimeout: CancelTimeout };

export type MediaStream = PhoneChannel & {
  /** Empty until the head unit has sent `MediaConfig`. */
  getFormatIndices(): readonly number[];
  start(clip: MediaClip, formatIndex: number): void;
  stop(): void;
};

/**
 * Sends a clip to one sink on schedule and within the acknowledgement window. Packets that fell
 * behind follow in a burst, as they do on a real link.
 */
export function createMediaStream(
  { clock, send, sendRaw }: ChannelContext,
  codec: Codec,
  record: StreamRecord,
): MediaStream {
  const unackedPackets: UnackedPacket[] = [];
  let maxUnacked = 0;
  let formatIndices: readonly number[] = [];
  let playback: { clip: MediaClip; startedAtMs: number; nextIndex: number } | null = null;
  const sendTimer = createTimer(clock);

  function sendPacket(data: Uint8Array, dueAtMs: number) {
    const cancelAckTimeout = clock.startTimeout(ACK_TIMEOUT_MS, () => {
      throw new Error(`No MediaAck within ${ACK_TIMEOUT_MS} ms`);
    });
    unackedPackets.push({ sessionId: record.startCount, dueAtMs, cancelAckTimeout });
    record.sentPacketCount++;
    sendRaw(MediaMessageId.MEDIA_DATA, encodeMediaData(BigInt(Math.round(dueAtMs * 1000)), data));
  }

  function sendDuePackets() {
    sendTimer.cancel();
    while (playback && unackedPackets.length < maxUnacked) {
      const { packets, packetCount = packets.length, intervalMs } = playback.clip;
      const data = packets[playback.nextIndex % packets.length];
      if (!data || playback.nextIndex >= packetCount) return;

      const dueAtMs = playback.startedAtMs + playback.nextIndex * intervalMs;
      const remainingMs = dueAtMs - clock.getMonotonicMs();
      if (remainingMs > 0) {
        sendTimer.start(remainingMs, sendDuePackets);
        return;
      }
      playback.nextIndex++;
      sendPacket(data, dueAtMs);
    }
  }

  function acknowledgePacket(sessionId: number) {
    const packet = unackedPackets.find((candidate) => candidate.sessionId === sessionId);
    checkRule(packet, `MediaAck with sessionId=${sessionId} matches no unacknowledged packet`);
    unackedPackets.splice(unackedPackets.indexOf(packet), 1);
    packet.cancelAckTimeout();
    record.ackedPacketCount++;
    record.latencyMs = clock.getMonotonicMs() - packet.dueAtMs;
  }

  return {
    onOpen: () => send(MediaMessageId.MEDIA_SETUP, MediaSetupSchema, { codec }),
    handlers: {
      [MediaMessageId.MEDIA_CONFIG](payload) {
        const config = decodeStrictly(MediaConfigSchema, payload);
        checkRule(
          config.state === SinkState.READY && config.maxUnacked > 0 && config.formatIndices.length,
          'MediaConfig is not ready, or has no window or no format',
        );
        ({ maxUnacked, formatIndices } = config);
      },
      [MediaMessageId.MEDIA_ACK](payload) {
        const { sessionId, ackCount } = decodeStrictly(MediaAckSchema, payload);
        for (let index = 0; index < ackCount; index++) acknowledgePacket(sessionId);
        sendDuePackets();
      },
    },
    getFormatIndices: () => formatIndices,
    start(clip, formatIndex) {
      record.isStarted = true;
      const sessionId = ++record.startCount;
      send(MediaMessageId.MEDIA_START, MediaStartSchema, { sessionId, formatIndex });
      if (clip.codecConfig) sendRaw(MediaMessageId.CODEC_CONFIG, clip.codecConfig);
      playback = { clip, startedAtMs: clock.getMonotonicMs(), nextIndex: 0 };
      sendDuePackets();
    },
    stop() {
      if (!playback) return;
      playback = null;
      record.isStarted = false;
      sendTimer.cancel();
      send(MediaMessageId.MEDIA_STOP, MediaStopSchema, {});
    },
  };
}
