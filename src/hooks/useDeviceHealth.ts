import { useSyncExternalStore } from 'react';

import { useServices } from './useServices';

/** `PowerManager.THERMAL_STATUS_SEVERE`. */
const SEVERE_THERMAL_STATUS = 3;
const LOW_BATTERY_PERCENT = 15;

export function useIsOverheating(): boolean {
  const { health } = useServices().device;
  return useSyncExternalStore(
    health.onHealthChange,
    () => health.getHealth().thermalStatus >= SEVERE_THERMAL_STATUS,
  );
}

export function useIsBatteryLow(): boolean {
  const { health } = useServices().device;
  return useSyncExternalStore(health.onHealthChange, () => {
    const { batteryPercent, isCharging } = health.getHealth();
    return !isCharging && batteryPercent <= LOW_BATTERY_PERCENT;
  });
}
