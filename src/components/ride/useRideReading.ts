import { useCallback, useSyncExternalStore } from 'react';

import { useIsOverheating } from '@/hooks/useDeviceHealth';
import { useServices } from '@/hooks/useServices';
import type { RideReadings } from '@/types/ride';

import { throttleSubscription } from './throttleSubscription';

/** `selectValue` must return a primitive. Updates are slower while the device is overheating. */
export function useRideReading<Value>(selectValue: (readings: RideReadings) => Value): Value {
  const { ride, device } = useServices();
  const isOverheating = useIsOverheating();
  const subscribe = useCallback(
    (onUpdate: () => void) =>
      throttleSubscription(ride.readings.subscribe, onUpdate, {
        clock: device.clock,
        isOverheating,
      }),
    [ride, device, isOverheating],
  );
  return useSyncExternalStore(subscribe, () => selectValue(ride.readings.getState()));
}
