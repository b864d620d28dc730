import { AppState } from 'react-native';

import type { DeviceStateModule } from '../../../modules/peer-radio';
import { mockNativeModule } from '../../../test/android/mockNativeModule';

import { createLifecycleService } from './lifecycle';

const STATE = {
  isWifiOn: true,
  isBluetoothOn: true,
  isLocationOn: true,
  isScreenOn: true,
  isLocked: false,
};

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

describe('onUnlock', () => {
  function setUpUnlock({ isLocked }: { isLocked: boolean }) {
    const { native, lifecycle, listener } = setUpLifecycle();
    native.getState.mockReturnValue({ ...STATE, isLocked });
    lifecycle.onUnlock(listener);

    function cycleScreen() {
      native.sendEvent('onStateChange', { ...STATE, isLocked, isScreenOn: false });
      native.sendEvent('onStateChange', { ...STATE, isLocked });
    }

    return { native, listener, cycleScreen };
  }

  it('waits until the lock screen is dismissed', () => {
    const { native, listener, cycleScreen } = setUpUnlock({ isLocked: true });
    cycleScreen();
    expect(listener).not.toHaveBeenCalled();

    native.sendEvent('onUnlock');

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('fires each time the screen turns on without a lock screen', () => {
    const { listener, cycleScreen } = setUpUnlock({ isLocked: false });

    cycleScreen();
    cycleScreen();

    expect(listener).toHaveBeenCalledTimes(2);
  });

  it('fires once if Android also broadcasts that unlock', () => {
    const { native, listener, cycleScreen } = setUpUnlock({ isLocked: false });

    cycleScreen();
    native.sendEvent('onUnlock');

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
