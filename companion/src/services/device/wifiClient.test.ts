import { createSimulatedClock, flushPromises } from '../../../../dev/fakes/simulatedClock';
import type { WifiDirectModule, WifiScanModule } from '../../../../modules/peer-radio';
import { mockNativeModule } from '../../../../test/android/mockNativeModule';

import { createWifiClient } from './wifiClient';

const DEVICE_ADDRESS = 'aa:bb:cc:dd:ee:ff';
const NETWORKS = [{ ssid: 'DIRECT-ab-Binnacle', bssid: 'aa:bb:cc:dd:ee:01', ageMs: 40 }];
const GROUP = {
  isOwner: false,
  ssid: 'DIRECT-ab-Binnacle',
  passphrase: null,
  interfaceName: 'p2p0',
  frequencyMhz: 5180,
  ownerAddress: '192.168.49.1',
  bssid: null,
  clientAddresses: [],
};

function setUpClient() {
  const nativeWifiDirect = mockNativeModule<WifiDirectModule>('BinnacleWifiDirect');
  const nativeWifiScan = mockNativeModule<WifiScanModule>('BinnacleWifiScan');
  nativeWifiDirect.connect.mockResolvedValue('ok');
  nativeWifiScan.startScan.mockResolvedValue(true);
  nativeWifiScan.getScanResults.mockResolvedValue(NETWORKS);
  const clock = createSimulatedClock();
  const sockets = { connectTcp: jest.fn() };
  const client = createWifiClient({ nativeWifiDirect, nativeWifiScan, sockets, clock });
  return { nativeWifiDirect, nativeWifiScan, clock, client };
}

it('completes a join only when the group has an owner address', async () => {
  const { nativeWifiDirect, client } = setUpClient();
  const joining = client.joinGroup(DEVICE_ADDRESS);

  for (const group of [null, { ...GROUP, ownerAddress: null }, GROUP]) {
    nativeWifiDirect.getGroupInfo.mockResolvedValueOnce(group);
    nativeWifiDirect.sendEvent('onGroupChange');
  }

  expect(await joining).toEqual({ ssid: GROUP.ssid, ownerIpAddress: GROUP.ownerAddress });
  expect(nativeWifiDirect.getListenerCount('onGroupChange')).toBe(0);
});

it('rejects a join that Android refuses', async () => {
  const { nativeWifiDirect, client } = setUpClient();
  nativeWifiDirect.connect.mockResolvedValue('busy');

  await expect(client.joinGroup(DEVICE_ADDRESS)).rejects.toThrow('connect failed with "busy"');
});

it('rejects a pending join when it leaves the group', async () => {
  const { nativeWifiDirect, client } = setUpClient();
  const joining = client.joinGroup(DEVICE_ADDRESS);

  void client.leaveGroup();

  await expect(joining).rejects.toThrow('cancelled');
  expect(nativeWifiDirect.cancelConnect).toHaveBeenCalledTimes(1);
});

it('rejects a discovery that Android refuses', async () => {
  const { nativeWifiDirect, client } = setUpClient();
  nativeWifiDirect.addServiceRequest.mockResolvedValue('ok');
  nativeWifiDirect.discoverServices.mockResolvedValue('denied');

  await expect(client.discoverServices('_binnacle._tcp')).rejects.toThrow('"denied"');
});

it('reads the networks only after the scan ends', async () => {
  const { nativeWifiScan, client } = setUpClient();
  const scanning = client.scanNetworks();
  await flushPromises();
  expect(nativeWifiScan.getScanResults).not.toHaveBeenCalled();

  nativeWifiScan.sendEvent('onScanEnd');

  expect(await scanning).toEqual(NETWORKS);
});

it('returns the cached networks when the scan is throttled', async () => {
  const { nativeWifiScan, client } = setUpClient();
  nativeWifiScan.startScan.mockResolvedValue(false);

  expect(await client.scanNetworks()).toEqual(NETWORKS);
});

it('returns the cached networks when the scan never ends', async () => {
  const { clock, client } = setUpClient();
  const scanning = client.scanNetworks();

  await clock.advanceBy(15_000);

  expect(await scanning).toEqual(NETWORKS);
});
