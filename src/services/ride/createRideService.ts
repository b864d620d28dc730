import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { RecordStorage } from '@/services/storage/recordStorage';
import { createPersistedStore } from '@/store/createPersistedStore';
import type { PermissionStore } from '@/store/permissionStore';
import type { SettingsStore } from '@/store/settingsStore';
import type { CancelTimeout, Clock } from '@/types/clock';
import type {
  LiveMotion,
  MaximaGroup,
  MotionStatus,
  Mount,
  RideReadings,
  RideService,
} from '@/types/ride';
import type { LocationFix, LocationService, MotionSample, MotionService } from '@/types/sensors';
import type { LifecycleService, RandomService, SystemService } from '@/types/system';
import { createEmitter, type Unsubscribe } from '@/utils/createEmitter';

import { measureCalibration } from './calibrator';
import { createHeadlightReminder } from './headlightReminder';
import { createLocationTracker, type AccurateFix } from './locationTracker';
import {
  createMaximaRecorder,
  EMPTY_MAXIMA,
  getLeanReadoutDeg,
  MAXIMA_GROUPS,
} from './maximaRecorder';
import { createMotionEstimator } from './motion/motionEstimator';
import { calibrationRecord, maximaRecord } from './rideRecords';
import { createSpeedLock } from './speedLock';
import { createSunTracker } from './sunTracker';
import { createTripHistory } from './tripHistory';
import { createTripRecorder } from './tripRecorder';

const PUBLISH_INTERVAL_MS = 100;
const UPDATE_INTERVAL_MS = 1000;

export type RideDependencies = {
  clock: Clock;
  storage: RecordStorage;
  location: LocationService;
  motion: MotionService;
  lifecycle: Omit<LifecycleService, 'onUnlock'>;
  system: Pick<SystemService, 'playChime'>;
  random: Pick<RandomService, 'createUuid'>;
  settingsStore: SettingsStore;
  permissionStore: PermissionStore;
};

/** Adding 0 turns -0 into 0, which would otherwise be printed with its sign. */
function roundToStep(value: number, stepsPerUnit: number) {
  return Math.round(value * stepsPerUnit) / stepsPerUnit + 0;
}

