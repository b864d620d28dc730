import type { BluetoothModule } from '../../../../modules/peer-radio';
import { mockNativeModule } from '../../../../test/android/mockNativeModule';

import { createBluetoothClient } from './bluetoothClient';

const HEAD_UNIT = { address: 'AA:BB:CC:DD:EE:FF', name: 'Galaxy Tab' };
const BOND_STATE = { none: 10, bonding: 11, bonded: 12 };

function setUpClient() {
  const native = mockNativeModule<BluetoothModule>('BinnacleBluetooth');
  native.createBond.mockResolvedValue(true);
  return { native, client: createBluetoothClient(native) };
}

it('resolves when the bond exists, whatever other devices do', async () => {
  const { native, client } = setUpClient();
  const bonding = client.createBond(HEAD_UNIT.address);

  native.sendEvent('onBondChange', { address: '11:22:33:44:55:66', bondState: BOND_STATE.none });
  native.sendEvent('onBondChange', { ...HEAD_UNIT, bondState: BOND_STATE.bonding });
  native.sendEvent('onBondChange', { ...HEAD_UNIT, bondState: BOND_STATE.bonded });

  await expect(bonding).resolves.toBeUndefined();
});

it('rejects when a user refuses the bond', async () => {
  const { native, client } = setUpClient();
  const bonding = client.createBond(HEAD_UNIT.address);

  native.sendEvent('onBondChange', { ...HEAD_UNIT, bondState: BOND_STATE.none });

  await expect(bonding).rejects.toThrow('refused');
});

it('rejects and unsubscribes when bonding cannot begin', async () => {
  const { native, client } = setUpClient();
  native.createBond.mockResolvedValue(false);

  await expect(client.createBond(HEAD_UNIT.address)).rejects.toThrow('returned false');
  expect(native.getListenerCount('onBondChange')).toBe(0);
});

it('reports a discovered device once it has a name', () => {
  const { native, client } = setUpClient();
  const listener = jest.fn();
  client.onDeviceFound(listener);

  native.sendEvent('onDeviceFound', { ...HEAD_UNIT, name: null });
  native.sendEvent('onDeviceFound', HEAD_UNIT);

  expect(listener.mock.calls).toEqual([[HEAD_UNIT]]);
});
