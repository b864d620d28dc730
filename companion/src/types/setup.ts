import type { StoreApi } from 'zustand/vanilla';

import type { BssidStatus } from '@/types/pairing';

export type SetupStep =
  | 'welcome'
  | 'searching'
  | 'code'
  | 'connecting'
  | 'awaitingAccept'
  | 'checkingBssid'
  | 'bonding'
  | 'done'
  | 'failed';

export type RequirementName =
  | 'androidAutoMissing'
  | 'nearbyWifiDenied'
  | 'locationDenied'
  | 'bluetoothDenied'
  | 'wifiOff'
  | 'locationOff'
  | 'bluetoothOff';

/** `isBlocked`: Android no longer shows the permission prompt. */
export type Requirement = { name: RequirementName; isBlocked: boolean };

/** `interrupted` is a loss of the connection after the head unit saved the phone. */
export type SetupFailure =
  | 'unreachable'
  | 'declined'
  | 'busy'
  | 'noAnswer'
  | 'connectionLost'
  | 'interrupted'
  | 'incompatible';

export type SetupState = {
  step: SetupStep;
  /** What the user must fix before `step` can continue. */
  requirement: Requirement | null;
  headUnitNames: string[];
  /** No head unit has answered for some time. */
  isSearchSlow: boolean;
  /** The selected head unit. */
  peerName: string;
  code: string;
  codeError: 'incomplete' | 'wrongCode' | null;
  failure: SetupFailure | null;
  hasBondFailed: boolean;
  bssidStatus: BssidStatus | null;
  hasBluetoothBond: boolean;
};

export type SetupFlow = {
  store: StoreApi<SetupState>;
  /** Requests the permissions, then searches for head units. */
  start(): Promise<void>;
  /** Requests the permission, or opens the page, that clears `requirement`. */
  resolveRequirement(): Promise<void>;
  selectHeadUnit(peerName: string): void;
  /** Keeps the digits of `text`, in any script. */
  setCode(text: string): void;
  submitCode(): void;
  retryBond(): void;
  skipBond(): void;
  /** Cancels the current step and returns to the last one that takes input. */
  goBack(): void;
};
