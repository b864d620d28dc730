import { createStore } from 'zustand/vanilla';

import type { RecordStorage } from '@/services/storage/recordStorage';
import type { Settings } from '@/store/settingsStore';
import type { Clock } from '@/types/clock';
import type { ReadonlyStore, SunState } from '@/types/ride';

import { sunPositionRecord } from './rideRecords';
import { getSunState, type Coordinates } from './solarPosition';

/** This much longitude moves the sunset by 12 s. */
const POSITION_TOLERANCE_DEG = 0.05;
const POLAR_REFRESH_INTERVAL_MS = 600_000;

type SunTracker = {
  store: ReadonlyStore<SunState>;
  load(): Promise<void>;
  setPosition(coordinates: Coordinates): void;
  /** Follows the wall clock. Cheap while the state is still valid. */
  update(): void;
};

export function isProjectionNight(setting: Settings['projectionNight'], sun: SunState): boolean {
  return setting === 'auto' ? sun.isNight : setting === 'on';
}

function roundCoordinate(valueDeg: number) {
  return Math.round(valueDeg * 100) / 100;
}

/** Keeps the last position to about 1 km, so that night mode works before the first fix. */
export function createSunTracker(clock: Clock, storage: RecordStorage): SunTracker {
  const store = createStore<SunState>(() => ({ status: 'waiting', isNight: false }));
  let position: Coordinates | null = null;
  let validFromMs = 0;
  let validUntilMs = 0;

  function computeState() {
    if (!position) return;
    validFromMs = clock.getEpochMs();
    const state = getSunState(validFromMs, position);
    validUntilMs =
      state.status === 'normal'
        ? Math.max(state.sunriseEpochMs, state.sunsetEpochMs)
        : validFromMs + POLAR_REFRESH_INTERVAL_MS;
    store.setState(state, true);
  }

  return {
    store,
    async load() {
      position = await storage.readRecord(sunPositionRecord);
      computeState();
    },
    setPosition({ latitudeDeg, longitudeDeg }) {
      const isUnchanged =
        position !== null &&
        Math.abs(latitudeDeg - position.latitudeDeg) < POSITION_TOLERANCE_DEG &&
        Math.abs(longitudeDeg - position.longitudeDeg) < POSITION_TOLERANCE_DEG;
      if (isUnchanged) return;
      position = {
        latitudeDeg: roundCoordinate(latitudeDeg),
        longitudeDeg: roundCoordinate(longitudeDeg),
      };
      storage.writeRecord(sunPositionRecord, position);
      computeState();
    },
    update() {
      const nowMs = clock.getEpochMs();
      if (nowMs < validFromMs || nowMs >= validUntilMs) computeState();
    },
  };
}
