import type { AccurateFix } from './locationTracker';
import { MAX_FIX_AGE_MS, RAD_PER_DEG } from './rideConstants';

const EARTH_RADIUS_M = 6_371_000;

function getGreatCircleDistanceM(from: AccurateFix, to: AccurateFix) {
  const getHaversine = (angleDeg: number) => Math.sin((angleDeg * RAD_PER_DEG) / 2) ** 2;
  const haversine =
    getHaversine(to.latitudeDeg - from.latitudeDeg) +
    Math.cos(from.latitudeDeg * RAD_PER_DEG) *
      Math.cos(to.latitudeDeg * RAD_PER_DEG) *
      getHaversine(to.longitudeDeg - from.longitudeDeg);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

/** Integrates speed, since positions drift at a stop. A gap counts as a straight line. */
export function getTravelledDistanceM(from: AccurateFix, to: AccurateFix): number {
  const intervalMs = to.monotonicMs - from.monotonicMs;
  if (intervalMs > MAX_FIX_AGE_MS) return getGreatCircleDistanceM(from, to);
  return ((from.speedMps + to.speedMps) / 2) * (intervalMs / 1000);
}
