import type { ClientChannel } from '@/services/pairing/messageChannel';
import {
  BSSID_CHECK_TIMEOUT_MS,
  type HeadUnitMessage,
  type RejectionReason,
} from '@/services/pairing/setupProtocol';
import type { BssidStatus } from '@/types/pairing';
import type { Scope } from '@/utils/createScope';

import type { SetupFailure } from '../types/setup';

import type { GroupClient } from './groupClient';
import { SetupError } from './setupError';

const REPLY_TIMEOUT_MS = 10_000;
const DECISION_TIMEOUT_MS = 120_000;
const REJOIN_DELAY_MS = 2000;

const FAILURE_BY_REJECTION: Record<RejectionReason, SetupFailure | 'wrongCode'> = {
  wrongCode: 'wrongCode',
  declined: 'declined',
  busy: 'busy',
  rateLimited: 'busy',
  malformed: 'incompatible',
  unsupportedVersion: 'incompatible',
};

const FAILURE_BY_RECEIVE_FAILURE = {
  closed: 'connectionLost',
  timeout: 'noAnswer',
  malformed: 'incompatible',
  unsupportedVersion: 'incompatible',
} as const;

type Options = {
  groupClient: GroupClient;
  scope: Scope;
  peerName: string;
  code: string;
  phoneName: string;
  onProgress(step: 'awaitingAccept' | 'checkingBssid'): void;
};

export type Acceptance = { channel: ClientChannel; bssidStatus: BssidStatus };

async function receiveMessage<Type extends HeadUnitMessage['type']>(
  channel: ClientChannel,
  timeoutMs: number,
  ...expectedTypes: Type[]
) {
  const result = await channel.receive(timeoutMs);
  if ('failure' in result) throw new SetupError(FAILURE_BY_RECEIVE_FAILURE[result.failure]);
  const { message } = result;
  if (message.type === 'rejected') throw new SetupError(FAILURE_BY_REJECTION[message.reason]);
  if (!expectedTypes.some((type) => type === message.type)) throw new SetupError('incompatible');
  return message as Extract<HeadUnitMessage, { type: Type }>;
}

/** The first attempts can reach the old group or none, while the head unit recreates it. */
async function rejoinGroup({ groupClient, peerName }: Options, scope: Scope) {
  while (!scope.signal.aborted) {
    await groupClient.leave();
    await scope.waitMs(REJOIN_DELAY_MS);
    const connection = await groupClient.connect(peerName, scope).catch(() => null);
    if (connection) return connection;
  }
  throw new SetupError('interrupted');
}

async function reportSecondBssid(options: Options, token: string): Promise<Acceptance> {
  const scope = options.scope.createChild();
  const cancelTimeout = scope.startTimeout(BSSID_CHECK_TIMEOUT_MS, scope.close);
  try {
    const { channel, bssid } = await rejoinGroup(options, scope);
    cancelTimeout();
    channel.send({ type: 'bssidReport', token, bssid });
    const { bssidStatus } = await receiveMessage(channel, REPLY_TIMEOUT_MS, 'accepted');
    return { channel, bssidStatus };
  } catch {
    throw new SetupError('interrupted');
  }
}

/** The companion's side of the setup protocol, up to the bond. Rejects with a `SetupError`. */
export async function requestPairing(options: Options): Promise<Acceptance> {
  const { groupClient, scope, peerName, code, phoneName, onProgress } = options;
  const { channel, bssid } = await groupClient.connect(peerName, scope).catch(() => {
    throw new SetupError('unreachable');
  });

  channel.send({ type: 'pairRequest', code, phoneName, bssid });
  await scope.waitFor(receiveMessage(channel, REPLY_TIMEOUT_MS, 'pending'));
  onProgress('awaitingAccept');

  const decision = await scope.waitFor(
    receiveMessage(channel, DECISION_TIMEOUT_MS, 'accepted', 'bssidCheckRequest'),
  );
  if (decision.type === 'accepted') return { channel, bssidStatus: decision.bssidStatus };

  channel.close();
  onProgress('checkingBssid');
  return reportSecondBssid(options, decision.token);
}
