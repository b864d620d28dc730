import type { GroupConfig, WifiDirectModule } from '../../../modules/peer-radio';

import type { ObservedFlag } from './deviceState';
import { toUnsubscribe } from './nativeSupport';

import type { WifiDirectGroupConfig, WifiDirectRadio, WifiDirectResult } from '@/types/radios';

/** `WifiP2pConfig.GROUP_OWNER_BAND_*` */
const BANDS = { '2.4GHz': 1, '5GHz': 2 };
const MAX_GROUP_OWNER_INTENT = 15;

function toNativeConfig(config: WifiDirectGroupConfig): GroupConfig {
  const { ssid, passphrase, frequencyMhz = null, band } = config;
  return { ssid, passphrase, frequencyMhz, band: band ? BANDS[band] : null };
}

function catchAsError(action: Promise<WifiDirectResult>): Promise<WifiDirectResult> {
  return action.catch(() => 'error');
}

export function createWifiDirectRadio(
  nativeWifiDirect: WifiDirectModule,
  wifiSwitch: ObservedFlag,
): WifiDirectRadio {
  return {
    isEnabled: wifiSwitch.getValue,
    onEnabledChange: wifiSwitch.onChange,
    createGroup: (config) =>
      catchAsError(nativeWifiDirect.createGroup(config && toNativeConfig(config))),
    removeGroup: () => catchAsError(nativeWifiDirect.removeGroup()),
    cancelConnect: () => catchAsError(nativeWifiDirect.cancelConnect()),
    getGroupInfo: () => nativeWifiDirect.getGroupInfo().catch(() => null),
    onGroupChange: (listener) =>
      toUnsubscribe(nativeWifiDirect.addListener('onGroupChange', () => listener())),
    getInterfaceAddresses: (interfaceName) =>
      nativeWifiDirect
        .getInterfaceAddresses(interfaceName)
        .catch(() => ({ hardwareAddress: null, ipv6Addresses: [] })),
    startPeerDiscovery: () => catchAsError(nativeWifiDirect.discoverPeers()),
    stopPeerDiscovery: () => catchAsError(nativeWifiDirect.stopPeerDiscovery()),
    getPeers: () => nativeWifiDirect.getPeers().catch(() => []),
    invitePeer: (deviceAddress) =>
      catchAsError(nativeWifiDirect.connect(deviceAddress, MAX_GROUP_OWNER_INTENT)),
    addLocalService: ({ instanceName, serviceType, txtRecord }) =>
      catchAsError(nativeWifiDirect.addLocalService(instanceName, serviceType, txtRecord)),
    clearLocalServices: () => catchAsError(nativeWifiDirect.clearLocalServices()),
  };
}
