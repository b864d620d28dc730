import type { DashboardTabParamList } from '@/navigation/types';
import { MPS_PER_KMH } from '@/services/ride/rideConstants';
import type { RideReadings } from '@/types/ride';

import type { FakeDevice } from '../fakes/fakeDevice';
import type { RideCommand } from '../ride/simulatedVehicle';

import { disconnectAccelerometer, seedFinishedTrips, seedTripInProgress } from './rideSetup';
import type { Route, Scenario, ScenarioContext } from './scenario';

const IMPERIAL_UNITS = { speedUnit: 'mph', altUnit: 'ft' } as const;
const TROMSO = { latitudeDeg: 69.65, longitudeDeg: 18.96 };
const SEVERE_THERMAL_STATUS = 3;
/** The fraction of the target speed at which a scenario counts as ready. */
const MIN_RIDING_SPEED_RATIO = 0.6;
const CALIBRATION_ROUTE: Route = { name: 'Calibration' };
const TRIPS_ROUTE: Route = { name: 'Trips' };

function getTabRoute(screen: keyof DashboardTabParamList): Route {
  return { name: 'Dashboard', params: { screen } };
}

function waitForReadings(isExpected: (readings: RideReadings) => boolean) {
  return ({ services, waitUntil }: ScenarioContext) =>
    waitUntil(() => isExpected(services.ride.readings.getState()));
}

const waitForFix = waitForReadings(({ locationStatus }) => locationStatus === 'ok');
const waitForMovement = waitForReadings(({ speedMps }) => (speedMps ?? 0) > 3);

/** A tab during a long trip, shown once the vehicle is under way. */
function createRidingScenario(
  name: string,
  tab: keyof DashboardTabParamList,
  { speedKmh = 87, ...command }: Partial<RideCommand> = {},
): Scenario {
  return {
    name,
    route: getTabRoute(tab),
    async prepare(device) {
      await seedTripInProgress(device);
      device.ride.setRide({ speedKmh, ...command });
    },
    run: waitForReadings(
      ({ speedMps }) => (speedMps ?? 0) > MIN_RIDING_SPEED_RATIO * speedKmh * MPS_PER_KMH,
    ),
  };
}

function dismissHeadlightBanner({ services: { ride }, waitUntil }: ScenarioContext) {
  return waitUntil(() => ride.headlightReminder.getState().isVisible).then(
    ride.dismissHeadlightReminder,
  );
}

function moveToTromso({ ride }: FakeDevice) {
  ride.setPosition(TROMSO);
}

const instrumentScenarios: Scenario[] = [
  createRidingScenario('dashboard-speed', 'Speed'),
  createRidingScenario('dashboard-speed-fast', 'Speed', { speedKmh: 168 }),
  createRidingScenario('dashboard-lean', 'Lean', { leanDeg: 28 }),
  createRidingScenario('dashboard-lean-left', 'Lean', { leanDeg: -22 }),
  createRidingScenario('dashboard-g-force', 'GForce'),
  {
    ...createRidingScenario('dashboard-g-force-braking', 'GForce'),
    async run(context) {
      await waitForReadings(({ speedMps }) => (speedMps ?? 0) > 20)(context);
      context.device.ride.setRide({ longitudinalG: -0.3 });
      await waitForReadings(({ longitudinalG }) => longitudinalG < -0.25)(context);
    },
  },
  createRidingScenario('dashboard-altitude', 'Altitude'),
  { ...createRidingScenario('dashboard-speed-imperial', 'Speed'), settings: IMPERIAL_UNITS },
  { ...createRidingScenario('dashboard-altitude-imperial', 'Altitude'), settings: IMPERIAL_UNITS },
  {
    ...createRidingScenario('dashboard-next-turn', 'GForce'),
    isConnected: true,
    run: showNextTurn,
  },
  {
    ...createRidingScenario('dashboard-overheating', 'Speed'),
    run: ({ device }) => device.health.setHealth({ thermalStatus: SEVERE_THERMAL_STATUS }),
  },
  { name: 'dashboard-parked', route: getTabRoute('Speed'), run: waitForFix },
  { name: 'dashboard-no-trip', route: getTabRoute('Altitude'), run: waitForFix },
  { name: 'dashboard-menu', route: getTabRoute('Speed'), press: ['more'] },
  { name: 'dashboard-reset-all', route: getTabRoute('Speed'), press: ['more', 'reset-all'] },
  { name: 'dashboard-touch-lock', route: getTabRoute('Speed'), press: ['touch-lock'] },
];

function showNextTurn(context: ScenarioContext) {
  context.device.getPeerLink().setNextTurn({
    maneuver: { kind: 'turn', side: 'right', exitNumber: null },
    distanceM: 350,
    road: 'Alte Passstraße',
  });
  return waitForMovement(context);
}

