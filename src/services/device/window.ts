import * as SplashScreen from 'expo-splash-screen';
import * as SystemUI from 'expo-system-ui';

import type { DisplayService } from '@/types/system';

import { logRejection } from './nativeSupport';

/** Keeps the splash screen visible until `hideSplashScreen`. */
export function createWindowService(): Pick<DisplayService, 'setWindowTheme' | 'hideSplashScreen'> {
  logRejection('preventAutoHideAsync', SplashScreen.preventAutoHideAsync());

  return {
    setWindowTheme: ({ backgroundColor }) =>
      logRejection('setBackgroundColorAsync', SystemUI.setBackgroundColorAsync(backgroundColor)),
    hideSplashScreen: () => SplashScreen.hide(),
  };
}
