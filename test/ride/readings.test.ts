import type { RideSimulator } from '../../dev/ride/rideSimulator';

import { startSimulatedRide } from './startSimulatedRide';

describe('speed and altitude', () => {
  it('field case 17: reads 0 after 60 s parked with good reception', async () => {
    const { waitSeconds, getReadings } = await startSimulatedRide();
    await waitSeconds(60);
    expect(getReadings()).toMatchObject({ speedMps: 0, locationStatus: 'ok' });
  });

  it('reads a speed below 1 km/h as 0', async () => {
    const { rideFor, getReadings } = await startSimulatedRide();
    await rideFor(5, { speedKmh: 0.9 });
    expect(getReadings().speedMps).toBe(0);
  });

  it.each([
    [{ accuracyM: 25 }, 'ok'],
    [{ accuracyM: 26 }, 'inaccurate'],
    [{ hasFix: false }, 'stale'],
    [{ isEnabled: false }, 'locationOff'],
  ])('reports a receiver with %j as %s', async (receiver, expectedStatus) => {
    const { simulator, waitSeconds, getReadings } = await startSimulatedRide();
    simulator.setReceiver(receiver);
    await waitSeconds(5);
    expect(getReadings().locationStatus).toBe(expectedStatus);
    expect(getReadings().speedMps).toBe(expectedStatus === 'ok' ? 0 : null);
  });

  it.each([
    ['denied', 'permissionDenied'],
    ['blocked', 'permissionDenied'],
    ['approximate', 'approximateOnly'],
  ] as const)('reports the permission %s as %s', async (locationPermission, locationStatus) => {
    const { getReadings } = await startSimulatedRide({ locationPermission });
    expect(getReadings()).toMatchObject({ speedMps: null, locationStatus });
  });

  it('reports noFix before the first fix', async () => {
    const { getReadings } = await startSimulatedRide({
      prepareSimulator: (simulator) => simulator.setReceiver({ hasFix: false }),
    });
    expect(getReadings().locationStatus).toBe('noFix');
  });

  it('recovers when location is switched on again', async () => {
    const { simulator, waitSeconds, getReadings } = await startSimulatedRide({
      prepareSimulator: (simulator) => simulator.setReceiver({ isEnabled: false }),
    });
    simulator.setReceiver({ isEnabled: true });
    await waitSeconds(3);
    expect(getReadings().locationStatus).toBe('ok');
  });

  it('keeps a fix fresh when the wall clock jumps', async () => {
    const { clock, waitSeconds, getReadings } = await startSimulatedRide();
    clock.setEpochMs(clock.getEpochMs() + 3_600_000);
    await waitSeconds(0.1);
    expect(getReadings().locationStatus).toBe('ok');
  });

  it('reads the altitude above sea level', async () => {
    const { getReadings } = await startSimulatedRide();
    expect(getReadings().altitudeM).toBeCloseTo(34);
  });

  it('skips an altitude with a vertical accuracy worse than 30 m', async () => {
    const { simulator, waitSeconds, getReadings } = await startSimulatedRide();
    simulator.setReceiver({ verticalAccuracyM: 31 });
    await waitSeconds(2);
    expect(getReadings()).toMatchObject({ altitudeM: null, speedMps: 0 });
  });

  it('forwards only accurate fixes', async () => {
    const { ride, simulator, waitSeconds } = await startSimulatedRide();
    const accuraciesM: unknown[] = [];
    ride.onFix((fix) => accuraciesM.push(fix.accuracyM));
    await waitSeconds(2);
    simulator.setReceiver({ accuracyM: 40 });
    await waitSeconds(2);
    expect(accuraciesM).toEqual([5, 5]);
  });
});

