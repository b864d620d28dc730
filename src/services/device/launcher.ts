import { PixelRatio } from 'react-native';

import type { LauncherService } from '@/types/system';

import type { LauncherModule } from '../../../modules/launcher';

import { getPackageName } from './buildInfo';
import { toUnsubscribe } from './nativeSupport';
import { openHomeChooser } from './systemSettings';

const ICON_SIZE_DP = 72;

export function createLauncherService(nativeLauncher: LauncherModule): LauncherService {
  return {
    packageName: getPackageName(),
    async listApps() {
      const iconSizePx = PixelRatio.getPixelSizeForLayoutSize(ICON_SIZE_DP);
      const activities = await nativeLauncher.listActivities(iconSizePx);
      return activities.map(({ componentName, label, iconUri }) => ({
        id: componentName,
        label,
        iconUri,
      }));
    },
    launchApp: (id) => nativeLauncher.launchActivity(id),
    onAppsChange: (listener) =>
      toUnsubscribe(nativeLauncher.addListener('onAppsChange', () => listener())),
    isDefaultHome: () => nativeLauncher.isDefaultHome(),
    openHomeChooser,
    onHomeKey: (listener) =>
      toUnsubscribe(nativeLauncher.addListener('onHomeKey', () => listener())),
  };
}
