import { AppState } from 'react-native';

import type { DeviceStateModule } from '../../../modules/peer-radio';
import { mockNativeModule } from '../../../test/android/mockNativeModule';

import { createLifecycleService } from './lifecycle';

const STATE = { isWifiOn: true, isBluetoothOn: true, isLocationOn: true, isScreenOn: true };

function setUpLifecycle() {
  const native = mockNativeModule<DeviceStateModule>('BinnacleDeviceState');
  native.getState.mockReturnValue(STATE);
  return { native, lifecycle: createLifecycleService(native), listener: jest.fn() };
}

it('reports a screen change but not a change of another switch', () => {
  const { native, lifecycle, listener } = setUpLifecycle();
  lifecycle.onScreenChange(listener);

  native.sendEvent('onStateChange', { ...STATE, isWifiOn: false });
  native.sendEvent('onStateChange', { ...STATE, isScreenOn: false });

  expect(listener.mock.calls).toEqual([[false]]);
  expect(lifecycle.isScreenOn()).toBe(false);
});

it('is in the foreground only while the app state is active', () => {
  const { lifecycle, listener } = setUpLifecycle();
  const setAppState = jest.mocked(AppState.addEventListener).mock.lastCall?.[1];
  lifecycle.onForegroundChange(listener);

  setAppState?.('active');
  setAppState?.('background');

  expect(listener.mock.calls).toEqual([[true], [false]]);
});
