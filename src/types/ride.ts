import type { StoreApi } from 'zustand/vanilla';

import type { Subscribe } from '@/utils/createEmitter';

import type { LocationFix } from './sensors';

export type ReadonlyStore<State> = Pick<
  StoreApi<State>,
  'getState' | 'getInitialState' | 'subscribe'
>;

export type Mount = 'car' | 'motorcycle';

/** Lean is positive to the right, and `longitudinalG` is positive when accelerating. */
export type LiveMotion = { leanDeg: number; longitudinalG: number };

/** `ok`, or the reason why speed and altitude are null. */
export type LocationStatus =
  'ok' | 'noFix' | 'stale' | 'inaccurate' | 'permissionDenied' | 'approximateOnly' | 'locationOff';

/**
 * `ok`, or the reason why lean and g are approximate. They stay live in every case.
 * When several reasons apply, the first in this order is reported.
 */
export type MotionStatus = 'ok' | 'noGyroscope' | 'notCalibrated' | 'noSpeed';

export type RideReadings = {
  /** Null unless `locationStatus` is `ok`. A speed below 1 km/h is 0. */
  speedMps: number | null;
  /** Above sea level. Also null when the vertical accuracy is worse than 30 m. */
  altitudeM: number | null;
  /** Rounded to 1 degree. */
  leanDeg: number;
  /** Rounded to 0.01 g. */
  longitudinalG: number;
  locationStatus: LocationStatus;
  motionStatus: MotionStatus;
};

/** Every value is a magnitude, except `maxAltitudeM`, which is null until an altitude is known. */
export type RideMaxima = {
  maxSpeedMs: number;
  maxLeanLeftDeg: number;
  maxLeanRightDeg: number;
  maxAccelG: number;
  maxBrakeG: number;
  maxAltitudeM: number | null;
  /** The sum of all ascents. */
  climbM: number;
};

/** The maxima of one dashboard tab. */
export type MaximaGroup = 'speed' | 'lean' | 'gForce' | 'altitude';

/** A trip has its own maxima, which `resetMaxima` does not clear. Times are ISO 8601. */
export type Trip = RideMaxima & {
  id: string;
  startedAt: string;
  /** When the vehicle last moved. Null while the trip is in progress. */
  endedAt: string | null;
  /** From `startedAt` to the last movement. */
  durationS: number;
  distanceM: number;
  headlightReminderShown: boolean;
};

/** `t` is ISO 8601, `altM` is above sea level, and `distM` is measured from the trip's start. */
export type AltitudeSample = { tripId: string; t: string; altM: number; distM: number };

export type CurrentTripState = {
  trip: Trip | null;
  /** In order of time, at most 5,000 samples. A chart must reduce them before drawing. */
  profile: readonly AltitudeSample[];
};

/** Finished trips, newest first, at most `MAX_STORED_TRIP_COUNT`. */
export type TripHistoryState = { trips: Trip[] };

export type Calibration = {
  /** Rotation of the upright device about its screen normal; 0 and 180 are the two landscapes. */
  rollOffsetDeg: number;
  /** Elevation of the screen normal: 0 is a vertical screen, 90 is face up. */
  pitchOffsetDeg: number;
  mount: Mount;
};

export type CalibrationState = { calibration: Calibration | null };

export type CalibrationResult = 'calibrated' | 'vehicleMoving' | 'deviceMoved' | 'noSensorData';

export type SunState =
  | { status: 'waiting'; isNight: false }
  | { status: 'polarDay'; isNight: false }
  | { status: 'polarNight'; isNight: true }
  | {
      status: 'normal';
      /** True from sunset to sunrise. */
      isNight: boolean;
      /** By day, the last sunrise. At night, the next one. */
      sunriseEpochMs: number;
      /** By day, the next sunset. At night, the last one, so the countdown is negative. */
      sunsetEpochMs: number;
    };

export type HeadlightReminderState = { isVisible: boolean };

export type SpeedLockState = { isLocked: boolean };

export type RideService = {
  /** Reads the stored records and closes a stale trip. Await it before `start`. */
  load(): Promise<void>;
  /** From here on, the sensors run while the app is in front and stop with the screen. */
  start(): void;
  /** Releases the sensors and timeouts, and saves. */
  stop(): void;

  /** Fires for every motion sample, about 50 Hz. The event object is reused: copy its fields. */
  onMotion: Subscribe<Readonly<LiveMotion>>;
  /** Fires for every fix that is accurate enough to show. */
  onFix: Subscribe<LocationFix>;

  /** Changes at most 10 times a second, and only when a value differs. */
  readings: ReadonlyStore<RideReadings>;

  /** Changes together with `readings`. Maxima outlive trips and restarts. */
  maxima: ReadonlyStore<RideMaxima>;
  resetMaxima(group: MaximaGroup): void;
  /** Clears every group and ends the current trip. */
  resetAll(): void;

  /** Changes about once a second while riding. */
  currentTrip: ReadonlyStore<CurrentTripState>;
  tripHistory: ReadonlyStore<TripHistoryState>;
  /** The profile of a finished trip; empty if it has none. Never rejects. */
  loadTripProfile(tripId: string): Promise<AltitudeSample[]>;
  deleteTrip(tripId: string): void;

  calibration: ReadonlyStore<CalibrationState>;
  /** Averages the sensors for `CALIBRATION_DURATION_MS`. A refusal keeps the old calibration. */
  calibrate(mount: Mount): Promise<CalibrationResult>;

  /** Changes at sunrise and sunset and when the position moves, not with the countdown. */
  sun: ReadonlyStore<SunState>;
  /** The service plays the chime when the banner becomes visible. */
  headlightReminder: ReadonlyStore<HeadlightReminderState>;
  dismissHeadlightReminder(): void;

  speedLock: ReadonlyStore<SpeedLockState>;
};