const sensorScenarios: Scenario[] = [
  {
    name: 'dashboard-no-fix',
    route: getTabRoute('Speed'),
    prepare: ({ ride }) => ride.setReceiver({ hasFix: false }),
  },
  {
    name: 'dashboard-inaccurate-fix',
    route: getTabRoute('Speed'),
    prepare: ({ ride }) => ride.setReceiver({ accuracyM: 40 }),
    run: waitForReadings(({ locationStatus }) => locationStatus === 'inaccurate'),
  },
  {
    ...createRidingScenario('dashboard-stale-fix', 'Altitude'),
    async run(context) {
      await waitForFix(context);
      context.device.ride.setReceiver({ hasFix: false });
      await waitForReadings(({ locationStatus }) => locationStatus === 'stale')(context);
    },
  },
  {
    name: 'dashboard-location-denied',
    route: getTabRoute('Speed'),
    prepare: ({ permissions }) => (permissions.statuses.location = 'denied'),
  },
  {
    name: 'dashboard-location-approximate',
    route: getTabRoute('Speed'),
    prepare: ({ permissions }) => (permissions.statuses.location = 'approximate'),
  },
  {
    name: 'dashboard-location-off',
    route: getTabRoute('Speed'),
    prepare: ({ ride }) => ride.setReceiver({ isEnabled: false }),
    run: waitForReadings(({ locationStatus }) => locationStatus === 'locationOff'),
  },
  { name: 'dashboard-not-calibrated', route: getTabRoute('Lean') },
  { name: 'dashboard-g-force-not-calibrated', route: getTabRoute('GForce') },
  {
    name: 'dashboard-no-gyroscope',
    route: getTabRoute('Lean'),
    async prepare(device) {
      await seedFinishedTrips(device);
      device.ride.setHasGyroscope(false);
      device.ride.setRide({ leanDeg: -12, leanKind: 'tilt' });
    },
  },
];

const SUNSET_ROUTE = getTabRoute('Sunset');

const sunsetScenarios: Scenario[] = [
  { name: 'dashboard-sunset', route: SUNSET_ROUTE, run: waitForFix },
  {
    name: 'dashboard-headlights',
    route: SUNSET_ROUTE,
    startTime: '2027-06-12T19:04:00Z',
    run: ({ services, waitUntil }) =>
      waitUntil(() => services.ride.headlightReminder.getState().isVisible),
  },
  {
    name: 'dashboard-after-sunset',
    route: SUNSET_ROUTE,
    startTime: '2027-06-12T21:10:00Z',
    run: dismissHeadlightBanner,
  },
  {
    name: 'dashboard-sunset-waiting',
    route: SUNSET_ROUTE,
    prepare: ({ ride }) => ride.setReceiver({ hasFix: false }),
  },
  { name: 'dashboard-polar-day', route: SUNSET_ROUTE, prepare: moveToTromso, run: waitForFix },
  {
    name: 'dashboard-polar-night',
    route: SUNSET_ROUTE,
    startTime: '2027-12-21T11:00:00Z',
    prepare: moveToTromso,
    run: waitForFix,
  },
];

function oscillateLean(device: FakeDevice, leanDeg: number) {
  device.ride.setRide({ leanDeg, leanKind: 'tilt' });
  device.clock.startTimeout(1000, () => oscillateLean(device, -leanDeg));
}

const ON_MOTORCYCLE = {
  route: CALIBRATION_ROUTE,
  settings: { audioOutputPrompted: true },
  prepare: seedFinishedTrips,
};

const calibrationScenarios: Scenario[] = [
  { name: 'calibration', route: CALIBRATION_ROUTE },
  { name: 'calibration-motorcycle', ...ON_MOTORCYCLE },
  { name: 'calibration-audio-prompt', route: CALIBRATION_ROUTE, prepare: seedFinishedTrips },
  { name: 'calibration-measuring', ...ON_MOTORCYCLE, press: ['calibrate'] },
  // The click on the result's card does nothing; it makes the scenario wait for that result.
  { name: 'calibration-done', ...ON_MOTORCYCLE, press: ['calibrate', 'calibration-calibrated'] },
  {
    name: 'calibration-device-moved',
    ...ON_MOTORCYCLE,
    run: ({ device }) => oscillateLean(device, 15),
    press: ['calibrate', 'calibration-deviceMoved'],
  },
  {
    name: 'calibration-no-sensor',
    route: CALIBRATION_ROUTE,
    prepare: disconnectAccelerometer,
    press: ['calibrate', 'calibration-noSensorData'],
  },
  {
    name: 'calibration-moving',
    route: CALIBRATION_ROUTE,
    prepare: ({ ride }) => ride.setRide({ speedKmh: 40 }),
    run: waitForMovement,
  },
];

const tripScenarios: Scenario[] = [
  { name: 'trips', route: TRIPS_ROUTE, prepare: seedFinishedTrips },
  {
    name: 'trips-in-progress',
    route: TRIPS_ROUTE,
    prepare: seedTripInProgress,
    settings: IMPERIAL_UNITS,
  },
  { name: 'trips-delete', route: TRIPS_ROUTE, prepare: seedFinishedTrips, press: ['delete-trip'] },
  { name: 'trips-empty', route: TRIPS_ROUTE },
];

export const dashboardScenarios: Scenario[] = [
  ...instrumentScenarios,
  ...sensorScenarios,
  ...sunsetScenarios,
  ...calibrationScenarios,
  ...tripScenarios,
];
