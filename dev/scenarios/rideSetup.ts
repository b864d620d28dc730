import {
  activeTripRecord,
  getTripProfileRecord,
  tripHistoryRecord,
} from '@/services/ride/rideRecords';
import { createRecordStorage, type RecordStorage } from '@/services/storage/recordStorage';
import type { MotionSample } from '@/types/sensors';
import { createEmitter } from '@/utils/createEmitter';

import type { FakeDevice } from '../fakes/fakeDevice';
import { seedCalibration, seedRideHistory } from '../ride/seedRideHistory';

async function seedStorage<Result>(
  device: FakeDevice,
  writeRecords: (storage: RecordStorage) => Result,
) {
  const storage = createRecordStorage(device.keyValueStorage, device.clock);
  const result = await writeRecords(storage);
  await storage.flushWrites();
  return result;
}

export function seedCalibratedMotorcycle(device: FakeDevice) {
  return seedStorage(device, (storage) => seedCalibration(storage, 'motorcycle'));
}

/** Four finished trips and their maxima, on a calibrated motorcycle. */
export async function seedFinishedTrips(device: FakeDevice) {
  await seedCalibratedMotorcycle(device);
  await seedStorage(device, (storage) => seedRideHistory(storage, device.clock.getEpochMs()));
}

/** Like `seedFinishedTrips`, but the newest trip is still in progress. Returns its ID. */
export async function seedTripInProgress(device: FakeDevice) {
  await seedFinishedTrips(device);
  return seedStorage(device, async (storage) => {
    const [trip, ...trips] = (await storage.readRecord(tripHistoryRecord))?.trips ?? [];
    if (!trip) throw new Error('seedTripInProgress requires seedRideHistory to store a trip.');
    const profile = await storage.readRecord(getTripProfileRecord(trip.id));
    const nowEpochMs = device.clock.getEpochMs();
    const startedAt = new Date(nowEpochMs - trip.durationS * 1000).toISOString();

    storage.writeRecord(tripHistoryRecord, { trips });
    storage.writeRecord(activeTripRecord, {
      trip: { ...trip, startedAt, endedAt: null },
      lastMovedAt: new Date(nowEpochMs).toISOString(),
      recentSamples: [],
    });
    device.ride.setPosition({ altitudeM: profile?.at(-1)?.[1] ?? 0 });
    return trip.id;
  });
}

/** The accelerometer accepts a listener and never calls it. */
export function disconnectAccelerometer(device: FakeDevice) {
  device.motion = { ...device.motion, watchAccelerometer: createEmitter<MotionSample>().subscribe };
}
