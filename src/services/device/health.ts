import { shallow } from 'zustand/vanilla/shallow';

import type { DeviceHealth, HealthService } from '@/types/system';
import { createEmitter } from '@/utils/createEmitter';

import type { HealthModule, HealthReading } from '../../../modules/launcher';

function toHealth(reading: HealthReading): DeviceHealth {
  const { thermalStatus, hasBattery, batteryLevel, batteryScale, isPlugged } = reading;
  // A permanently wired device can run without a battery, and then reports a level of 0.
  if (!hasBattery || batteryScale <= 0) {
    return { thermalStatus, batteryPercent: 100, isCharging: true };
  }
  const batteryPercent = Math.round((100 * batteryLevel) / batteryScale);
  return { thermalStatus, batteryPercent, isCharging: isPlugged };
}

export function createHealthService(nativeHealth: HealthModule): HealthService {
  const changes = createEmitter<DeviceHealth>();
  let health = toHealth(nativeHealth.getReading());

  nativeHealth.addListener('onReading', (reading) => {
    const nextHealth = toHealth(reading);
    if (shallow(health, nextHealth)) return;
    health = nextHealth;
    changes.emit(health);
  });

  return { getHealth: () => health, onHealthChange: changes.subscribe };
}
