import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PermissionName, PermissionService, PermissionStatus } from '@/types/system';

export type PermissionStatuses = Record<PermissionName, PermissionStatus>;

/** Neither method rejects: a failed call leaves the status as it was. */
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

  async function updateStatus(name: PermissionName, result: Promise<PermissionStatus>) {
    const status = await result.catch(() => store.getState()[name]);
    if (store.getState()[name] !== status) store.setState({ [name]: status });
    return status;
  }

  async function refresh() {
    const names = Object.keys(store.getState()) as PermissionName[];
    await Promise.all(names.map((name) => updateStatus(name, permissions.getStatus(name))));
  }

  const request = (name: PermissionName) => updateStatus(name, permissions.request(name));

  return { ...store, refresh, request };
}
