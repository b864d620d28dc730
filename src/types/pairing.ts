import type { StoreApi } from 'zustand/vanilla';

import type { Subscribe } from '@/utils/createEmitter';

import type { ConnectionErrorCode } from './connection';

/** A request that carried the current code. */
export type PairRequest = {
  code: string;
  /** Trimmed to 1 to 40 characters. */
  phoneName: string;
  /** The phone's Wi-Fi Direct device address. Empty if Android does not list the client. */
  peerMac: string;
  /** The remote address of the setup socket. */
  ipAddress: string;
};

/**
 * How the head unit knows its BSSID. `derived`: without the companion. `stable`: the companion saw
 * the same BSSID after the group was recreated. `unstable`: its BSSID holds for the current group
 * only. `unknown`: it saw none.
 */
export type BssidStatus = 'derived' | 'stable' | 'unstable' | 'unknown';

/**
 * After `accept`, the order is `bssidCheckStarted` (only if the BSSID is not derived), `bondStarted`
 * and `finished`.
 */
export type PairingEvent =
  | { type: 'wrongCode' }
  /** The phone disconnected before `accept` or `decline`. */
  | { type: 'requestWithdrawn' }
  /** The group was lost while no request had been accepted. Advertising has stopped. */
  | { type: 'advertisingLost' }
  | { type: 'bssidCheckStarted' }
  /** `ipAddress` is the phone's address in the current group. */
  | { type: 'bondStarted'; bssidStatus: BssidStatus; ipAddress: string }
  /** `bluetoothAddress` is null if either side skipped the bond. */
  | { type: 'finished'; bluetoothAddress: string | null };

/** The pairing members of `PeerLink`. The link stores no phone record: `PairingService` does. */
export type PairingLink = {
  /** Publishes `name` on the group and serves the setup protocol. Rejects with a `ConnectionError`. */
  startAdvertising(name: string): Promise<void>;
  /** Closes the setup listener and its sockets. Also cancels a pending `startAdvertising`. */
  stopAdvertising(): void;
  /** Sets the code that a request must carry. Called before `startAdvertising`. */
  setPairingCode(code: string): void;
  /** At most one request is pending. */
  onPairRequest: Subscribe<PairRequest>;
  onPairingEvent: Subscribe<PairingEvent>;
  /** Returns false, without effect, unless a request with `code` is pending. */
  accept(code: string): boolean;
  decline(): void;
  /** After `bondStarted`: makes the head unit discoverable and tells the companion to bond. */
  requestBond(): Promise<void>;
  /** After `bondStarted`: finishes without a Bluetooth address. */
  skipBond(): void;
};

export type PairingStep =
  | 'closed'
  | 'starting'
  | 'waiting'
  | 'request'
  | 'accepted'
  | 'checkingBssid'
  | 'bonding'
  | 'paired';

/** Why the screen is still, or again, in the `waiting` step. */
export type PairingNotice = 'stillWaiting' | 'wrongCode' | 'codeReplaced' | 'requestWithdrawn';

export type PairingState = {
  step: PairingStep;
  /** What the user must fix before `step` can continue. */
  errorCode: ConnectionErrorCode | null;
  notice: PairingNotice | null;
  peerName: string;
  /** Six digits. */
  code: string;
  /** Set from the `request` step on. */
  phoneName: string | null;
  /** Set from the `bonding` step on. */
  bssidStatus: BssidStatus | null;
  /** In the `paired` step: false if the phone takes the Wi-Fi-only route. */
  hasBluetoothBond: boolean;
};

export type PairingService = {
  store: StoreApi<PairingState>;
  /** Called when the Pairing screen appears. The setup protocol is served until `close`. */
  open(): void;
  close(): void;
  /** Repeats the step that set `errorCode`. A radio or permission change also does. */
  retry(): void;
  regenerateCode(): void;
  /** Saves the `PairedPhone`. */
  acceptRequest(): void;
  declineRequest(): void;
  skipBond(): void;
};
