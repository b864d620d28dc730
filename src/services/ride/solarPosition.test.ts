import * as fc from 'fast-check';

import sunTimes from '../../../test/fixtures/sun-times.json';
import { getFuzzRunCount } from '../../../test/fuzz';

import { getSunState } from './solarPosition';

const HOUR_MS = 3_600_000;
const BERLIN = { latitudeDeg: 52.52, longitudeDeg: 13.405 };

function getLocalNoonMs(localDate: string, timeZone: string) {
  const format = new Intl.DateTimeFormat('sv', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const utcNoonMs = Date.parse(`${localDate}T12:00Z`);
  const offsetMs = Date.parse(`${format.format(utcNoonMs).replace(' ', 'T')}Z`) - utcNoonMs;
  return utcNoonMs - offsetMs;
}

describe('getSunState', () => {
  it.each(sunTimes.cases)('matches $location on $localDate within 60 s', (testCase) => {
    const { lat, lon, localDate, timeZone, polar, sunriseAt, sunsetAt } = testCase;
    const state = getSunState(getLocalNoonMs(localDate, timeZone), {
      latitudeDeg: lat,
      longitudeDeg: lon,
    });
    if (state.status !== 'normal') {
      expect(state.status.toLowerCase()).toBe(`polar${polar}`);
      return;
    }
    expect(Math.abs(state.sunriseEpochMs - Date.parse(sunriseAt!))).toBeLessThan(60_000);
    expect(Math.abs(state.sunsetEpochMs - Date.parse(sunsetAt!))).toBeLessThan(60_000);
  });

  it('is still day in Reykjavik just after midnight in June', () => {
    const reykjavik = { latitudeDeg: 64.15, longitudeDeg: -21.94 };
    expect(getSunState(Date.parse('2027-06-22T00:01:00Z'), reykjavik).isNight).toBe(false);
  });

  it('gives the last sunset and the next sunrise after midnight', () => {
    const state = getSunState(Date.parse('2027-06-21T23:00:00Z'), BERLIN);
    expect(state).toEqual({
      status: 'normal',
      isNight: true,
      sunsetEpochMs: expect.closeTo(Date.parse('2027-06-21T19:33:13Z'), -5),
      sunriseEpochMs: expect.closeTo(Date.parse('2027-06-22T02:43:15Z'), -5),
    });
  });

  it('brackets any instant anywhere with a sunset at most a day away', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: Date.UTC(2100, 0) }),
        fc.double({ min: -90, max: 90, noNaN: true }),
        fc.double({ min: -180, max: 180, noNaN: true }),
        (epochMs, latitudeDeg, longitudeDeg) => {
          const state = getSunState(epochMs, { latitudeDeg, longitudeDeg });
          if (state.status !== 'normal') return Math.abs(latitudeDeg) > 65;
          const sign = state.isNight ? -1 : 1;
          const untilSunsetMs = sign * (state.sunsetEpochMs - epochMs);
          const sinceSunriseMs = sign * (epochMs - state.sunriseEpochMs);
          return untilSunsetMs >= 0 && untilSunsetMs <= 24 * HOUR_MS && sinceSunriseMs >= 0;
        },
      ),
      { seed: 1, numRuns: getFuzzRunCount() },
    );
  });
});
