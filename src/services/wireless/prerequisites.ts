import type { PermissionStatuses, PermissionStore } from '@/store/permissionStore';
import type { ConnectionErrorCode } from '@/types/connection';
import type { WifiDirectRadio } from '@/types/radios';
import type { LocationService } from '@/types/sensors';
import { API_LEVEL } from '@/utils/apiLevels';

const NEARBY_WIFI_API_LEVEL = API_LEVEL.android13;
const LOCATION_ENFORCED_API_LEVEL = API_LEVEL.android10;

/** The permission that covers Wi-Fi Direct, peer discovery included, at `apiLevel`. */
export function getWifiDirectPermission(apiLevel: number): 'nearbyWifi' | 'location' {
  return apiLevel >= NEARBY_WIFI_API_LEVEL ? 'nearbyWifi' : 'location';
}

export function getPermissionErrorCode(apiLevel: number): ConnectionErrorCode {
  return getWifiDirectPermission(apiLevel) === 'location' ? 'locationDenied' : 'nearbyWifiDenied';
}

/** Returns the code for a permission that group creation needs and lacks, or null. */
export function findDeniedPermission(apiLevel: number, statuses: PermissionStatuses) {
  const isGranted = statuses[getWifiDirectPermission(apiLevel)] === 'granted';
  return isGranted || apiLevel < LOCATION_ENFORCED_API_LEVEL
    ? null
    : getPermissionErrorCode(apiLevel);
}

export type PrerequisiteDependencies = {
  wifiDirect: WifiDirectRadio;
  apiLevel: number;
  permissions: PermissionStore;
  location: Pick<LocationService, 'isEnabled'>;
};

/** Resolves with what prevents group creation, or with null. */
export async function findMissingPrerequisite({
  wifiDirect,
  apiLevel,
  permissions,
  location,
}: PrerequisiteDependencies): Promise<ConnectionErrorCode | null> {
  if (!wifiDirect.isEnabled()) return 'wifiOff';
  const permissionErrorCode = findDeniedPermission(apiLevel, permissions.getState());
  if (permissionErrorCode) return permissionErrorCode;
  const needsLocation = apiLevel >= LOCATION_ENFORCED_API_LEVEL && apiLevel < NEARBY_WIFI_API_LEVEL;
  return needsLocation && !(await location.isEnabled()) ? 'locationOff' : null;
}
