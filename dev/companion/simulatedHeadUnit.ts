import { createPairingLink } from '@/services/pairing/createPairingLink';
import { createPairingService } from '@/services/pairing/createPairingService';
import { createRecordStorage } from '@/services/storage/recordStorage';
import { createGroupOwner } from '@/services/wireless/groupOwner';
import { createNetworkProfileStore } from '@/services/wireless/networkProfile';
import { createPermissionStore } from '@/store/permissionStore';
import { createPhoneStore } from '@/store/phoneStore';
import type { Clock } from '@/types/clock';
import type { LinkStatus } from '@/types/connection';

import { createFakeLifecycle, createFakePermissions } from '../fakes/fakeSystem';
import { createMemoryStorage } from '../fakes/memoryStorage';
import { createSeededRandom } from '../fakes/seededRandom';
import { createSimulatedRadios } from '../radios/simulatedRadios';

export type SimulatedHeadUnit = Awaited<ReturnType<typeof createSimulatedHeadUnit>>;

/** The head unit's real pairing code on simulated radios. Pairing is closed at first. */
export async function createSimulatedHeadUnit(clock: Clock) {
  const radios = createSimulatedRadios({ clock });
  const { wifiDirect, bluetooth } = radios;
  const random = createSeededRandom();
  const storage = createRecordStorage(createMemoryStorage(), clock);
  const phones = createPhoneStore(storage);
  const permissions = createPermissionStore(createFakePermissions());
  await Promise.all([phones.load(), permissions.refresh()]);

  const groupOwner = createGroupOwner({
    wifiDirect,
    clock,
    apiLevel: 34,
    permissions,
    location: { isEnabled: async () => true },
    profiles: createNetworkProfileStore({ secureStorage: createMemoryStorage(), clock, random }),
  });

  const getLinkStatus = (): LinkStatus => ({
    isWifiOn: wifiDirect.isEnabled(),
    isBluetoothOn: bluetooth.isEnabled(),
    bondedPhoneIds: [],
    group: null,
  });

  function onLinkStatusChange(listener: (status: LinkStatus) => void) {
    const unsubscribers = [wifiDirect, bluetooth].map((radio) =>
      radio.onEnabledChange(() => listener(getLinkStatus())),
    );
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  const link = createPairingLink({ radios, groupOwner, clock, random });
  const pairing = createPairingService({
    peerLink: { ...link, getLinkStatus, onLinkStatusChange },
    lifecycle: createFakeLifecycle(),
    phones,
    permissions,
    storage,
    clock,
    random,
  });

  return { radios, groupOwner, pairing, phones };
}
