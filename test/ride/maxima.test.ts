import { EMPTY_MAXIMA } from '@/services/ride/maximaRecorder';

import { startSimulatedRide } from './startSimulatedRide';

async function startRiding(speedKmh = 30) {
  const context = await startSimulatedRide();
  await context.calibrate();
  await context.rideFor(6, { speedKmh });
  return context;
}

describe('maxima', () => {
  it.each(['balanced', 'tilt'] as const)('records %s leans to each side', async (leanKind) => {
    const { rideFor, getMaxima } = await startRiding();
    await rideFor(4, { leanDeg: 35, leanKind });
    await rideFor(4, { leanDeg: -20 });
    expect(getMaxima().maxLeanRightDeg).toBeCloseTo(35, 0);
    expect(getMaxima().maxLeanLeftDeg).toBeCloseTo(20, 0);
  });

  it('records no lean at 9 km/h', async () => {
    const { rideFor, getMaxima } = await startRiding(9);
    await rideFor(4, { leanDeg: 30, leanKind: 'tilt' });
    expect(getMaxima().maxLeanRightDeg).toBe(0);
  });

  it('discards a movement that goes beyond 70 degrees', async () => {
    const { rideFor, getMaxima } = await startRiding();
    await rideFor(4, { leanDeg: 25, leanKind: 'tilt' });
    await rideFor(4, { leanDeg: 0 });
    await rideFor(4, { leanDeg: 85 });
    await rideFor(4, { leanDeg: 0 });
    expect(getMaxima().maxLeanRightDeg).toBeCloseTo(25, 0);
  });

  it('records no lean in a flat corner', async () => {
    const { rideFor, getMaxima } = await startRiding(60);
    await rideFor(10, { lateralG: 0.5 });
    expect(getMaxima()).toMatchObject({ maxLeanLeftDeg: 0, maxLeanRightDeg: 0 });
  });

  it('records acceleration and braking', async () => {
    const { rideFor, getMaxima } = await startRiding();
    await rideFor(3, { longitudinalG: 0.6 });
    await rideFor(2, { longitudinalG: -0.8 });
    expect(getMaxima().maxAccelG).toBeCloseTo(0.6, 1);
    expect(getMaxima().maxBrakeG).toBeCloseTo(0.8, 1);
  });

  it('records no g below 5 km/h', async () => {
    const { getMaxima } = await startRiding(4);
    expect(getMaxima().maxAccelG).toBe(0);
  });

  it('adds up the ascents', async () => {
    const { rideFor, getMaxima } = await startRiding(72);
    await rideFor(20, { gradePercent: 10 });
    await rideFor(20, { gradePercent: -10 });
    await rideFor(20, { gradePercent: 10 });
    await rideFor(6, { gradePercent: 0 });
    // Each ascent rises 2 m a second, less what the change of slope rounds off.
    expect(getMaxima().climbM).toBeGreaterThan(72);
    expect(getMaxima().climbM).toBeLessThan(80);
  });

  it('does not add altitude drift to the climb', async () => {
    const { simulator, waitSeconds, getMaxima } = await startRiding();
    for (const altitudeM of [38, 30, 38, 30, 38]) {
      simulator.setPosition({ altitudeM });
      await waitSeconds(2);
    }
    expect(getMaxima().climbM).toBe(0);
  });

  it('outlives the trip', async () => {
    const { rideFor, getMaxima, getTrip } = await startRiding(36);
    await rideFor(620, { speedKmh: 0 });
    expect(getTrip()).toBeNull();
    expect(getMaxima().maxSpeedMs).toBeCloseTo(10);
  });

  it('survives a kill 2 s after it was displayed', async () => {
    const { rideFor, waitSeconds, getMaxima, getKilledState } = await startRiding();
    await rideFor(0.7, { leanDeg: 40 });
    const displayedLeanDeg = getMaxima().maxLeanRightDeg;
    await waitSeconds(2);
    const restarted = await startSimulatedRide(getKilledState());
    expect(displayedLeanDeg).toBeGreaterThan(15);
    expect(restarted.getMaxima().maxLeanRightDeg).toBeGreaterThanOrEqual(displayedLeanDeg);
  });
});

describe('reset', () => {
  async function startWithMaxima() {
    const context = await startRiding();
    await context.rideFor(10, { leanDeg: 30, gradePercent: 20 });
    return context;
  }

  it.each([
    ['speed', { maxSpeedMs: 0 }],
    ['lean', { maxLeanLeftDeg: 0, maxLeanRightDeg: 0 }],
    ['gForce', { maxAccelG: 0, maxBrakeG: 0 }],
    ['altitude', { maxAltitudeM: null, climbM: 0 }],
  ] as const)('clears only the %s group', async (group, clearedValues) => {
    const { ride, getMaxima } = await startWithMaxima();
    const maximaBefore = getMaxima();
    ride.resetMaxima(group);
    expect(maximaBefore).not.toMatchObject(clearedValues);
    expect(getMaxima()).toEqual({ ...maximaBefore, ...clearedValues });
  });

  it("keeps the trip's own maxima", async () => {
    const { ride, rideFor, getTrip } = await startWithMaxima();
    ride.resetMaxima('lean');
    await rideFor(3, { leanDeg: 0 });
    expect(getTrip()?.maxLeanRightDeg).toBeCloseTo(30, 0);
  });

  it('records lean again only after passing upright', async () => {
    const { ride, rideFor, getMaxima } = await startWithMaxima();
    ride.resetMaxima('lean');
    await rideFor(3, { leanDeg: 35 });
    await rideFor(3, { leanDeg: -15 });
    expect(getMaxima().maxLeanRightDeg).toBe(0);
    expect(getMaxima().maxLeanLeftDeg).toBeCloseTo(15, 0);
  });

  it('clears everything and ends the trip on resetAll', async () => {
    const { ride, getMaxima, getTrip, getHistory } = await startWithMaxima();
    ride.resetAll();
    expect(getMaxima()).toEqual(EMPTY_MAXIMA);
    expect(getTrip()).toBeNull();
    expect(getHistory()).toHaveLength(1);
  });
});
