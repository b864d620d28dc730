import { createStore } from 'zustand/vanilla';

import type { RecordStorage } from '@/services/storage/recordStorage';
import type { Clock } from '@/types/clock';
import type { CurrentTripState, ReadonlyStore, Trip } from '@/types/ride';
import type { RandomService } from '@/types/system';

import { appendSample, decodeSample } from './altitudeProfile';
import type { AccurateFix } from './locationTracker';
import { createMaximaRecorder, EMPTY_MAXIMA, type MaximaRecorder } from './maximaRecorder';
import { getTravelledDistanceM } from './odometer';
import { MPS_PER_KMH } from './rideConstants';
import { activeTripRecord, getTripProfileRecord, type StoredSample } from './rideRecords';
import type { TripHistory } from './tripHistory';

const START_SPEED_MPS = 5 * MPS_PER_KMH;
const IDLE_SPEED_MPS = 2 * MPS_PER_KMH;
const IDLE_TIMEOUT_MS = 600_000;
const SAMPLE_INTERVAL_S = 10;
const SAMPLE_DISTANCE_M = 50;
const SAVE_INTERVAL_MS = 5000;
/** The long profile record is rewritten only after this many new samples. */
const MAX_RECENT_SAMPLE_COUNT = 100;

type Dependencies = {
  clock: Clock;
  storage: RecordStorage;
  random: Pick<RandomService, 'createUuid'>;
};

/** Times are monotonic, so a change of the wall clock neither ends nor stretches a trip. */
type ActiveTrip = {
  trip: Trip;
  maxima: MaximaRecorder;
  samples: StoredSample[];
  recentSamples: StoredSample[];
  startMs: number;
  lastMovedMs: number;
  previousFix: AccurateFix | null;
};

export type TripRecorder = {
  store: ReadonlyStore<CurrentTripState>;
  /** Continues the stored trip, or closes it if it is stale. `history` must be loaded. */
  load(): Promise<void>;
  getMaximaRecorder(): MaximaRecorder | undefined;
  addFix(fix: AccurateFix): void;
  /** Ends a trip that has been idle for too long, and saves one that is due. */
  update(): void;
  save(): void;
  markReminderShown(): void;
  endTrip(): void;
};

