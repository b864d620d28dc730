import type { WifiDirectModule } from '../../../modules/peer-radio';
import { mockNativeModule } from '../../../test/android/mockNativeModule';

import { createWifiDirectRadio } from './wifiDirectRadio';

const CREDENTIALS = { ssid: 'DIRECT-ab-Binnacle', passphrase: 'passphrase' };

function setUpRadio() {
  const native = mockNativeModule<WifiDirectModule>('BinnacleWifiDirect');
  const radio = createWifiDirectRadio(native, { getValue: () => true, onChange: jest.fn() });
  return { native, radio };
}

it.each([
  [{ frequencyMhz: 5180 }, { frequencyMhz: 5180, band: null }],
  [{ band: '5GHz' as const }, { frequencyMhz: null, band: 2 }],
  [{ band: '2.4GHz' as const }, { frequencyMhz: null, band: 1 }],
  [{}, { frequencyMhz: null, band: null }],
])('creates a group with %j as %j', async (channel, expectedChannel) => {
  const { native, radio } = setUpRadio();

  await radio.createGroup({ ...CREDENTIALS, ...channel });

  expect(native.createGroup).toHaveBeenCalledWith({ ...CREDENTIALS, ...expectedChannel });
});

it('reports a rejected action as "error"', async () => {
  const { native, radio } = setUpRadio();
  native.createGroup.mockRejectedValue(new Error('IllegalArgumentException'));

  expect(await radio.createGroup(CREDENTIALS)).toBe('error');
});

it('reports no addresses for an unreadable interface', async () => {
  const { native, radio } = setUpRadio();
  native.getInterfaceAddresses.mockRejectedValue(new Error('SocketException'));

  expect(await radio.getInterfaceAddresses('p2p0')).toEqual({
    hardwareAddress: null,
    ipv6Addresses: [],
  });
});
