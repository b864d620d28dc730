import type { SunState } from '@/types/ride';

import { RAD_PER_DEG } from './rideConstants';

export type Coordinates = { latitudeDeg: number; longitudeDeg: number };

const DAY_MS = 86_400_000;
const J2000_EPOCH_MS = Date.UTC(2000, 0, 1, 12);
/** The centre of the disc when its upper edge appears on the horizon, refraction included. */
const SUNSET_ZENITH_RAD = 90.833 * RAD_PER_DEG;
const RESOLUTION_MS = 500;
/** The longest polar day is shorter than this many half days. */
const MAX_CULMINATION_COUNT = 400;

/** The Astronomical Almanac's low-precision formula, accurate to about 0.01 degrees. */
function getSunAngles(epochMs: number, longitudeDeg: number) {
  const elapsedDayCount = (epochMs - J2000_EPOCH_MS) / DAY_MS;
  const meanLongitudeDeg = 280.46 + 0.9856474 * elapsedDayCount;
  const meanAnomalyRad = (357.528 + 0.9856003 * elapsedDayCount) * RAD_PER_DEG;
  const eclipticLongitudeRad =
    (meanLongitudeDeg + 1.915 * Math.sin(meanAnomalyRad) + 0.02 * Math.sin(2 * meanAnomalyRad)) *
    RAD_PER_DEG;
  const obliquityRad = (23.439 - 0.0000004 * elapsedDayCount) * RAD_PER_DEG;
  const rightAscensionRad = Math.atan2(
    Math.cos(obliquityRad) * Math.sin(eclipticLongitudeRad),
    Math.cos(eclipticLongitudeRad),
  );
  const siderealTimeRad =
    (280.46061837 + 360.98564736629 * elapsedDayCount + longitudeDeg) * RAD_PER_DEG;
  return {
    declinationRad: Math.asin(Math.sin(obliquityRad) * Math.sin(eclipticLongitudeRad)),
    hourAngleRad: siderealTimeRad - rightAscensionRad,
  };
}

function isSunDown(epochMs: number, { latitudeDeg, longitudeDeg }: Coordinates) {
  const { declinationRad, hourAngleRad } = getSunAngles(epochMs, longitudeDeg);
  const latitudeRad = latitudeDeg * RAD_PER_DEG;
  const cosZenith =
    Math.sin(latitudeRad) * Math.sin(declinationRad) +
    Math.cos(latitudeRad) * Math.cos(declinationRad) * Math.cos(hourAngleRad);
  return cosZenith < Math.cos(SUNSET_ZENITH_RAD);
}

/** The next (`direction` 1) or previous (-1) solar noon or solar midnight. */
function getCulminationMs(epochMs: number, longitudeDeg: number, direction: 1 | -1) {
  const halfTurns = (direction * getSunAngles(epochMs, longitudeDeg).hourAngleRad) / Math.PI;
  return epochMs + (direction * (Math.floor(halfTurns) + 1 - halfTurns) * DAY_MS) / 2;
}

/** The next or previous horizon crossing. Between two culminations there is at most one. */
function findHorizonCrossingMs(epochMs: number, coordinates: Coordinates, direction: 1 | -1) {
  const isDown = isSunDown(epochMs, coordinates);
  let nearMs = epochMs;
  let farMs = epochMs;
  for (let count = 0; count < MAX_CULMINATION_COUNT; count++) {
    nearMs = farMs;
    farMs = getCulminationMs(nearMs + direction * 60_000, coordinates.longitudeDeg, direction);
    if (isSunDown(farMs, coordinates) !== isDown) break;
  }
  while (Math.abs(farMs - nearMs) > RESOLUTION_MS) {
    const middleMs = (nearMs + farMs) / 2;
    if (isSunDown(middleMs, coordinates) === isDown) nearMs = middleMs;
    else farMs = middleMs;
  }
  return Math.round(farMs);
}

/** Works on instants alone, so the time zone and the calendar date do not matter. */
export function getSunState(epochMs: number, coordinates: Coordinates): SunState {
  const isNight = isSunDown(epochMs, coordinates);
  const sunsetEpochMs = findHorizonCrossingMs(epochMs, coordinates, isNight ? -1 : 1);
  if (Math.abs(sunsetEpochMs - epochMs) > DAY_MS) {
    return isNight ? { status: 'polarNight', isNight } : { status: 'polarDay', isNight };
  }
  const sunriseEpochMs = findHorizonCrossingMs(epochMs, coordinates, isNight ? 1 : -1);
  return { status: 'normal', isNight, sunriseEpochMs, sunsetEpochMs };
}
