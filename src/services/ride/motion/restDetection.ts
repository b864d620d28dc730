import { GRAVITY_MPS2 } from '../rideConstants';

import {
  blendVector,
  createVector,
  getLength,
  getMeanVector,
  getSquaredDistance,
  type Vector,
} from './vector';
import type { Vibration } from './vibrationMeter';

const BLOCK_DURATION_S = 0.5;
const MAX_FORCE_DEVIATION_MPS2 = 0.35;
const MAX_RATE_DEVIATION_RADPS = 0.03;
/** Above any plausible gyroscope bias. */
const MAX_MEAN_RATE_RADPS = 0.12;
const MAX_GRAVITY_ERROR_MPS2 = 0.08 * GRAVITY_MPS2;
/** An idling engine is not movement, so each limit grows by this many standard errors. */
const VIBRATION_ALLOWANCE = 2.5;

export type MeanMotion = { force: Vector; rate: Vector };

/** The mean of half a second of samples, with the standard error that vibration causes. */
export type MotionBlock = MeanMotion & { forceErrorMps2: number; rateErrorRadps: number };

type BlockAverager = {
  /** Returns the block that this sample completes, if any. */
  addSample(stepS: number, force: Vector, rate: Vector): MotionBlock | null;
};

export function createBlockAverager(vibration: Readonly<Vibration>): BlockAverager {
  let meanForce = createVector();
  let meanRate = createVector();
  let sampleCount = 0;
  let durationS = 0;

  return {
    addSample(stepS, force, rate) {
      sampleCount += 1;
      durationS += stepS;
      blendVector(meanForce, force, 1 / sampleCount);
      blendVector(meanRate, rate, 1 / sampleCount);
      if (durationS + stepS / 2 < BLOCK_DURATION_S) return null;

      const block = {
        force: meanForce,
        rate: meanRate,
        forceErrorMps2: Math.sqrt(vibration.forceVariance / sampleCount),
        rateErrorRadps: Math.sqrt(vibration.rateVariance / sampleCount),
      };
      meanForce = createVector();
      meanRate = createVector();
      sampleCount = 0;
      durationS = 0;
      return block;
    },
  };
}

function isNear(value: Vector, mean: Vector, limit: number, standardError: number) {
  return Math.sqrt(getSquaredDistance(value, mean)) <= limit + VIBRATION_ALLOWANCE * standardError;
}

/** The mean of `blocks`, or null if the device turned or accelerated during them. */
export function getRestingMean(blocks: MotionBlock[]): MeanMotion | null {
  const force = getMeanVector(blocks.map((block) => block.force));
  const rate = getMeanVector(blocks.map((block) => block.rate));
  const isAtRest =
    Math.abs(getLength(force) - GRAVITY_MPS2) <= MAX_GRAVITY_ERROR_MPS2 &&
    getLength(rate) <= MAX_MEAN_RATE_RADPS &&
    blocks.every(
      (block) =>
        isNear(block.force, force, MAX_FORCE_DEVIATION_MPS2, block.forceErrorMps2) &&
        isNear(block.rate, rate, MAX_RATE_DEVIATION_RADPS, block.rateErrorRadps),
    );
  return isAtRest ? { force, rate } : null;
}
