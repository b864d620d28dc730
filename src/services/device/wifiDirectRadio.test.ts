import { createSimulatedClock } from '../../../dev/fakes/simulatedClock';
import type { WifiDirectModule } from '../../../modules/peer-radio';
import { mockNativeModule } from '../../../test/android/mockNativeModule';

import { createWifiDirectRadio } from './wifiDirectRadio';

const CREDENTIALS = { ssid: 'DIRECT-ab-Binnacle', passphrase: 'passphrase' };

function setUpRadio() {
  const native = mockNativeModule<WifiDirectModule>('BinnacleWifiDirect');
  const clock = createSimulatedClock();
  const radio = createWifiDirectRadio(native, { getValue: () => true, onChange: jest.fn() }, clock);
  return { native, radio, clock };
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

it('reports an action without a callback as "error"', async () => {
  const { native, radio, clock } = setUpRadio();
  native.createGroup.mockReturnValue(new Promise(() => {}));

  const result = radio.createGroup(CREDENTIALS);
  await clock.advanceBy(5000);

  expect(await result).toBe('error');
});

it('reports no group if the request gets no callback', async () => {
  const { native, radio, clock } = setUpRadio();
  native.getGroupInfo.mockReturnValue(new Promise(() => {}));

  const group = radio.getGroupInfo();
  await clock.advanceBy(5000);

  expect(await group).toBeNull();
});

it('reports no addresses for an unreadable interface', async () => {
  const { native, radio } = setUpRadio();
  native.getInterfaceAddresses.mockRejectedValue(new Error('SocketException'));

  expect(await radio.getInterfaceAddresses('p2p0')).toEqual({
    hardwareAddress: null,
    ipv6Addresses: [],
  });
});
