import { AppRegistry } from 'react-native';

import type {
  LifecycleService,
  NotificationService,
  PermissionService,
  SessionNotification,
} from '@/types/system';
import { API_LEVEL } from '@/utils/apiLevels';

import type { SessionServiceModule } from '../../../modules/peer-radio';

import { logRejection, toUnsubscribe } from './nativeSupport';

const HEADLESS_TASK_KEY = 'BinnacleSession';

/** `ServiceInfo.FOREGROUND_SERVICE_TYPE_*` */
const SERVICE_TYPE = { mediaPlayback: 2, location: 8, connectedDevice: 16, microphone: 128 };

type Dependencies = {
  nativeSessionService: SessionServiceModule;
  apiLevel: number;
  lifecycle: Pick<LifecycleService, 'isForeground' | 'onForegroundChange'>;
  permissions: PermissionService;
};

export function createNotificationService({
  nativeSessionService,
  apiLevel,
  lifecycle,
  permissions,
}: Dependencies): NotificationService {
  let notification: SessionNotification | null = null;
  /** The types that Android grants only to a visible app. The service keeps them until it stops. */
  let whileInUseTypes = 0;

  // The task has no work of its own: it keeps JavaScript timers running while the locks are held.
  AppRegistry.registerHeadlessTask(HEADLESS_TASK_KEY, () => () => new Promise<void>(() => {}));

  async function getWhileInUseTypes() {
    const [microphone, location] = await Promise.all([
      permissions.getStatus('microphone'),
      permissions.getStatus('location'),
    ]);
    const hasMicrophoneType = apiLevel >= API_LEVEL.android11 && microphone === 'granted';
    // On these versions, creating a Wi-Fi Direct group in the background is a location access.
    const hasLocationType =
      apiLevel >= API_LEVEL.android10 && apiLevel < API_LEVEL.android13 && location === 'granted';
    return (
      (hasMicrophoneType ? SERVICE_TYPE.microphone : 0) |
      (hasLocationType ? SERVICE_TYPE.location : 0)
    );
  }

  async function updateService() {
    const availableTypes = await getWhileInUseTypes();
    // Read after the `await`, so that a later `show` or `hide` takes precedence.
    if (!notification) return;
    if (lifecycle.isForeground()) whileInUseTypes = availableTypes;
    const { channelName, title, actions, holdsLocks } = notification;
    await nativeSessionService.start(
      {
        channelName,
        title,
        actions: actions.map((action) => ({ ...action, opensActivity: action.id === 'resume' })),
        serviceTypes: SERVICE_TYPE.connectedDevice | SERVICE_TYPE.mediaPlayback | whileInUseTypes,
        holdsLocks,
      },
      HEADLESS_TASK_KEY,
    );
  }

  // Repeats a start that Android refused in the background, and adds newly permitted types.
  lifecycle.onForegroundChange((isForeground) => {
    if (isForeground) logRejection('SessionService.start', updateService());
  });

  return {
    showSessionNotification(value) {
      notification = value;
      logRejection('SessionService.start', updateService());
    },
    hideSessionNotification() {
      notification = null;
      whileInUseTypes = 0;
      logRejection('SessionService.stop', nativeSessionService.stop());
    },
    onAction: (listener) =>
      toUnsubscribe(
        nativeSessionService.addListener('onAction', ({ actionId, isFromActivity }) => {
          // The activity is exported, so another app could send it any `actionId`.
          if (actionId === 'resume' || (actionId === 'disconnect' && !isFromActivity)) {
            listener(actionId);
          }
        }),
      ),
  };
}
