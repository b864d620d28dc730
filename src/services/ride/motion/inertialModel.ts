/**
 * The process model of the inertial filter. Vectors are in the mount frame (x forward, y left,
 * z up); roll is positive to the right and pitch is positive nose-up.
 */
import { clamp } from '@/utils/clamp';

import { GRAVITY_MPS2, RAD_PER_DEG } from '../rideConstants';

import { createSparseRow, type KalmanFilter } from './kalmanFilter';
import { setVector, type Vector } from './vector';
import type { Vibration } from './vibrationMeter';

export const ROLL = 0;
export const PITCH = 1;
export const VELOCITY_X = 2;
export const VELOCITY_Y = 3;
export const VELOCITY_Z = 4;
export const RATE_BIAS_X = 5;
export const RATE_BIAS_Y = 6;
export const RATE_BIAS_Z = 7;
export const FORCE_BIAS_Z = 8;
/** The direction of travel in the mount frame: a mount can face the rider or sit on a slope. */
export const TRAVEL_YAW = 9;
export const TRAVEL_PITCH = 10;
export const FIX_LATENCY = 11;
/** The fraction of the lean that a turn accounts for. Wide tyres make it less than 1. */
export const BALANCE_FACTOR = 12;
export const STATE_COUNT = 13;

/** Keeps the Euler angles away from their singularity when the device is handled. */
const MAX_PITCH_RAD = 80 * RAD_PER_DEG;

// Noise densities, in the unit of the state per square root of a second.
const RATE_NOISE = 0.002;
const FORCE_NOISE = 0.08;
const RATE_BIAS_DRIFT = 0.0003;
const FORCE_BIAS_DRIFT = 0.003;
const TRAVEL_DIRECTION_DRIFT = 0.001;
const BALANCE_FACTOR_DRIFT = 0.002;
const FIX_LATENCY_DRIFT = 0.003;
/** Scale and alignment errors of the gyroscope, as noise in proportion to the rate. */
const RATE_SCALE_NOISE = 0.01;

/** Integrates one sample. Writes the unit up vector and the acceleration without gravity. */
export function integrateSample(
  state: Float64Array,
  stepS: number,
  force: Vector,
  rate: Vector,
  output: { up: Vector; acceleration: Vector },
): void {
  const rateX = rate.x - state[RATE_BIAS_X]!;
  const rateY = rate.y - state[RATE_BIAS_Y]!;
  const rateZ = rate.z - state[RATE_BIAS_Z]!;
  const rollRad = state[ROLL]!;
  const pitchRad = state[PITCH]!;
  const sinRoll = Math.sin(rollRad);
  const cosRoll = Math.cos(rollRad);
  const sinPitch = Math.sin(pitchRad);
  const cosPitch = Math.cos(pitchRad);

  const turnRateRadps = rateY * sinRoll + rateZ * cosRoll;
  const pitchRateRadps = rateZ * sinRoll - rateY * cosRoll;
  state[ROLL] = rollRad + (rateX - (turnRateRadps * sinPitch) / cosPitch) * stepS;
  state[PITCH] = clamp(pitchRad + pitchRateRadps * stepS, -MAX_PITCH_RAD, MAX_PITCH_RAD);

  const { up, acceleration } = output;
  setVector(up, sinPitch, sinRoll * cosPitch, cosRoll * cosPitch);
  acceleration.x = force.x - GRAVITY_MPS2 * up.x;
  acceleration.y = force.y - GRAVITY_MPS2 * up.y;
  acceleration.z = force.z - GRAVITY_MPS2 * up.z - state[FORCE_BIAS_Z]!;

  const velocityX = state[VELOCITY_X]!;
  const velocityY = state[VELOCITY_Y]!;
  const velocityZ = state[VELOCITY_Z]!;
  state[VELOCITY_X] = velocityX + (acceleration.x - rateY * velocityZ + rateZ * velocityY) * stepS;
  state[VELOCITY_Y] = velocityY + (acceleration.y - rateZ * velocityX + rateX * velocityZ) * stepS;
  state[VELOCITY_Z] = velocityZ + (acceleration.z - rateX * velocityY + rateY * velocityX) * stepS;
}

/** `sampleStepS` is the interval between samples, of which `stepS` spans several. */
type PropagateUncertainty = (stepS: number, sampleStepS: number, meanRate: Vector) => void;

