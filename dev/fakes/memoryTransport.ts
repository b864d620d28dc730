import { decodeMessage, encodeMessage } from '@/services/projection/messageCodec';
import { MediaAckSchema, MediaMessageId, MediaStartSchema } from '@/services/projection/proto';
import type { CancelTimeout, Clock } from '@/types/clock';
import type {
  AudioFocusGain,
  CloseReason,
  ConnectOptions,
  ListenOptions,
  MediaRoute,
  OutboundMessage,
  ProjectionTransport,
  TransportEvent,
  TransportMessage,
} from '@/types/transport';
import { createEmitter } from '@/utils/createEmitter';

import { type PhoneSession, startPhoneSession } from '../phone/phoneSession';
import { DEFAULT_PHONE_BEHAVIOR, type MediaClip, type PhoneBehavior } from '../phone/types';

const EPHEMERAL_PORT = 49_152;
const DEFAULT_PHONE_ADDRESS = '192.168.49.20';
/** One key frame per `MediaStart`, which is what a phone sends for a static screen. */
const STATIC_VIDEO_CLIP: MediaClip = { packets: [Uint8Array.of(0, 0, 0, 1, 0x65)], intervalMs: 0 };

type MemoryTransportBehavior = PhoneBehavior & {
  /** From `connected` to `secured` or `handshakeFailure`. */
  handshakeDurationMs: number;
  /** Ends the handshake with this reason, for example `certificateRejected` or `versionRefused`. */
  handshakeFailure: CloseReason | null;
  listenErrorCode: 'ERR_INVALID_CREDENTIAL' | 'ERR_LISTEN_FAILED' | null;
  /** Whether the phone's head unit server accepts `connect`. */
  isServerRunning: boolean;
  isMicrophoneAvailable: boolean;
};

type MemoryTransportRecord = {
  handshakeCount: number;
  /** Protocol rules that the head unit broke. The phone closes the connection on each. */
  violations: string[];
  listener: ListenOptions | null;
  connectRequests: ConnectOptions[];
  routes: MediaRoute[];
  volumes: Map<number, number>;
  audioFocusRequests: AudioFocusGain[];
  hasAudioFocus: boolean;
  isMicrophoneOn: boolean;
};

export type MemoryTransport = ProjectionTransport & {
  /** Can be changed at any time. */
  behavior: MemoryTransportBehavior;
  record: MemoryTransportRecord;
  /** The phone opens a connection. Returns false without a listener, or if one is open. */
  connectPhone(remoteAddress?: string): boolean;
  isConnected(): boolean;
  /** The phone of the latest authenticated connection, also after it has closed. */
  getPhone(): Pick<PhoneSession, 'actions' | 'record'>;
  dropLink(reason?: CloseReason): void;
  setSurfaceAvailable(isAvailable: boolean): void;
  /** For `keyFrameNeeded`, `audioFocusChanged` and messages that the phone would not send. */
  emitEvent(event: TransportEvent): void;
};

type Connection = {
  phone: PhoneSession | null;
  cancelHandshakeTimeout: CancelTimeout;
  mediaSessionIds: Map<number, number>;
  isAwaitingFirstFrame: boolean;
};

function createCodedError(code: string) {
  return Object.assign(new Error(`Simulated failure with code=${code}`), { code });
}

