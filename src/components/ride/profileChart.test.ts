import type { AltitudeSample } from '@/types/ride';

import { getAxisTicks, MAX_CHART_POINT_COUNT, selectChartSamples } from './profileChart';

function createProfile(
  sampleCount: number,
  getAltitudeM: (index: number) => number,
): AltitudeSample[] {
  return Array.from({ length: sampleCount }, (_, index) => ({
    tripId: 'trip',
    t: new Date(index * 10_000).toISOString(),
    altM: getAltitudeM(index),
    distM: index * 50,
  }));
}

describe('selectChartSamples', () => {
  it.each([160, 161, 237, 1000, 5000])(
    'bounds a profile of %i samples and keeps its ends',
    (sampleCount) => {
      const profile = createProfile(sampleCount, Math.sin);

      const samples = selectChartSamples(profile);

      expect(samples.length).toBeLessThanOrEqual(MAX_CHART_POINT_COUNT);
      expect([samples[0], samples.at(-1)]).toEqual([profile[0], profile.at(-1)]);
    },
  );

  it('keeps a summit and a valley of one sample each, in order', () => {
    const altitudesByIndex: Record<number, number> = { 1234: 900, 1235: 100 };
    const profile = createProfile(5000, (index) => altitudesByIndex[index] ?? 500);

    const altitudes = selectChartSamples(profile).map(({ altM }) => altM);

    expect(altitudes.filter((altitudeM) => altitudeM !== 500)).toEqual([900, 100]);
  });
});

describe('getAxisTicks', () => {
  it.each([
    [0, 82.5, 5, [0, 20, 40, 60, 80]],
    [510, 880, 4, [600, 700, 800]],
    [-45, 12, 3, [-40, -20, 0]],
    [0, 0.5, 3, [0, 0.2, 0.4]],
  ])(
    'divides %p to %p into at most %p round steps',
    (minimum, maximum, maxStepCount, expectedTicks) => {
      expect(getAxisTicks(minimum, maximum, maxStepCount)).toEqual(expectedTicks);
    },
  );
});
