import type { Calibration, LiveMotion } from '@/types/ride';
import type { MotionSample } from '@/types/sensors';
import { createEmitter, type Subscribe } from '@/utils/createEmitter';

import {
  GRAVITY_MPS2,
  MIN_LEAN_SPEED_MPS,
  RAD_PER_DEG,
  STANDSTILL_SPEED_MPS,
} from '../rideConstants';

import { createAccelerationHold } from './heldAcceleration';
import { createInertialFilter } from './inertialFilter';
import { getLowPassWeight } from './lowPass';
import {
  convertToMountFrame,
  createMountFrame,
  getMountVector,
  isFaceUp,
  reverseMountFrame,
  selectUpVector,
  type MountFrame,
} from './mountFrame';
import { createBlockAverager, getRestingMean, type MotionBlock } from './restDetection';
import { createSlopeEstimator } from './slopeEstimator';
import { blendVector, createVector, getAngleRad, getLength, type Vector } from './vector';
import { createVibrationMeter } from './vibrationMeter';

const SMOOTHING_TIME_CONSTANT_S = 0.2;
/** A longer interval between samples is a pause, across which nothing is integrated. */
const MAX_SAMPLE_GAP_S = 0.5;
/** Without fixes, the inertial filter carries the speed for this long. */
const MAX_FIX_GAP_S = 30;
/** One sample is mostly vibration, so the inertial filter restarts from each of the first means. */
const WARM_UP_SAMPLE_COUNT = 5;
const LEAN_NOISE_DEG_PER_MPS2 = 0.2;
/** The lower bound of the inertial speed is this many standard deviations below it. */
const SPEED_MARGIN_DEVIATIONS = 2;
const REST_BLOCK_COUNT = 4;
/** A larger change of the up vector at rest means that the device was mounted differently. */
const REMOUNT_ANGLE_RAD = 12 * RAD_PER_DEG;
const SAME_FRAME_ANGLE_RAD = 0.1 * RAD_PER_DEG;
/** Beyond the range of any phone's sensors. */
const MAX_FORCE_MPS2 = 1000;
const MAX_RATE_RADPS = 200;

export type MotionEstimate = LiveMotion & {
  /** The acceleration that has been held for 150 ms. */
  heldG: number;
  /** How far vibration typically lifts the peak of `leanDeg` above the true lean. */
  leanNoiseDeg: number;
  /** More current than the last fix, whose speed it is if there is no gyroscope. */
  speedMps: number;
  /** True if the inertial speed has stayed clearly above 10 km/h since the last fix. */
  isMoving: boolean;
  /** False while the values are too uncertain to record a maximum. */
  isSettled: boolean;
};

export type MotionEstimator = {
  /** Updated in place by each accelerometer sample. */
  estimate: Readonly<MotionEstimate>;
  /** Half-second means in device axes. */
  onBlock: Subscribe<MotionBlock>;
  addGyroscopeSample(sample: MotionSample): void;
  /** Returns false if the sample was ignored as a duplicate or as invalid. */
  addAccelerometerSample(sample: MotionSample): boolean;
  addSpeed(speedMps: number): void;
  setCalibration(calibration: Calibration | null): void;
};

