import { readBuildInfo } from '@/services/device/buildInfo';
import { createNativeClock } from '@/services/device/clock';
import { createLifecycleService } from '@/services/device/lifecycle';
import { createLocaleService } from '@/services/device/locale';
import { toUnsubscribe } from '@/services/device/nativeSupport';
import {
  createPermissionGroup,
  createPermissionService,
  createRadioPermissionGroups,
} from '@/services/device/runtimePermissions';
import { createSockets } from '@/services/device/sockets';
import { openSettings, openUrl } from '@/services/device/systemSettings';
import { createWindowService } from '@/services/device/window';

import {
  nativeBluetooth,
  nativeClock,
  nativeDeviceState,
  nativeSockets,
  nativeWifiDirect,
  nativeWifiScan,
} from '../../../../modules/peer-radio';
import type { CompanionServices, PhoneService } from '../../types/services';
import { ANDROID_AUTO_PACKAGE } from '../androidAutoPackage';

import { createBluetoothClient } from './bluetoothClient';
import { createWifiClient } from './wifiClient';

function createPhoneService(): PhoneService {
  return {
    getDeviceName: () => nativeDeviceState.getDeviceName(),
    isAndroidAutoInstalled: () => nativeDeviceState.isPackageEnabled(ANDROID_AUTO_PACKAGE),
    async getSwitches() {
      const { isWifiOn, isBluetoothOn, isLocationOn } = nativeDeviceState.getState();
      return { isWifiOn, isBluetoothOn, isLocationOn };
    },
    onSwitchChange: (listener) =>
      toUnsubscribe(nativeDeviceState.addListener('onStateChange', () => listener())),
  };
}

/** Call once, before the first render. */
export function createCompanionServices(): CompanionServices {
  const { apiLevel } = readBuildInfo();
  const clock = createNativeClock(nativeClock);
  const sockets = createSockets(nativeSockets);

  return {
    wifi: createWifiClient({ nativeWifiDirect, nativeWifiScan, sockets, clock }),
    bluetooth: createBluetoothClient(nativeBluetooth),
    phone: createPhoneService(),
    permissions: createPermissionService({
      ...createRadioPermissionGroups(apiLevel, 'android.permission.BLUETOOTH_SCAN'),
      microphone: createPermissionGroup([]),
      notifications: createPermissionGroup([]),
    }),
    system: { openSettings, openUrl },
    lifecycle: createLifecycleService(nativeDeviceState),
    display: createWindowService(),
    locale: createLocaleService(),
    clock,
  };
}
