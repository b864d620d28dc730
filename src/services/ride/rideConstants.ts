export const GRAVITY_MPS2 = 9.81;
export const MPS_PER_KMH = 1 / 3.6;
export const RAD_PER_DEG = Math.PI / 180;

export const CALIBRATION_DURATION_MS = 3000;

/** When another trip ends, the oldest one is deleted. */
export const MAX_STORED_TRIP_COUNT = 100;

/** Above the speed noise of a stationary receiver. */
export const STANDSTILL_SPEED_MPS = 0.8;

/** No lean maximum is recorded at or below this speed. */
export const MIN_LEAN_SPEED_MPS = 10 * MPS_PER_KMH;

export const MAX_FIX_AGE_MS = 3000;
