import { SETUP_SERVICE_TYPE } from '@/services/pairing/setupProtocol';
import type { Scope } from '@/utils/createScope';

import type { DiscoveredService, WifiClient } from '../types/services';

import { runRepeatedly } from './scheduling';

/** A query is lost whenever the head unit's radio is on another channel, so it is repeated. */
const DISCOVERY_INTERVAL_MS = 8000;

export function watchHeadUnits(
  wifi: WifiClient,
  scope: Scope,
  onFound: (service: DiscoveredService) => void,
) {
  scope.addCleanup(wifi.onServiceFound(onFound));
  runRepeatedly(scope, DISCOVERY_INTERVAL_MS, () => wifi.discoverServices(SETUP_SERVICE_TYPE));
}

export function stopDiscovery(wifi: WifiClient) {
  // Android refuses the call while Wi-Fi is off, and then no discovery is running.
  wifi.stopDiscovery().catch(() => undefined);
}