/** A `ProjectionTransport` without sockets, joined to the strict phone simulator. */
export function createMemoryTransport({ clock }: { clock: Clock }): MemoryTransport {
  const events = createEmitter<TransportEvent>();
  const behavior: MemoryTransportBehavior = {
    ...DEFAULT_PHONE_BEHAVIOR,
    handshakeDurationMs: 100,
    handshakeFailure: null,
    listenErrorCode: null,
    isServerRunning: false,
    isMicrophoneAvailable: true,
  };
  const record: MemoryTransportRecord = {
    handshakeCount: 0,
    violations: [],
    listener: null,
    connectRequests: [],
    routes: [],
    volumes: new Map(),
    audioFocusRequests: [],
    hasAudioFocus: false,
    isMicrophoneOn: false,
  };
  let connection: Connection | null = null;
  let latestPhone: PhoneSession | null = null;
  let isSurfaceAvailable = true;

  /** Delivery is asynchronous and ordered, as on a socket, and ends with the connection. */
  async function scheduleDelivery(target: Connection | null, action: () => void) {
    await Promise.resolve();
    if (target && target === connection) action();
  }

  function closeConnection(reason: CloseReason) {
    if (!connection) return;
    connection.cancelHandshakeTimeout();
    connection.phone?.stop();
    connection = null;
    record.routes = [];
    record.volumes.clear();
    record.hasAudioFocus = false;
    record.isMicrophoneOn = false;
    events.emit({ type: 'closed', reason, detail: 'In-memory connection closed' });
  }

  function send(message: OutboundMessage) {
    const phone = connection?.phone;
    void scheduleDelivery(connection, () => phone?.receiveMessage(message));
  }

  function receiveMessage(source: Connection, { channelId, messageId, payload }: TransportMessage) {
    const route = record.routes.find((candidate) => candidate.channelId === channelId);
    if (route && messageId === MediaMessageId.MEDIA_DATA) {
      const sessionId = source.mediaSessionIds.get(channelId);
      const ack = encodeMessage(MediaAckSchema, { sessionId, ackCount: 1 });
      send({ channelId, messageId: MediaMessageId.MEDIA_ACK, payload: ack });
      if (route.kind === 'video' && source.isAwaitingFirstFrame && isSurfaceAvailable) {
        source.isAwaitingFirstFrame = false;
        events.emit({ type: 'firstFrame' });
      }
      return;
    }
    if (route && messageId === MediaMessageId.MEDIA_START) {
      source.mediaSessionIds.set(channelId, decodeMessage(MediaStartSchema, payload).sessionId);
      if (route.kind === 'video') source.isAwaitingFirstFrame = true;
    }
    events.emit({ type: 'message', channelId, messageId, payload });
  }

  function completeHandshake(target: Connection) {
    if (behavior.handshakeFailure) return closeConnection(behavior.handshakeFailure);
    record.handshakeCount++;
    latestPhone = target.phone = startPhoneSession({
      clock,
      behavior,
      videoClip: STATIC_VIDEO_CLIP,
      sendMessage: (message) => scheduleDelivery(target, () => receiveMessage(target, message)),
      closeConnection: () => scheduleDelivery(target, () => closeConnection('peerClosed')),
      onViolation(error) {
        record.violations.push(String(error));
        closeConnection('peerClosed');
      },
    });
    events.emit({ type: 'secured' });
  }

  function openConnection(remoteAddress: string) {
    const opened: Connection = {
      phone: null,
      cancelHandshakeTimeout: clock.startTimeout(behavior.handshakeDurationMs, () =>
        completeHandshake(opened),
      ),
      mediaSessionIds: new Map(),
      isAwaitingFirstFrame: false,
    };
    connection = opened;
    events.emit({ type: 'connected', remoteAddress });
  }

  return {
    async listen(options) {
      if (behavior.listenErrorCode) throw createCodedError(behavior.listenErrorCode);
      record.listener = options;
      return options.port || EPHEMERAL_PORT;
    },
    stopListening() {
      record.listener = null;
    },
    async connect(options) {
      record.connectRequests.push(options);
      await Promise.resolve();
      if (connection || !behavior.isServerRunning) throw createCodedError('ERR_CONNECT_FAILED');
      openConnection(options.address);
    },
    close: () => scheduleDelivery(connection, () => closeConnection('localClose')),
    send,
    setMediaRoutes(routes) {
      record.routes = routes;
    },
    setChannelVolume(channelId, volume) {
      if (connection) record.volumes.set(channelId, volume);
    },
    async requestAudioFocus(gain) {
      record.audioFocusRequests.push(gain);
      record.hasAudioFocus = true;
      return true;
    },
    abandonAudioFocus() {
      record.hasAudioFocus = false;
    },
    async startMicrophone() {
      record.isMicrophoneOn = behavior.isMicrophoneAvailable;
      return record.isMicrophoneOn;
    },
    stopMicrophone() {
      record.isMicrophoneOn = false;
    },
    async getStatistics() {
      if (!connection) return null;
      const frameCount = connection.phone?.record.streams.video.ackedPacketCount ?? 0;
      return {
        receivedByteCount: 0,
        receivedVideoFrameCount: frameCount,
        renderedVideoFrameCount: frameCount,
        droppedVideoFrameCount: 0,
        droppedAudioByteCount: 0,
        droppedMessageCount: 0,
        roundTripMs: 0,
      };
    },
    isSurfaceAvailable: () => isSurfaceAvailable,
    subscribe: events.subscribe,

    behavior,
    record,
    connectPhone(remoteAddress = DEFAULT_PHONE_ADDRESS) {
      if (!record.listener || connection) return false;
      if (record.listener.singleSession) record.listener = null;
      openConnection(remoteAddress);
      return true;
    },
    isConnected: () => connection !== null,
    getPhone() {
      if (!latestPhone) throw new Error('No phone has completed a handshake');
      return latestPhone;
    },
    dropLink: (reason = 'peerClosed') => closeConnection(reason),
    setSurfaceAvailable(available) {
      isSurfaceAvailable = available;
      events.emit({ type: 'surfaceChanged', available });
    },
    emitEvent: events.emit,
  };
}
