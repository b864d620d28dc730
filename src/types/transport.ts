import type { StyleProp, ViewStyle } from 'react-native';

import type { Subscribe } from '@/utils/createEmitter';

export type HeadUnitCredential = {
  /** DER certificates, leaf first. */
  certificateChain: Uint8Array[];
  /** An unencrypted RSA key. */
  privateKeyPkcs8: Uint8Array;
};

export type ListenOptions = {
  /** The only local IP address to bind, so that other networks cannot reach the socket. */
  address: string;
  /** 0 selects a free port. */
  port: number;
  credential: HeadUnitCredential;
  /** Stops listening once a connection is accepted. */
  singleSession: boolean;
};

export type ConnectOptions = {
  address: string;
  port: number;
  credential: HeadUnitCredential;
  timeoutMs: number;
};

export type TransportMessage = {
  channelId: number;
  messageId: number;
  /** The body, without the message id. */
  payload: Uint8Array;
};

export type OutboundMessage = TransportMessage & {
  /** Sets the CONTROL flag, which marks a control message on a non-zero channel. */
  control?: boolean;
  /** Sends the message ahead of queued ones. */
  urgent?: boolean;
};

type AudioUsage = 'media' | 'guidance' | 'system';

type VideoRoute = {
  kind: 'video';
  channelId: number;
  /** The largest advertised frame size. The decoder reads the actual size from the stream. */
  width: number;
  height: number;
};

/** 16-bit PCM. */
type AudioRoute = {
  kind: 'audio';
  channelId: number;
  usage: AudioUsage;
  sampleRateHz: number;
  channelCount: number;
};

export type MediaRoute = VideoRoute | AudioRoute;

/** 16-bit mono PCM. */
type MicrophoneOptions = {
  channelId: number;
  sampleRateHz: number;
  maxUnacked: number;
};

export type AudioFocusGain = 'gain' | 'transient' | 'transientMayDuck';
export type AudioFocusChange = 'gain' | 'loss' | 'transientLoss' | 'transientLossCanDuck';

export type KeyFrameCause = 'decoderFault' | 'frameDropped';

export type CloseReason =
  /** `close` was called. */
  | 'localClose'
  /** The phone closed or reset the socket, other than during the TLS handshake. */
  | 'peerClosed'
  /** No inbound frame for 10 s, or the phone stopped reading. */
  | 'linkTimeout'
  /** No `VersionResponse` within 10 s, or no TLS session within 15 s. */
  | 'handshakeTimeout'
  | 'versionRefused'
  /** The phone aborted the TLS handshake after the head unit sent its certificate. */
  | 'certificateRejected'
  | 'tlsError'
  /** A truncated frame, or a message that is invalid in the current phase. */
  | 'protocolError'
  /** A defect in the transport or a sink. */
  | 'internalError';

export type TransportEvent =
  | { type: 'connected'; remoteAddress: string }
  /** `AuthComplete` has been sent, so `send` can be used. */
  | { type: 'secured' }
  /**
   * Every message except version, TLS, ping, a routed channel's `MediaData` and `CodecConfig`, and
   * the microphone's `MediaAck`. `MediaStart` and `MediaStop` are included.
   */
  | ({ type: 'message' } & TransportMessage)
  /** A frame was rendered for the first time since `MediaStart` or `keyFrameNeeded`. */
  | { type: 'firstFrame' }
  /** Video is frozen until a key frame arrives. Sent once, until `MediaStart` or a key frame. */
  | { type: 'keyFrameNeeded'; cause: KeyFrameCause }
  /** Also sent without a connection. A new surface needs a key frame, so take video focus anew. */
  | { type: 'surfaceChanged'; available: boolean }
  | { type: 'audioFocusChanged'; change: AudioFocusChange }
  /** Exactly one follows each `connected`. `detail` is technical English for diagnostics. */
  | { type: 'closed'; reason: CloseReason; detail: string };

/** Counters of the current connection. */
export type TransportStatistics = {
  receivedByteCount: number;
  receivedVideoFrameCount: number;
  renderedVideoFrameCount: number;
  droppedVideoFrameCount: number;
  droppedAudioByteCount: number;
  /** Oversized, incomplete or out-of-order messages. */
  droppedMessageCount: number;
  /** Null until the phone answers a ping. */
  roundTripMs: number | null;
};

/**
 * The projection socket: framing, version exchange, TLS, pings, media routing and `MediaAck`.
 * It holds one connection at a time and outlives the activity. Calls take effect in call order.
 * Calls that need a connection do nothing without one.
 */
export type ProjectionTransport = {
  /**
   * Replaces any previous listener and resolves with the bound port. While a connection is open,
   * further ones are closed at once. Rejects with the `code` `ERR_INVALID_CREDENTIAL` or
   * `ERR_LISTEN_FAILED`.
   */
  listen(options: ListenOptions): Promise<number>;
  /** Leaves an open connection open. */
  stopListening(): void;
  /**
   * Resolves once TCP is connected. Rejects with the `code` `ERR_INVALID_CREDENTIAL` or
   * `ERR_CONNECT_FAILED`, the latter also if a connection is open or `close` is called meanwhile.
   */
  connect(options: ConnectOptions): Promise<void>;
  /**
   * Flushes queued messages for at most 500 ms, closes the connection, and resolves after `closed`.
   * Every closure releases the routes, the microphone and audio focus. Listening continues.
   */
  close(): Promise<void>;
  send(message: OutboundMessage): void;
  /** Replaces the connection's routes. Call it before sending `DiscoveryResponse`. */
  setMediaRoutes(routes: MediaRoute[]): void;
  /** `volume` is a linear gain from 0 to 1. */
  setChannelVolume(channelId: number, volume: number): void;
  /** Resolves with whether Android granted audio focus. */
  requestAudioFocus(gain: AudioFocusGain): Promise<boolean>;
  abandonAudioFocus(): void;
  /**
   * Resolves with whether capture started. `MediaData` is withheld until the caller sends
   * `MicrophoneResponse` on the channel, so the phone always receives the response first.
   */
  startMicrophone(options: MicrophoneOptions): Promise<boolean>;
  stopMicrophone(): void;
  /** Resolves with null without a connection. */
  getStatistics(): Promise<TransportStatistics | null>;
  isSurfaceAvailable(): boolean;
  subscribe: Subscribe<TransportEvent>;
};

/** The view scales the whole video frame, margins included, to its bounds. It takes no touches. */
export type ProjectionSurfaceProps = {
  style?: StyleProp<ViewStyle>;
};
