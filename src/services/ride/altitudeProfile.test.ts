import {
  appendSample,
  MAX_FINISHED_SAMPLE_COUNT,
  MAX_PROFILE_SAMPLE_COUNT,
  reduceProfile,
} from './altitudeProfile';
import { MAX_STORED_TRIP_COUNT } from './rideConstants';
import type { StoredSample } from './rideRecords';

const ASYNC_STORAGE_LIMIT_BYTES = 6 * 1024 * 1024;

/** A long trip, in which every number has many digits. */
const FULL_PROFILE = Array.from({ length: MAX_PROFILE_SAMPLE_COUNT }, (_, index): StoredSample => [
  index * 20 + 0.125,
  2345.6,
  index * 500,
]);

describe('appendSample', () => {
  it('keeps every sample up to the cap', () => {
    expect(appendSample(FULL_PROFILE.slice(0, -1), FULL_PROFILE.at(-1))).toEqual(FULL_PROFILE);
  });

  it('drops every second one of the oldest samples at the cap', () => {
    const indices = appendSample([...FULL_PROFILE.keys()], 5000);
    expect(indices).toHaveLength(3001);
    expect(indices.slice(0, 3)).toEqual([0, 2, 4]);
    expect(indices.slice(-3)).toEqual([4998, 4999, 5000]);
  });
});

describe('reduceProfile', () => {
  it('keeps both ends within the limit', () => {
    const samples = reduceProfile(FULL_PROFILE);
    expect(samples.length).toBeLessThanOrEqual(MAX_FINISHED_SAMPLE_COUNT);
    expect([samples[0], samples.at(-1)]).toEqual([FULL_PROFILE[0], FULL_PROFILE.at(-1)]);
  });

  it('keeps a full history below a quarter of the storage limit', () => {
    const profileBytes = JSON.stringify(reduceProfile(FULL_PROFILE)).length;
    expect(profileBytes * MAX_STORED_TRIP_COUNT).toBeLessThan(ASYNC_STORAGE_LIMIT_BYTES / 4);
  });
});
