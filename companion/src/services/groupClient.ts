import { createMessageChannel, type ClientChannel } from '@/services/pairing/messageChannel';
import { bssidSchema, headUnitMessageSchema, SETUP_PORT } from '@/services/pairing/setupProtocol';
import type { Scope } from '@/utils/createScope';

import type { CompanionServices, JoinedGroup } from '../types/services';

import { stopDiscovery, watchHeadUnits } from './headUnitDiscovery';
import { runWithTimeout } from './scheduling';

const DISCOVERY_TIMEOUT_MS = 30_000;
/** Android asks on the head unit before it admits a push-button client. */
const JOIN_TIMEOUT_MS = 60_000;
const SOCKET_TIMEOUT_MS = 10_000;
const SCAN_TIMEOUT_MS = 15_000;

export type GroupClient = {
  /** Joins the head unit's group if necessary. The channel closes with `scope`. */
  connect(
    peerName: string,
    scope: Scope,
  ): Promise<{ channel: ClientChannel; bssid: string | null }>;
  leave(): Promise<void>;
};

export function createGroupClient({
  wifi,
  clock,
}: Pick<CompanionServices, 'wifi' | 'clock'>): GroupClient {
  // Kept after a wrong code: Android allows only four scans in two minutes.
  let membership: { group: JoinedGroup; bssid: string | null } | null = null;

  function leave() {
    membership = null;
    stopDiscovery(wifi);
    return wifi.leaveGroup();
  }

  // By name, because the head unit's device address can change with its group.
  function findDeviceAddress(peerName: string, scope: Scope) {
    return new Promise<string>((resolve) =>
      watchHeadUnits(wifi, scope, ({ instanceName, deviceAddress }) => {
        if (instanceName === peerName) resolve(deviceAddress);
      }),
    );
  }

  async function joinGroup(peerName: string, scope: Scope) {
    await scope.waitFor(wifi.leaveGroup());
    const deviceAddress = await runWithTimeout(scope, DISCOVERY_TIMEOUT_MS, (discoveryScope) =>
      findDeviceAddress(peerName, discoveryScope),
    );
    // Stopping discovery clears Android's peer list, which the join needs.
    const group = await runWithTimeout(scope, JOIN_TIMEOUT_MS, () => wifi.joinGroup(deviceAddress));
    stopDiscovery(wifi);
    return group;
  }

  async function openChannel(group: JoinedGroup, scope: Scope): Promise<ClientChannel> {
    const stream = await wifi.connectSocket(group.ownerIpAddress, SETUP_PORT, SOCKET_TIMEOUT_MS);
    const channel: ClientChannel = createMessageChannel(stream, headUnitMessageSchema, clock);
    scope.addCleanup(channel.close);
    return channel;
  }

  /** A cached result can belong to an earlier group with the same SSID, so it is ignored. */
  async function scanBssid(ssid: string, scope: Scope) {
    const scanStartMs = clock.getMonotonicMs();
    const networks = await runWithTimeout(scope, SCAN_TIMEOUT_MS, () => wifi.scanNetworks()).catch(
      () => [],
    );
    const maxAgeMs = clock.getMonotonicMs() - scanStartMs;
    const match = networks.find((network) => network.ssid === ssid && network.ageMs <= maxAgeMs);
    return bssidSchema.safeParse(match?.bssid).data ?? null;
  }

  async function connect(peerName: string, scope: Scope) {
    const group = membership?.group ?? (await joinGroup(peerName, scope));
    const channel = await scope.waitFor(openChannel(group, scope));
    const bssid = membership?.bssid ?? (await scope.waitFor(scanBssid(group.ssid, scope)));
    membership = { group, bssid };
    return { channel, bssid };
  }

  return { connect, leave };
}
