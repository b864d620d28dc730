import { createStore } from 'zustand/vanilla';

import type { Subscribe } from '@/utils/createEmitter';

import type { DeviceState, DeviceStateModule } from '../../../modules/peer-radio';

export type ObservedFlag = { getValue(): boolean; onChange: Subscribe<boolean> };

export function observeDeviceFlag(
  nativeDeviceState: DeviceStateModule,
  name: keyof DeviceState,
): ObservedFlag {
  const store = createStore(() => nativeDeviceState.getState()[name]);
  nativeDeviceState.addListener('onStateChange', (state) => store.setState(state[name]));

  return {
    getValue: store.getState,
    onChange: (listener) => store.subscribe((value) => listener(value)),
  };
}
