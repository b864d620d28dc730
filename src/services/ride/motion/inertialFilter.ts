import { clamp } from '@/utils/clamp';

import { GRAVITY_MPS2, RAD_PER_DEG, STANDSTILL_SPEED_MPS } from '../rideConstants';

import { createBalanceConstraint } from './balanceConstraint';
import {
  BALANCE_FACTOR,
  createUncertaintyModel,
  FIX_LATENCY,
  FORCE_BIAS_Z,
  integrateSample,
  PITCH,
  RATE_BIAS_X,
  RATE_BIAS_Y,
  RATE_BIAS_Z,
  ROLL,
  STATE_COUNT,
  TRAVEL_PITCH,
  TRAVEL_YAW,
  VELOCITY_X,
  VELOCITY_Y,
  VELOCITY_Z,
} from './inertialModel';
import { createKalmanFilter, createSparseRow, type SparseRow } from './kalmanFilter';
import type { MeanMotion } from './restDetection';
import { createSpeedHistory } from './speedHistory';
import { blendVector, createVector, getDotProduct, setVector, type Vector } from './vector';
import type { Vibration } from './vibrationMeter';

/** Every sample is integrated, but the covariance and the corrections run at about 10 Hz. */
const CORRECTION_INTERVAL_S = 0.095;

export const TYPICAL_FIX_LATENCY_S = 0.6;
const MAX_FIX_LATENCY_S = 2;

// Standard deviations of the initial state.
const ATTITUDE_DEVIATION_RAD = 10 * RAD_PER_DEG;
const RESTING_ATTITUDE_DEVIATION_RAD = 1 * RAD_PER_DEG;
const RATE_BIAS_DEVIATION_RADPS = 0.02;
const FORCE_BIAS_DEVIATION_MPS2 = 0.2;
const TRAVEL_YAW_DEVIATION_RAD = 15 * RAD_PER_DEG;
const TRAVEL_PITCH_DEVIATION_RAD = 4 * RAD_PER_DEG;
const FIX_LATENCY_DEVIATION_S = 0.25;
const BALANCE_FACTOR_DEVIATION = 0.04;
const VELOCITY_DEVIATION_MPS = 20;
const RESTART_SPEED_DEVIATION_MPS = 2;

// Standard deviations of the measurements.
const FIX_SPEED_DEVIATION_MPS = 0.25;
const FIX_JITTER_S = 0.08;
const SLIP_DEVIATION_MPS = 0.2;
/** Tyre slip and suspension travel turn the velocity away from the vehicle's axis. */
const SLIP_DEVIATION_RAD = 0.02;
/** The device sits up to this far from the axes that the vehicle rotates about. */
const LEVER_ARM_M = 1.5;
/** A resting gyroscope's output is only a guide to its bias under vibration. */
const RESTING_BIAS_DEVIATION_RADPS = 0.0065;
const STRAIGHT_ROAD_DEVIATION_MPS2 = 1.2;

/** With less centripetal acceleration than this, the road counts as straight. */
const MAX_STRAIGHT_ROAD_MPS2 = 1;
const MAX_INNOVATION_DEVIATIONS = 5;
const SETTLED_ATTITUDE_RAD = 3 * RAD_PER_DEG;

type InertialEstimate = {
  leanRad: number;
  /** Along the direction of travel, without gravity. */
  accelerationMps2: number;
  speedMps: number;
  /** The standard deviation of `speedMps`. It grows while fixes are absent. */
  speedDeviationMps: number;
  /** False while the attitude is too uncertain to record a maximum. */
  isSettled: boolean;
};

type InertialFilter = {
  estimate: Readonly<InertialEstimate>;
  /** Forgets attitude and velocity, but keeps what is known of the sensors and the mount. */
  stop(): void;
  /** A stopped filter starts again from `recentMotion` and the fix that arrived `fixAgeS` ago. */
  addSample(stepS: number, force: Vector, rate: Vector, fixSpeedMps: number, fixAgeS: number): void;
  addSpeed(speedMps: number): void;
  /** The two means are measured while the vehicle stands still. */
  setRestingRate(meanRate: Vector): void;
  setRestingForce(meanForce: Vector): void;
};

/**
 * An extended Kalman filter that integrates the gyroscope and the accelerometer and corrects them
 * with two facts: a vehicle moves along its own axis, and it does so at the speed of the fixes.
 */
