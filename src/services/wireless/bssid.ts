import type { BssidSource } from '@/types/connection';
import type { WifiDirectRadio } from '@/types/radios';
import { formatHex } from '@/utils/formatHex';

export type Bssid = { address: string; source: BssidSource };

const MAC_ADDRESS_PATTERN = /^[0-9A-F]{2}(:[0-9A-F]{2}){5}$/;
const PLACEHOLDER_ADDRESSES = ['02:00:00:00:00:00', '00:00:00:00:00:00'];
const MULTICAST_BIT = 0x01;
const LOCAL_BIT = 0x02;

/** Returns `text` in upper case, or null unless it is a unicast address and not a placeholder. */
export function parseBssid(text: string | null): string | null {
  const address = text?.toUpperCase() ?? '';
  if (!MAC_ADDRESS_PATTERN.test(address) || PLACEHOLDER_ADDRESSES.includes(address)) return null;
  return parseInt(address.slice(0, 2), 16) & MULTICAST_BIT ? null : address;
}

/** Reverses EUI-64. Returns null unless the 16 `bytes` are a link-local address built that way. */
export function deriveBssidFromIpv6(bytes: readonly number[]): string | null {
  const isLinkLocal = bytes.length === 16 && bytes[0] === 0xfe && bytes[1] === 0x80;
  if (!isLinkLocal || bytes[11] !== 0xff || bytes[12] !== 0xfe) return null;
  const octets = [...bytes.slice(8, 11), ...bytes.slice(13)].map((octet, index) =>
    index === 0 ? octet ^ LOCAL_BIT : octet,
  );
  return parseBssid(formatHex(octets, ':'));
}

/** Reads the BSSID of the group that exists now, or null if Android hides it. */
export async function readLocalBssid(wifiDirect: WifiDirectRadio): Promise<Bssid | null> {
  const info = await wifiDirect.getGroupInfo();
  if (!info) return null;
  const addresses = info.interfaceName
    ? await wifiDirect.getInterfaceAddresses(info.interfaceName)
    : { hardwareAddress: null, ipv6Addresses: [] };

  const derivedAddress = addresses.ipv6Addresses.map(deriveBssidFromIpv6).find(Boolean);
  if (derivedAddress) return { address: derivedAddress, source: 'linkLocal' };
  const reportedAddress = parseBssid(info.bssid) ?? parseBssid(addresses.hardwareAddress);
  return reportedAddress ? { address: reportedAddress, source: 'platform' } : null;
}
