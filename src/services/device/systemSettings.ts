import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Linking from 'expo-linking';

import type { SystemSettingsPage } from '@/types/system';

import { getPackageName } from './buildInfo';

const ACTIONS: Record<SystemSettingsPage, ActivityAction> = {
  wifi: ActivityAction.WIFI_SETTINGS,
  hotspot: ActivityAction.TETHER_SETTINGS,
  bluetooth: ActivityAction.BLUETOOTH_SETTINGS,
  location: ActivityAction.LOCATION_SOURCE_SETTINGS,
  date: ActivityAction.DATE_SETTINGS,
  app: ActivityAction.APPLICATION_DETAILS_SETTINGS,
};

/** Resolves once the activity has started. Android does not guarantee that a device has each page. */
async function sendSettingsIntent(action: ActivityAction) {
  try {
    await Linking.sendIntent(action);
  } catch {
    await Linking.sendIntent(ActivityAction.SETTINGS);
  }
}

/** Can resolve before the user returns. */
export async function openSettings(page: SystemSettingsPage): Promise<void> {
  const data = page === 'app' ? `package:${getPackageName()}` : undefined;
  try {
    await startActivityAsync(ACTIONS[page], { data });
  } catch {
    // expo-intent-launcher rejects every call while a result is pending, and the result never
    // arrives if a new activity has replaced the one that requested it.
    await (page === 'app' ? Linking.openSettings() : sendSettingsIntent(ACTIONS[page]));
  }
}

/** Requests no result: choosing this app starts a new activity, which replaces the caller. */
export function openHomeChooser(): Promise<void> {
  return sendSettingsIntent(ActivityAction.HOME_SETTINGS);
}

export async function openUrl(url: string): Promise<void> {
  await Linking.openURL(url);
}
