import type { Calibration, Mount } from '@/types/ride';

import { RAD_PER_DEG } from '../rideConstants';

import {
  createVector,
  getAngleRad,
  getCrossProduct,
  getDotProduct,
  getUnitVector,
  setVector,
  type Vector,
} from './vector';

/** The vehicle's axes as unit vectors in device coordinates. */
export type MountFrame = { forward: Vector; left: Vector; up: Vector };

/** The other landscape is assumed only if it explains gravity better by this angle. */
const LANDSCAPE_SWITCH_MARGIN_RAD = 40 * RAD_PER_DEG;
/** Within this angle of face up, gravity does not tell which edge of the screen is the top. */
const FACE_UP_RANGE_RAD = 25 * RAD_PER_DEG;

/** The travel axis is perpendicular to `up` and to the screen's horizontal axis. */
export function createMountFrame(up: Vector): MountFrame {
  const isPortrait = Math.abs(up.y) > Math.SQRT1_2;
  const screenLeft = isPortrait
    ? createVector(-Math.sign(up.y), 0, 0)
    : createVector(0, up.x < 0 ? -1 : 1, 0);
  const forward = getUnitVector(getCrossProduct(screenLeft, up));
  return { forward, left: getCrossProduct(up, forward), up };
}

export function reverseMountFrame({ forward, left, up }: MountFrame): MountFrame {
  return { forward: getCrossProduct(up, left), left: getCrossProduct(forward, up), up };
}

export function isFaceUp(frame: MountFrame): boolean {
  return frame.up.z > Math.cos(FACE_UP_RANGE_RAD);
}

/** Writes `source` to `target` with x forward, y left and z up. */
export function convertToMountFrame(target: Vector, source: Vector, frame: MountFrame): void {
  setVector(
    target,
    getDotProduct(source, frame.forward),
    getDotProduct(source, frame.left),
    getDotProduct(source, frame.up),
  );
}

export function getMountVector(source: Vector, frame: MountFrame): Vector {
  const target = createVector();
  convertToMountFrame(target, source, frame);
  return target;
}

export function createCalibration(gravity: Vector, mount: Mount): Calibration {
  return {
    rollOffsetDeg: Math.atan2(gravity.y, gravity.x) / RAD_PER_DEG,
    pitchOffsetDeg: Math.atan2(gravity.z, Math.hypot(gravity.x, gravity.y)) / RAD_PER_DEG,
    mount,
  };
}

function getUpVector(rollRad: number, pitchRad: number) {
  const inPlaneLength = Math.cos(pitchRad);
  return createVector(
    inPlaneLength * Math.cos(rollRad),
    inPlaneLength * Math.sin(rollRad),
    Math.sin(pitchRad),
  );
}

/**
 * The up vector of the upright vehicle, given the `gravity` that the device measures now.
 * Without a calibration, the screen's horizontal axis is taken to be level.
 */
export function selectUpVector(calibration: Calibration | null, gravity: Vector): Vector {
  if (!calibration) return getUpVector(0, Math.atan2(gravity.z, gravity.x));
  const rollRad = calibration.rollOffsetDeg * RAD_PER_DEG;
  const pitchRad = calibration.pitchOffsetDeg * RAD_PER_DEG;
  const calibratedUp = getUpVector(rollRad, pitchRad);
  const rotatedUp = getUpVector(rollRad + Math.PI, pitchRad);
  const improvementRad = getAngleRad(calibratedUp, gravity) - getAngleRad(rotatedUp, gravity);
  return improvementRad > LANDSCAPE_SWITCH_MARGIN_RAD ? rotatedUp : calibratedUp;
}
