import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Dimensions } from 'react-native';

import type { DisplayService, LifecycleService } from '@/types/system';

import type { SystemBarsModule } from '../../../modules/launcher';

import { logRejection } from './nativeSupport';
import { createWindowService } from './window';

const KEEP_AWAKE_TAG = 'binnacle';

export function createDisplayService(
  nativeSystemBars: SystemBarsModule,
  lifecycle: Pick<LifecycleService, 'isForeground' | 'onForegroundChange'>,
): DisplayService {
  const windowService = createWindowService();
  const keepAwakeTags = new Set<string>();
  let isImmersive = false;
  let theme: Parameters<DisplayService['setWindowTheme']>[0] | null = null;

  function applyKeepAwake() {
    if (!lifecycle.isForeground()) return;
    // expo-keep-awake sets the window flag only while no tag is active, so release the tag first.
    logRejection('deactivateKeepAwake', deactivateKeepAwake(KEEP_AWAKE_TAG));
    if (keepAwakeTags.size > 0) {
      logRejection('activateKeepAwakeAsync', activateKeepAwakeAsync(KEEP_AWAKE_TAG));
    }
  }

  function applyImmersive() {
    logRejection('setImmersive', nativeSystemBars.setImmersive(isImmersive));
  }

  function applyTheme() {
    if (!theme || !lifecycle.isForeground()) return;
    windowService.setWindowTheme(theme);
    logRejection(
      'setNavigationBarTheme',
      nativeSystemBars.setNavigationBarTheme(theme.isDark, theme.backgroundColor),
    );
  }

  // These settings belong to the activity's window, which Android can replace in the background.
  lifecycle.onForegroundChange((isForeground) => {
    if (!isForeground) return;
    applyKeepAwake();
    applyImmersive();
    applyTheme();
  });

  return {
    setKeepAwake(tag, isEnabled) {
      const wasAwake = keepAwakeTags.size > 0;
      if (isEnabled) keepAwakeTags.add(tag);
      else keepAwakeTags.delete(tag);
      const isAwake = keepAwakeTags.size > 0;
      if (isAwake !== wasAwake) applyKeepAwake();
    },
    setImmersive(value) {
      isImmersive = value;
      applyImmersive();
    },
    setWindowTheme(value) {
      theme = value;
      applyTheme();
    },
    hideSplashScreen: windowService.hideSplashScreen,
    getScreenSizePx() {
      const { width, height, scale } = Dimensions.get('screen');
      return {
        width: Math.round(Math.max(width, height) * scale),
        height: Math.round(Math.min(width, height) * scale),
      };
    },
  };
}
