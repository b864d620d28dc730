import type { AltitudeSample } from '@/types/ride';

export const MAX_CHART_POINT_COUNT = 160;

const STEP_FACTORS = [1, 2, 5];

/**
 * Reduces `profile` to at most `MAX_CHART_POINT_COUNT` samples. It keeps both ends, and the lowest
 * and highest sample of each interval, so that no summit or valley is lost.
 */
export function selectChartSamples(profile: readonly AltitudeSample[]): readonly AltitudeSample[] {
  if (profile.length <= MAX_CHART_POINT_COUNT) return profile;

  const intervalCount = (MAX_CHART_POINT_COUNT - 2) / 2;
  const intervalLength = Math.ceil(profile.length / intervalCount);
  const keptSamples = profile.slice(0, 1);
  for (let startIndex = 1; startIndex < profile.length - 1; startIndex += intervalLength) {
    const interval = profile.slice(
      startIndex,
      Math.min(startIndex + intervalLength, profile.length - 1),
    );
    const lowest = interval.reduce((low, sample) => (sample.altM < low.altM ? sample : low));
    const highest = interval.reduce((high, sample) => (sample.altM > high.altM ? sample : high));
    keptSamples.push(...interval.filter((sample) => sample === lowest || sample === highest));
  }
  return [...keptSamples, ...profile.slice(-1)];
}

/** Returns the multiples of 1, 2 or 5 times a power of ten in a range, at most `maxStepCount` + 1. */
export function getAxisTicks(minimum: number, maximum: number, maxStepCount: number): number[] {
  const minStep = (maximum - minimum) / maxStepCount;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * (STEP_FACTORS.find((factor) => factor * magnitude >= minStep) ?? 10);
  const firstIndex = Math.ceil(minimum / step);
  const tickCount = Math.floor(maximum / step) - firstIndex + 1;
  return Array.from({ length: tickCount }, (_, index) => (firstIndex + index) * step);
}
