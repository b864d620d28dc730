import { GRAVITY_MPS2, RAD_PER_DEG } from '@/services/ride/rideConstants';

export type Triple = [number, number, number];

/** Lean is positive to the right, pitch nose-up and yaw to the left. */
export type VehicleState = {
  speedMps: number;
  accelerationMps2: number;
  leanRad: number;
  leanRateRadps: number;
  pitchRad: number;
  pitchRateRadps: number;
  yawRateRadps: number;
};

/** Ideal sensor output along the vehicle's forward, left and up axes. */
type InertialReading = { force: Triple; rate: Triple };

/** With all angles 0, the screen is vertical, in landscape, and faces the rider. */
export type MountPose = {
  /** 90 is face up. */
  reclineDeg: number;
  /** About the screen normal; 180 is the reverse landscape. */
  rotationDeg: number;
  /** About the vehicle's vertical axis. */
  yawDeg: number;
};

/** The yaw rate at which the specific force lies in the plane of a motorcycle. */
export function getBalancedYawRate(leanRad: number, speedMps: number): number {
  return (-GRAVITY_MPS2 * Math.tan(leanRad)) / Math.max(speedMps, 1);
}

export function getInertialReading(state: VehicleState): InertialReading {
  const { speedMps, leanRad, pitchRad, pitchRateRadps, yawRateRadps } = state;
  const upForward = Math.sin(pitchRad);
  const upLeft = Math.sin(leanRad) * Math.cos(pitchRad);
  const upVertical = Math.cos(leanRad) * Math.cos(pitchRad);
  const rate: Triple = [
    state.leanRateRadps + yawRateRadps * upForward,
    yawRateRadps * upLeft - pitchRateRadps * Math.cos(leanRad),
    yawRateRadps * upVertical + pitchRateRadps * Math.sin(leanRad),
  ];
  const force: Triple = [
    state.accelerationMps2 + GRAVITY_MPS2 * upForward,
    rate[2] * speedMps + GRAVITY_MPS2 * upLeft,
    -rate[1] * speedMps + GRAVITY_MPS2 * upVertical,
  ];
  return { force, rate };
}

/** The coordinates of a plane vector in axes that are rotated by `angleDeg`. */
function rotateAxes(first: number, second: number, angleDeg: number): [number, number] {
  const cos = Math.cos(angleDeg * RAD_PER_DEG);
  const sin = Math.sin(angleDeg * RAD_PER_DEG);
  return [first * cos + second * sin, second * cos - first * sin];
}

export function convertToDeviceAxes([forward, left, up]: Triple, pose: MountPose): Triple {
  const [mountForward, screenLeft] = rotateAxes(forward, left, pose.yawDeg);
  const [screenUp, screenBack] = rotateAxes(up, mountForward, pose.reclineDeg);
  const [x, y] = rotateAxes(screenUp, screenLeft, pose.rotationDeg);
  return [x, y, -screenBack];
}
