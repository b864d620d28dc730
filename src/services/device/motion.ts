import { Accelerometer, Gyroscope } from 'expo-sensors';

import type { MotionSample, MotionService } from '@/types/sensors';
import type { Subscribe } from '@/utils/createEmitter';

import { toUnsubscribe } from './nativeSupport';

/** `SensorManager.GRAVITY_EARTH`, by which expo-sensors divides the accelerometer's readings. */
const STANDARD_GRAVITY_MPS2 = 9.80665;

/**
 * expo-sensors drops a sample unless more than this has passed since the last one. At 20 ms it
 * would drop every second sample of a 50 Hz sensor.
 */
const MIN_SAMPLE_INTERVAL_MS = 17;

type Sensor = typeof Accelerometer | typeof Gyroscope;

function createSensorWatch(sensor: Sensor, scale: number): Subscribe<MotionSample> {
  return (listener) => {
    sensor.setUpdateInterval(MIN_SAMPLE_INTERVAL_MS);
    return toUnsubscribe(
      sensor.addListener(({ timestamp, x, y, z }) =>
        listener({ timeS: timestamp, x: x * scale, y: y * scale, z: z * scale }),
      ),
    );
  };
}

export function createMotionService(): MotionService {
  return {
    watchAccelerometer: createSensorWatch(Accelerometer, STANDARD_GRAVITY_MPS2),
    watchGyroscope: createSensorWatch(Gyroscope, 1),
    hasGyroscope: () => Gyroscope.isAvailableAsync(),
  };
}
