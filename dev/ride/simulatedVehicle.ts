import { GRAVITY_MPS2, MPS_PER_KMH, RAD_PER_DEG } from '@/services/ride/rideConstants';
import { clamp } from '@/utils/clamp';

import { getBalancedYawRate, type VehicleState } from './vehicleModel';

/** The target values. The vehicle approaches each value smoothly. */
export type RideCommand = {
  speedKmh: number;
  leanDeg: number;
  /** `balanced` turns at the yaw rate that the lean requires; `tilt` keeps a straight line. */
  leanKind: 'balanced' | 'tilt';
  /** When not 0, it replaces `speedKmh` and the speed keeps changing. */
  longitudinalG: number;
  gradePercent: number;
  /** An additional turn without lean, as a car makes it. Positive to the right. */
  lateralG: number;
};

export const PARKED_COMMAND: RideCommand = {
  speedKmh: 0,
  leanDeg: 0,
  leanKind: 'balanced',
  longitudinalG: 0,
  gradePercent: 0,
  lateralG: 0,
};

const MAX_CRUISE_ACCELERATION_MPS2 = 0.5 * GRAVITY_MPS2;
const MAX_SPEED_MPS = 300 * MPS_PER_KMH;
const MIN_BALANCE_SPEED_MPS = 2;
const SPEED_RESPONSE_S = 0.4;
const ACCELERATION_RESPONSE_S = 0.1;
const LEAN_RESPONSE_S = 0.2;
const PITCH_RESPONSE_S = 0.8;

/** The next rate of a critically damped approach to a value that is `error` away. */
function getDampedRate(rate: number, error: number, responseS: number, stepS: number) {
  return rate + (error / responseS ** 2 - (2 * rate) / responseS) * stepS;
}

function getTargetAcceleration(command: RideCommand, speedMps: number) {
  const getApproach = (targetMps: number) => (targetMps - speedMps) / SPEED_RESPONSE_S;
  if (command.longitudinalG !== 0) {
    return clamp(command.longitudinalG * GRAVITY_MPS2, getApproach(0), getApproach(MAX_SPEED_MPS));
  }
  const limit = MAX_CRUISE_ACCELERATION_MPS2;
  return clamp(getApproach(command.speedKmh * MPS_PER_KMH), -limit, limit);
}

export function createParkedVehicle(): VehicleState {
  return {
    speedMps: 0,
    accelerationMps2: 0,
    leanRad: 0,
    leanRateRadps: 0,
    pitchRad: 0,
    pitchRateRadps: 0,
    yawRateRadps: 0,
  };
}

/** Stable for a `stepS` of up to 0.05. */
export function advanceVehicle(state: VehicleState, command: RideCommand, stepS: number): void {
  const accelerationError = getTargetAcceleration(command, state.speedMps) - state.accelerationMps2;
  state.accelerationMps2 += (accelerationError * stepS) / ACCELERATION_RESPONSE_S;
  state.speedMps = Math.max(state.speedMps + state.accelerationMps2 * stepS, 0);

  const leanError = command.leanDeg * RAD_PER_DEG - state.leanRad;
  state.leanRateRadps = getDampedRate(state.leanRateRadps, leanError, LEAN_RESPONSE_S, stepS);
  state.leanRad += state.leanRateRadps * stepS;

  const pitchError = Math.atan(command.gradePercent / 100) - state.pitchRad;
  state.pitchRateRadps = getDampedRate(state.pitchRateRadps, pitchError, PITCH_RESPONSE_S, stepS);
  state.pitchRad += state.pitchRateRadps * stepS;

  const turnRad = Math.atan(command.lateralG) + (command.leanKind === 'tilt' ? 0 : state.leanRad);
  const canTurn = state.speedMps > MIN_BALANCE_SPEED_MPS;
  state.yawRateRadps = canTurn ? getBalancedYawRate(turnRad, state.speedMps) : 0;
}
