import { createStore } from 'zustand/vanilla';

import { createTranslatorStore } from '@/i18n/translatorStore';
import { createPermissionStore } from '@/store/permissionStore';
import { createPhoneStore } from '@/store/phoneStore';
import { createSettingsStore } from '@/store/settingsStore';
import type { DeviceServices } from '@/types/services';

import { createConnectionService } from './connection/createConnectionService';
import { createCredentialService } from './credential/createCredentialService';
import { createDiagnosticLog } from './diagnostics/diagnosticLog';
import { forwardVehicleState } from './forwardVehicleState';
import { createRemoteControl } from './input/remoteControl';
import { createTouchLock } from './input/touchLock';
import { createAppCatalog } from './launcher/createAppCatalog';
import { createPairingService } from './pairing/createPairingService';
import { createRideService } from './ride/createRideService';
import { createRecordStorage } from './storage/recordStorage';

export type AppServices = ReturnType<typeof createAppServices>;

/** Call once per process, outside React: a session must outlive the activity. */
export function createAppServices(device: DeviceServices) {
  const { clock, lifecycle, keys } = device;
  const storage = createRecordStorage(device.keyValueStorage, clock);

  const startupStore = createStore(() => ({ isReady: false }));
  const settingsStore = createSettingsStore(storage, device.locale.getSystemLocale().regionCode);
  const permissionStore = createPermissionStore(device.permissions);
  const phoneStore = createPhoneStore(storage);
  const translatorStore = createTranslatorStore({ ...device, settingsStore });

  const linkStores = { phones: phoneStore, permissions: permissionStore };
  const peerLink = device.createPeerLink(linkStores);
  const credentials = createCredentialService(device);
  const connection = createConnectionService({
    ...device,
    ...linkStores,
    peerLink,
    settings: settingsStore,
    credentials: credentials.store,
    translator: translatorStore,
  });
  const pairing = createPairingService({ ...device, ...linkStores, peerLink, storage });
  const ride = createRideService({ ...device, storage, settingsStore, permissionStore });
  const appCatalog = createAppCatalog(device);
  const touchLock = createTouchLock();
  const remoteControl = createRemoteControl({ clock, keys, peerLink, touchLock });
  const diagnosticLog = createDiagnosticLog({ ...device, connection, peerLink });

  async function start() {
    await Promise.all([
      settingsStore.load(),
      phoneStore.load(),
      permissionStore.refresh(),
      credentials.load(),
      ride.load(),
    ]);
    // Set first: if a service throws below, the device still needs its home screen.
    startupStore.setState({ isReady: true });
    lifecycle.onForegroundChange((isForeground) => {
      if (isForeground) void permissionStore.refresh();
    });
    forwardVehicleState({ peerLink, ride, settingsStore });
    ride.start();
    connection.start();
  }

  return {
    device,
    storage,
    startupStore,
    settingsStore,
    permissionStore,
    phoneStore,
    translatorStore,
    peerLink,
    credentials,
    connection,
    pairing,
    ride,
    appCatalog,
    touchLock,
    remoteControl,
    diagnosticLog,
    /** Loads the stored records, then starts the recorder and the connection. */
    start,
  };
}
