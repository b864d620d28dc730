import type { Subscribe } from '@/utils/createEmitter';

import type { ConnectionErrorCode, ConnectionStage, LinkStatus, WifiBand } from './connection';
import type { PairingLink } from './pairing';
import type { ProjectionControls, SessionProfile, VideoResolution } from './projection';
import type { HeadUnitCredential } from './transport';

export type AttemptOptions = {
  credential: HeadUnitCredential;
  profile: Omit<SessionProfile, 'resolution' | 'identity'>;
  /** Called once the group exists, because its band is unknown until then. */
  selectResolution(band: WifiBand): VideoResolution;
};

type SessionStatistics = { renderedFrameCount: number; roundTripMs: number | null };

/**
 * Runs one attempt or session at a time. Stage timeouts and retries belong to the caller.
 * `connect` is followed by one `onError`, or by `onConnected` and then one `onError` or
 * `onPhoneExit`. None of these follows `disconnect`, and none is emitted synchronously.
 */
export type ConnectionLink = {
  /** While enabled, paired phones can reach the head unit over Bluetooth between attempts. */
  setListening(isListening: boolean): void;
  /** Tries the paired phones in the store's order. No effect during an attempt or a session. */
  connect(options: AttemptOptions): void;
  /** Cancels the attempt or ends the session. The group stays up. `connect` can follow at once. */
  disconnect(): void;
  /** Removes the group unless pairing holds it. The next attempt creates one. */
  releaseGroup(): void;
  /** Replaces the SSID and passphrase. A group that a session uses is removed when that ends. */
  replaceNetworkCredentials(): Promise<void>;

  /** Repeats the current stage to report progress within it. */
  onStageChange: Subscribe<ConnectionStage>;
  /** A paired phone has answered and is being brought into the group. */
  onGroupFormed: Subscribe<{ phoneId: string }>;
  /** The projection handshake is complete. */
  onConnected: Subscribe<{ phoneId: string; ipAddress: string }>;
  /** The attempt failed or the session was lost. */
  onError: Subscribe<ConnectionErrorCode>;
  /** The user ended the session on the phone. */
  onPhoneExit: Subscribe;
  /**
   * A paired phone made contact, or has made none for some time. The link keeps the socket that
   * the phone opened only if a listener calls `connect` before it returns.
   */
  onPhonePresence: Subscribe<{ phoneId: string; isPresent: boolean }>;
  /** True from `startAdvertising` until `stopAdvertising`. */
  onPairingChange: Subscribe<boolean>;

  getLinkStatus(): LinkStatus;
  onLinkStatusChange: Subscribe<LinkStatus>;
  /** Resolves with null without a session. */
  getStatistics(): Promise<SessionStatistics | null>;
};

export type PeerLink = ProjectionControls & PairingLink & ConnectionLink;
