import type { GroupOwner } from '@/services/wireless/groupOwner';
import type { Clock } from '@/types/clock';
import type { PairingEvent, PairRequest } from '@/types/pairing';
import type { Radios } from '@/types/radios';
import type { RandomService } from '@/types/system';

import { createAdvertiser } from './advertiser';
import { startBondStep, type BondStep } from './bondStep';
import { createBssidCheck, type BssidReport } from './bssidCheck';
import { createClientTracker } from './clientTracker';
import type { ServerChannel } from './messageChannel';
import type { CompanionMessage } from './setupProtocol';
import { rejectChannel } from './setupServer';

/** Across all sockets, so that reconnecting does not speed up guessing. */
const MIN_CODE_CHECK_INTERVAL_MS = 1000;

export type PairingLinkDependencies = {
  radios: Radios;
  groupOwner: GroupOwner;
  clock: Clock;
  random: RandomService;
};

type Options = PairingLinkDependencies & {
  peerName: string;
  getCode(): string | null;
  onPairRequest(request: PairRequest): void;
  onEvent(event: PairingEvent): void;
};

type PairRequestMessage = Extract<CompanionMessage, { type: 'pairRequest' }>;

export type PairingSession = ReturnType<typeof createPairingSession>;

/** The head unit's side of the setup protocol, from `start` to `stop`. It pairs at most one phone. */
export function createPairingSession(options: Options) {
  const { radios, groupOwner, clock, random, peerName, getCode, onPairRequest } = options;
  const abortController = new AbortController();
  const { signal } = abortController;
  let pendingRequest: (BssidReport & { code: string }) | null = null;
  let acceptedChannel: ServerChannel | null = null;
  let bondStep: BondStep | null = null;
  let lastCodeCheckMs = -Infinity;

  const releaseGroup = groupOwner.holdForPairing();
  const unsubscribeGroupLost = groupOwner.onGroupLost(handleGroupLost);
  const clientTracker = createClientTracker(radios.wifiDirect, !groupOwner.canRecreateGroup());
  const advertiser = createAdvertiser({
    radios,
    clock,
    peerName,
    onFirstMessage: handleFirstMessage,
    onListenerLost: handleGroupLost,
  });
  const bssidCheck = createBssidCheck({
    groupOwner,
    advertiser,
    clock,
    random,
    signal,
    onRecreationStarted: () => emitEvent({ type: 'bssidCheckStarted' }),
  });

  function emitEvent(event: PairingEvent) {
    if (!signal.aborted) options.onEvent(event);
  }

  function handleGroupLost() {
    // After `accept`, the bond can still finish over Bluetooth.
    if (!acceptedChannel) emitEvent({ type: 'advertisingLost' });
  }

  function handleFirstMessage(message: CompanionMessage, channel: ServerChannel) {
    if (message.type === 'pairRequest') return handlePairRequest(message, channel);
    const isAwaitedReport =
      message.type === 'bssidReport' &&
      bssidCheck.submitReport(message.token, { bssid: message.bssid, channel });
    if (!isAwaitedReport) rejectChannel(channel, 'malformed');
  }

  function handlePairRequest(message: PairRequestMessage, channel: ServerChannel) {
    if (pendingRequest || acceptedChannel) return rejectChannel(channel, 'busy');
    if (clock.getMonotonicMs() - lastCodeCheckMs < MIN_CODE_CHECK_INTERVAL_MS) {
      return rejectChannel(channel, 'rateLimited');
    }
    lastCodeCheckMs = clock.getMonotonicMs();
    if (message.code === getCode()) return void presentRequest(message, channel);
    rejectChannel(channel, 'wrongCode');
    emitEvent({ type: 'wrongCode' });
  }

  async function presentRequest(message: PairRequestMessage, channel: ServerChannel) {
    const { code, phoneName, bssid } = message;
    const request = { code, bssid, channel };
    pendingRequest = request;
    channel.send({ type: 'pending' });
    const peerMac = await clientTracker.findNewestAddress();
    if (pendingRequest !== request) return;

    channel.onClose(() => {
      if (pendingRequest !== request) return;
      pendingRequest = null;
      emitEvent({ type: 'requestWithdrawn' });
    });
    if (channel.isClosed()) pendingRequest = null;
    else onPairRequest({ code, phoneName, peerMac, ipAddress: channel.remoteAddress });
  }

  async function completePairing(firstReport: BssidReport) {
    const { bssidStatus, channel } = await bssidCheck.runCheck(firstReport);
    advertiser.withdraw();
    if (signal.aborted) return channel?.close();

    channel?.send({ type: 'accepted', bssidStatus });
    bondStep = startBondStep({
      bluetooth: radios.bluetooth,
      channel,
      onFinished: (bluetoothAddress) => emitEvent({ type: 'finished', bluetoothAddress }),
    });
    const ipAddress = (channel ?? firstReport.channel).remoteAddress;
    emitEvent({ type: 'bondStarted', bssidStatus, ipAddress });
  }

  async function start() {
    const group = await groupOwner.ensureGroup();
    if (!signal.aborted) await advertiser.publish(group.ownerAddress);
  }

  function accept(code: string) {
    if (pendingRequest?.code !== code) return false;
    const request = pendingRequest;
    pendingRequest = null;
    acceptedChannel = request.channel;
    void completePairing(request);
    return true;
  }

  function decline() {
    const channel = pendingRequest?.channel;
    pendingRequest = null;
    if (channel) rejectChannel(channel, 'declined');
  }

  function stop() {
    abortController.abort();
    decline();
    bondStep?.skip();
    acceptedChannel?.close();
    advertiser.withdraw();
    clientTracker.stop();
    unsubscribeGroupLost();
    releaseGroup();
  }

  return { start, stop, accept, decline, getBondStep: () => bondStep };
}
