import type { StoreApi } from 'zustand/vanilla';

import type { Subscribe } from '@/utils/createEmitter';

export type PairedPhone = {
  id: string;
  name: string;
  /** The phone's Wi-Fi Direct device address. */
  peerMac: string;
  /** Null until the Bluetooth bond is made. */
  bluetoothAddress: string | null;
  /** The phone's last IPv4 address in the group. */
  lastIpHint: string | null;
  pairedAt: string;
  lastConnectedAt: string | null;
};

type ConnectionStatus = 'idle' | 'searching' | 'connecting' | 'connected' | 'paused' | 'error';

/** The steps of one attempt, in order. `invite` replaces `wake` and `bootstrap` without Bluetooth. */
export const CONNECTION_STAGES = [
  'group',
  'wake',
  'invite',
  'bootstrap',
  'join',
  'handshake',
  'consent',
] as const;

export type ConnectionStage = (typeof CONNECTION_STAGES)[number];

export const CONNECTION_ERROR_CODES = [
  'certificateMissing',
  'certificateRejected',
  'nearbyWifiDenied',
  'locationDenied',
  'locationOff',
  'bluetoothDenied',
  'wifiOff',
  'wifiDirectUnsupported',
  'groupFailed',
  'groupBusy',
  'bssidUnknown',
  'bluetoothOff',
  'bluetoothFailed',
  'notBonded',
  'phoneNotFound',
  'handsFreeDropped',
  'phoneNotResponding',
  'phoneRefused',
  'phoneWifiOff',
  'channelUnsupported',
  'joinFailed',
  'serverUnreachable',
  'handshakeFailed',
  'consentTimeout',
  'connectionLost',
] as const;

export type ConnectionErrorCode = (typeof CONNECTION_ERROR_CODES)[number];

export type ConnectionState = {
  status: ConnectionStatus;
  /** The phone that is connecting or connected. */
  phoneId: string | null;
  /** The last failure. It stays set during retries, until a phone answers or the cause is fixed. */
  errorCode: ConnectionErrorCode | null;
  /** When `status` last changed, as an ISO string. */
  since: string;
  /** Set while `status` is `searching` or `connecting`. */
  stage: ConnectionStage | null;
  /** Null unless `status` is `error` and a retry is scheduled. */
  nextRetryAtEpochMs: number | null;
  /** True from the loss of a live session until the next connection or Exit. */
  wasSessionLost: boolean;
};

/** How the group's BSSID was learned. */
export type BssidSource = 'platform' | 'linkLocal' | 'companion';

export type WifiBand = '2.4GHz' | '5GHz' | 'unknown';

/** Holds no address or secret. */
export type LinkStatus = {
  isWifiOn: boolean;
  isBluetoothOn: boolean;
  bondedPhoneIds: string[];
  /** Null while there is no group. `bssidSource` is null while the BSSID is unknown. */
  group: { band: WifiBand; frequencyMhz: number | null; bssidSource: BssidSource | null } | null;
};

export type StageDuration = { stage: ConnectionStage; durationMs: number };

export type ConnectionDiagnostics = LinkStatus & {
  lastStage: ConnectionStage | null;
  lastErrorCode: ConnectionErrorCode | null;
  /** The stages of the last attempt that connected, in order. */
  stageDurations: StageDuration[];
  /** The latest values of the current or last session. */
  framesPerSecond: number | null;
  roundTripMs: number | null;
};

/**
 * `connected`: open Projection only if Home is in front.
 * `resume`: the user chose Resume in the notification, so open it from any screen.
 */
export type ProjectionRequest = 'connected' | 'resume';

export type ConnectionService = {
  store: StoreApi<ConnectionState>;
  diagnostics: StoreApi<ConnectionDiagnostics>;
  /** Call once, after the stores have loaded. */
  start(): void;
  /** A user's request: ends an Exit and the backoff. No effect while connecting or connected. */
  connect(): void;
  pause(): void;
  resume(): void;
  /** Ends the session. No reconnection until `connect`, an unlock, or the phone's return. */
  exit(): void;
  /** Disconnects the phone if necessary, removes it and replaces the SSID and passphrase. */
  forgetPhone(phoneId: string): Promise<void>;
  /** A new listener is called at once for a Resume action of the last few seconds. */
  onProjectionRequest: Subscribe<ProjectionRequest>;
};
