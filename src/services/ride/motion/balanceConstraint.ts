import { GRAVITY_MPS2 } from '../rideConstants';

import { BALANCE_FACTOR, RATE_BIAS_Z, ROLL, VELOCITY_X } from './inertialModel';
import { createSparseRow, type KalmanFilter } from './kalmanFilter';
import { getLowPassWeight } from './lowPass';
import type { MeanMotion } from './restDetection';
import { getDotProduct, type Vector } from './vector';
import type { Vibration } from './vibrationMeter';

const MIN_SPEED_MPS = 3;
const BALANCE_DEVIATION_MPS2 = 0.25;
const IMBALANCE_TIME_CONSTANT_S = 0.5;
const MAX_IMBALANCE_DEVIATIONS = 3;
const MAX_INNOVATION_DEVIATIONS = 4;

/** The state along the direction of travel. All vectors are in the mount frame. */
type Context = {
  travel: { left: Vector; up: Vector };
  gravityDirection: Vector;
  meanMotion: MeanMotion;
  estimate: { speedMps: number };
  vibration: Readonly<Vibration>;
};

/** `meanMotion` covers `stepS` and `sampleCount` samples. */
type ApplyBalance = (stepS: number, sampleCount: number) => void;

/**
 * A motorcycle leans by just as much as its turn requires, which under strong vibration says more
 * about the lean than the accelerometer does. The constraint applies only while the measured
 * lateral force agrees with it to within the noise, so a flat corner or a plain tilt suspends it.
 */
export function createBalanceConstraint(filter: KalmanFilter, context: Context): ApplyBalance {
  const { state } = filter;
  const { travel, gravityDirection, meanMotion, estimate, vibration } = context;
  const row = createSparseRow([ROLL, VELOCITY_X, RATE_BIAS_Z, BALANCE_FACTOR]);
  let imbalanceMps2 = 0;

  function isBalanced(stepS: number, sampleCount: number, expectedForceMps2: number) {
    const weight = getLowPassWeight(stepS, IMBALANCE_TIME_CONSTANT_S);
    const residualMps2 = getDotProduct(meanMotion.force, travel.left) - expectedForceMps2;
    imbalanceMps2 += (residualMps2 - imbalanceMps2) * weight;
    const noiseVariance = ((vibration.forceVariance / 3 / sampleCount) * weight) / (2 - weight);
    return imbalanceMps2 ** 2 < MAX_IMBALANCE_DEVIATIONS ** 2 * noiseVariance;
  }

  return (stepS, sampleCount) => {
    const { speedMps } = estimate;
    const factor = state[BALANCE_FACTOR]!;
    const lateralGravityMps2 = GRAVITY_MPS2 * getDotProduct(gravityDirection, travel.left);
    const expectedForceMps2 = (1 - factor) * lateralGravityMps2;
    if (!isBalanced(stepS, sampleCount, expectedForceMps2) || speedMps < MIN_SPEED_MPS) return;

    // The mean rate belongs to the middle of the step.
    const lagMps2 = (GRAVITY_MPS2 * gravityDirection.z * meanMotion.rate.x * stepS) / 2;
    const yawRateRadps = getDotProduct(meanMotion.rate, travel.up) - state[RATE_BIAS_Z]!;
    row.values[0] = factor * GRAVITY_MPS2 * gravityDirection.z;
    row.values[1] = (-factor * lateralGravityMps2) / speedMps;
    row.values[2] = -speedMps;
    row.values[3] = lateralGravityMps2;
    const innovation = -(yawRateRadps * speedMps + factor * (lateralGravityMps2 - lagMps2));
    const variance =
      BALANCE_DEVIATION_MPS2 ** 2 + (vibration.rateVariance / 3 / sampleCount) * speedMps ** 2;
    filter.applyMeasurement(row, innovation, variance, MAX_INNOVATION_DEVIATIONS);
  };
}
