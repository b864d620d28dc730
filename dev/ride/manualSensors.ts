import type { LocationFix, LocationService, MotionSample, MotionService } from '@/types/sensors';
import { createEmitter } from '@/utils/createEmitter';

import type { RideLogRow } from './rideLog';

/** A log holds no positions. */
const FIXED_POSITION = {
  latitudeDeg: 0,
  longitudeDeg: 0,
  ellipsoidAltitudeM: 0,
  verticalAccuracyM: 5,
};

type ManualSensors = {
  location: LocationService;
  motion: MotionService;
  emitRow(row: RideLogRow): void;
};

export function createManualSensors(hasGyroscope: boolean): ManualSensors {
  const fixes = createEmitter<LocationFix>();
  const accelerometer = createEmitter<MotionSample>();
  const gyroscope = createEmitter<MotionSample>();

  return {
    location: {
      watchFixes: fixes.subscribe,
      getLastKnownFix: async () => null,
      isEnabled: async () => true,
    },
    motion: {
      watchAccelerometer: accelerometer.subscribe,
      watchGyroscope: gyroscope.subscribe,
      hasGyroscope: async () => hasGyroscope,
    },
    emitRow(row) {
      if (row.fix) fixes.emit({ ...FIXED_POSITION, ...row.fix });
      if (row.gyroscope) gyroscope.emit({ timeS: row.timeS, ...row.gyroscope });
      accelerometer.emit({ timeS: row.timeS, ...row.accelerometer });
    },
  };
}
