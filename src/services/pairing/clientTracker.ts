import type { WifiDirectRadio } from '@/types/radios';

/**
 * A phone cannot read its own Wi-Fi Direct address, and Android does not map a socket to a client.
 * The sender of a pair request is therefore taken to be the client that joined last.
 */
export function createClientTracker(wifiDirect: WifiDirectRadio, hasLiveSession: boolean) {
  /** In join order. Android's own list is unordered. */
  let addresses: string[] = [];

  async function refreshAddresses() {
    const currentAddresses = (await wifiDirect.getGroupInfo())?.clientAddresses ?? [];
    const remainingAddresses = addresses.filter((address) => currentAddresses.includes(address));
    addresses = [...new Set([...remainingAddresses, ...currentAddresses])];
    return addresses;
  }

  // The phone of a live session must not be mistaken for a new one that is not listed yet.
  const excludedAddresses = refreshAddresses().then((initial) => (hasLiveSession ? initial : []));

  async function findNewestAddress() {
    const excluded = await excludedAddresses;
    const candidates = (await refreshAddresses()).filter((address) => !excluded.includes(address));
    return candidates.at(-1) ?? '';
  }

  return { findNewestAddress, stop: wifiDirect.onGroupChange(refreshAddresses) };
}
