import { ConnectionError } from '@/services/wireless/connectionError';
import type { BluetoothRadio } from '@/types/radios';

import type { ServerChannel } from './messageChannel';

const DISCOVERABLE_DURATION_S = 120;

type Options = {
  bluetooth: BluetoothRadio;
  /** Null without a companion: the user can still bond from the phone's Bluetooth settings. */
  channel: ServerChannel | null;
  onFinished(bluetoothAddress: string | null): void;
};

export type BondStep = { requestBond(): Promise<void>; skip(): void };

export function startBondStep({ bluetooth, channel, onFinished }: Options): BondStep {
  let isFinished = false;
  const unsubscribe = bluetooth.onBondChange(({ address, state }) => {
    if (state === 'bonded') finishBonding(address);
  });

  function finishBonding(bluetoothAddress: string | null) {
    if (isFinished) return;
    isFinished = true;
    unsubscribe();
    channel?.send({ type: 'finished', hasBluetoothBond: bluetoothAddress !== null });
    channel?.close();
    onFinished(bluetoothAddress);
  }

  // An existing bond raises no event, and a phone cannot read its own address: only its name.
  async function adoptExistingBond(bluetoothName: string) {
    const bondedDevices = await bluetooth.getBondedDevices();
    const [match, ...otherMatches] = bondedDevices.filter(({ name }) => name === bluetoothName);
    if (match && otherMatches.length === 0) finishBonding(match.address);
  }

  async function readMessages(openChannel: ServerChannel) {
    let result = await openChannel.receive();
    while ('message' in result) {
      const { message } = result;
      if (message.type === 'bondSkipped') finishBonding(null);
      if (message.type === 'alreadyBonded' && message.bluetoothName) {
        await adoptExistingBond(message.bluetoothName);
      }
      result = await openChannel.receive();
    }
    openChannel.close();
  }

  async function requestBond() {
    if (!bluetooth.isEnabled()) throw new ConnectionError('bluetoothOff');
    const bluetoothName = await bluetooth.getAdapterName();
    if (isFinished) return;
    channel?.send({ type: 'bondInvitation', bluetoothName });
    await bluetooth.requestDiscoverable(DISCOVERABLE_DURATION_S);
  }

  if (channel) void readMessages(channel);
  return { requestBond, skip: () => finishBonding(null) };
}
