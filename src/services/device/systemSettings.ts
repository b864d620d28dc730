import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Linking from 'expo-linking';

import { getPackageName } from './buildInfo';

import type { SystemSettingsPage } from '@/types/system';

const ACTIONS: Record<SystemSettingsPage | 'home', ActivityAction> = {
  wifi: ActivityAction.WIFI_SETTINGS,
  hotspot: ActivityAction.TETHER_SETTINGS,
  bluetooth: ActivityAction.BLUETOOTH_SETTINGS,
  location: ActivityAction.LOCATION_SOURCE_SETTINGS,
  date: ActivityAction.DATE_SETTINGS,
  app: ActivityAction.APPLICATION_DETAILS_SETTINGS,
  home: ActivityAction.HOME_SETTINGS,
};

/** Resolves when the user returns. */
export async function openSettings(page: SystemSettingsPage | 'home'): Promise<void> {
  const data = page === 'app' ? `package:${getPackageName()}` : undefined;
  try {
    await startActivityAsync(ACTIONS[page], { data });
  } catch {
    // Android does not guarantee that a device has each page.
    await startActivityAsync(ActivityAction.SETTINGS);
  }
}

export async function openUrl(url: string): Promise<void> {
  await Linking.openURL(url);
}
