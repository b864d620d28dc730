import type { Clock } from '@/types/clock';
import type { ConnectionErrorCode, WifiBand } from '@/types/connection';
import type { WifiDirectGroupConfig, WifiDirectRadio } from '@/types/radios';
import { API_LEVEL } from '@/utils/apiLevels';
import { createScope } from '@/utils/createScope';

import { ConnectionError } from './connectionError';
import type { NetworkProfile } from './networkProfile';
import { pollValue } from './pollValue';
import { getPermissionErrorCode } from './prerequisites';

export const GROUP_CONFIG_API_LEVEL = API_LEVEL.android10;
/** Channel 36 and channel 6 are the ones that phones in the most regions can use. */
const CHANNEL_36_MHZ = 5180;
const CHANNEL_6_MHZ = 2437;
const LOWEST_5_GHZ_FREQUENCY_MHZ = 4900;
/** A request for a band that the driver cannot serve can be accepted and never finish. */
const BAND_REQUEST_TIMEOUT_MS = 8000;
const GROUP_INFO_TIMEOUT_MS = 20_000;

/** Immutable. Each created group is a new object, even if its values repeat. */
export type Group = Readonly<{
  ssid: string;
  passphrase: string;
  ownerAddress: string;
  interfaceName: string | null;
  frequencyMhz: number | null;
}>;

export function getBand({ frequencyMhz }: Group): WifiBand {
  if (!frequencyMhz) return 'unknown';
  return frequencyMhz >= LOWEST_5_GHZ_FREQUENCY_MHZ ? '5GHz' : '2.4GHz';
}

/** Resolves with null unless this device owns a group whose details are all known. */
export async function readOwnedGroup(wifiDirect: WifiDirectRadio): Promise<Group | null> {
  const info = await wifiDirect.getGroupInfo();
  if (!info?.isOwner || !info.passphrase || !info.ownerAddress) return null;
  const { ssid, passphrase, ownerAddress, interfaceName, frequencyMhz } = info;
  return { ssid, passphrase, ownerAddress, interfaceName, frequencyMhz };
}

type GroupRequest = {
  wifiDirect: WifiDirectRadio;
  clock: Clock;
  apiLevel: number;
  profile: NetworkProfile;
  prefers5Ghz: boolean;
};

/** The configurations to try, best first. Null leaves every choice to the platform. */
function listGroupConfigs(request: GroupRequest): (WifiDirectGroupConfig | null)[] {
  if (request.apiLevel < GROUP_CONFIG_API_LEVEL) return [null];
  const network = { ssid: request.profile.ssid, passphrase: request.profile.passphrase };
  return [
    { ...network, frequencyMhz: request.prefers5Ghz ? CHANNEL_36_MHZ : CHANNEL_6_MHZ },
    { ...network, band: request.prefers5Ghz ? '5GHz' : '2.4GHz' },
    network,
    null,
  ];
}

/** Rejects with a `ConnectionError` once every configuration has failed. */
export async function createGroup(request: GroupRequest): Promise<Group> {
  const { wifiDirect, clock, apiLevel } = request;
  let errorCode: ConnectionErrorCode = 'groupFailed';

  for (const config of listGroupConfigs(request)) {
    if (!wifiDirect.isEnabled()) break;
    const result = await wifiDirect.createGroup(config);
    if (result === 'denied') throw new ConnectionError(getPermissionErrorCode(apiLevel));
    if (result === 'unsupported') throw new ConnectionError('wifiDirectUnsupported');
    if (result === 'error') continue;

    if (result === 'ok') {
      const hasBand = Boolean(config?.band ?? config?.frequencyMhz);
      const timeoutMs = hasBand ? BAND_REQUEST_TIMEOUT_MS : GROUP_INFO_TIMEOUT_MS;
      const outcome = await pollValue(createScope(clock), timeoutMs, async () =>
        wifiDirect.isEnabled() ? readOwnedGroup(wifiDirect) : 'wifiOff',
      );
      if (outcome && outcome !== 'wifiOff') return outcome;
    }
    // An unfinished request makes Android answer BUSY for two minutes unless it is cancelled.
    errorCode = 'groupBusy';
    await wifiDirect.cancelConnect();
  }
  throw new ConnectionError(wifiDirect.isEnabled() ? errorCode : 'wifiOff');
}
