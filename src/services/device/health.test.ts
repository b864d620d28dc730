import type { HealthModule, HealthReading } from '../../../modules/launcher';
import { mockNativeModule } from '../../../test/android/mockNativeModule';

import { createHealthService } from './health';

const READING = {
  thermalStatus: 0,
  hasBattery: true,
  batteryLevel: 51,
  batteryScale: 255,
  isPlugged: false,
};

function setUpHealth(changes: Partial<HealthReading> = {}) {
  const native = mockNativeModule<HealthModule>('BinnacleHealth');
  native.getReading.mockReturnValue({ ...READING, ...changes });
  return { native, service: createHealthService(native) };
}

it('scales the battery level to a percentage', () => {
  expect(setUpHealth().service.getHealth().batteryPercent).toBe(20);
});

it('reports a device without a battery as fully powered', () => {
  const { service } = setUpHealth({ hasBattery: false, batteryLevel: 0 });

  expect(service.getHealth()).toMatchObject({ batteryPercent: 100, isCharging: true });
});

it('reports only the readings that change the health', () => {
  const { native, service } = setUpHealth();
  const listener = jest.fn();
  service.onHealthChange(listener);

  native.sendEvent('onReading', READING);
  native.sendEvent('onReading', { ...READING, thermalStatus: 3 });

  expect(listener.mock.calls).toEqual([
    [{ thermalStatus: 3, batteryPercent: 20, isCharging: false }],
  ]);
});
