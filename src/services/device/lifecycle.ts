import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { DeviceStateModule } from '../../../modules/peer-radio';

import { observeDeviceFlag } from './deviceState';
import { toUnsubscribe } from './nativeSupport';

import type { LifecycleService } from '@/types/system';

export function createLifecycleService(nativeDeviceState: DeviceStateModule): LifecycleService {
  const screen = observeDeviceFlag(nativeDeviceState, 'isScreenOn');
  const foreground = createStore(() => AppState.currentState === 'active');
  AppState.addEventListener('change', (state) => foreground.setState(state === 'active'));

  return {
    isForeground: foreground.getState,
    onForegroundChange: (listener) => foreground.subscribe((value) => listener(value)),
    isScreenOn: screen.getValue,
    onScreenChange: screen.onChange,
    onUnlock: (listener) =>
      toUnsubscribe(nativeDeviceState.addListener('onUnlock', () => listener())),
  };
}
