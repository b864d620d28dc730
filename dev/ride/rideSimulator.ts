import { getGeoidHeightM } from '@/services/ride/geoid';
import { MPS_PER_KMH, RAD_PER_DEG } from '@/services/ride/rideConstants';
import type { CancelTimeout, Clock } from '@/types/clock';
import type { LocationFix, LocationService, MotionSample, MotionService } from '@/types/sensors';
import { createEmitter, type Emitter, type Subscribe } from '@/utils/createEmitter';

import { getScenicCommand } from './scenicRide';
import {
  advanceVehicle,
  createParkedVehicle,
  PARKED_COMMAND,
  type RideCommand,
} from './simulatedVehicle';
import {
  convertToDeviceAxes,
  getInertialReading,
  type MountPose,
  type Triple,
} from './vehicleModel';

const STEP_MS = 20;
const STEP_S = STEP_MS / 1000;
/** One timeout delivers several samples, which keeps long simulated waits cheap. */
const TICK_MS = 60;
/** After a longer stall, such as a hidden browser tab, the missed time is skipped. */
const MAX_CATCH_UP_MS = 2000;
const STEPS_PER_FIX = 50;
const FIX_LATENCY_STEPS = 30;
const METERS_PER_LATITUDE_DEG = 111_195;

export const DEFAULT_MOUNT_POSE: MountPose = { reclineDeg: 30, rotationDeg: 0, yawDeg: 0 };

type Receiver = {
  hasFix: boolean;
  /** The device-wide location switch. */
  isEnabled: boolean;
  accuracyM: number;
  verticalAccuracyM: number;
};

/** `altitudeM` is above sea level. */
type Position = { latitudeDeg: number; longitudeDeg: number; altitudeM: number };

export type RideSimulator = {
  location: LocationService;
  motion: MotionService;
  /** Ends the scenic ride. Omitted values keep their setting. */
  setRide(command: Partial<RideCommand>): void;
  /** Brakes to a stop, upright and on level ground. */
  park(): void;
  startScenicRide(): void;
  setReceiver(receiver: Partial<Receiver>): void;
  setPosition(position: Partial<Position>): void;
  setMountPose(pose: Partial<MountPose>): void;
  setHasGyroscope(hasGyroscope: boolean): void;
  getActiveSensors(): { location: boolean; accelerometer: boolean; gyroscope: boolean };
};

