import type { Clock } from '@/types/clock';
import type { WifiDirectGroupConfig, WifiDirectRadio, WifiDirectResult } from '@/types/radios';

import type { GroupConfig, WifiDirectModule } from '../../../modules/peer-radio';

import type { ObservedFlag } from './deviceState';
import { toUnsubscribe } from './nativeSupport';

/** `WifiP2pConfig.GROUP_OWNER_BAND_*` */
const BANDS = { '2.4GHz': 1, '5GHz': 2 };
const MAX_GROUP_OWNER_INTENT = 15;
/** A lost channel delivers no callback, and a pending call would block every later group operation. */
const CALLBACK_TIMEOUT_MS = 5000;

function toNativeConfig(config: WifiDirectGroupConfig): GroupConfig {
  const { ssid, passphrase, frequencyMhz = null, band } = config;
  return { ssid, passphrase, frequencyMhz, band: band ? BANDS[band] : null };
}

export function createWifiDirectRadio(
  nativeWifiDirect: WifiDirectModule,
  wifiSwitch: ObservedFlag,
  clock: Clock,
): WifiDirectRadio {
  /** Resolves with `fallback` if `call` rejects or times out. */
  function resolveWithFallback<Value>(call: Promise<Value>, fallback: Value) {
    return new Promise<Value>((resolve) => {
      const cancelTimeout = clock.startTimeout(CALLBACK_TIMEOUT_MS, () => resolve(fallback));
      void call.then(resolve, () => resolve(fallback)).then(cancelTimeout);
    });
  }

  function resolveAction(action: Promise<WifiDirectResult>) {
    return resolveWithFallback(action, 'error');
  }

  return {
    isEnabled: wifiSwitch.getValue,
    onEnabledChange: wifiSwitch.onChange,
    createGroup: (config) =>
      resolveAction(nativeWifiDirect.createGroup(config && toNativeConfig(config))),
    removeGroup: () => resolveAction(nativeWifiDirect.removeGroup()),
    cancelConnect: () => resolveAction(nativeWifiDirect.cancelConnect()),
    getGroupInfo: () => resolveWithFallback(nativeWifiDirect.getGroupInfo(), null),
    onGroupChange: (listener) =>
      toUnsubscribe(nativeWifiDirect.addListener('onGroupChange', () => listener())),
    getInterfaceAddresses: (interfaceName) =>
      nativeWifiDirect
        .getInterfaceAddresses(interfaceName)
        .catch(() => ({ hardwareAddress: null, ipv6Addresses: [] })),
    startPeerDiscovery: () => resolveAction(nativeWifiDirect.discoverPeers()),
    stopPeerDiscovery: () => resolveAction(nativeWifiDirect.stopPeerDiscovery()),
    getPeers: () => resolveWithFallback(nativeWifiDirect.getPeers(), []),
    invitePeer: (deviceAddress) =>
      resolveAction(nativeWifiDirect.connect(deviceAddress, MAX_GROUP_OWNER_INTENT)),
    addLocalService: ({ instanceName, serviceType, txtRecord }) =>
      resolveAction(nativeWifiDirect.addLocalService(instanceName, serviceType, txtRecord)),
    clearLocalServices: () => resolveAction(nativeWifiDirect.clearLocalServices()),
  };
}