export function createRideService(dependencies: RideDependencies): RideService {
  const { clock, storage, motion, lifecycle, permissionStore } = dependencies;
  const motionEvents = createEmitter<LiveMotion>();
  const fixEvents = createEmitter<LocationFix>();
  const calibration = createPersistedStore(storage, calibrationRecord, { calibration: null });
  const estimator = createMotionEstimator();
  const history = createTripHistory(storage);
  const trips = createTripRecorder(dependencies, history);
  const sun = createSunTracker(clock, storage);
  const reminder = createHeadlightReminder(dependencies, trips);
  const speedLock = createSpeedLock(clock);
  const locationTracker = createLocationTracker(dependencies, {
    onPosition: sun.setPosition,
    onAccurateFix: handleFix,
  });
  let maximaRecorder = createMaximaRecorder(EMPTY_MAXIMA);
  let savedMaxima = maximaRecorder.getMaxima();
  let hasGyroscope = true;
  let hasFreshFix = false;
  let lifecycleSubscriptions: Unsubscribe[] = [];
  let motionSubscriptions: Unsubscribe[] = [];
  let cancelTick: CancelTimeout | null = null;
  let updatedAtMs = -Infinity;
  const maxima = createStore(() => savedMaxima);
  const readings = createStore(getReadings);

  function getMotionStatus(hasSpeed: boolean): MotionStatus {
    if (!hasGyroscope) return 'noGyroscope';
    if (!calibration.getState().calibration) return 'notCalibrated';
    return hasSpeed ? 'ok' : 'noSpeed';
  }

  function getReadings(): RideReadings {
    const fix = locationTracker.getFreshFix();
    return {
      speedMps: fix?.speedMps ?? null,
      altitudeM: fix?.altitudeM ?? null,
      leanDeg: roundToStep(getLeanReadoutDeg(estimator.estimate, maximaRecorder.getMaxima()), 1),
      longitudinalG: roundToStep(estimator.estimate.longitudinalG, 100),
      locationStatus: locationTracker.getStatus(),
      motionStatus: getMotionStatus(fix !== null),
    };
  }

  function handleFix(fix: AccurateFix, source: LocationFix) {
    estimator.addSpeed(fix.speedMps);
    speedLock.addSpeed(fix.speedMps);
    maximaRecorder.addFix(fix);
    trips.addFix(fix);
    fixEvents.emit(source);
  }

  function handleAccelerometerSample(sample: MotionSample) {
    if (!estimator.addAccelerometerSample(sample)) return;
    const { estimate } = estimator;
    const speedMps = hasFreshFix || estimate.isMoving ? estimate.speedMps : null;
    maximaRecorder.addMotion(estimate, speedMps);
    trips.getMaximaRecorder()?.addMotion(estimate, speedMps);
    motionEvents.emit(estimate);
  }

  function publishState() {
    const newReadings = getReadings();
    hasFreshFix = newReadings.speedMps !== null;
    if (!shallow(newReadings, readings.getState())) readings.setState(newReadings);
    maxima.setState(maximaRecorder.getMaxima(), true);
  }

  function saveMaxima() {
    maxima.setState(maximaRecorder.getMaxima(), true);
    if (maxima.getState() === savedMaxima) return;
    savedMaxima = maxima.getState();
    storage.writeRecord(maximaRecord, savedMaxima);
  }

  function runTick() {
    cancelTick = clock.startTimeout(PUBLISH_INTERVAL_MS, runTick);
    publishState();
    if (clock.getMonotonicMs() - updatedAtMs < UPDATE_INTERVAL_MS) return;
    updatedAtMs = clock.getMonotonicMs();
    saveMaxima();
    trips.update();
    sun.update();
    if (lifecycle.isForeground()) reminder.update(sun.store.getState());
    void locationTracker.pollLocationSwitch();
    updateActivity();
  }

  function setMotionActive(isActive: boolean) {
    if (isActive && motionSubscriptions.length === 0) {
      motionSubscriptions = [motion.watchAccelerometer(handleAccelerometerSample)];
      if (hasGyroscope)
        motionSubscriptions.push(motion.watchGyroscope(estimator.addGyroscopeSample));
    } else if (!isActive) {
      motionSubscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
    }
  }

  /** Behind another app, only a trip in progress keeps the receiver on. Screen off stops it. */
  function updateActivity() {
    const isAwake = lifecycleSubscriptions.length > 0 && lifecycle.isScreenOn();
    const isInFront = isAwake && lifecycle.isForeground();
    const isActive = isInFront || (isAwake && trips.store.getState().trip !== null);
    setMotionActive(isInFront);
    locationTracker.setActive(isActive);
    if (isActive && !cancelTick) {
      runTick();
    } else if (!isActive && cancelTick) {
      cancelTick();
      cancelTick = null;
      saveMaxima();
      trips.save();
    }
  }

  function resetMaxima(...groups: MaximaGroup[]) {
    groups.forEach(maximaRecorder.reset);
    saveMaxima();
  }

  async function load() {
    const [storedMaxima, isGyroscopePresent] = await Promise.all([
      storage.readRecord(maximaRecord),
      motion.hasGyroscope().catch(() => false),
      history.load().then(trips.load),
      calibration.load(),
      sun.load(),
      reminder.load(),
    ]);
    hasGyroscope = isGyroscopePresent;
    maximaRecorder = createMaximaRecorder(storedMaxima ?? EMPTY_MAXIMA);
    savedMaxima = maximaRecorder.getMaxima();
    maxima.setState(savedMaxima, true);
    estimator.setCalibration(calibration.getState().calibration);
  }

  async function calibrate(mount: Mount) {
    const getSpeedMps = () => locationTracker.getFreshFix()?.speedMps ?? null;
    const result = await measureCalibration(
      { clock, onBlock: estimator.onBlock, getSpeedMps },
      mount,
    );
    if (typeof result === 'string') return result;
    calibration.setState({ calibration: result });
    estimator.setCalibration(result);
    return 'calibrated';
  }

  return {
    load,
    start() {
      if (lifecycleSubscriptions.length > 0) return;
      lifecycleSubscriptions = [
        lifecycle.onForegroundChange(updateActivity),
        lifecycle.onScreenChange(updateActivity),
        permissionStore.subscribe(updateActivity),
      ];
      updateActivity();
    },
    stop() {
      lifecycleSubscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
      updateActivity();
      speedLock.release();
      reminder.dismiss();
    },
    onMotion: motionEvents.subscribe,
    onFix: fixEvents.subscribe,
    readings,
    maxima,
    resetMaxima: (group) => resetMaxima(group),
    resetAll() {
      trips.endTrip();
      resetMaxima(...MAXIMA_GROUPS);
    },
    currentTrip: trips.store,
    tripHistory: history.store,
    loadTripProfile: history.loadProfile,
    deleteTrip: history.deleteTrip,
    calibration,
    calibrate,
    sun: sun.store,
    headlightReminder: reminder.store,
    dismissHeadlightReminder: reminder.dismiss,
    speedLock: speedLock.store,
  };
}
