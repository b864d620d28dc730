import { STANDSTILL_SPEED_MPS } from './rideConstants';

/** Satellite altitude drifts by several metres, which must not add up to a climb. */
const HYSTERESIS_M = 10;

/** Returns the ascent that `altitudeM` adds. */
type MeasureAscent = (altitudeM: number, speedMps: number) => number;

/** An ascent counts, in full, once it exceeds the hysteresis. */
export function createClimbMeter(): MeasureAscent {
  /** The highest point of the current ascent, or the lowest of the current descent. */
  let extremeM: number | null = null;
  let isAscending = false;

  return (altitudeM, speedMps) => {
    if (extremeM === null || speedMps < STANDSTILL_SPEED_MPS) {
      extremeM = altitudeM;
      return 0;
    }
    const changeM = altitudeM - extremeM;
    if (Math.abs(changeM) > HYSTERESIS_M) isAscending = changeM > 0;
    if (isAscending !== changeM > 0) return 0;
    extremeM = altitudeM;
    return Math.max(changeM, 0);
  };
}
