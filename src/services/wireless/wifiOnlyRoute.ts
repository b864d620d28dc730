import type { WifiDirectRadio } from '@/types/radios';
import type { HeadUnitCredential, ProjectionTransport } from '@/types/transport';
import type { Scope } from '@/utils/createScope';

import { ConnectionError } from './connectionError';
import { pollValue } from './pollValue';

const HEAD_UNIT_SERVER_PORT = 5277;
const DISCOVERY_TIMEOUT_MS = 10_000;
const INVITATION_TIMEOUT_MS = 18_000;
const CONNECT_TIMEOUT_MS = 4000;
/** A phone is listed as a client before it has its DHCP lease. */
const CONNECT_ATTEMPT_COUNT = 3;
const CONNECT_RETRY_DELAY_MS = 2000;

type Invitation = { wifiDirect: WifiDirectRadio; peerMac: string; onProgress(): void };

/** Resolves with whether the peer is in the group, inviting it if necessary. */
export async function invitePeer(parentScope: Scope, invitation: Invitation): Promise<boolean> {
  const { wifiDirect, peerMac, onProgress } = invitation;
  const isPeer = (address: string) => address.toUpperCase() === peerMac.toUpperCase();
  const isClient = async () => (await wifiDirect.getGroupInfo())?.clientAddresses.some(isPeer);
  const findPeer = async () =>
    (await wifiDirect.getPeers()).find((peer) => isPeer(peer.deviceAddress));

  onProgress();
  if (await parentScope.waitFor(isClient())) return true;

  const scope = parentScope.createChild();
  // Discovery takes the radio off channel, so it must end before the session starts.
  scope.addCleanup(() => void wifiDirect.stopPeerDiscovery());
  try {
    await scope.waitFor(wifiDirect.startPeerDiscovery());
    const peer = await pollValue(scope, DISCOVERY_TIMEOUT_MS, findPeer);
    if (!peer || (await scope.waitFor(wifiDirect.invitePeer(peer.deviceAddress))) !== 'ok') {
      return false;
    }
    onProgress();
    if (await pollValue(scope, INVITATION_TIMEOUT_MS, isClient)) return true;
    await wifiDirect.cancelConnect();
    return false;
  } finally {
    scope.close();
  }
}

/** Converts a rejection of `listen` or `connect` that no retry can fix. */
export function throwIfInvalidCredential(error: unknown) {
  if (error instanceof Error && 'code' in error && error.code === 'ERR_INVALID_CREDENTIAL') {
    throw new ConnectionError('certificateRejected');
  }
}

/** The server handles one connection and must not be probed, so the first socket is the session. */
export async function connectToHeadUnitServer(
  scope: Scope,
  transport: ProjectionTransport,
  target: { address: string; credential: HeadUnitCredential },
) {
  const options = { ...target, port: HEAD_UNIT_SERVER_PORT, timeoutMs: CONNECT_TIMEOUT_MS };
  for (let index = 0; index < CONNECT_ATTEMPT_COUNT; index += 1) {
    if (index > 0) await scope.waitMs(CONNECT_RETRY_DELAY_MS);
    try {
      return await transport.connect(options);
    } catch (error) {
      throwIfInvalidCredential(error);
    }
  }
  throw new ConnectionError('serverUnreachable');
}
