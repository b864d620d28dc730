import type { PermissionName, SystemSettingsPage } from '@/types/system';

import type { CompanionServices } from '../types/services';
import type { Requirement, RequirementName } from '../types/setup';

import { ANDROID_AUTO_PACKAGE } from './androidAutoPackage';

const ANDROID_AUTO_STORE_URL = `market://details?id=${ANDROID_AUTO_PACKAGE}`;

type Dependencies = Pick<CompanionServices, 'phone' | 'permissions' | 'system'>;

type RequirementCheck =
  | { permission: PermissionName }
  | { page: SystemSettingsPage; switchName: 'isWifiOn' | 'isLocationOn' | 'isBluetoothOn' }
  | { storeUrl: string };

const CHECKS: Record<RequirementName, RequirementCheck> = {
  androidAutoMissing: { storeUrl: ANDROID_AUTO_STORE_URL },
  nearbyWifiDenied: { permission: 'nearbyWifi' },
  locationDenied: { permission: 'location' },
  bluetoothDenied: { permission: 'bluetooth' },
  wifiOff: { page: 'wifi', switchName: 'isWifiOn' },
  locationOff: { page: 'location', switchName: 'isLocationOn' },
  bluetoothOff: { page: 'bluetooth', switchName: 'isBluetoothOn' },
};

export const SEARCH_REQUIREMENTS: RequirementName[] = [
  'androidAutoMissing',
  'nearbyWifiDenied',
  'locationDenied',
  'wifiOff',
  'locationOff',
];
export const BOND_REQUIREMENTS: RequirementName[] = ['bluetoothDenied', 'bluetoothOff'];

export function createRequirementChecker({ phone, permissions, system }: Dependencies) {
  async function checkRequirement(name: RequirementName): Promise<Requirement | null> {
    const check = CHECKS[name];
    if ('permission' in check) {
      const status = await permissions.getStatus(check.permission);
      return status === 'granted' ? null : { name, isBlocked: status === 'blocked' };
    }
    const isMet =
      'page' in check
        ? (await phone.getSwitches())[check.switchName]
        : await phone.isAndroidAutoInstalled();
    return isMet ? null : { name, isBlocked: false };
  }

  /** With `shouldPrompt`, a missing permission is requested before it is reported. */
  async function findUnmetRequirement(names: RequirementName[], shouldPrompt: boolean) {
    for (const name of names) {
      const check = CHECKS[name];
      if (shouldPrompt && 'permission' in check) await permissions.request(check.permission);
      const requirement = await checkRequirement(name);
      if (requirement) return requirement;
    }
    return null;
  }

  async function resolveRequirement({ name, isBlocked }: Requirement) {
    const check = CHECKS[name];
    if ('storeUrl' in check) await system.openUrl(check.storeUrl);
    else if ('page' in check) await system.openSettings(check.page);
    else if (isBlocked) await system.openSettings('app');
    else await permissions.request(check.permission);
  }

  return { findUnmetRequirement, resolveRequirement };
}

export function isPermissionRequirement({ name }: Requirement) {
  return 'permission' in CHECKS[name];
}
