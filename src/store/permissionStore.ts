import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PermissionName, PermissionService, PermissionStatus } from '@/types/system';

export type PermissionStatuses = Record<PermissionName, PermissionStatus>;

export type PermissionStore = StoreApi<PermissionStatuses> & {
  /** Reads every status again. The user can change them while the app is in the background. */
  refresh(): Promise<void>;
  request(name: PermissionName): Promise<PermissionStatus>;
};

export function createPermissionStore(permissions: PermissionService): PermissionStore {
  const store = createStore<PermissionStatuses>(() => ({
    location: 'denied',
    nearbyWifi: 'denied',
    bluetooth: 'denied',
    notifications: 'denied',
    microphone: 'denied',
  }));

  function setStatus(name: PermissionName, status: PermissionStatus) {
    if (store.getState()[name] !== status) store.setState({ [name]: status });
  }

  async function refresh() {
    const names = Object.keys(store.getState()) as PermissionName[];
    await Promise.all(
      names.map(async (name) => setStatus(name, await permissions.getStatus(name))),
    );
  }

  async function request(name: PermissionName) {
    const status = await permissions.request(name);
    setStatus(name, status);
    return status;
  }

  return { ...store, refresh, request };
}
