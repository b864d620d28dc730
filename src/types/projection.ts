import type { Subscribe } from '@/utils/createEmitter';

import type { LocationFix } from './sensors';

export type Size = { width: number; height: number };
export type Point = { x: number; y: number };

export type AudioChannel = 'media' | 'guidance' | 'system';
export type VideoResolution = '480p' | '720p' | '1080p';
export type ControlSize = 'small' | 'medium' | 'large';

/** What the head unit advertises. It is fixed for the duration of a connection. */
export type SessionProfile = {
  /** Physical pixels, in either orientation. */
  screenSizePx: Size;
  resolution: VideoResolution;
  controlSize: ControlSize;
  /** `phone` leaves media, guidance and the microphone to the phone or its headset. */
  audioOutput: 'device' | 'phone';
  /** Stable per installation: the phone stores its consent under `unitId`. */
  identity: { unitId: string; displayName: string; softwareVersion: string };
  isLocationAvailable: boolean;
};

/** The phone draws `content` centred in the encoded `frame`. Both are in video pixels. */
export type VideoGeometry = { frame: Size; content: Size };

/** A change of one pointer. `x` and `y` are fractions (0 to 1) of the visible content. */
export type TouchChange = Point & { phase: 'down' | 'move' | 'up'; pointerId: number };

export type ManeuverKind =
  | 'unknown'
  | 'depart'
  | 'straight'
  | 'keep'
  | 'slightTurn'
  | 'turn'
  | 'sharpTurn'
  | 'uTurn'
  | 'onRamp'
  | 'offRamp'
  | 'fork'
  | 'merge'
  | 'roundabout'
  | 'ferry'
  | 'destination';

export type Maneuver = {
  kind: ManeuverKind;
  side: 'left' | 'right' | null;
  /** The roundabout exit, counted from 1. */
  exitNumber: number | null;
};

export type NextTurn = { maneuver: Maneuver; distanceM: number | null; road: string | null };

export type Playback = {
  state: 'stopped' | 'playing' | 'paused';
  title: string | null;
  artist: string | null;
};

/** Everything that the phone currently presents. It is reset when a connection ends. */
export type ProjectionState = {
  isVideoVisible: boolean;
  activeAudioChannels: readonly AudioChannel[];
  /** Null until the phone has requested service discovery. */
  videoGeometry: VideoGeometry | null;
  /** Null while navigation is inactive. */
  nextTurn: NextTurn | null;
  /** Null until the phone reports a player. */
  playback: Playback | null;
};

/** The part of a session that screens use. Without a connection, input is discarded. */
export type ProjectionControls = {
  /** A cancelled gesture is reported as `up`. */
  sendTouch(change: TouchChange): void;
  /** `keyCode` is an Android key code. Codes that the phone does not accept are discarded. */
  sendKey(keyCode: number, isPressed: boolean): void;
  /** Releases video focus. Audio and the connection continue. Kept between connections. */
  pauseProjection(): void;
  resumeProjection(): void;
  /** Kept between connections. */
  setNightMode(isNight: boolean): void;
  /** Restricts the phone's keyboard and settings. Kept between connections. */
  setDriving(isDriving: boolean): void;
  /** Pass fresh GPS fixes only: the phone prefers them to its own position. */
  sendLocation(fix: LocationFix): void;

  /** The returned object is replaced on each change, as `useSyncExternalStore` requires. */
  getProjectionState(): ProjectionState;
  onProjectionStateChange: Subscribe<ProjectionState>;
  /** Reports that video became visible or stopped being visible, not each frame. */
  onFrame: Subscribe<boolean>;
  /** Reports that the stream on `channel` started (true) or stopped (false). */
  onAudio(channel: AudioChannel): Subscribe<boolean>;
  /** The user chose the exit button of the projected interface. The session is already paused. */
  onPauseRequest: Subscribe;
  /** A dropped message or an error that the phone reported, for diagnostics. Holds no user data. */
  onWarning: Subscribe<string>;
};

export type SessionEnd = {
  /** `phone` and `headUnit` are orderly shutdowns; `link` is any other closure. */
  initiator: 'phone' | 'headUnit' | 'link';
  /** Whether the connection became ready. */
  wasReady: boolean;
  hasShownFrame: boolean;
};

/**
 * The protocol above the transport. One instance serves every connection: it attaches when the
 * transport has authenticated a phone and detaches when the transport closes.
 */
export type ProjectionSession = ProjectionControls & {
  /** Applies from the next service discovery. Required before the first connection. */
  setProfile(profile: SessionProfile): void;
  isPaused(): boolean;
  /** Asks the phone to end the session, waits briefly for its response and closes the socket. */
  shutdown(): Promise<void>;

  /** The phone asked for the service list, so any first-time consent has been given. */
  onDiscoveryRequest: Subscribe<{ phoneName: string | null }>;
  /** The phone has set up the video channel. Emitted once per connection, also while paused. */
  onReady: Subscribe;
  /** Emitted once for each authenticated connection. */
  onEnd: Subscribe<SessionEnd>;
};
