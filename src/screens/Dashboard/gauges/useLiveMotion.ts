import { useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { throttleSubscription } from '@/components/ride/throttleSubscription';
import { useIsOverheating } from '@/hooks/useDeviceHealth';
import { useServices } from '@/hooks/useServices';
import type { LiveMotion } from '@/types/ride';

/** Returns a shared value that follows the motion samples without rendering the caller. */
export function useLiveMotion(fieldName: keyof LiveMotion): SharedValue<number> {
  const { ride, device } = useServices();
  const isOverheating = useIsOverheating();
  const liveValue = useSharedValue(0);

  useEffect(() => {
    let latestValue = 0;
    const subscribeToMotion = (onSample: () => void) =>
      ride.onMotion((motion) => {
        latestValue = motion[fieldName];
        onSample();
      });
    return throttleSubscription(subscribeToMotion, () => liveValue.set(latestValue), {
      clock: device.clock,
      isOverheating,
    });
  }, [ride, device, fieldName, isOverheating, liveValue]);

  return liveValue;
}
