import { generateRide } from '../../dev/ride/generateRide';
import { replayRideLog } from '../../dev/ride/replayRideLog';

import { startSimulatedRide } from './startSimulatedRide';

async function startFixGap(speedKmh: number) {
  const context = await startSimulatedRide();
  await context.calibrate();
  await context.rideFor(20, { speedKmh });
  context.simulator.setReceiver({ hasFix: false });
  await context.waitSeconds(5);
  return context;
}

describe('during a fix gap', () => {
  it('records a lean maximum', async () => {
    const { rideFor, getMaxima } = await startFixGap(70);
    await rideFor(4, { leanDeg: 32 });
    expect(getMaxima().maxLeanRightDeg).toBeCloseTo(32, 0);
  });

  it('records a g maximum', async () => {
    const { rideFor, getMaxima } = await startFixGap(100);
    await rideFor(2, { longitudinalG: -0.7 });
    expect(getMaxima().maxBrakeG).toBeCloseTo(0.7, 1);
  });

  it('records no lean at 9 km/h', async () => {
    const { rideFor, getMaxima } = await startFixGap(9);
    await rideFor(4, { leanDeg: 30, leanKind: 'tilt' });
    expect(getMaxima().maxLeanRightDeg).toBe(0);
  });

  it('records no lean after 30 s', async () => {
    const { rideFor, waitSeconds, getMaxima } = await startFixGap(70);
    await waitSeconds(26);
    await rideFor(4, { leanDeg: 30, leanKind: 'tilt' });
    expect(getMaxima().maxLeanRightDeg).toBe(0);
  });

  it.each([1, 2, 3, 4, 5])('records no lean on the side stand (seed %d)', async (seed) => {
    const sideStand = { durationS: 25, leanDeg: -14, leanKind: 'tilt' as const };
    const rows = generateRide([{ durationS: 20, speedKmh: 40 }, { durationS: 5 }, sideStand], {
      seed,
      ridingBiasRadps: 0.01,
      fixGaps: [[22, Infinity]],
    });
    const { maxima } = await replayRideLog(rows);
    expect(maxima.maxLeanLeftDeg).toBeLessThan(5);
  });
});

describe('a filter restart during acceleration', () => {
  it('reads a turn that is in progress when a calibrated device starts', async () => {
    const firstRun = await startSimulatedRide();
    await firstRun.calibrate();
    await firstRun.waitSeconds(2);
    const { waitSeconds, getReadings } = await startSimulatedRide({
      ...firstRun.getKilledState(),
      prepareSimulator: (simulator) => simulator.setRide({ speedKmh: 87, leanDeg: 28 }),
    });
    await waitSeconds(1);
    expect(Math.abs(getReadings().leanDeg - 28)).toBeLessThanOrEqual(2);
  });

  it('records no braking when a face-up mount learns its forward axis', async () => {
    const rows = generateRide([{ durationS: 20, speedKmh: 90 }], {
      pose: { reclineDeg: 97, rotationDeg: 180, yawDeg: 0 },
      vibrationG: 0.3,
    });
    const { maxima } = await replayRideLog(rows);
    expect(maxima.maxBrakeG).toBeLessThan(0.15);
  });
});