describe('lean and g', () => {
  describe.each([0, 180])('in the landscape at %d degrees', (rotationDeg) => {
    const prepareSimulator = (simulator: RideSimulator) => simulator.setMountPose({ rotationDeg });

    it('field case 16: holds a balanced 30 degree turn for 20 s and then reads upright', async () => {
      const { calibrate, rideFor, getReadings } = await startSimulatedRide({ prepareSimulator });
      await calibrate();
      await rideFor(6, { speedKmh: 60 });
      await rideFor(22, { leanDeg: 30 });
      expect(getReadings()).toMatchObject({ leanDeg: 30, motionStatus: 'ok' });
      await rideFor(3, { leanDeg: 0 });
      expect(getReadings().leanDeg).toBe(0);
    });

    it('reads a turn without a calibration', async () => {
      const { rideFor, getReadings } = await startSimulatedRide({ prepareSimulator });
      await rideFor(6, { speedKmh: 60 });
      await rideFor(4, { leanDeg: -25 });
      expect(getReadings()).toMatchObject({ leanDeg: -25, motionStatus: 'notCalibrated' });
    });
  });

  it('follows the device into the other landscape after a calibration', async () => {
    const { simulator, calibrate, waitSeconds, rideFor, getReadings } = await startSimulatedRide();
    await calibrate();
    simulator.setMountPose({ rotationDeg: 180 });
    await waitSeconds(4);
    await rideFor(3, { leanDeg: 15 });
    expect(getReadings().leanDeg).toBe(15);
  });

  it('shows plain tilt without the location permission', async () => {
    const { calibrate, rideFor, getReadings } = await startSimulatedRide({
      locationPermission: 'denied',
    });
    await calibrate();
    await rideFor(3, { leanDeg: 20 });
    expect(getReadings()).toMatchObject({ leanDeg: 20, motionStatus: 'noSpeed' });
  });

  it('shows g without the location permission', async () => {
    const { rideFor, getReadings } = await startSimulatedRide({ locationPermission: 'denied' });
    await rideFor(3, { longitudinalG: 0.5 });
    expect(getReadings().longitudinalG).toBe(0.5);
  });

  it('shows plain tilt without a gyroscope', async () => {
    const { rideFor, getReadings } = await startSimulatedRide({
      prepareSimulator: (simulator) => simulator.setHasGyroscope(false),
    });
    await rideFor(5, { speedKmh: 30, leanDeg: -20, leanKind: 'tilt' });
    expect(getReadings()).toMatchObject({ leanDeg: -20, motionStatus: 'noGyroscope' });
  });

  it.each([true, false])(
    'does not read a hill as acceleration (gyroscope: %s)',
    async (hasGyroscope) => {
      const { rideFor, getReadings } = await startSimulatedRide({
        prepareSimulator: (simulator) => simulator.setHasGyroscope(hasGyroscope),
      });
      await rideFor(10, { speedKmh: 60 });
      await rideFor(15, { gradePercent: 15 });
      expect(Math.abs(getReadings().longitudinalG)).toBeLessThanOrEqual(0.01);
    },
  );

  it('emits every sample but updates the readings at most 10 times a second', async () => {
    const { ride, simulator, waitSeconds } = await startSimulatedRide();
    const onMotion = jest.fn();
    const onReadings = jest.fn();
    ride.onMotion(onMotion);
    ride.readings.subscribe(onReadings);
    simulator.startScenicRide();
    await waitSeconds(12);
    expect(onMotion).toHaveBeenCalledTimes(600);
    expect(onReadings.mock.calls.length).toBeLessThanOrEqual(120);
  });
});

describe('calibration', () => {
  it('takes a crooked mount as upright', async () => {
    const { calibrate, waitSeconds, getReadings } = await startSimulatedRide({
      prepareSimulator: (simulator) => simulator.setMountPose({ rotationDeg: 12 }),
    });
    expect(Math.abs(getReadings().leanDeg)).toBe(10);
    expect(await calibrate()).toBe('calibrated');
    await waitSeconds(2);
    expect(getReadings().leanDeg).toBe(0);
  });

  it('survives a restart', async () => {
    const { calibrate, getKilledState } = await startSimulatedRide();
    await calibrate('car');
    const { ride } = await startSimulatedRide(getKilledState());
    expect(ride.calibration.getState().calibration).toEqual({
      rollOffsetDeg: expect.closeTo(0),
      pitchOffsetDeg: expect.closeTo(30),
      mount: 'car',
    });
  });

  it('is refused while riding', async () => {
    const { rideFor, calibrate } = await startSimulatedRide();
    await rideFor(5, { speedKmh: 20 });
    expect(await calibrate()).toBe('vehicleMoving');
  });

  it('is refused, and stores nothing, if the device moves', async () => {
    const { ride, waitSeconds, rideFor } = await startSimulatedRide();
    const result = ride.calibrate('motorcycle');
    await waitSeconds(1.5);
    await rideFor(2, { leanDeg: 5 });
    expect(await result).toBe('deviceMoved');
    expect(ride.calibration.getState().calibration).toBeNull();
  });

  it('is refused without sensor data', async () => {
    const { setLifecycle, calibrate } = await startSimulatedRide();
    setLifecycle({ isForeground: false });
    expect(await calibrate()).toBe('noSensorData');
  });
});

