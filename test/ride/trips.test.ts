import { MAX_STORED_TRIP_COUNT } from '@/services/ride/rideConstants';

import activeTrip from '../fixtures/storage/activeTrip.v1.json';
import calibration from '../fixtures/storage/calibration.v1.json';
import headlightReminder from '../fixtures/storage/headlightReminder.v1.json';
import rideMaxima from '../fixtures/storage/rideMaxima.v1.json';
import sunPosition from '../fixtures/storage/sunPosition.v1.json';
import tripHistory from '../fixtures/storage/tripHistory.v1.json';
import tripProfile from '../fixtures/storage/tripProfile.v1.json';

import { startSimulatedRide } from './startSimulatedRide';

async function startTrip(durationS: number, speedKmh = 72) {
  const context = await startSimulatedRide();
  await context.rideFor(durationS, { speedKmh });
  return { ...context, getProfile: () => context.ride.currentTrip.getState().profile };
}

describe('a trip', () => {
  it('does not start at 4 km/h', async () => {
    const { getTrip } = await startTrip(10, 4);
    expect(getTrip()).toBeNull();
  });

  it('measures distance', async () => {
    const { getTrip, waitSeconds } = await startTrip(10);
    const distanceBeforeM = getTrip()!.distanceM;
    await waitSeconds(60);
    expect(getTrip()!.distanceM - distanceBeforeM).toBeCloseTo(1200, 0);
  });

  it('bridges a tunnel by the distance between the positions', async () => {
    const { simulator, getTrip, waitSeconds } = await startTrip(10);
    const distanceBeforeM = getTrip()!.distanceM;
    simulator.setReceiver({ hasFix: false });
    await waitSeconds(50);
    simulator.setReceiver({ hasFix: true });
    await waitSeconds(10);
    expect(getTrip()!.distanceM - distanceBeforeM).toBeCloseTo(1200, -1);
  });

  it('continues after a stop of 9 minutes', async () => {
    const { rideFor, getHistory } = await startTrip(10);
    await rideFor(540, { speedKmh: 0 });
    await rideFor(120, { speedKmh: 50 });
    expect(getHistory()).toEqual([]);
  });

  it('ends after 10 minutes below 2 km/h, at the time of the last movement', async () => {
    const { rideFor, getHistory } = await startTrip(60);
    await rideFor(610, { speedKmh: 1.5 });
    const { startedAt, endedAt, durationS } = getHistory()[0]!;
    expect(durationS).toBeCloseTo(64, -1);
    expect(Date.parse(endedAt!) - Date.parse(startedAt)).toBeCloseTo(durationS * 1000);
  });

  it('is neither ended nor stretched by a jump of the wall clock', async () => {
    const { clock, waitSeconds, getTrip } = await startTrip(10);
    clock.setEpochMs(clock.getEpochMs() + 3_600_000);
    await waitSeconds(10);
    expect(getTrip()?.durationS).toBeLessThan(20);
  });

  it.each([
    [9, 6],
    [100, 30],
  ])('samples the altitude at %d km/h %d times a minute', async (speedKmh, expectedCount) => {
    const { waitSeconds, getProfile } = await startTrip(15, speedKmh);
    const countBefore = getProfile().length;
    await waitSeconds(60);
    expect(Math.abs(getProfile().length - countBefore - expectedCount)).toBeLessThanOrEqual(1);
  });
});

