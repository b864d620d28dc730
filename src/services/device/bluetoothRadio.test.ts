import { startActivityAsync } from 'expo-intent-launcher';
import { sendIntent } from 'expo-linking';

import type { BluetoothModule, SocketsModule } from '../../../modules/peer-radio';
import { mockNativeModule } from '../../../test/android/mockNativeModule';

import { createBluetoothRadio } from './bluetoothRadio';
import { createSockets } from './sockets';

jest.mock('expo-intent-launcher', () => ({
  ResultCode: { Canceled: 0 },
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-linking', () => ({ sendIntent: jest.fn(async () => {}) }));

const DEVICE = { address: 'AA:BB:CC:DD:EE:FF', name: 'Pixel' };

function setUpRadio() {
  const native = mockNativeModule<BluetoothModule>('BinnacleBluetooth');
  const sockets = createSockets(mockNativeModule<SocketsModule>('BinnacleSockets'));
  const bluetoothSwitch = { getValue: () => true, onChange: jest.fn() };
  return { native, radio: createBluetoothRadio(native, bluetoothSwitch, sockets) };
}

it.each([
  [10, 'none'],
  [11, 'bonding'],
  [12, 'bonded'],
])('maps bond state %d to %s', (bondState, state) => {
  const { native, radio } = setUpRadio();
  const listener = jest.fn();
  radio.onBondChange(listener);

  native.sendEvent('onBondChange', { ...DEVICE, bondState });

  expect(listener).toHaveBeenCalledWith({ ...DEVICE, state });
});

it('lists no bonded devices without the permission', async () => {
  const { native, radio } = setUpRadio();
  native.getBondedDevices.mockRejectedValue(new Error('SecurityException'));

  expect(await radio.getBondedDevices()).toEqual([]);
});

it.each([
  [120, true],
  [0, false],
])('maps result code %d of the discoverable prompt to %s', async (resultCode, hasAgreed) => {
  jest.mocked(startActivityAsync).mockResolvedValue({ resultCode });

  expect(await setUpRadio().radio.requestDiscoverable(120)).toBe(hasAgreed);
});

it('shows the discoverable prompt while an earlier activity result is pending', async () => {
  jest.mocked(startActivityAsync).mockRejectedValue(new Error('ActivityAlreadyStartedException'));

  await setUpRadio().radio.requestDiscoverable(120);

  expect(sendIntent).toHaveBeenCalledWith('android.bluetooth.adapter.action.REQUEST_DISCOVERABLE');
});
