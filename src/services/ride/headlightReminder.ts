import { createStore } from 'zustand/vanilla';

import type { RecordStorage } from '@/services/storage/recordStorage';
import type { SettingsStore } from '@/store/settingsStore';
import type { Clock } from '@/types/clock';
import type { HeadlightReminderState, ReadonlyStore, SunState } from '@/types/ride';
import type { SystemService } from '@/types/system';
import { createTimer } from '@/utils/createTimer';

import { headlightReminderRecord, type ReminderRecord } from './rideRecords';
import type { TripRecorder } from './tripRecorder';

/** The banner closes automatically, because a rider must not touch the screen while moving. */
export const REMINDER_VISIBLE_MS = 60_000;
/** Travel shifts the time of a sunset, but by less than this. */
const SAME_SUNSET_RANGE_MS = 12 * 3_600_000;

type Dependencies = {
  clock: Clock;
  storage: RecordStorage;
  system: Pick<SystemService, 'playChime'>;
  settingsStore: SettingsStore;
};

type HeadlightReminder = {
  store: ReadonlyStore<HeadlightReminderState>;
  load(): Promise<void>;
  update(sun: SunState): void;
  dismiss(): void;
};

/** Shows once per trip; without a trip, once per sunset, which then counts for the next trip. */
export function createHeadlightReminder(
  { clock, storage, system, settingsStore }: Dependencies,
  trips: Pick<TripRecorder, 'store' | 'markReminderShown'>,
): HeadlightReminder {
  const store = createStore<HeadlightReminderState>(() => ({ isVisible: false }));
  let lastReminder: ReminderRecord | null = null;
  const dismissalTimer = createTimer(clock);

  function dismiss() {
    dismissalTimer.cancel();
    if (store.getState().isVisible) store.setState({ isVisible: false });
  }

  function showBanner() {
    dismissalTimer.start(REMINDER_VISIBLE_MS, dismiss);
    store.setState({ isVisible: true });
    system.playChime();
  }

  function isDue(sun: SunState) {
    if (sun.status !== 'normal') return sun.isNight;
    const thresholdMs = settingsStore.getState().sunsetReminderMin * 60_000;
    return sun.sunsetEpochMs - clock.getEpochMs() <= thresholdMs;
  }

  function update(sun: SunState) {
    if (!isDue(sun)) return;
    const { trip } = trips.store.getState();
    const sunsetEpochMs = sun.status === 'normal' ? sun.sunsetEpochMs : null;
    const wasShownForSunset =
      sunsetEpochMs !== null &&
      lastReminder !== null &&
      Math.abs(lastReminder.sunsetEpochMs - sunsetEpochMs) < SAME_SUNSET_RANGE_MS;
    const isPending = trip
      ? !trip.headlightReminderShown
      : sunsetEpochMs !== null && !wasShownForSunset;
    if (!isPending) return;

    const isCarried = wasShownForSunset && lastReminder?.isCarriedIntoTrip;
    if (!isCarried) showBanner();
    if (trip) trips.markReminderShown();
    if (sunsetEpochMs === null) return;
    lastReminder = { sunsetEpochMs, isCarriedIntoTrip: !trip };
    storage.writeRecord(headlightReminderRecord, lastReminder);
  }

  return {
    store,
    async load() {
      lastReminder = await storage.readRecord(headlightReminderRecord);
    },
    update,
    dismiss,
  };
}