export function createTripRecorder(
  { clock, storage, random }: Dependencies,
  history: TripHistory,
): TripRecorder {
  const store = createStore<CurrentTripState>(() => ({ trip: null, profile: [] }));
  let active: ActiveTrip | null = null;
  let savedTrip: Trip | null = null;
  let savedAtMs = -Infinity;

  function getTrip({ trip, maxima, startMs, lastMovedMs }: ActiveTrip): Trip {
    return { ...trip, ...maxima.getMaxima(), durationS: (lastMovedMs - startMs) / 1000 };
  }

  function getTimestamp(monotonicMs: number) {
    return new Date(clock.getEpochMs() - clock.getMonotonicMs() + monotonicMs).toISOString();
  }

  function activateTrip(trip: Trip, samples: StoredSample[], lastMovedMs: number): ActiveTrip {
    return {
      trip,
      maxima: createMaximaRecorder(trip),
      samples,
      recentSamples: [],
      startMs: lastMovedMs - trip.durationS * 1000,
      lastMovedMs,
      previousFix: null,
    };
  }

  function createTrip(): Trip {
    return {
      ...EMPTY_MAXIMA,
      id: random.createUuid(),
      startedAt: new Date(clock.getEpochMs()).toISOString(),
      endedAt: null,
      durationS: 0,
      distanceM: 0,
      headlightReminderShown: false,
    };
  }

  function save() {
    if (!active) return;
    if (active.recentSamples.length >= MAX_RECENT_SAMPLE_COUNT) {
      storage.writeRecord(getTripProfileRecord(active.trip.id), active.samples);
      active.recentSamples = [];
    }
    storage.writeRecord(activeTripRecord, {
      trip: getTrip(active),
      lastMovedAt: getTimestamp(active.lastMovedMs),
      recentSamples: active.recentSamples,
    });
    savedTrip = store.getState().trip;
    savedAtMs = clock.getMonotonicMs();
  }

  function endTrip() {
    if (!active) return;
    const endedAt = getTimestamp(active.lastMovedMs);
    history.addTrip({ ...getTrip(active), endedAt }, active.samples);
    storage.removeRecord(activeTripRecord);
    active = null;
    store.setState({ trip: null, profile: [] });
  }

  function endIdleTrip() {
    if (active && clock.getMonotonicMs() - active.lastMovedMs >= IDLE_TIMEOUT_MS) endTrip();
  }

  /** Returns the sample that it added, if one was due. */
  function sampleAltitude(current: ActiveTrip, { altitudeM, monotonicMs }: AccurateFix) {
    if (altitudeM === null) return null;
    const offsetS = Math.max(Math.round(monotonicMs - current.startMs) / 1000, 0);
    const distanceM = Math.round(current.trip.distanceM);
    const lastSample = current.samples[current.samples.length - 1];
    const isDue =
      !lastSample ||
      offsetS - lastSample[0] >= SAMPLE_INTERVAL_S ||
      distanceM - lastSample[2] >= SAMPLE_DISTANCE_M;
    if (!isDue) return null;
    const sample: StoredSample = [offsetS, Math.round(altitudeM * 10) / 10, distanceM];
    current.samples = appendSample(current.samples, sample);
    current.recentSamples.push(sample);
    return sample;
  }

  function addFix(fix: AccurateFix) {
    endIdleTrip();
    if (!active && fix.speedMps <= START_SPEED_MPS) return;
    active ??= activateTrip(createTrip(), [], fix.monotonicMs);

    if (fix.speedMps >= IDLE_SPEED_MPS) {
      const distanceM = active.previousFix ? getTravelledDistanceM(active.previousFix, fix) : 0;
      active.trip = { ...active.trip, distanceM: active.trip.distanceM + distanceM };
      active.lastMovedMs = fix.monotonicMs;
    }
    active.previousFix = fix;
    active.maxima.addFix(fix);

    const sample = sampleAltitude(active, fix);
    const trip = getTrip(active);
    store.setState(({ profile }) => ({
      trip,
      profile: sample ? appendSample(profile, decodeSample(sample, trip)) : profile,
    }));
  }

  async function load() {
    const record = await storage.readRecord(activeTripRecord);
    if (!record) return;
    const { trip, lastMovedAt, recentSamples } = record;
    // A kill while the trip was ending leaves it in both records.
    if (history.findTrip(trip.id)) return storage.removeRecord(activeTripRecord);

    const savedSamples = (await storage.readRecord(getTripProfileRecord(trip.id))) ?? [];
    const savedUntilS = savedSamples[savedSamples.length - 1]?.[0] ?? -1;
    const unsavedSamples = recentSamples.filter(([offsetS]) => offsetS > savedUntilS);
    const samples = unsavedSamples.reduce(appendSample<StoredSample>, savedSamples);
    const idleMs = clock.getEpochMs() - Date.parse(lastMovedAt);
    active = activateTrip(trip, samples, clock.getMonotonicMs() - idleMs);
    active.recentSamples = unsavedSamples;
    // A negative time means that the wall clock was set back, so the real one is unknown.
    if (idleMs < 0 || idleMs >= IDLE_TIMEOUT_MS) return endTrip();
    store.setState({ trip, profile: samples.map((sample) => decodeSample(sample, trip)) });
  }

  return {
    store,
    load,
    getMaximaRecorder: () => active?.maxima,
    addFix,
    update() {
      endIdleTrip();
      const isSaveDue = clock.getMonotonicMs() - savedAtMs >= SAVE_INTERVAL_MS;
      if (isSaveDue && store.getState().trip !== savedTrip) save();
    },
    save,
    markReminderShown() {
      if (!active) return;
      active.trip = { ...active.trip, headlightReminderShown: true };
      store.setState({ trip: getTrip(active) });
      save();
    },
    endTrip,
  };
}
