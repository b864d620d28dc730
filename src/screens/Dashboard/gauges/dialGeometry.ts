import { RAD_PER_DEG } from '@/services/ride/rideConstants';
import type { Point, Size } from '@/types/projection';

export const TRACK_WIDTH = 16;
/** Room outside the track for the marker of a maximum. */
const OUTER_MARGIN = TRACK_WIDTH / 2 + 6;

/** From the top of the track, past the scale's labels, to the bottom of the smallest readout. */
export const MIN_LABELLED_DEPTH = 206;

/** Angles on a dial are in degrees, clockwise from the top. */
export type DialCircle = { centerX: number; centerY: number; radius: number };

/**
 * Returns the largest dial that fits `size`, centred in it. The dial spans `halfSweepDeg` to each
 * side, and its readout ends `depth` below the top of the track: `depthRatio` radii, or more on
 * a small dial.
 */
export function fitDial(size: Size, halfSweepDeg: number, depthRatio: number) {
  const halfWidthRatio = Math.sin(Math.min(halfSweepDeg, 90) * RAD_PER_DEG);
  const radius = Math.min(
    (size.width / 2 - OUTER_MARGIN) / halfWidthRatio,
    (size.height - OUTER_MARGIN) / depthRatio,
  );
  const depth = Math.min(
    Math.max(radius * depthRatio, MIN_LABELLED_DEPTH),
    size.height - OUTER_MARGIN,
  );
  const topY = (size.height + OUTER_MARGIN - depth) / 2;
  const circle: DialCircle = { centerX: size.width / 2, centerY: topY + radius, radius };
  return { circle, depth, bottomMargin: size.height - topY - depth };
}

/** `inset` is the distance from the middle of the track towards the centre. */
export function getDialPoint(circle: DialCircle, angleDeg: number, inset = 0): Point {
  'worklet';
  const angleRad = angleDeg * RAD_PER_DEG;
  return {
    x: circle.centerX + (circle.radius - inset) * Math.sin(angleRad),
    y: circle.centerY - (circle.radius - inset) * Math.cos(angleRad),
  };
}

export function getArcPath(circle: DialCircle, fromDeg: number, toDeg: number): string {
  'worklet';
  const start = getDialPoint(circle, fromDeg);
  const end = getDialPoint(circle, toDeg);
  const largeArcFlag = Math.abs(toDeg - fromDeg) > 180 ? 1 : 0;
  const sweepFlag = toDeg > fromDeg ? 1 : 0;
  return `M${start.x} ${start.y}A${circle.radius} ${circle.radius} 0 ${largeArcFlag} ${sweepFlag} ${end.x} ${end.y}`;
}

export function getRadialPath(
  circle: DialCircle,
  angleDeg: number,
  fromInset: number,
  toInset: number,
): string {
  const start = getDialPoint(circle, angleDeg, fromInset);
  const end = getDialPoint(circle, angleDeg, toInset);
  return `M${start.x} ${start.y}L${end.x} ${end.y}`;
}
