import type { AltitudeSample, Trip } from '@/types/ride';

import type { StoredSample } from './rideRecords';

export const MAX_PROFILE_SAMPLE_COUNT = 5000;
/** Keeps a full history near 1 MB. A chart cannot show more points. */
export const MAX_FINISHED_SAMPLE_COUNT = 500;
const UNTHINNED_SAMPLE_COUNT = 1000;

export function decodeSample([offsetS, altM, distM]: StoredSample, trip: Trip): AltitudeSample {
  const t = new Date(Date.parse(trip.startedAt) + Math.round(offsetS * 1000)).toISOString();
  return { tripId: trip.id, t, altM, distM };
}

/** At the cap, every second one of the older samples is dropped first. */
export function appendSample<Sample>(samples: readonly Sample[], sample: Sample): Sample[] {
  if (samples.length < MAX_PROFILE_SAMPLE_COUNT) return [...samples, sample];
  const firstKeptIndex = samples.length - UNTHINNED_SAMPLE_COUNT;
  return [...samples.filter((_, index) => index % 2 === 0 || index >= firstKeptIndex), sample];
}

/** Keeps the first sample of each equal distance interval, and the last sample. */
export function reduceProfile(samples: StoredSample[]): StoredSample[] {
  if (samples.length <= MAX_FINISHED_SAMPLE_COUNT) return samples;
  const lastIndex = samples.length - 1;
  const intervalLengthM = Math.max(samples[lastIndex]![2], 1) / (MAX_FINISHED_SAMPLE_COUNT - 2);
  const getIntervalIndex = (index: number) => Math.floor(samples[index]![2] / intervalLengthM);
  return samples.filter(
    (_, index) =>
      index === 0 || index === lastIndex || getIntervalIndex(index) > getIntervalIndex(index - 1),
  );
}