export function createInertialFilter(
  recentMotion: Readonly<MeanMotion>,
  vibration: Readonly<Vibration>,
  isMotorcycle: boolean,
): InertialFilter {
  const filter = createKalmanFilter(STATE_COUNT);
  const { state } = filter;
  const propagateUncertainty = createUncertaintyModel(filter, vibration);
  const speedHistory = createSpeedHistory();
  const estimate = {
    leanRad: 0,
    accelerationMps2: 0,
    speedMps: 0,
    speedDeviationMps: 0,
    isSettled: false,
  };
  const integrated = { up: createVector(), acceleration: createVector() };
  const travel = { forward: createVector(), left: createVector(), up: createVector() };
  const velocity = createVector();
  const meanMotion = { force: createVector(), rate: createVector() };
  const meanRate = meanMotion.rate;
  const applyBalance = createBalanceConstraint(filter, {
    travel,
    gravityDirection: integrated.up,
    meanMotion,
    estimate,
    vibration,
  });
  const lateralRow = createSparseRow([VELOCITY_X, VELOCITY_Y, VELOCITY_Z, TRAVEL_YAW]);
  const verticalRow = createSparseRow([VELOCITY_X, VELOCITY_Y, VELOCITY_Z, TRAVEL_PITCH]);
  const speedRow = createSparseRow([VELOCITY_X, VELOCITY_Y, VELOCITY_Z, PITCH, FIX_LATENCY]);
  const straightRoadRow = createSparseRow([RATE_BIAS_Z]);
  let pendingS = 0;
  let pendingSampleCount = 0;
  let pendingSpeedChangeMps = 0;
  let wasLastFixRejected = false;
  let isRunning = false;

  function resetRateBias(rate: Vector, deviation: number) {
    filter.resetState(RATE_BIAS_X, rate.x, deviation);
    filter.resetState(RATE_BIAS_Y, rate.y, deviation);
    filter.resetState(RATE_BIAS_Z, rate.z, deviation);
  }

  function readState() {
    const sinYaw = Math.sin(state[TRAVEL_YAW]!);
    const cosYaw = Math.cos(state[TRAVEL_YAW]!);
    const sinPitch = Math.sin(state[TRAVEL_PITCH]!);
    const cosPitch = Math.cos(state[TRAVEL_PITCH]!);
    setVector(travel.forward, cosPitch * cosYaw, cosPitch * sinYaw, sinPitch);
    setVector(travel.left, -sinYaw, cosYaw, 0);
    setVector(travel.up, -sinPitch * cosYaw, -sinPitch * sinYaw, cosPitch);
    setVector(velocity, state[VELOCITY_X]!, state[VELOCITY_Y]!, state[VELOCITY_Z]!);
    estimate.speedMps = getDotProduct(velocity, travel.forward);
    estimate.speedDeviationMps = Math.sqrt(filter.getVariance(VELOCITY_X));
    estimate.isSettled =
      Math.max(filter.getVariance(ROLL), filter.getVariance(PITCH)) < SETTLED_ATTITUDE_RAD ** 2;
  }

  /** Measures the velocity along `axis`. The caller sets the other terms of `row`. */
  function measureVelocity(row: SparseRow, axis: Vector, valueMps: number, variance: number) {
    row.values[0] = axis.x;
    row.values[1] = axis.y;
    row.values[2] = axis.z;
    const innovation = valueMps - getDotProduct(velocity, axis);
    const isAccepted = filter.applyMeasurement(
      row,
      innovation,
      variance,
      MAX_INNOVATION_DEVIATIONS,
    );
    readState();
    return isAccepted;
  }

  function constrainVelocity(row: SparseRow, axis: Vector, rotationRadps: number) {
    const variance =
      SLIP_DEVIATION_MPS ** 2 +
      (SLIP_DEVIATION_RAD * estimate.speedMps) ** 2 +
      (LEVER_ARM_M * rotationRadps) ** 2;
    row.values[3] = -estimate.speedMps;
    return measureVelocity(row, axis, 0, variance);
  }

  function resetMotion(
    gravity: Vector,
    deviationRad: number,
    speedMps: number,
    speedDeviationMps: number,
  ) {
    const pitchRad = Math.atan2(gravity.x, Math.hypot(gravity.y, gravity.z));
    filter.resetState(ROLL, Math.atan2(gravity.y, gravity.z), deviationRad);
    filter.resetState(PITCH, pitchRad, deviationRad);
    filter.resetState(VELOCITY_X, speedMps * travel.forward.x, speedDeviationMps);
    filter.resetState(VELOCITY_Y, speedMps * travel.forward.y, VELOCITY_DEVIATION_MPS);
    filter.resetState(VELOCITY_Z, speedMps * travel.forward.z, VELOCITY_DEVIATION_MPS);
    speedHistory.reset(0);
    readState();
    wasLastFixRejected = false;
    isRunning = true;
  }

  /** `knownSpeedMps` was the speed `ageS` ago, and is extrapolated with the forward force. */
  function restartFilter(knownSpeedMps: number, ageS: number) {
    const { force, rate } = recentMotion;
    const speedChangeMps = force.x * Math.min(ageS, MAX_FIX_LATENCY_S);
    const speedMps = Math.max(knownSpeedMps + speedChangeMps, 0);
    const gravity = createVector(
      // While moving, forward force may be slope or acceleration, and a level road is likelier.
      speedMps < STANDSTILL_SPEED_MPS ? force.x : 0,
      force.y - (rate.z - state[RATE_BIAS_Z]!) * speedMps,
      force.z + (rate.y - state[RATE_BIAS_Y]!) * speedMps,
    );
    resetMotion(gravity, ATTITUDE_DEVIATION_RAD, speedMps, RESTART_SPEED_DEVIATION_MPS);
    speedHistory.reset(force.x - gravity.x);
  }

  function runCorrection() {
    propagateUncertainty(pendingS, pendingS / pendingSampleCount, meanRate);
    speedHistory.addStep(pendingS, pendingSpeedChangeMps);
    readState();
    if (isMotorcycle) applyBalance(pendingS, pendingSampleCount);
    pendingS = 0;
    pendingSampleCount = 0;
    pendingSpeedChangeMps = 0;

    readState();
    const isConsistent =
      constrainVelocity(lateralRow, travel.left, Math.hypot(meanRate.x, meanRate.z)) &&
      constrainVelocity(verticalRow, travel.up, meanRate.y);
    // The gyroscope has missed a rotation, for example by saturating.
    if (!isConsistent) restartFilter(estimate.speedMps, 0);
  }

  function measureSpeed(speedMps: number) {
    const latencyS = clamp(state[FIX_LATENCY]!, 0, MAX_FIX_LATENCY_S);
    const getChangeMps = (ageS: number) =>
      pendingSpeedChangeMps + speedHistory.getSpeedChangeMps(ageS - pendingS);
    const accelerationMps2 = (getChangeMps(latencyS + 0.4) - getChangeMps(latencyS - 0.4)) / 0.8;
    speedRow.values[3] = GRAVITY_MPS2 * latencyS;
    speedRow.values[4] = -accelerationMps2;
    const variance = FIX_SPEED_DEVIATION_MPS ** 2 + (FIX_JITTER_S * accelerationMps2) ** 2;
    return measureVelocity(speedRow, travel.forward, speedMps + getChangeMps(latencyS), variance);
  }

  /** At a steady speed, yaw bias looks like a wide turn. Over minutes, such turns average out. */
  function assumeStraightRoad(speedMps: number) {
    const centripetalMps2 = (recentMotion.rate.z - state[RATE_BIAS_Z]!) * speedMps;
    if (Math.abs(centripetalMps2) > MAX_STRAIGHT_ROAD_MPS2) return;
    straightRoadRow.values[0] = speedMps;
    const variance = STRAIGHT_ROAD_DEVIATION_MPS2 ** 2;
    filter.applyMeasurement(straightRoadRow, centripetalMps2, variance, MAX_INNOVATION_DEVIATIONS);
  }

  resetRateBias(createVector(), RATE_BIAS_DEVIATION_RADPS);
  filter.resetState(FORCE_BIAS_Z, 0, FORCE_BIAS_DEVIATION_MPS2);
  filter.resetState(TRAVEL_YAW, 0, TRAVEL_YAW_DEVIATION_RAD);
  filter.resetState(TRAVEL_PITCH, 0, TRAVEL_PITCH_DEVIATION_RAD);
  filter.resetState(BALANCE_FACTOR, 1, BALANCE_FACTOR_DEVIATION);
  filter.resetState(FIX_LATENCY, TYPICAL_FIX_LATENCY_S, FIX_LATENCY_DEVIATION_S);
  readState();

  return {
    estimate,
    stop() {
      isRunning = false;
    },
    addSample(stepS, force, rate, fixSpeedMps, fixAgeS) {
      if (!isRunning) restartFilter(fixSpeedMps, fixAgeS + TYPICAL_FIX_LATENCY_S);
      integrateSample(state, stepS, force, rate, integrated);
      const { up, acceleration } = integrated;
      estimate.leanRad = Math.atan2(getDotProduct(up, travel.left), getDotProduct(up, travel.up));
      estimate.accelerationMps2 = getDotProduct(acceleration, travel.forward);

      pendingS += stepS;
      pendingSampleCount += 1;
      pendingSpeedChangeMps += estimate.accelerationMps2 * stepS;
      blendVector(meanMotion.force, force, 1 / pendingSampleCount);
      blendVector(meanRate, rate, 1 / pendingSampleCount);
      if (pendingS >= CORRECTION_INTERVAL_S) runCorrection();
    },
    addSpeed(speedMps) {
      if (!isRunning) return;
      assumeStraightRoad(speedMps);
      readState();
      const isAccepted = measureSpeed(speedMps);
      // One implausible fix is an outlier. Two in a row mean that the filter is wrong.
      if (!isAccepted && wasLastFixRejected) restartFilter(speedMps, TYPICAL_FIX_LATENCY_S);
      else wasLastFixRejected = !isAccepted;
    },
    setRestingRate: (rate) => resetRateBias(rate, RESTING_BIAS_DEVIATION_RADPS),
    setRestingForce(force) {
      if (!isRunning || !estimate.isSettled)
        resetMotion(force, RESTING_ATTITUDE_DEVIATION_RAD, 0, FIX_SPEED_DEVIATION_MPS);
    },
  };
}
