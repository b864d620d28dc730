import { AppRegistry } from 'react-native';

import type { PermissionStatus, SessionNotification } from '@/types/system';

import { createFakeLifecycle } from '../../../dev/fakes/fakeSystem';
import { flushPromises } from '../../../dev/fakes/simulatedClock';
import type { SessionServiceModule } from '../../../modules/peer-radio';
import { mockNativeModule } from '../../../test/android/mockNativeModule';

import { createNotificationService } from './notifications';

const BASE_TYPES = 2 | 16;
const LOCATION_TYPE = 8;
const MICROPHONE_TYPE = 128;

const NOTIFICATION: SessionNotification = {
  channelName: 'Connection',
  title: 'Connected to Pixel',
  actions: [
    { id: 'resume', label: 'Resume' },
    { id: 'disconnect', label: 'Disconnect' },
  ],
  holdsLocks: true,
};

function setUpService(apiLevel = 34, status: PermissionStatus = 'granted') {
  const native = mockNativeModule<SessionServiceModule>('BinnacleSessionService');
  const lifecycle = createFakeLifecycle();
  const service = createNotificationService({
    nativeSessionService: native,
    apiLevel,
    lifecycle,
    permissions: { getStatus: async () => status, request: async () => status },
  });

  async function getLastRequest() {
    await flushPromises();
    return native.start.mock.lastCall?.[0];
  }

  function showNotification(changes: Partial<SessionNotification> = {}) {
    service.showSessionNotification({ ...NOTIFICATION, ...changes });
    return getLastRequest();
  }

  return { native, lifecycle, service, showNotification, getLastRequest };
}

beforeAll(() => {
  // Each test registers the headless task again, about which React Native warns.
  jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
});

it.each<[number, PermissionStatus, number]>([
  [28, 'granted', BASE_TYPES],
  [29, 'granted', BASE_TYPES | LOCATION_TYPE],
  [32, 'granted', BASE_TYPES | LOCATION_TYPE | MICROPHONE_TYPE],
  [32, 'denied', BASE_TYPES],
  [34, 'granted', BASE_TYPES | MICROPHONE_TYPE],
])('on API %d with permissions %s claims service types %d', async (apiLevel, status, expected) => {
  expect(await setUpService(apiLevel, status).showNotification()).toMatchObject({
    serviceTypes: expected,
  });
});

it('adds the microphone type only once the app is visible', async () => {
  const { lifecycle, showNotification, getLastRequest } = setUpService();
  lifecycle.setForeground(false);
  expect(await showNotification()).toMatchObject({ serviceTypes: BASE_TYPES });

  lifecycle.setForeground(true);

  expect(await getLastRequest()).toMatchObject({ serviceTypes: BASE_TYPES | MICROPHONE_TYPE });
});

it('keeps the microphone type during an update in the background', async () => {
  const { lifecycle, showNotification } = setUpService();
  await showNotification();

  lifecycle.setForeground(false);

  expect(await showNotification()).toMatchObject({ serviceTypes: BASE_TYPES | MICROPHONE_TYPE });
});

it('field case 18: holds no lock unless the notification asks for it', async () => {
  expect(await setUpService().showNotification({ holdsLocks: false })).toMatchObject({
    holdsLocks: false,
  });
});

it('opens the activity for Resume only', async () => {
  expect((await setUpService().showNotification())?.actions).toMatchObject([
    { id: 'resume', opensActivity: true },
    { id: 'disconnect', opensActivity: false },
  ]);
});

it('does not start the service when it is hidden at once', async () => {
  const { service, getLastRequest } = setUpService();

  service.showSessionNotification(NOTIFICATION);
  service.hideSessionNotification();

  expect(await getLastRequest()).toBeUndefined();
});

it.each([
  ['resume', true, [['resume']]],
  ['disconnect', false, [['disconnect']]],
  ['disconnect', true, []],
  ['unknown', false, []],
])('maps action %s with isFromActivity %s to %j', (actionId, isFromActivity, expectedCalls) => {
  const { native, service } = setUpService();
  const listener = jest.fn();
  service.onAction(listener);

  native.sendEvent('onAction', { actionId, isFromActivity });

  expect(listener.mock.calls).toEqual(expectedCalls);
});
