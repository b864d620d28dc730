import { CALIBRATION_DURATION_MS } from '@/services/ride/rideConstants';
import type { CalibrationResult, LiveMotion, RideMaxima } from '@/types/ride';

import { createSimulatedClock } from '../fakes/simulatedClock';

import { createManualSensors } from './manualSensors';
import { startRideHarness } from './rideHarness';
import { RideLogError, type RideLogRow } from './rideLog';

/** Every timeout of the ride service expires within this time, so a longer gap is shortened. */
const MAX_CLOCK_STEP_MS = 700_000;

const REFUSAL_CAUSES: Record<Exclude<CalibrationResult, 'calibrated'>, string> = {
  vehicleMoving: 'speed_mps shows that the vehicle is moving',
  deviceMoved: 'the device is not at rest, or the units are not m/s² and rad/s',
  noSensorData: 'there are too few rows, or time_s is not in seconds',
};

/** `samples` has one entry for each row. */
export type ReplayResult = { maxima: RideMaxima; samples: LiveMotion[] };

/** Feeds `rows` to the production ride service, calibrating on the first seconds. */
export async function replayRideLog(
  rows: RideLogRow[],
  { shouldCalibrate = true } = {},
): Promise<ReplayResult> {
  const clock = createSimulatedClock();
  const sensors = createManualSensors(rows.some((row) => row.gyroscope));
  const { ride } = await startRideHarness({ clock, ...sensors });
  let liveMotion: LiveMotion = { leanDeg: 0, longitudinalG: 0 };
  ride.onMotion(({ leanDeg, longitudinalG }) => (liveMotion = { leanDeg, longitudinalG }));
  const calibration = shouldCalibrate ? ride.calibrate('motorcycle') : null;

  const samples: LiveMotion[] = [];
  let previousTimeS = rows[0]?.timeS ?? 0;
  for (const row of rows) {
    const { timeS } = row;
    await clock.advanceBy(Math.min((timeS - previousTimeS) * 1000, MAX_CLOCK_STEP_MS));
    previousTimeS = timeS;
    sensors.emitRow(row);
    samples.push(liveMotion);
  }
  ride.stop();

  await clock.advanceBy(CALIBRATION_DURATION_MS);
  const result = await calibration;
  if (result !== null && result !== 'calibrated') {
    const interval = `the first ${CALIBRATION_DURATION_MS / 1000} s`;
    throw new RideLogError(`Cannot calibrate on ${interval}: ${REFUSAL_CAUSES[result]}.`);
  }
  return { maxima: ride.maxima.getState(), samples };
}