/** A vehicle with noise-free sensors. It starts parked in Berlin and runs only while observed. */
export function createRideSimulator(clock: Clock): RideSimulator {
  const fixes = createEmitter<LocationFix>();
  const accelerometer = createEmitter<MotionSample>();
  const gyroscope = createEmitter<MotionSample>();
  const vehicle = createParkedVehicle();
  const receiver: Receiver = { hasFix: true, isEnabled: true, accuracyM: 5, verticalAccuracyM: 8 };
  const position: Position = { latitudeDeg: 52.52, longitudeDeg: 13.405, altitudeM: 34 };
  const pose = { ...DEFAULT_MOUNT_POSE };
  let command = PARKED_COMMAND;
  let scenicStartMs: number | null = null;
  let hasGyroscope = true;
  let headingRad = 0;
  let timeMs = 0;
  let stepCount = 0;
  let delayedSpeedMps = 0;
  let cancelTick: CancelTimeout | null = null;

  function getFix(): LocationFix | null {
    if (!receiver.hasFix || !receiver.isEnabled) return null;
    const { latitudeDeg, longitudeDeg, altitudeM } = position;
    return {
      latitudeDeg,
      longitudeDeg,
      accuracyM: receiver.accuracyM,
      speedMps: delayedSpeedMps,
      ellipsoidAltitudeM: altitudeM + getGeoidHeightM(latitudeDeg, longitudeDeg),
      verticalAccuracyM: receiver.verticalAccuracyM,
    };
  }

  function advancePosition() {
    const distanceM = vehicle.speedMps * STEP_S;
    const distanceDeg = (distanceM * Math.cos(vehicle.pitchRad)) / METERS_PER_LATITUDE_DEG;
    headingRad -= vehicle.yawRateRadps * STEP_S;
    position.altitudeM += distanceM * Math.sin(vehicle.pitchRad);
    position.latitudeDeg += distanceDeg * Math.cos(headingRad);
    position.longitudeDeg +=
      (distanceDeg * Math.sin(headingRad)) / Math.cos(position.latitudeDeg * RAD_PER_DEG);
  }

  function emitSample(sensor: Emitter<MotionSample>, value: Triple) {
    const [x, y, z] = convertToDeviceAxes(value, pose);
    sensor.emit({ timeS: timeMs / 1000, x, y, z });
  }

  function runStep() {
    timeMs += STEP_MS;
    if (scenicStartMs !== null) command = getScenicCommand((timeMs - scenicStartMs) / 1000);
    advanceVehicle(vehicle, command, STEP_S);
    advancePosition();

    const { force, rate } = getInertialReading(vehicle);
    if (hasGyroscope) emitSample(gyroscope, rate);
    emitSample(accelerometer, force);

    const fixPhase = stepCount % STEPS_PER_FIX;
    stepCount += 1;
    if (fixPhase === STEPS_PER_FIX - FIX_LATENCY_STEPS) delayedSpeedMps = vehicle.speedMps;
    const fix = fixPhase === 0 ? getFix() : null;
    if (fix) fixes.emit(fix);
  }

  function runTick() {
    cancelTick = clock.startTimeout(TICK_MS, runTick);
    const nowMs = clock.getMonotonicMs();
    timeMs = Math.max(timeMs, nowMs - MAX_CATCH_UP_MS);
    while (timeMs + STEP_MS <= nowMs) runStep();
  }

  function getActiveSensors() {
    return {
      location: fixes.getListenerCount() > 0,
      accelerometer: accelerometer.getListenerCount() > 0,
      gyroscope: gyroscope.getListenerCount() > 0,
    };
  }

  function updateTicking() {
    const isObserved = Object.values(getActiveSensors()).includes(true);
    if (isObserved && !cancelTick) {
      timeMs = clock.getMonotonicMs();
      cancelTick = clock.startTimeout(TICK_MS, runTick);
    } else if (!isObserved) {
      cancelTick?.();
      cancelTick = null;
    }
  }

  function createWatch<Event>(sensor: Emitter<Event>): Subscribe<Event> {
    return (listener) => {
      const unsubscribe = sensor.subscribe(listener);
      updateTicking();
      return () => {
        unsubscribe();
        updateTicking();
      };
    };
  }

  function setRide(change: Partial<RideCommand>) {
    // When an acceleration ends, the vehicle keeps the speed that it has reached.
    const speedKmh =
      command.longitudinalG === 0 ? command.speedKmh : vehicle.speedMps / MPS_PER_KMH;
    scenicStartMs = null;
    command = { ...command, speedKmh, ...change };
  }

  return {
    location: {
      watchFixes: createWatch(fixes),
      getLastKnownFix: async () => getFix(),
      isEnabled: async () => receiver.isEnabled,
    },
    motion: {
      watchAccelerometer: createWatch(accelerometer),
      watchGyroscope: createWatch(gyroscope),
      hasGyroscope: async () => hasGyroscope,
    },
    setRide,
    park: () => setRide(PARKED_COMMAND),
    startScenicRide() {
      scenicStartMs = cancelTick ? timeMs : clock.getMonotonicMs();
    },
    setReceiver: (change) => void Object.assign(receiver, change),
    setPosition: (change) => void Object.assign(position, change),
    setMountPose: (change) => void Object.assign(pose, change),
    setHasGyroscope(value) {
      hasGyroscope = value;
    },
    getActiveSensors,
  };
}
