import type { RecordStorage } from '@/services/storage/recordStorage';
import { createPersistedStore } from '@/store/createPersistedStore';
import type { AltitudeSample, ReadonlyStore, Trip, TripHistoryState } from '@/types/ride';

import { decodeSample, reduceProfile } from './altitudeProfile';
import { MAX_STORED_TRIP_COUNT } from './rideConstants';
import { getTripProfileRecord, tripHistoryRecord, type StoredSample } from './rideRecords';

export type TripHistory = {
  store: ReadonlyStore<TripHistoryState>;
  load(): Promise<void>;
  findTrip(tripId: string): Trip | undefined;
  addTrip(trip: Trip, samples: StoredSample[]): void;
  deleteTrip(tripId: string): void;
  loadProfile(tripId: string): Promise<AltitudeSample[]>;
};

/** A profile is removed before its trip, so that a kill cannot leave it unreferenced. */
export function createTripHistory(storage: RecordStorage): TripHistory {
  const store = createPersistedStore(storage, tripHistoryRecord, { trips: [] });

  function findTrip(tripId: string) {
    return store.getState().trips.find(({ id }) => id === tripId);
  }

  return {
    store,
    load: store.load,
    findTrip,
    addTrip(trip, samples) {
      const trips = [trip, ...store.getState().trips];
      for (const expiredTrip of trips.splice(MAX_STORED_TRIP_COUNT)) {
        storage.removeRecord(getTripProfileRecord(expiredTrip.id));
      }
      storage.writeRecord(getTripProfileRecord(trip.id), reduceProfile(samples));
      store.setState({ trips });
    },
    deleteTrip(tripId) {
      if (!findTrip(tripId)) return;
      storage.removeRecord(getTripProfileRecord(tripId));
      store.setState(({ trips }) => ({ trips: trips.filter(({ id }) => id !== tripId) }));
    },
    async loadProfile(tripId) {
      const trip = findTrip(tripId);
      if (!trip) return [];
      const samples = await storage.readRecord(getTripProfileRecord(tripId));
      return (samples ?? []).map((sample) => decodeSample(sample, trip));
    },
  };
}
