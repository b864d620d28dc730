import { ConnectionError } from '@/services/wireless/connectionError';
import type { Clock } from '@/types/clock';
import type { ConnectionErrorCode } from '@/types/connection';
import type { BssidStatus, PairingEvent, PairingLink, PairRequest } from '@/types/pairing';
import { createEmitter } from '@/utils/createEmitter';
import { createTimer } from '@/utils/createTimer';

const PAIR_REQUEST_DELAY_MS = 2000;
const BOND_DELAY_MS = 1000;

export const FAKE_PHONE = {
  name: 'Pixel 9',
  peerMac: '3a:11:22:33:44:55',
  bluetoothAddress: 'A4:11:22:33:44:55',
  ipAddress: '192.168.49.23',
};

export type PairingScript = {
  /** Whether a request arrives by itself 2 s after advertising starts. */
  sendsPairRequest: boolean;
  /** Whether the bond completes by itself 1 s after `requestBond`. */
  completesBond: boolean;
  /** When set, `startAdvertising` rejects with this code. */
  advertisingFailure: ConnectionErrorCode | null;
  /** When set, `requestBond` rejects with this code. */
  bondFailure: ConnectionErrorCode | null;
  bssidStatus: BssidStatus;
};

export type FakePairingControls = {
  /** Sends a request with the current code unless `request` overrides it. */
  sendPairRequest(request?: Partial<PairRequest>): void;
  completeBond(): void;
  emitPairingEvent(event: PairingEvent): void;
};

type Dependencies = {
  clock: Clock;
  script: PairingScript;
  onPairingChange(isPairing: boolean): void;
};

export function createFakePairingLink({
  clock,
  script,
  onPairingChange,
}: Dependencies): PairingLink & FakePairingControls {
  const requests = createEmitter<PairRequest>();
  const events = createEmitter<PairingEvent>();
  const timer = createTimer(clock);
  let isAdvertising = false;
  let code = '';
  let pendingRequest: PairRequest | null = null;

  function setAdvertising(shouldAdvertise: boolean) {
    if (shouldAdvertise === isAdvertising) return;
    isAdvertising = shouldAdvertise;
    onPairingChange(isAdvertising);
  }

  function sendPairRequest(overrides: Partial<PairRequest> = {}) {
    if (!isAdvertising || pendingRequest) return;
    const { name: phoneName, peerMac, ipAddress } = FAKE_PHONE;
    const request = { code, phoneName, peerMac, ipAddress, ...overrides };
    if (request.code !== code) return events.emit({ type: 'wrongCode' });
    timer.cancel();
    pendingRequest = request;
    requests.emit(request);
  }

  function finishPairing(bluetoothAddress: string | null) {
    timer.cancel();
    events.emit({ type: 'finished', bluetoothAddress });
  }

  const completeBond = () => finishPairing(FAKE_PHONE.bluetoothAddress);

  return {
    async startAdvertising() {
      if (script.advertisingFailure) throw new ConnectionError(script.advertisingFailure);
      setAdvertising(true);
      timer.start(PAIR_REQUEST_DELAY_MS, () => {
        if (script.sendsPairRequest) sendPairRequest();
      });
    },
    stopAdvertising() {
      timer.cancel();
      pendingRequest = null;
      setAdvertising(false);
    },
    setPairingCode(nextCode) {
      code = nextCode;
    },
    onPairRequest: requests.subscribe,
    onPairingEvent: events.subscribe,
    accept(acceptedCode) {
      if (pendingRequest?.code !== acceptedCode) return false;
      const { ipAddress } = pendingRequest;
      pendingRequest = null;
      timer.start(0, () =>
        events.emit({ type: 'bondStarted', bssidStatus: script.bssidStatus, ipAddress }),
      );
      return true;
    },
    decline() {
      pendingRequest = null;
    },
    async requestBond() {
      if (script.bondFailure) throw new ConnectionError(script.bondFailure);
      if (script.completesBond) timer.start(BOND_DELAY_MS, completeBond);
    },
    skipBond: () => finishPairing(null),
    sendPairRequest,
    completeBond,
    emitPairingEvent: events.emit,
  };
}
