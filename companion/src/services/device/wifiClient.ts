import { toUnsubscribe } from '@/services/device/nativeSupport';
import type { Sockets } from '@/services/device/sockets';
import type { Clock } from '@/types/clock';
import type { WifiDirectResult } from '@/types/radios';

import type { WifiDirectModule, WifiScanModule } from '../../../../modules/peer-radio';
import type { JoinedGroup, WifiClient } from '../../types/services';

const CLIENT_GROUP_OWNER_INTENT = 0;

/** Android does not always report the end of a scan that failed. */
const SCAN_TIMEOUT_MS = 15_000;

type Dependencies = {
  nativeWifiDirect: WifiDirectModule;
  nativeWifiScan: WifiScanModule;
  sockets: Pick<Sockets, 'connectTcp'>;
  clock: Clock;
};

async function requireSuccess(actionName: string, action: Promise<WifiDirectResult>) {
  const result = await action;
  if (result !== 'ok') throw new Error(`WifiP2pManager.${actionName} failed with "${result}"`);
}

export function createWifiClient({
  nativeWifiDirect,
  nativeWifiScan,
  sockets,
  clock,
}: Dependencies): WifiClient {
  let rejectPendingJoin: ((error: Error) => void) | null = null;

  function joinGroup(deviceAddress: string) {
    return new Promise<JoinedGroup>((resolve, reject) => {
      const subscription = nativeWifiDirect.addListener('onGroupChange', () => {
        resolveIfJoined().catch(rejectJoin);
      });

      function rejectJoin(error: Error) {
        subscription.remove();
        reject(error);
      }

      async function resolveIfJoined() {
        const group = await nativeWifiDirect.getGroupInfo();
        if (!group?.ownerAddress || group.isOwner) return;
        subscription.remove();
        resolve({ ssid: group.ssid, ownerIpAddress: group.ownerAddress });
      }

      rejectPendingJoin = rejectJoin;
      const connecting = nativeWifiDirect.connect(deviceAddress, CLIENT_GROUP_OWNER_INTENT);
      requireSuccess('connect', connecting).catch(rejectJoin);
    });
  }

  async function leaveGroup() {
    rejectPendingJoin?.(new Error('leaveGroup cancelled the join'));
    rejectPendingJoin = null;
    // Each action fails if there is nothing to cancel or remove.
    await Promise.allSettled([nativeWifiDirect.cancelConnect(), nativeWifiDirect.removeGroup()]);
  }

  function runScan() {
    return new Promise<void>((resolve) => {
      const subscription = nativeWifiScan.addListener('onScanEnd', finishScan);
      const cancelTimeout = clock.startTimeout(SCAN_TIMEOUT_MS, finishScan);

      function finishScan() {
        subscription.remove();
        cancelTimeout();
        resolve();
      }

      nativeWifiScan.startScan().then((hasStarted) => {
        if (!hasStarted) finishScan();
      }, finishScan);
    });
  }

  return {
    onServiceFound: (listener) =>
      toUnsubscribe(nativeWifiDirect.addListener('onServiceFound', listener)),
    async discoverServices(serviceType) {
      // Requests accumulate, and a peer does not answer the same request twice.
      await nativeWifiDirect.clearServiceRequests();
      await requireSuccess('addServiceRequest', nativeWifiDirect.addServiceRequest(serviceType));
      await requireSuccess('discoverServices', nativeWifiDirect.discoverServices());
    },
    async stopDiscovery() {
      await Promise.allSettled([
        nativeWifiDirect.clearServiceRequests(),
        nativeWifiDirect.stopPeerDiscovery(),
      ]);
    },
    joinGroup,
    leaveGroup,
    async scanNetworks() {
      await runScan();
      return nativeWifiScan.getScanResults();
    },
    connectSocket: sockets.connectTcp,
  };
}
