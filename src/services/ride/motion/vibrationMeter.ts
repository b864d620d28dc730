import { getLowPassWeight } from './lowPass';
import type { Vibration } from './restDetection';
import { blendVector, createVector, getSquaredDistance, type Vector } from './vector';

const TIME_CONSTANT_S = 1;

export type VibrationMeter = {
  vibration: Readonly<Vibration>;
  addSample(stepS: number, force: Vector, rate: Vector): void;
};

/** Measures noise by the difference of successive samples, to which riding contributes little. */
export function createVibrationMeter(): VibrationMeter {
  const vibration = { forceVariance: 0, rateVariance: 0 };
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
      }
      sampleCount += 1;
      blendVector(previousForce, force, 1);
      blendVector(previousRate, rate, 1);
    },
  };
}