/** Lean and g from the inertial filter, or from plain tilt without a gyroscope or a speed. */
export function createMotionEstimator(): MotionEstimator {
  const estimate = {
    leanDeg: 0,
    longitudinalG: 0,
    heldG: 0,
    leanNoiseDeg: 0,
    speedMps: 0,
    isMoving: false,
    isSettled: false,
  };
  const blocks = createEmitter<MotionBlock>();
  const vibrationMeter = createVibrationMeter();
  const { vibration } = vibrationMeter;
  const blockAverager = createBlockAverager(vibration);
  let holdAcceleration = createAccelerationHold(vibration);
  const deviceRate = createVector();
  const noRate = createVector();
  const smoothedDeviceForce = createVector();
  const force = createVector();
  const rate = createVector();
  const recentMotion = { force: createVector(), rate: createVector() };
  let inertialFilter = createInertialFilter(recentMotion, vibration, false);
  let slopeEstimator = createSlopeEstimator();
  let calibration: Calibration | null = null;
  let frame: MountFrame | null = null;
  let restingDeviceRate: Vector | null = null;
  let hasRested = false;
  let sampleCount = 0;
  let recentBlocks: MotionBlock[] = [];
  let gyroscopeTimeS = -Infinity;
  let sampleTimeS = -Infinity;
  let fixSpeedMps = 0;
  let fixAgeS = Infinity;
  let isFixPending = false;

  function setFrame(newFrame: MountFrame) {
    frame = newFrame;
    inertialFilter = createInertialFilter(
      recentMotion,
      vibration,
      calibration?.mount === 'motorcycle',
    );
    if (restingDeviceRate) inertialFilter.setRestingRate(getMountVector(restingDeviceRate, frame));
    slopeEstimator = createSlopeEstimator();
    holdAcceleration = createAccelerationHold(vibration);
    convertToMountFrame(recentMotion.force, smoothedDeviceForce, frame);
    convertToMountFrame(recentMotion.rate, deviceRate, frame);
  }

  function updateFrame(gravity: Vector, toleranceRad: number) {
    const up = selectUpVector(calibration, gravity);
    if (!frame || getAngleRad(up, frame.up) > toleranceRad) setFrame(createMountFrame(up));
  }

  function applyRest() {
    const hasSpeed = fixAgeS < MAX_FIX_GAP_S;
    if (!frame || recentBlocks.length < REST_BLOCK_COUNT) return;
    if (hasSpeed && Math.max(fixSpeedMps, estimate.speedMps) > STANDSTILL_SPEED_MPS) return;
    const restingMean = getRestingMean(recentBlocks);
    if (!restingMean) return;

    updateFrame(restingMean.force, hasRested ? REMOUNT_ANGLE_RAD : SAME_FRAME_ANGLE_RAD);
    hasRested = true;
    if (!hasSpeed) return;
    restingDeviceRate = restingMean.rate;
    inertialFilter.setRestingRate(getMountVector(restingMean.rate, frame));
    inertialFilter.setRestingForce(getMountVector(restingMean.force, frame));
  }

  function addBlock(block: MotionBlock) {
    // Until now, the frame was based on a single sample.
    if (recentBlocks.length === 0 && !hasRested) updateFrame(block.force, REMOUNT_ANGLE_RAD);
    recentBlocks = [...recentBlocks.slice(1 - REST_BLOCK_COUNT), block];
    applyRest();
    blocks.emit(block);
  }

  function resumeAfterPause(sample: Vector, pauseS: number) {
    blendVector(smoothedDeviceForce, sample, 1);
    sampleCount = 0;
    recentBlocks = [];
    inertialFilter.stop();
    estimate.isMoving = false;
    fixAgeS = pauseS > 0 ? fixAgeS + pauseS : Infinity;
    if (!frame) updateFrame(sample, 0);
  }

  function applyFix(currentFrame: MountFrame) {
    isFixPending = false;
    fixAgeS = 0;
    slopeEstimator.addSpeed(fixSpeedMps);
    if (isFaceUp(currentFrame) && slopeEstimator.isReversed()) {
      setFrame(reverseMountFrame(currentFrame));
    }
    inertialFilter.addSpeed(fixSpeedMps);
  }

  function updateEstimate(stepS: number, weight: number, hasRate: boolean) {
    let leanDeg: number;
    let accelerationMps2: number;
    if (hasRate && fixAgeS < MAX_FIX_GAP_S) {
      if (sampleCount <= WARM_UP_SAMPLE_COUNT) inertialFilter.stop();
      inertialFilter.addSample(stepS, force, rate, fixSpeedMps, fixAgeS);
      const inertial = inertialFilter.estimate;
      leanDeg = estimate.leanDeg + (inertial.leanRad / RAD_PER_DEG - estimate.leanDeg) * weight;
      accelerationMps2 = inertial.accelerationMps2;
      estimate.speedMps = inertial.speedMps;
      const minSpeedMps = inertial.speedMps - SPEED_MARGIN_DEVIATIONS * inertial.speedDeviationMps;
      // After a possible stop, drift looks like a launch, so only a fix sets `isMoving` again.
      estimate.isMoving = minSpeedMps > MIN_LEAN_SPEED_MPS && (estimate.isMoving || fixAgeS === 0);
      estimate.isSettled = inertial.isSettled;
    } else {
      inertialFilter.stop();
      leanDeg = Math.atan2(recentMotion.force.y, recentMotion.force.z) / RAD_PER_DEG;
      accelerationMps2 = force.x - slopeEstimator.getSlopeForceMps2();
      estimate.speedMps = fixSpeedMps;
      estimate.isMoving = false;
      estimate.isSettled = !hasRate;
    }
    const accelerationG = accelerationMps2 / GRAVITY_MPS2;
    estimate.leanDeg = leanDeg;
    estimate.leanNoiseDeg = LEAN_NOISE_DEG_PER_MPS2 * vibration.noiseMps2;
    estimate.longitudinalG += (accelerationG - estimate.longitudinalG) * weight;
    estimate.heldG = holdAcceleration(stepS, estimate.isSettled ? accelerationG : 0);
  }

  function processSample(stepS: number, sample: Vector, currentFrame: MountFrame) {
    const hasRate = Math.abs(sampleTimeS - gyroscopeTimeS) < MAX_SAMPLE_GAP_S;
    const sampleRate = hasRate ? deviceRate : noRate;
    sampleCount += 1;
    // After a pause, the filters start as plain means and forget the earlier values.
    const weight = Math.max(getLowPassWeight(stepS, SMOOTHING_TIME_CONSTANT_S), 1 / sampleCount);
    vibrationMeter.addSample(stepS, sample, sampleRate);
    convertToMountFrame(force, sample, currentFrame);
    convertToMountFrame(rate, sampleRate, currentFrame);
    blendVector(smoothedDeviceForce, sample, weight);
    blendVector(recentMotion.force, force, weight);
    blendVector(recentMotion.rate, rate, weight);
    slopeEstimator.addSample(stepS, force.x);
    fixAgeS += stepS;
    if (isFixPending) applyFix(currentFrame);
    if (frame === currentFrame) updateEstimate(stepS, weight, hasRate);

    const block = blockAverager.addSample(stepS, sample, sampleRate);
    if (block) addBlock(block);
  }

  return {
    estimate,
    onBlock: blocks.subscribe,
    addGyroscopeSample(sample) {
      const isValid = getLength(sample) < MAX_RATE_RADPS;
      if (!isValid) return;
      gyroscopeTimeS = sample.timeS;
      blendVector(deviceRate, sample, 1);
    },
    addAccelerometerSample(sample) {
      const stepS = sample.timeS - sampleTimeS;
      const isValid = getLength(sample) < MAX_FORCE_MPS2 && Number.isFinite(sample.timeS);
      if (!isValid || stepS === 0) return false;
      sampleTimeS = sample.timeS;
      if (frame && stepS > 0 && stepS < MAX_SAMPLE_GAP_S) processSample(stepS, sample, frame);
      else resumeAfterPause(sample, stepS);
      return true;
    },
    addSpeed(speedMps) {
      fixSpeedMps = speedMps;
      isFixPending = true;
    },
    setCalibration(newCalibration) {
      calibration = newCalibration;
      if (!frame) return;
      frame = null;
      updateFrame(smoothedDeviceForce, 0);
      applyRest();
    },
  };
}
