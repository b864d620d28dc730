import * as Notifications from 'expo-notifications';
import { PermissionsAndroid } from 'react-native';

import type { PermissionName } from '@/types/system';

import { createHeadUnitPermissions } from './permissions';

jest.mock('expo-notifications', () => ({ getPermissionsAsync: jest.fn() }));

const check = jest.spyOn(PermissionsAndroid, 'check');
const requestMultiple = jest.spyOn(PermissionsAndroid, 'requestMultiple');

function setGrantedPermissions(...names: string[]) {
  check.mockImplementation(async (name) => names.includes(name.replace('android.permission.', '')));
}

function setPromptResult(result: 'denied' | 'never_ask_again') {
  requestMultiple.mockImplementation(
    async (names) => Object.fromEntries(names.map((name) => [name, result])) as never,
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  setGrantedPermissions();
  setPromptResult('denied');
});

it.each<[PermissionName, number, string[]]>([
  ['location', 24, ['ACCESS_FINE_LOCATION', 'ACCESS_COARSE_LOCATION']],
  ['microphone', 24, ['RECORD_AUDIO']],
  ['bluetooth', 31, ['BLUETOOTH_CONNECT', 'BLUETOOTH_ADVERTISE']],
  ['nearbyWifi', 33, ['NEARBY_WIFI_DEVICES']],
])('requests %s on API %d as %j', async (name, apiLevel, expectedNames) => {
  await createHeadUnitPermissions(apiLevel).request(name);

  expect(requestMultiple).toHaveBeenCalledWith(
    expectedNames.map((expectedName) => `android.permission.${expectedName}`),
  );
});

it.each<[PermissionName, number]>([
  ['bluetooth', 30],
  ['nearbyWifi', 32],
  ['notifications', 32],
])('grants %s on API %d without a prompt', async (name, apiLevel) => {
  expect(await createHeadUnitPermissions(apiLevel).request(name)).toBe('granted');
  expect(requestMultiple).not.toHaveBeenCalled();
});

it('reports approximate when only the coarse location is granted', async () => {
  setGrantedPermissions('ACCESS_COARSE_LOCATION');

  expect(await createHeadUnitPermissions(34).getStatus('location')).toBe('approximate');
});

it('reports denied when only part of a group is granted', async () => {
  setGrantedPermissions('BLUETOOTH_CONNECT');

  expect(await createHeadUnitPermissions(34).getStatus('bluetooth')).toBe('denied');
});

it('stays blocked after Android suppresses the prompt', async () => {
  const permissions = createHeadUnitPermissions(34);
  setPromptResult('never_ask_again');

  await permissions.request('microphone');

  expect(await permissions.getStatus('microphone')).toBe('blocked');
});

it('reports blocked when Android suppresses the prompt for the precise location', async () => {
  setGrantedPermissions('ACCESS_COARSE_LOCATION');
  setPromptResult('never_ask_again');

  expect(await createHeadUnitPermissions(34).request('location')).toBe('blocked');
});

it('reports granted once the user allows a blocked permission in the settings', async () => {
  const permissions = createHeadUnitPermissions(34);
  setPromptResult('never_ask_again');
  await permissions.request('microphone');

  setGrantedPermissions('RECORD_AUDIO');

  expect(await permissions.getStatus('microphone')).toBe('granted');
});

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'denied'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('maps the notification response %j to %s', async (response, expectedStatus) => {
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue(response as never);

  expect(await createHeadUnitPermissions(33).getStatus('notifications')).toBe(expectedStatus);
});
