import type { ClientChannel } from '@/services/pairing/messageChannel';
import type { Scope } from '@/utils/createScope';

import type { BluetoothClient } from '../types/services';

import { runRepeatedly, runWithTimeout } from './scheduling';

const INQUIRY_INTERVAL_MS = 13_000;
const SEARCH_TIMEOUT_MS = 60_000;
const BOND_TIMEOUT_MS = 60_000;
/** The head unit answers a bond that it also has with `finished`. */
const CONFIRMATION_TIMEOUT_MS = 10_000;
const SKIP_TIMEOUT_MS = 2000;

type Options = {
  bluetooth: BluetoothClient;
  channel: ClientChannel;
  scope: Scope;
  onAttemptFailed(): void;
  /** `hasBluetoothBond` is null if the connection was lost with no bond made. */
  onFinished(hasBluetoothBond: boolean | null): void;
};

export type BondClient = {
  /** Bonds as soon as the head unit has sent its invitation. Replaces a running attempt. */
  startAttempt(): void;
  cancelAttempt(): void;
  skip(): void;
};

export function startBondClient(options: Options): BondClient {
  const { bluetooth, channel, scope, onAttemptFailed, onFinished } = options;
  let invitation: { bluetoothName: string | null } | null = null;
  let attemptScope: Scope | null = null;
  let hasCreatedBond = false;

  function findAddress(bluetoothName: string, searchScope: Scope) {
    return new Promise<string>((resolve) => {
      searchScope.addCleanup(() => void bluetooth.stopDiscovery());
      searchScope.addCleanup(
        bluetooth.onDeviceFound(({ name, address }) => name === bluetoothName && resolve(address)),
      );
      runRepeatedly(searchScope, INQUIRY_INTERVAL_MS, () => bluetooth.startDiscovery());
    });
  }

  async function bondWith(bluetoothName: string | null, bondScope: Scope) {
    if (bluetoothName === null) throw new Error('The invitation has no bluetoothName.');
    const bondedDevices = await bondScope.waitFor(bluetooth.listBondedDevices());
    if (bondedDevices.some(({ name }) => name === bluetoothName)) {
      channel.send({ type: 'alreadyBonded', bluetoothName: await bluetooth.getAdapterName() });
    } else {
      const address = await runWithTimeout(bondScope, SEARCH_TIMEOUT_MS, (searchScope) =>
        findAddress(bluetoothName, searchScope),
      );
      await runWithTimeout(bondScope, BOND_TIMEOUT_MS, () => bluetooth.createBond(address));
      hasCreatedBond = true;
    }
    bondScope.startTimeout(CONFIRMATION_TIMEOUT_MS, onAttemptFailed);
  }

  function cancelAttempt() {
    attemptScope?.close();
    attemptScope = null;
  }

  function startAttempt() {
    cancelAttempt();
    const bondScope = scope.createChild();
    attemptScope = bondScope;
    if (!invitation) return;
    bondWith(invitation.bluetoothName, bondScope).catch(() => {
      if (!bondScope.signal.aborted) onAttemptFailed();
    });
  }

  function finishBonding(hasBluetoothBond: boolean | null) {
    if (!scope.signal.aborted) onFinished(hasBluetoothBond);
  }

  async function readMessages() {
    let result = await channel.receive();
    while ('message' in result) {
      const { message } = result;
      if (message.type === 'finished') return finishBonding(message.hasBluetoothBond);
      // The invitation is repeated when the head unit's user asks again to be discoverable.
      if (message.type === 'bondInvitation') {
        const isFirstInvitation = invitation === null;
        invitation = message;
        if (isFirstInvitation && attemptScope) startAttempt();
      }
      result = await channel.receive();
    }
    finishBonding(hasCreatedBond ? true : null);
  }

  void readMessages();
  return {
    startAttempt,
    cancelAttempt,
    skip() {
      cancelAttempt();
      channel.send({ type: 'bondSkipped' });
      // The head unit's `finished` normally ends the step first.
      scope.startTimeout(SKIP_TIMEOUT_MS, () => finishBonding(false));
    },
  };
}
