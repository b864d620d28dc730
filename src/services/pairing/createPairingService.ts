import { createStore } from 'zustand/vanilla';

import type { RecordStorage } from '@/services/storage/recordStorage';
import { getErrorCode } from '@/services/wireless/connectionError';
import type { PermissionStore } from '@/store/permissionStore';
import type { PhoneStore } from '@/store/phoneStore';
import type { Clock } from '@/types/clock';
import type {
  PairingEvent,
  PairingLink,
  PairingNotice,
  PairingService,
  PairingState,
  PairRequest,
} from '@/types/pairing';
import type { PeerLink } from '@/types/peerLink';
import type { LifecycleService, RandomService } from '@/types/system';
import type { Unsubscribe } from '@/utils/createEmitter';
import { createTimer } from '@/utils/createTimer';

import { generatePairingCode, loadPeerName } from './pairingIdentity';

const STILL_WAITING_DELAY_MS = 120_000;
export const MAX_WRONG_CODE_COUNT = 5;

const CLOSED_STATE: PairingState = {
  step: 'closed',
  errorCode: null,
  notice: null,
  peerName: '',
  code: '',
  phoneName: null,
  bssidStatus: null,
  hasBluetoothBond: false,
};

type Dependencies = {
  peerLink: PairingLink & Pick<PeerLink, 'getLinkStatus' | 'onLinkStatusChange'>;
  phones: PhoneStore;
  permissions: PermissionStore;
  storage: RecordStorage;
  clock: Clock;
  random: RandomService;
  lifecycle: Pick<LifecycleService, 'onForegroundChange'>;
};

