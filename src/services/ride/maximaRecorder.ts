import { shallow } from 'zustand/vanilla/shallow';

import type { MaximaGroup, RideMaxima } from '@/types/ride';
import { clamp } from '@/utils/clamp';

import { createClimbMeter } from './climbMeter';
import type { AccurateFix } from './locationTracker';
import type { MotionEstimate } from './motion/motionEstimator';
import { MIN_LEAN_SPEED_MPS, MPS_PER_KMH, STANDSTILL_SPEED_MPS } from './rideConstants';
import { maximaRecord } from './rideRecords';

const MIN_G_FORCE_SPEED_MPS = 5 * MPS_PER_KMH;
const MAX_LEAN_DEG = 70;
/** A smaller lean is within the error of the estimate. */
const UPRIGHT_RANGE_DEG = 2;

const CLEARED_GROUPS = {
  speed: { maxSpeedMs: 0 },
  lean: { maxLeanLeftDeg: 0, maxLeanRightDeg: 0 },
  gForce: { maxAccelG: 0, maxBrakeG: 0 },
  altitude: { maxAltitudeM: null, climbM: 0 },
} satisfies Record<MaximaGroup, Partial<RideMaxima>>;

export const MAXIMA_GROUPS = Object.keys(CLEARED_GROUPS) as MaximaGroup[];

export const EMPTY_MAXIMA: RideMaxima = {
  ...CLEARED_GROUPS.speed,
  ...CLEARED_GROUPS.lean,
  ...CLEARED_GROUPS.gForce,
  ...CLEARED_GROUPS.altitude,
};

/**
 * A lean maximum excludes `leanNoiseDeg`. The readout excludes it too where it exceeds the maximum
 * of its side, so that it is never above a maximum that is being recorded.
 */
export function getLeanReadoutDeg(
  { leanDeg, leanNoiseDeg }: MotionEstimate,
  { maxLeanLeftDeg, maxLeanRightDeg }: RideMaxima,
): number {
  const leftLimitDeg = Math.max(maxLeanLeftDeg, -leanDeg - leanNoiseDeg);
  const rightLimitDeg = Math.max(maxLeanRightDeg, leanDeg - leanNoiseDeg);
  return clamp(leanDeg, -leftLimitDeg, rightLimitDeg);
}

export type MaximaRecorder = {
  /** Returns the same object until a value changes. */
  getMaxima(): RideMaxima;
  /** `speedMps` is null while the speed is unknown. */
  addMotion(estimate: MotionEstimate, speedMps: number | null): void;
  addFix(fix: Pick<AccurateFix, 'speedMps' | 'altitudeM'>): void;
  reset(group: MaximaGroup): void;
};

export function createMaximaRecorder(initialMaxima: RideMaxima): MaximaRecorder {
  // Parsing drops the other fields of a `Trip`.
  let snapshot = maximaRecord.schema.parse(initialMaxima);
  const maxima = { ...snapshot };
  let measureAscent = createClimbMeter();
  let previousLeanDeg = 0;
  /** False from a reset, or an implausible lean, until the vehicle is upright or stops. */
  let isLeanRecording = true;
  let leftBeforeCornerDeg = maxima.maxLeanLeftDeg;
  let rightBeforeCornerDeg = maxima.maxLeanRightDeg;

  function recordLean({ leanDeg, leanNoiseDeg }: MotionEstimate, speedMps: number | null) {
    const isUpright = Math.abs(leanDeg) < UPRIGHT_RANGE_DEG || leanDeg * previousLeanDeg < 0;
    previousLeanDeg = leanDeg;
    if (Math.abs(leanDeg) > MAX_LEAN_DEG) {
      // The device has come loose, so the angles on the way here were not lean either.
      maxima.maxLeanLeftDeg = leftBeforeCornerDeg;
      maxima.maxLeanRightDeg = rightBeforeCornerDeg;
      isLeanRecording = false;
    } else if (isUpright || (speedMps !== null && speedMps < STANDSTILL_SPEED_MPS)) {
      leftBeforeCornerDeg = maxima.maxLeanLeftDeg;
      rightBeforeCornerDeg = maxima.maxLeanRightDeg;
      isLeanRecording = true;
    } else if (isLeanRecording && speedMps !== null && speedMps > MIN_LEAN_SPEED_MPS) {
      maxima.maxLeanLeftDeg = Math.max(maxima.maxLeanLeftDeg, -leanDeg - leanNoiseDeg);
      maxima.maxLeanRightDeg = Math.max(maxima.maxLeanRightDeg, leanDeg - leanNoiseDeg);
    }
  }

  return {
    getMaxima() {
      if (!shallow(snapshot, maxima)) snapshot = { ...maxima };
      return snapshot;
    },
    addMotion(estimate, speedMps) {
      recordLean(estimate, estimate.isSettled ? speedMps : null);
      if (speedMps === null || speedMps <= MIN_G_FORCE_SPEED_MPS) return;
      maxima.maxAccelG = Math.max(maxima.maxAccelG, estimate.heldG);
      maxima.maxBrakeG = Math.max(maxima.maxBrakeG, -estimate.heldG);
    },
    addFix({ speedMps, altitudeM }) {
      maxima.maxSpeedMs = Math.max(maxima.maxSpeedMs, speedMps);
      if (altitudeM === null) return;
      maxima.maxAltitudeM = Math.max(maxima.maxAltitudeM ?? altitudeM, altitudeM);
      maxima.climbM += measureAscent(altitudeM, speedMps);
    },
    reset(group) {
      Object.assign(maxima, CLEARED_GROUPS[group]);
      if (group === 'altitude') measureAscent = createClimbMeter();
      if (group !== 'lean') return;
      leftBeforeCornerDeg = 0;
      rightBeforeCornerDeg = 0;
      isLeanRecording = false;
    },
  };
}
