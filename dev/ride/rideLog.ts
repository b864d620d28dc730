import type { MotionSample } from '@/types/sensors';

/** One motion sample of a recorded or generated ride, with the fix that arrived with it. */
export type RideLogRow = {
  timeS: number;
  accelerometer: Omit<MotionSample, 'timeS'>;
  gyroscope: Omit<MotionSample, 'timeS'> | null;
  fix: { speedMps: number; accuracyM: number } | null;
  /** Reference values, for measuring accuracy. Never an input. */
  expected: { leanDeg: number; longitudinalG: number } | null;
};

/** A fault in the log, not in the program. */
export class RideLogError extends Error {}