describe('speed lock', () => {
  async function startLockedRide() {
    const context = await startSimulatedRide();
    await context.rideFor(6, { speedKmh: 40 });
    return { ...context, isLocked: () => context.ride.speedLock.getState().isLocked };
  }

  it('stays open at 9 km/h', async () => {
    const { ride, rideFor } = await startSimulatedRide();
    await rideFor(6, { speedKmh: 9 });
    expect(ride.speedLock.getState().isLocked).toBe(false);
  });

  it('opens 2 s after the speed falls to 10 km/h', async () => {
    const { simulator, waitSeconds, getReadings, isLocked } = await startLockedRide();
    simulator.park();
    while (getReadings().speedMps! > 10 / 3.6) await waitSeconds(0.1);
    await waitSeconds(1.7);
    expect(isLocked()).toBe(true);
    await waitSeconds(0.4);
    expect(isLocked()).toBe(false);
  });

  it('survives a gap in the fixes for 60 s', async () => {
    const { simulator, waitSeconds, isLocked } = await startLockedRide();
    simulator.setReceiver({ hasFix: false });
    await waitSeconds(58);
    expect(isLocked()).toBe(true);
    await waitSeconds(3);
    expect(isLocked()).toBe(false);
  });
});

describe('power', () => {
  const NO_SENSORS = { location: false, accelerometer: false, gyroscope: false };

  it('field case 18: runs no sensor and no timeout with the screen off', async () => {
    const { simulator, clock, rideFor, setLifecycle, waitSeconds } = await startSimulatedRide();
    await rideFor(6, { speedKmh: 40 });
    setLifecycle({ isScreenOn: false, isForeground: false });
    await waitSeconds(300);
    expect(simulator.getActiveSensors()).toEqual(NO_SENSORS);
    expect(clock.getPendingTimeoutCount()).toBe(0);
  });

  it('runs no sensor behind another app without a trip', async () => {
    const { simulator, setLifecycle } = await startSimulatedRide();
    setLifecycle({ isForeground: false });
    expect(simulator.getActiveSensors()).toEqual(NO_SENSORS);
  });

  it('keeps only the receiver behind another app during a trip', async () => {
    const { simulator, rideFor, setLifecycle } = await startSimulatedRide();
    await rideFor(6, { speedKmh: 40 });
    setLifecycle({ isForeground: false });
    expect(simulator.getActiveSensors()).toEqual({ ...NO_SENSORS, location: true });
  });

  it('recovers the lean after returning in the middle of a turn', async () => {
    const { rideFor, setLifecycle, waitSeconds, getReadings } = await startSimulatedRide();
    await rideFor(6, { speedKmh: 60 });
    setLifecycle({ isForeground: false });
    await rideFor(5, { leanDeg: 30 });
    setLifecycle({ isForeground: true });
    await waitSeconds(2);
    expect(getReadings().leanDeg).toBe(30);
  });

  it('releases everything on stop', async () => {
    const { ride, simulator, clock, rideFor } = await startSimulatedRide();
    await rideFor(6, { speedKmh: 40 });
    ride.stop();
    expect(simulator.getActiveSensors()).toEqual(NO_SENSORS);
    expect(clock.getPendingTimeoutCount()).toBe(0);
  });
});
