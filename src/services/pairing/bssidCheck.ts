import type { GroupOwner } from '@/services/wireless/groupOwner';
import type { Clock } from '@/types/clock';
import type { BssidStatus } from '@/types/pairing';
import type { RandomService } from '@/types/system';

import type { Advertiser } from './advertiser';
import type { ServerChannel } from './messageChannel';
import { BSSID_CHECK_TIMEOUT_MS } from './setupProtocol';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 3000;

/** A BSSID that the companion saw, and the channel on which it said so. */
export type BssidReport = { bssid: string | null; channel: ServerChannel };

/** `channel` is null if the companion did not return to the recreated group. */
type BssidCheckResult = { bssidStatus: BssidStatus; channel: ServerChannel | null };

type Options = {
  groupOwner: GroupOwner;
  advertiser: Advertiser;
  clock: Clock;
  random: RandomService;
  signal: AbortSignal;
  onRecreationStarted(): void;
};

/** Learns whether the BSSID that the companion sees survives a recreation of the group. */
export function createBssidCheck(options: Options) {
  const { groupOwner, advertiser, clock, random, signal, onRecreationStarted } = options;
  const token = random.createUuid();
  let resolveReport: ((report: BssidReport | null) => void) | null = null;

  function waitForReport() {
    return new Promise<BssidReport | null>((resolve) => {
      const cancelTimeout = clock.startTimeout(BSSID_CHECK_TIMEOUT_MS, () => resolveReport?.(null));
      resolveReport = (report) => {
        resolveReport = null;
        cancelTimeout();
        resolve(report);
      };
    });
  }

  async function requestSecondReport(channel: ServerChannel) {
    advertiser.withdraw();
    channel.send({ type: 'bssidCheckRequest', token });
    // The companion acknowledges by closing. Removing the group earlier could lose the request.
    await channel.receive(ACKNOWLEDGEMENT_TIMEOUT_MS);
    channel.close();
    if (signal.aborted) return null;

    const report = waitForReport();
    try {
      const group = await groupOwner.recreateGroup();
      if (!signal.aborted) await advertiser.publish(group.ownerAddress);
    } catch {
      resolveReport?.(null);
    }
    return report;
  }

  async function runCheck({ bssid, channel }: BssidReport): Promise<BssidCheckResult> {
    if (await groupOwner.detectBssid()) return { bssidStatus: 'derived', channel };
    if (bssid === null || signal.aborted) return { bssidStatus: 'unknown', channel };
    groupOwner.recordObservedBssid(bssid);
    if (!groupOwner.canRecreateGroup()) return { bssidStatus: 'unstable', channel };

    onRecreationStarted();
    const report = await requestSecondReport(channel);
    if (!report?.bssid) return { bssidStatus: 'unknown', channel: report?.channel ?? null };
    groupOwner.recordObservedBssid(report.bssid);
    const isStable = report.bssid.toUpperCase() === bssid.toUpperCase();
    return { bssidStatus: isStable ? 'stable' : 'unstable', channel: report.channel };
  }

  /** Returns false unless a report with `reportToken` is awaited. */
  function submitReport(reportToken: string, report: BssidReport) {
    if (!resolveReport || reportToken !== token) return false;
    resolveReport(report);
    return true;
  }

  signal.addEventListener('abort', () => resolveReport?.(null));
  return { runCheck, submitReport };
}
