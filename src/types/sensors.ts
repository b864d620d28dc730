import type { Subscribe } from '@/utils/createEmitter';

/** A position fix. A field that the receiver did not report is null. */
export type LocationFix = {
  latitudeDeg: number;
  longitudeDeg: number;
  accuracyM: number | null;
  speedMps: number | null;
  /** Height above the WGS 84 ellipsoid, not above sea level. */
  ellipsoidAltitudeM: number | null;
  verticalAccuracyM: number | null;
};

export type LocationService = {
  /** The receiver runs only while there is a listener. Requires the location permission. */
  watchFixes: Subscribe<LocationFix>;
  getLastKnownFix(): Promise<LocationFix | null>;
  /** Whether the device-wide location switch is on. */
  isEnabled(): Promise<boolean>;
};

/** A reading in Android's device axes, which do not follow screen rotation. */
export type MotionSample = { timeS: number; x: number; y: number; z: number };

/** Each sensor delivers about 50 Hz and runs only while there is a listener. */
export type MotionService = {
  /** In m/s², gravity included: z is +9.81 when the device lies face up. */
  watchAccelerometer: Subscribe<MotionSample>;
  /** In rad/s. */
  watchGyroscope: Subscribe<MotionSample>;
  hasGyroscope(): Promise<boolean>;
};
