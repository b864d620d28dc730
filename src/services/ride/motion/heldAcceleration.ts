import { clamp } from '@/utils/clamp';

import { GRAVITY_MPS2 } from '../rideConstants';

import { getLowPassWeight } from './lowPass';
import { createSampleWindow } from './sampleWindow';
import type { Vibration } from './vibrationMeter';

const HOLD_DURATION_S = 0.15;
/** A sample is clamped to this many standard deviations of vibration around the median. */
const NOISE_RANGE_DEVIATIONS = 1.5;
/** Smoothing time per m/s² of vibration on one axis. A clean signal is not smoothed. */
const SMOOTHING_S_PER_MPS2 = 0.2;
const MAX_SMOOTHING_S = 0.3;
/** How far the remaining vibration typically lifts a peak. */
const PEAK_NOISE_G_PER_MPS2 = 0.007;

/** Returns the smallest same-sign value of the last 150 ms, or 0 if the sign changed. */
type HoldAcceleration = (stepS: number, accelerationG: number) => number;

/**
 * Vibration must be smoothed away before the hold, but smoothing would stretch a jolt beyond
 * 150 ms. Clamping each sample to a range around the median of twice that time removes such jolts
 * first, and leaves less noise than the median itself would.
 */
export function createAccelerationHold(vibration: Readonly<Vibration>): HoldAcceleration {
  const medianWindow = createSampleWindow(2 * HOLD_DURATION_S);
  const holdWindow = createSampleWindow(HOLD_DURATION_S);
  let timeS = 0;
  let firstStageG = 0;
  let smoothedG = 0;

  return (stepS, accelerationG) => {
    timeS += stepS;
    medianWindow.addSample(timeS, accelerationG);
    const smoothingS = Math.min(SMOOTHING_S_PER_MPS2 * vibration.noiseMps2, MAX_SMOOTHING_S);
    const weight = getLowPassWeight(stepS, smoothingS);
    const medianG = medianWindow.getQuantile(0.5);
    const rangeG = (NOISE_RANGE_DEVIATIONS * Math.sqrt(vibration.forceVariance / 3)) / GRAVITY_MPS2;
    const clampedG = clamp(accelerationG, medianG - rangeG, medianG + rangeG);
    firstStageG += (clampedG - firstStageG) * weight;
    smoothedG += (firstStageG - smoothedG) * weight;
    holdWindow.addSample(timeS, smoothedG);
    const peakNoiseG = PEAK_NOISE_G_PER_MPS2 * vibration.noiseMps2;
    const heldAccelerationG = Math.max(holdWindow.getQuantile(0) - peakNoiseG, 0);
    const heldBrakingG = Math.min(holdWindow.getQuantile(1) + peakNoiseG, 0);
    return heldAccelerationG + heldBrakingG;
  };
}
