import { MPS_PER_KMH } from '@/services/ride/rideConstants';
import type { LiveMotion } from '@/types/ride';

import type { ReplayResult } from './replayRideLog';
import { RideLogError, type RideLogRow } from './rideLog';

const REFERENCE_TIME_CONSTANT_S = 0.2;
const MIN_SPEED_MPS = 10 * MPS_PER_KMH;

export type Accuracy = {
  leanRmsDeg: number;
  /** The larger error of the left and the right maximum. */
  leanMaximumErrorDeg: number;
  longitudinalRmsG: number;
  /** The larger error of the acceleration and the braking maximum. */
  gMaximumErrorG: number;
};

type Comparison = { actual: LiveMotion; filtered: LiveMotion };

/** The rows above 10 km/h, with the reference also passed through the display's filter. */
function getComparisons(rows: RideLogRow[], samples: LiveMotion[]) {
  const comparisons: Comparison[] = [];
  let filtered = { leanDeg: 0, longitudinalG: 0 };
  let speedMps = 0;
  rows.forEach(({ timeS, fix, expected }, index) => {
    speedMps = fix?.speedMps ?? speedMps;
    if (!expected) return;
    const stepS = timeS - (rows[index - 1]?.timeS ?? timeS);
    const weight = 1 - Math.exp(-stepS / REFERENCE_TIME_CONSTANT_S);
    const filterValue = (name: keyof LiveMotion) =>
      filtered[name] + (expected[name] - filtered[name]) * weight;
    filtered = { leanDeg: filterValue('leanDeg'), longitudinalG: filterValue('longitudinalG') };
    if (speedMps > MIN_SPEED_MPS) comparisons.push({ actual: samples[index]!, filtered });
  });
  return comparisons;
}

export function measureAccuracy(rows: RideLogRow[], { maxima, samples }: ReplayResult): Accuracy {
  const comparisons = getComparisons(rows, samples);
  if (comparisons.length === 0) {
    throw new RideLogError('No row above 10 km/h has values in both expected_* columns.');
  }

  function getRms(name: keyof LiveMotion) {
    const squareSum = comparisons.reduce(
      (sum, { actual, filtered }) => sum + (actual[name] - filtered[name]) ** 2,
      0,
    );
    return Math.sqrt(squareSum / comparisons.length);
  }

  function getMaximumError(name: keyof LiveMotion, maxPositive: number, maxNegative: number) {
    const getExpectedMaximum = (sign: number) =>
      rows.reduce((maximum, { expected }) => Math.max(maximum, sign * (expected?.[name] ?? 0)), 0);
    return Math.max(
      Math.abs(maxPositive - getExpectedMaximum(1)),
      Math.abs(maxNegative - getExpectedMaximum(-1)),
    );
  }

  return {
    leanRmsDeg: getRms('leanDeg'),
    leanMaximumErrorDeg: getMaximumError('leanDeg', maxima.maxLeanRightDeg, maxima.maxLeanLeftDeg),
    longitudinalRmsG: getRms('longitudinalG'),
    gMaximumErrorG: getMaximumError('longitudinalG', maxima.maxAccelG, maxima.maxBrakeG),
  };
}
