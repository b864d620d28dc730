import type { IconName } from '@/components/Icon';
import type { TranslationKey } from '@/i18n/translator';
import { getWifiDirectPermission } from '@/services/wireless/prerequisites';
import type { Accent } from '@/theme/colors';
import type { PermissionName } from '@/types/system';
import { API_LEVEL } from '@/utils/apiLevels';

export type PermissionItem = {
  id: 'location' | 'nearby' | 'notifications' | 'microphone';
  /** Permissions that Android presents as one. */
  names: PermissionName[];
  icon: IconName;
  accent: Accent;
  purposeKey: TranslationKey;
};

/** The runtime permissions that exist at `apiLevel`. */
export function listPermissionItems(apiLevel: number): PermissionItem[] {
  const doesWifiNeedLocation = getWifiDirectPermission(apiLevel) === 'location';
  const nearbyNames: PermissionName[] = [];
  if (!doesWifiNeedLocation) nearbyNames.push('nearbyWifi');
  if (apiLevel >= API_LEVEL.android12) nearbyNames.push('bluetooth');

  const items: PermissionItem[] = [
    {
      id: 'location',
      names: ['location'],
      icon: 'crosshairs-gps',
      accent: 'orange',
      purposeKey: `firstRun.location.${doesWifiNeedLocation ? 'purposeWithWifi' : 'purpose'}`,
    },
    {
      id: 'nearby',
      names: nearbyNames,
      icon: 'cellphone-wireless',
      accent: 'green',
      purposeKey: 'firstRun.nearby.purpose',
    },
    {
      id: 'notifications',
      names: apiLevel >= API_LEVEL.android13 ? ['notifications'] : [],
      icon: 'bell',
      accent: 'blue',
      purposeKey: 'firstRun.notifications.purpose',
    },
    {
      id: 'microphone',
      names: ['microphone'],
      icon: 'microphone',
      accent: 'red',
      purposeKey: 'firstRun.microphone.purpose',
    },
  ];
  return items.filter(({ names }) => names.length > 0);
}
