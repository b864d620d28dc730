import { createRideService, type RideDependencies } from '@/services/ride/createRideService';
import { createRecordStorage } from '@/services/storage/recordStorage';
import { createPermissionStore } from '@/store/permissionStore';
import { createSettingsStore } from '@/store/settingsStore';
import type { KeyValueStorage } from '@/types/storage';
import type { PermissionStatus } from '@/types/system';
import { createEmitter } from '@/utils/createEmitter';

import { createMemoryStorage } from '../fakes/memoryStorage';

type Options = Pick<RideDependencies, 'clock' | 'location' | 'motion'> & {
  backend?: KeyValueStorage;
  locationPermission?: PermissionStatus;
};

/** Runs the production ride service without the rest of the app. */
export async function startRideHarness(options: Options) {
  const { clock, location, motion, backend = createMemoryStorage() } = options;
  const storage = createRecordStorage(backend, clock);
  const settingsStore = createSettingsStore(storage, null);
  const getStatus = async () => options.locationPermission ?? 'granted';
  const permissionStore = createPermissionStore({ getStatus, request: getStatus });
  const lifecycleChanges = createEmitter<boolean>();
  const device = { isForeground: true, isScreenOn: true };
  let chimeCount = 0;
  let uuidCount = 0;

  const ride = createRideService({
    clock,
    storage,
    location,
    motion,
    settingsStore,
    permissionStore,
    lifecycle: {
      isForeground: () => device.isForeground,
      isScreenOn: () => device.isScreenOn,
      onForegroundChange: lifecycleChanges.subscribe,
      onScreenChange: lifecycleChanges.subscribe,
    },
    system: { playChime: () => void (chimeCount += 1) },
    random: { createUuid: () => `trip-${clock.getEpochMs()}-${(uuidCount += 1)}` },
  });
  await permissionStore.refresh();
  await ride.load();
  ride.start();

  return {
    ride,
    storage,
    settingsStore,
    getChimeCount: () => chimeCount,
    setLifecycle(change: Partial<typeof device>) {
      Object.assign(device, change);
      lifecycleChanges.emit(device.isForeground && device.isScreenOn);
    },
  };
}
