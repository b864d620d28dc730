import { getLowPassWeight } from './lowPass';
import { blendVector, createVector, getSquaredDistance, type Vector } from './vector';

const TIME_CONSTANT_S = 1;
const REFERENCE_STEP_S = 0.02;

export type Vibration = {
  /** The mean squared deviation of a sample, summed over the three axes. */
  forceVariance: number;
  rateVariance: number;
  /** The deviation on one axis that is equally disturbing at 50 Hz. */
  noiseMps2: number;
};

type VibrationMeter = {
  vibration: Readonly<Vibration>;
  addSample(stepS: number, force: Vector, rate: Vector): void;
};

/** Measures noise by the difference of successive samples, to which riding contributes little. */
export function createVibrationMeter(): VibrationMeter {
  const vibration = { forceVariance: 0, rateVariance: 0, noiseMps2: 0 };
  const previousForce = createVector();
  const previousRate = createVector();
  let sampleCount = 0;

  return {
    vibration,
    addSample(stepS, force, rate) {
      if (sampleCount > 0) {
        const weight = Math.max(getLowPassWeight(stepS, TIME_CONSTANT_S), 1 / sampleCount);
        const forceVariance = getSquaredDistance(force, previousForce) / 2;
        const rateVariance = getSquaredDistance(rate, previousRate) / 2;
        vibration.forceVariance += (forceVariance - vibration.forceVariance) * weight;
        vibration.rateVariance += (rateVariance - vibration.rateVariance) * weight;
        vibration.noiseMps2 = Math.sqrt(((vibration.forceVariance / 3) * stepS) / REFERENCE_STEP_S);
      }
      sampleCount += 1;
      blendVector(previousForce, force, 1);
      blendVector(previousRate, rate, 1);
    },
  };
}
