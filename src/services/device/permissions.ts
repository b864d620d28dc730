import * as Notifications from 'expo-notifications';

import type { PermissionService, PermissionStatus } from '@/types/system';
import { API_LEVEL } from '@/utils/apiLevels';

import {
  createPermissionGroup,
  createPermissionService,
  createRadioPermissionGroups,
  type PermissionGroup,
} from './runtimePermissions';

function toStatus(response: Notifications.NotificationPermissionsStatus): PermissionStatus {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'denied' : 'blocked';
}

function createNotificationGroup(apiLevel: number): PermissionGroup {
  if (apiLevel < API_LEVEL.android13) return createPermissionGroup([]);
  return {
    getStatus: async () => toStatus(await Notifications.getPermissionsAsync()),
    request: async () => toStatus(await Notifications.requestPermissionsAsync()),
  };
}

export function createHeadUnitPermissions(apiLevel: number): PermissionService {
  return createPermissionService({
    ...createRadioPermissionGroups(apiLevel, 'android.permission.BLUETOOTH_ADVERTISE'),
    microphone: createPermissionGroup(['android.permission.RECORD_AUDIO']),
    notifications: createNotificationGroup(apiLevel),
  });
}
