import type { Clock } from '@/types/clock';
import type { Calibration, CalibrationResult, Mount } from '@/types/ride';
import type { Subscribe } from '@/utils/createEmitter';
import { waitMs } from '@/utils/waitMs';

import { createCalibration } from './motion/mountFrame';
import { getRestingMean, type MotionBlock } from './motion/restDetection';
import { CALIBRATION_DURATION_MS, STANDSTILL_SPEED_MPS } from './rideConstants';

const MIN_BLOCK_COUNT = 3;

type Dependencies = {
  clock: Clock;
  onBlock: Subscribe<MotionBlock>;
  /** Null if unknown, as in a garage, where calibrating is allowed. */
  getSpeedMps(): number | null;
};

/** Takes the mean direction of gravity as upright, or gives the reason for refusing. */
export async function measureCalibration(
  { clock, onBlock, getSpeedMps }: Dependencies,
  mount: Mount,
): Promise<Calibration | Exclude<CalibrationResult, 'calibrated'>> {
  const isMoving = () => (getSpeedMps() ?? 0) > STANDSTILL_SPEED_MPS;
  if (isMoving()) return 'vehicleMoving';

  const blocks: MotionBlock[] = [];
  const unsubscribe = onBlock((block) => blocks.push(block));
  await waitMs(clock, CALIBRATION_DURATION_MS);
  unsubscribe();
  // The first block includes the tap that started the calibration.
  blocks.shift();

  if (isMoving()) return 'vehicleMoving';
  if (blocks.length < MIN_BLOCK_COUNT) return 'noSensorData';
  const restingMean = getRestingMean(blocks);
  return restingMean ? createCalibration(restingMean.force, mount) : 'deviceMoved';
}
