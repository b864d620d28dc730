import { readFileSync } from 'node:fs';
import path from 'node:path';

import { ACCURACY_SCENARIOS, measureScenario } from '../../dev/ride/accuracyScenarios';
import { generateRide } from '../../dev/ride/generateRide';
import { measureAccuracy, type Accuracy } from '../../dev/ride/measureAccuracy';
import { parseRideLog } from '../../dev/ride/parseRideLog';
import { replayRideLog } from '../../dev/ride/replayRideLog';

/** Slower than 0.1 g, so that any larger maximum is an error. */
const GENTLE_START = { durationS: 15, longitudinalG: 0.08 };
const CRUISE = { durationS: 20, speedKmh: 42 };

function expectWithinLimits(accuracy: Accuracy) {
  expect(accuracy.leanRmsDeg).toBeLessThanOrEqual(1.5);
  expect(accuracy.leanMaximumErrorDeg).toBeLessThanOrEqual(2);
  expect(accuracy.gMaximumErrorG).toBeLessThanOrEqual(0.08);
}

describe('accuracy', () => {
  it.each(['acceptance', 'mountain', 'car'])('is within the limits on %s.csv', async (name) => {
    const filePath = path.join(__dirname, `../fixtures/rides/${name}.csv`);
    const rows = parseRideLog(readFileSync(filePath, 'utf8'));
    expectWithinLimits(measureAccuracy(rows, await replayRideLog(rows)));
  });

  // One seed a scenario. `npm run bench:ride -- --accuracy` measures the spread over many.
  it.each(Object.entries(ACCURACY_SCENARIOS))('is within the limits: %s', async (_name, setup) => {
    expectWithinLimits(await measureScenario(setup, 2));
  });

  it('records no g maximum for speed bumps', async () => {
    const rows = generateRide([GENTLE_START, CRUISE], { vibrationG: 0.03, bumpTimesS: [25, 30] });
    const { maxima } = await replayRideLog(rows);
    expect(Math.max(maxima.maxAccelG, maxima.maxBrakeG)).toBeLessThan(0.12);
  });

  it('records no g maximum for a 20 % hill', async () => {
    const hills = [20, -20].map((gradePercent) => ({ ...CRUISE, gradePercent }));
    const rows = generateRide([GENTLE_START, ...hills], { vibrationG: 0.03 });
    const { maxima } = await replayRideLog(rows);
    expect(Math.max(maxima.maxAccelG, maxima.maxBrakeG)).toBeLessThan(0.12);
  });

  it('reads a plain tilt on a vibrating motorcycle', async () => {
    const tilts = [35, -20].map((leanDeg) => ({ ...CRUISE, leanDeg, leanKind: 'tilt' as const }));
    const rows = generateRide([GENTLE_START, ...tilts], {});
    expectWithinLimits(measureAccuracy(rows, await replayRideLog(rows)));
  });

  it('does not drift on a long straight', async () => {
    const rows = generateRide([{ durationS: 600, speedKmh: 130 }], { seed: 4 });
    expectWithinLimits(measureAccuracy(rows, await replayRideLog(rows)));
  });

  it('ignores one fix with a wrong speed', async () => {
    const rows = generateRide([GENTLE_START, { ...CRUISE, leanDeg: 30 }], {});
    rows.find(({ timeS, fix }) => timeS > 30 && fix)!.fix!.speedMps = 0;
    expectWithinLimits(measureAccuracy(rows, await replayRideLog(rows)));
  });

  it('recovers when the gyroscope misses a rotation', async () => {
    const rows = generateRide([GENTLE_START, { ...CRUISE, leanDeg: 35, leanKind: 'tilt' }], {
      vibrationG: 0.02,
    });
    for (const row of rows) row.gyroscope = { x: 0, y: 0, z: 0 };
    const { maxima } = await replayRideLog(rows);
    expect(Math.abs(maxima.maxLeanRightDeg - 35)).toBeLessThan(2);
  });

  it('reads the lean of a ride that it joins uncalibrated and in motion', async () => {
    const turns = [0, 30, -30].map((leanDeg) => ({ ...CRUISE, leanDeg }));
    const rows = generateRide([GENTLE_START, ...turns], {}).filter(({ timeS }) => timeS > 20);
    const result = await replayRideLog(rows, { shouldCalibrate: false });
    expect(measureAccuracy(rows, result).leanMaximumErrorDeg).toBeLessThanOrEqual(2);
  });
});
