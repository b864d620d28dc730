import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import { createWirelessPeerLink } from '@/services/wireless/createWirelessPeerLink';
import type { Clock } from '@/types/clock';
import type { Radios } from '@/types/radios';
import type { DeviceServices } from '@/types/services';

import {
  nativeHealth,
  nativeKeys,
  nativeLauncher,
  nativeSystemBars,
} from '../../../modules/launcher';
import {
  nativeBluetooth,
  nativeClock,
  nativeDeviceState,
  nativeSessionService,
  nativeSockets,
  nativeWifiDirect,
} from '../../../modules/peer-radio';
import { nativeProjection } from '../../../modules/projection';

import { ProjectionSurface } from './ProjectionSurface';
import { createBluetoothRadio } from './bluetoothRadio';
import { readBuildInfo } from './buildInfo';
import { createChime } from './chime';
import { createChunkedStorage } from './chunkedStorage';
import { createNativeClock } from './clock';
import { observeDeviceFlag } from './deviceState';
import { createDisplayService } from './display';
import { createFileService } from './files';
import { createHealthService } from './health';
import { createKeyService, syncMediaSessionState } from './keys';
import { createLauncherService } from './launcher';
import { createLifecycleService } from './lifecycle';
import { createLocaleService } from './locale';
import { createLocationService } from './location';
import { createMotionService } from './motion';
import { createNotificationService } from './notifications';
import { createHeadUnitPermissions } from './permissions';
import { createProjectionTransport } from './projectionTransport';
import { createRandomService } from './random';
import { createSockets } from './sockets';
import { openSettings, openUrl } from './systemSettings';
import { createWifiDirectRadio } from './wifiDirectRadio';

function createRadios(clock: Clock): Radios {
  const sockets = createSockets(nativeSockets);
  const wifiSwitch = observeDeviceFlag(nativeDeviceState, 'isWifiOn');
  const bluetoothSwitch = observeDeviceFlag(nativeDeviceState, 'isBluetoothOn');
  return {
    wifiDirect: createWifiDirectRadio(nativeWifiDirect, wifiSwitch, clock),
    bluetooth: createBluetoothRadio(nativeBluetooth, bluetoothSwitch, sockets),
    tcp: { listen: sockets.listenTcp },
  };
}

/** Call once, before the first render. The services live as long as the JavaScript runtime. */
export function createDeviceServices(): DeviceServices {
  const buildInfo = readBuildInfo();
  const clock = createNativeClock(nativeClock);
  const lifecycle = createLifecycleService(nativeDeviceState);
  const location = createLocationService();
  const permissions = createHeadUnitPermissions(buildInfo.apiLevel);
  const random = createRandomService();
  const secureStorage = createChunkedStorage({
    getItem: SecureStore.getItemAsync,
    setItem: SecureStore.setItemAsync,
    removeItem: SecureStore.deleteItemAsync,
  });

  return {
    createPeerLink(stores) {
      const peerLink = createWirelessPeerLink({
        ...stores,
        buildInfo,
        clock,
        location,
        radios: createRadios(clock),
        random,
        secureStorage,
        transport: createProjectionTransport(nativeProjection),
      });
      syncMediaSessionState(nativeKeys, peerLink);
      return peerLink;
    },
    ProjectionSurface,
    buildInfo,
    clock,
    display: createDisplayService(nativeSystemBars, lifecycle),
    files: createFileService(),
    health: createHealthService(nativeHealth),
    keys: createKeyService(nativeKeys),
    keyValueStorage: AsyncStorage,
    launcher: createLauncherService(nativeLauncher),
    lifecycle,
    locale: createLocaleService(),
    location,
    motion: createMotionService(),
    notifications: createNotificationService({
      nativeSessionService,
      apiLevel: buildInfo.apiLevel,
      lifecycle,
      permissions,
    }),
    permissions,
    random,
    secureStorage,
    system: { openSettings, openUrl, playChime: createChime() },
  };
}
