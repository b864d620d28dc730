import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { LifecycleService } from '@/types/system';
import { createEmitter } from '@/utils/createEmitter';

import type { DeviceStateModule } from '../../../modules/peer-radio';

import { observeDeviceFlag } from './deviceState';

export function createLifecycleService(nativeDeviceState: DeviceStateModule): LifecycleService {
  const screen = observeDeviceFlag(nativeDeviceState, 'isScreenOn');
  const foreground = createStore(() => AppState.currentState === 'active');
  AppState.addEventListener('change', (state) => foreground.setState(state === 'active'));

  const unlocks = createEmitter();
  let hasReportedUnlock = false;

  /** At most once each time the screen turns on, since both sources can report the same unlock. */
  function reportUnlock() {
    if (hasReportedUnlock) return;
    hasReportedUnlock = true;
    unlocks.emit();
  }

  nativeDeviceState.addListener('onUnlock', reportUnlock);
  screen.onChange((isScreenOn) => {
    if (!isScreenOn) hasReportedUnlock = false;
    // Android does not guarantee ACTION_USER_PRESENT if there is no lock screen to dismiss.
    else if (!nativeDeviceState.getState().isLocked) reportUnlock();
  });

  return {
    isForeground: foreground.getState,
    onForegroundChange: (listener) => foreground.subscribe((value) => listener(value)),
    isScreenOn: screen.getValue,
    onScreenChange: screen.onChange,
    onUnlock: unlocks.subscribe,
  };
}
