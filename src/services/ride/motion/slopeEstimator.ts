import { TYPICAL_FIX_LATENCY_S } from './inertialFilter';
import { getLowPassWeight } from './lowPass';

const SLOPE_TIME_CONSTANT_S = 3;
const MIN_FIX_INTERVAL_S = 0.4;
const MAX_FIX_INTERVAL_S = 3;
/** A weaker acceleration can be outweighed by a slope, so it says nothing about direction. */
const MIN_DIRECTION_ACCELERATION_MPS2 = 0.8;
/** The speed change that must agree or disagree with the force before the direction is known. */
const DIRECTION_EVIDENCE_MPS = 1.5;

type SlopeEstimator = {
  addSample(stepS: number, forwardForceMps2: number): void;
  addSpeed(speedMps: number): void;
  /** The part of the forward force that does not change the speed. */
  getSlopeForceMps2(): number;
  /** Whether the forward axis points backwards. Once confirmed as correct, it stays so. */
  isReversed(): boolean;
};

/** Compares the forward force with the speed change between fixes. Needs no gyroscope. */
export function createSlopeEstimator(): SlopeEstimator {
  let delayedForceMps2 = 0;
  let forceIntegralMps = 0;
  let intervalS = Infinity;
  let previousSpeedMps = 0;
  let slopeForceMps2 = 0;
  let agreementMps = 0;

  function compareInterval(speedChangeMps: number) {
    const residualMps2 = (forceIntegralMps - speedChangeMps) / intervalS;
    const isInformative = Math.abs(speedChangeMps) / intervalS > MIN_DIRECTION_ACCELERATION_MPS2;
    if (isInformative && agreementMps < 2 * DIRECTION_EVIDENCE_MPS) {
      agreementMps += Math.sign(speedChangeMps) * (forceIntegralMps - slopeForceMps2 * intervalS);
    }
    slopeForceMps2 +=
      (residualMps2 - slopeForceMps2) * getLowPassWeight(intervalS, SLOPE_TIME_CONSTANT_S);
  }

  return {
    addSample(stepS, forwardForceMps2) {
      delayedForceMps2 +=
        (forwardForceMps2 - delayedForceMps2) * getLowPassWeight(stepS, TYPICAL_FIX_LATENCY_S);
      forceIntegralMps += delayedForceMps2 * stepS;
      intervalS += stepS;
    },
    addSpeed(speedMps) {
      if (intervalS < MIN_FIX_INTERVAL_S) return;
      if (intervalS <= MAX_FIX_INTERVAL_S) compareInterval(speedMps - previousSpeedMps);
      previousSpeedMps = speedMps;
      forceIntegralMps = 0;
      intervalS = 0;
    },
    getSlopeForceMps2: () => (intervalS <= MAX_FIX_INTERVAL_S ? slopeForceMps2 : 0),
    isReversed: () => agreementMps < -DIRECTION_EVIDENCE_MPS,
  };
}
