import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Dimensions } from 'react-native';

import { createFakeLifecycle } from '../../../dev/fakes/fakeSystem';
import type { SystemBarsModule } from '../../../modules/launcher';
import { mockNativeModule } from '../../../test/android/mockNativeModule';

import { createDisplayService } from './display';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: async () => true }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: async () => undefined }));

function setUpDisplay() {
  const native = mockNativeModule<SystemBarsModule>('BinnacleSystemBars');
  const lifecycle = createFakeLifecycle();
  return { native, lifecycle, display: createDisplayService(native, lifecycle) };
}

it('keeps the screen on until the last tag is released', () => {
  const { display } = setUpDisplay();
  display.setKeepAwake('projection', true);
  display.setKeepAwake('join', true);
  jest.clearAllMocks();

  display.setKeepAwake('join', false);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  display.setKeepAwake('projection', false);

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
  expect(activateKeepAwakeAsync).not.toHaveBeenCalled();
});

it('applies every window setting again when an activity resumes', () => {
  const { native, lifecycle, display } = setUpDisplay();
  display.setKeepAwake('projection', true);
  display.setImmersive(true);
  display.setWindowTheme({ isDark: true, backgroundColor: '#000000' });
  lifecycle.setForeground(false);
  jest.clearAllMocks();

  lifecycle.setForeground(true);

  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(native.setImmersive).toHaveBeenCalledWith(true);
  expect(native.setNavigationBarTheme).toHaveBeenCalledWith(true, '#000000');
});

it('reports the screen in pixels with the longer side as its width', () => {
  Dimensions.set({
    window: { width: 411.43, height: 860, scale: 2.625, fontScale: 1 },
    screen: { width: 411.43, height: 914.29, scale: 2.625, fontScale: 1 },
  });

  expect(setUpDisplay().display.getScreenSizePx()).toEqual({ width: 2400, height: 1080 });
});