/** Linearises `integrateSample` and adds the process noise. */
export function createUncertaintyModel(
  filter: KalmanFilter,
  vibration: Readonly<Vibration>,
): PropagateUncertainty {
  const { state } = filter;
  const jacobian = [
    createSparseRow([ROLL, PITCH, RATE_BIAS_X, RATE_BIAS_Y, RATE_BIAS_Z]),
    createSparseRow([ROLL, RATE_BIAS_Y, RATE_BIAS_Z]),
    createSparseRow([PITCH, VELOCITY_Y, VELOCITY_Z, RATE_BIAS_Y, RATE_BIAS_Z]),
    createSparseRow([ROLL, PITCH, VELOCITY_X, VELOCITY_Z, RATE_BIAS_X, RATE_BIAS_Z]),
    createSparseRow([ROLL, PITCH, VELOCITY_X, VELOCITY_Y, RATE_BIAS_X, RATE_BIAS_Y, FORCE_BIAS_Z]),
  ];
  const rateNoiseEffect = createSparseRow([ROLL, PITCH, VELOCITY_X, VELOCITY_Y, VELOCITY_Z]);

  function updateJacobian(meanRate: Vector) {
    const rateX = meanRate.x - state[RATE_BIAS_X]!;
    const rateY = meanRate.y - state[RATE_BIAS_Y]!;
    const rateZ = meanRate.z - state[RATE_BIAS_Z]!;
    const velocityX = state[VELOCITY_X]!;
    const velocityY = state[VELOCITY_Y]!;
    const velocityZ = state[VELOCITY_Z]!;
    const sinRoll = Math.sin(state[ROLL]!);
    const cosRoll = Math.cos(state[ROLL]!);
    const cosPitch = Math.cos(state[PITCH]!);
    const tanPitch = Math.tan(state[PITCH]!);
    const levelGravity = GRAVITY_MPS2 * cosPitch;
    const slopeGravity = levelGravity * tanPitch;
    const turnRateRadps = rateY * sinRoll + rateZ * cosRoll;
    const pitchRateRadps = rateZ * sinRoll - rateY * cosRoll;

    jacobian[ROLL]!.values.set([
      pitchRateRadps * tanPitch,
      -turnRateRadps / cosPitch ** 2,
      -1,
      sinRoll * tanPitch,
      cosRoll * tanPitch,
    ]);
    jacobian[PITCH]!.values.set([turnRateRadps, cosRoll, -sinRoll]);
    jacobian[VELOCITY_X]!.values.set([-levelGravity, rateZ, -rateY, velocityZ, -velocityY]);
    jacobian[VELOCITY_Y]!.values.set([
      -levelGravity * cosRoll,
      slopeGravity * sinRoll,
      -rateZ,
      rateX,
      -velocityZ,
      velocityX,
    ]);
    jacobian[VELOCITY_Z]!.values.set([
      levelGravity * sinRoll,
      slopeGravity * cosRoll,
      rateY,
      -rateX,
      velocityY,
      -velocityX,
      -1,
    ]);
  }

  /** Gyroscope noise acts on attitude and velocity exactly as that axis's bias does. */
  function addRateNoise(biasIndex: number, variance: number) {
    for (let row = 0; row < jacobian.length; row++) {
      const { indices, values } = jacobian[row]!;
      const term = indices.indexOf(biasIndex);
      rateNoiseEffect.values[row] = term < 0 ? 0 : values[term]!;
    }
    filter.addCorrelatedNoise(rateNoiseEffect, variance);
  }

  return (stepS, sampleStepS, meanRate) => {
    updateJacobian(meanRate);
    filter.propagateCovariance(jacobian, stepS);

    const rateDensity =
      RATE_NOISE ** 2 +
      (vibration.rateVariance / 3) * sampleStepS +
      RATE_SCALE_NOISE ** 2 * (meanRate.x ** 2 + meanRate.y ** 2 + meanRate.z ** 2);
    const forceDensity = FORCE_NOISE ** 2 + (vibration.forceVariance / 3) * sampleStepS;
    for (let axis = 0; axis < 3; axis++) {
      addRateNoise(RATE_BIAS_X + axis, rateDensity * stepS);
      filter.addVariance(VELOCITY_X + axis, forceDensity * stepS);
      filter.addVariance(RATE_BIAS_X + axis, RATE_BIAS_DRIFT ** 2 * stepS);
    }
    filter.addVariance(FORCE_BIAS_Z, FORCE_BIAS_DRIFT ** 2 * stepS);
    filter.addVariance(TRAVEL_YAW, TRAVEL_DIRECTION_DRIFT ** 2 * stepS);
    filter.addVariance(TRAVEL_PITCH, TRAVEL_DIRECTION_DRIFT ** 2 * stepS);
    filter.addVariance(BALANCE_FACTOR, BALANCE_FACTOR_DRIFT ** 2 * stepS);
    filter.addVariance(FIX_LATENCY, FIX_LATENCY_DRIFT ** 2 * stepS);
  };
}