describe('a kill', () => {
  it.each([12, 14, 16, 299, 304, 309])('after %d s loses at most 10 s', async (durationS) => {
    const { getTrip, getProfile, getKilledState } = await startTrip(durationS);
    const { ride } = await startSimulatedRide({
      ...getKilledState(20),
      prepareSimulator: (simulator) => simulator.setReceiver({ hasFix: false }),
    });
    const { trip, profile } = ride.currentTrip.getState();
    expect(trip?.id).toBe(getTrip()!.id);
    expect(getTrip()!.durationS - trip!.durationS).toBeLessThanOrEqual(10);
    expect(getProfile().length - profile.length).toBeLessThanOrEqual(3);
    expect(profile).toEqual(getProfile().slice(0, profile.length));
  });

  it.each([
    ['an hour later', 3600],
    ['with the wall clock set back', -120],
  ])('and a start %s close the trip', async (_name, delayS) => {
    const { getTrip, getKilledState } = await startTrip(30);
    const restarted = await startSimulatedRide(getKilledState(delayS));
    expect(restarted.getTrip()).toBeNull();
    expect(restarted.getHistory().map(({ id }) => id)).toEqual([getTrip()!.id]);
  });

  it('while the trip is ending does not list it twice', async () => {
    const { ride, storage, getKilledState } = await startTrip(30);
    const activeText = getKilledState().storedItems.activeTrip!;
    ride.resetAll();
    await storage.flushWrites();
    const { storedItems, epochMs } = getKilledState(3600);
    const { getHistory } = await startSimulatedRide({
      epochMs,
      storedItems: { ...storedItems, activeTrip: activeText },
    });
    expect(getHistory()).toHaveLength(1);
  });
});

describe('the history', () => {
  it('returns the profile of a finished trip', async () => {
    const { ride, getProfile, getHistory } = await startTrip(30);
    const expectedProfile = getProfile();
    ride.resetAll();
    expect(expectedProfile.length).toBeGreaterThan(5);
    expect(await ride.loadTripProfile(getHistory()[0]!.id)).toEqual(expectedProfile);
  });

  it('deletes a trip with its profile', async () => {
    const { ride, storage, backend, getHistory } = await startTrip(30);
    ride.resetAll();
    const { id } = getHistory()[0]!;
    ride.deleteTrip(id);
    await storage.flushWrites();
    expect(getHistory()).toEqual([]);
    expect([...backend.items].join()).not.toContain(id);
  });

  it('keeps only the newest trips and their profiles', async () => {
    const { ride, backend, waitSeconds, getTrip, getHistory } = await startTrip(5);
    const oldestId = getTrip()!.id;
    for (let count = 0; count <= MAX_STORED_TRIP_COUNT; count++) {
      ride.resetAll();
      await waitSeconds(1.1);
    }
    const profileKeys = [...backend.items.keys()].filter((key) => key.startsWith('tripProfile'));
    expect(getHistory()).toHaveLength(MAX_STORED_TRIP_COUNT);
    expect(getHistory().map(({ id }) => id)).not.toContain(oldestId);
    expect(profileKeys).toHaveLength(MAX_STORED_TRIP_COUNT);
  });
});

describe('stored records', () => {
  const RECORDS = {
    activeTrip,
    calibration,
    headlightReminder,
    rideMaxima,
    sunPosition,
    tripHistory,
    'tripProfile.active': tripProfile,
  };

  function startWithItems(getText: (record: object) => string) {
    return startSimulatedRide({
      storedItems: Object.fromEntries(
        Object.entries(RECORDS).map(([key, record]) => [key, getText(record)]),
      ),
      prepareSimulator: (simulator) => simulator.setReceiver({ hasFix: false }),
    });
  }

  it('opens version 1', async () => {
    const { ride, storage, getMaxima, getTrip, getHistory } = await startWithItems(JSON.stringify);
    expect(storage.status.getState().unreadableKeys).toEqual([]);
    expect(getMaxima()).toEqual(rideMaxima.value);
    expect(getTrip()).toEqual(activeTrip.value.trip);
    expect(getHistory()).toEqual(tripHistory.value.trips);
    expect(ride.currentTrip.getState().profile.map(({ altM }) => altM)).toEqual([
      520.5, 523, 526.5,
    ]);
    expect(ride.calibration.getState()).toEqual(calibration.value);
    expect(ride.sun.getState().status).toBe('normal');
  });

  it('starts empty if they are corrupt', async () => {
    const { getMaxima, getTrip, getHistory } = await startWithItems(() => '{"version":1,"val');
    expect([getMaxima().maxSpeedMs, getTrip(), getHistory()]).toEqual([0, null, []]);
  });
});