export function createPairingService(dependencies: Dependencies): PairingService {
  const { peerLink, phones, permissions, storage, clock, random, lifecycle } = dependencies;
  const store = createStore<PairingState>(() => CLOSED_STATE);
  const stillWaitingTimer = createTimer(clock);
  let subscriptions: Unsubscribe[] = [];
  let peerName: Promise<string> | undefined;
  let pendingRequest: PairRequest | null = null;
  let pairedPhoneId: string | null = null;
  let wrongCodeCount = 0;
  /** Incremented to discard the outcome of an earlier `startAdvertising` or `requestBond`. */
  let attemptId = 0;

  const getStep = () => store.getState().step;

  function replaceCode() {
    const code = generatePairingCode(random);
    wrongCodeCount = 0;
    peerLink.setPairingCode(code);
    store.setState({ code });
  }

  function enterWaiting(notice: PairingNotice | null) {
    pendingRequest = null;
    store.setState({ step: 'waiting', errorCode: null, notice, phoneName: null });
    stillWaitingTimer.start(STILL_WAITING_DELAY_MS, () =>
      store.setState({ notice: 'stillWaiting' }),
    );
  }

  async function startAdvertising() {
    const currentAttemptId = ++attemptId;
    stillWaitingTimer.cancel();
    store.setState({ step: 'starting', errorCode: null, notice: null, phoneName: null });
    peerName ??= loadPeerName(storage, random);
    const name = await peerName;
    if (attemptId !== currentAttemptId) return;
    store.setState({ peerName: name });
    try {
      await peerLink.startAdvertising(name);
      if (attemptId === currentAttemptId && getStep() === 'starting') enterWaiting(null);
    } catch (error) {
      if (attemptId !== currentAttemptId) return;
      store.setState({ errorCode: getErrorCode(error, 'groupFailed') });
    }
  }

  async function requestBond() {
    const currentAttemptId = ++attemptId;
    const isPermitted = permissions.getState().bluetooth === 'granted';
    store.setState({ errorCode: isPermitted ? null : 'bluetoothDenied' });
    try {
      if (isPermitted) await peerLink.requestBond();
    } catch (error) {
      if (attemptId !== currentAttemptId) return;
      store.setState({ errorCode: getErrorCode(error, 'bluetoothFailed') });
    }
  }

  function retry() {
    if (getStep() === 'starting') void startAdvertising();
    if (getStep() === 'bonding') void requestBond();
  }

  function retryAfterError() {
    if (store.getState().errorCode) retry();
  }

  // A failed attempt can itself change the group's status, so only the switches trigger a retry.
  function watchRadioSwitches() {
    let previous = peerLink.getLinkStatus();
    return peerLink.onLinkStatusChange((status) => {
      const hasWifiChanged = status.isWifiOn !== previous.isWifiOn;
      const hasBluetoothChanged = status.isBluetoothOn !== previous.isBluetoothOn;
      previous = status;
      if (hasBluetoothChanged && getStep() === 'bonding') void requestBond();
      if (hasWifiChanged && ['starting', 'waiting', 'request'].includes(getStep())) {
        void startAdvertising();
      }
    });
  }

  function handlePairRequest(request: PairRequest) {
    stillWaitingTimer.cancel();
    pendingRequest = request;
    store.setState({ step: 'request', notice: null, phoneName: request.phoneName });
  }

  function handleWrongCode() {
    wrongCodeCount += 1;
    if (wrongCodeCount < MAX_WRONG_CODE_COUNT) return enterWaiting('wrongCode');
    replaceCode();
    enterWaiting('codeReplaced');
  }

  function finishPairing(phoneId: string, bluetoothAddress: string | null) {
    attemptId += 1;
    if (bluetoothAddress) phones.updatePhone(phoneId, { bluetoothAddress });
    // A phone that pairs again and skips the bond keeps its earlier address.
    const hasBluetoothBond = Boolean(phones.getPhone(phoneId)?.bluetoothAddress);
    store.setState({ step: 'paired', errorCode: null, hasBluetoothBond });
    peerLink.stopAdvertising();
  }

  function handleEvent(event: PairingEvent) {
    switch (event.type) {
      case 'wrongCode':
        return handleWrongCode();
      case 'requestWithdrawn':
        return enterWaiting('requestWithdrawn');
      case 'advertisingLost':
        return void startAdvertising();
      case 'bssidCheckStarted':
        return store.setState({ step: 'checkingBssid' });
      case 'bondStarted':
        if (pairedPhoneId) phones.updatePhone(pairedPhoneId, { lastIpHint: event.ipAddress });
        store.setState({ step: 'bonding', bssidStatus: event.bssidStatus });
        return void requestBond();
      case 'finished':
        if (pairedPhoneId) finishPairing(pairedPhoneId, event.bluetoothAddress);
    }
  }

  function acceptRequest() {
    const request = pendingRequest;
    if (!request || getStep() !== 'request') return;
    pendingRequest = null;
    pairedPhoneId = phones.savePhone({
      id: random.createUuid(),
      name: request.phoneName,
      peerMac: request.peerMac,
      bluetoothAddress: null,
      lastIpHint: request.ipAddress,
      pairedAt: new Date(clock.getEpochMs()).toISOString(),
    }).id;
    store.setState({ step: 'accepted' });
    peerLink.accept(request.code);
  }

  function declineRequest() {
    if (getStep() !== 'request') return;
    peerLink.decline();
    // Whoever was declined knows the current code.
    replaceCode();
    enterWaiting(null);
  }

  function regenerateCode() {
    if (getStep() !== 'waiting') return;
    replaceCode();
    enterWaiting(null);
  }

  function open() {
    if (getStep() !== 'closed') return;
    subscriptions = [
      peerLink.onPairRequest(handlePairRequest),
      peerLink.onPairingEvent(handleEvent),
      watchRadioSwitches(),
      permissions.subscribe(retryAfterError),
      lifecycle.onForegroundChange((isForeground) => isForeground && retryAfterError()),
    ];
    replaceCode();
    void startAdvertising();
  }

  function close() {
    if (getStep() === 'closed') return;
    attemptId += 1;
    pendingRequest = null;
    pairedPhoneId = null;
    stillWaitingTimer.cancel();
    subscriptions.forEach((unsubscribe) => unsubscribe());
    store.setState(CLOSED_STATE);
    peerLink.stopAdvertising();
  }

  return {
    store,
    open,
    close,
    retry,
    regenerateCode,
    acceptRequest,
    declineRequest,
    skipBond: () => peerLink.skipBond(),
  };
}
