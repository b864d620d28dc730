import { useIsSpeedLocked } from '@/hooks/useIsSpeedLocked';
import { STANDSTILL_SPEED_MPS } from '@/services/ride/rideConstants';

import { useRideReading } from './useRideReading';

/** The speed lock covers a gap in GPS reception. Otherwise an unknown speed counts as stopped. */
export function useIsMoving(): boolean {
  const isSpeedLocked = useIsSpeedLocked();
  const hasSpeed = useRideReading(({ speedMps }) => (speedMps ?? 0) > STANDSTILL_SPEED_MPS);
  return isSpeedLocked || hasSpeed;
}
