import { type Permission, PermissionsAndroid } from 'react-native';

import type { PermissionName, PermissionService, PermissionStatus } from '@/types/system';
import { API_LEVEL } from '@/utils/apiLevels';

const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';

/** Android permissions that one prompt grants together. */
export type PermissionGroup = {
  getStatus(): Promise<PermissionStatus>;
  request(): Promise<PermissionStatus>;
};

/** An empty group is always granted. */
export function createPermissionGroup(permissions: Permission[]): PermissionGroup {
  // Android reveals that it suppresses the prompt only in the result of a request.
  let isPromptSuppressed = false;

  async function getStatus(): Promise<PermissionStatus> {
    const grants = await Promise.all(permissions.map((name) => PermissionsAndroid.check(name)));
    if (grants.every(Boolean)) {
      isPromptSuppressed = false;
      return 'granted';
    }
    if (isPromptSuppressed) return 'blocked';
    return grants[permissions.indexOf(COARSE_LOCATION)] ? 'approximate' : 'denied';
  }

  async function request() {
    if (permissions.length > 0) {
      const results = await PermissionsAndroid.requestMultiple(permissions);
      isPromptSuppressed = Object.values(results).includes('never_ask_again');
    }
    return getStatus();
  }

  return { getStatus, request };
}

/** The groups that both apps need. `bluetoothPermission` is the app's role besides connecting. */
export function createRadioPermissionGroups(
  apiLevel: number,
  bluetoothPermission:
    'android.permission.BLUETOOTH_ADVERTISE' | 'android.permission.BLUETOOTH_SCAN',
) {
  return {
    // From API 31 Android ignores a request for the precise location alone.
    location: createPermissionGroup([FINE_LOCATION, COARSE_LOCATION]),
    nearbyWifi: createPermissionGroup(
      apiLevel >= API_LEVEL.android13 ? ['android.permission.NEARBY_WIFI_DEVICES'] : [],
    ),
    bluetooth: createPermissionGroup(
      apiLevel >= API_LEVEL.android12
        ? ['android.permission.BLUETOOTH_CONNECT', bluetoothPermission]
        : [],
    ),
  };
}

export function createPermissionService(
  groups: Record<PermissionName, PermissionGroup>,
): PermissionService {
  return {
    getStatus: (name) => groups[name].getStatus(),
    request: (name) => groups[name].request(),
  };
}
