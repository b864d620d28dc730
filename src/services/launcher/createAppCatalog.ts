import { createStore } from 'zustand/vanilla';

import type { DeviceServices } from '@/types/services';
import type { InstalledApp } from '@/types/system';

type AppCatalogState = {
  /** `failed` only while there is no earlier list to show. */
  status: 'loading' | 'ready' | 'failed';
  apps: InstalledApp[];
};

/** The other installed apps. Nothing is queried before the first `refresh`, for a fast start. */
export function createAppCatalog({ launcher }: Pick<DeviceServices, 'launcher'>) {
  const store = createStore<AppCatalogState>(() => ({ status: 'loading', apps: [] }));
  const isOtherApp = ({ id }: InstalledApp) => !id.startsWith(`${launcher.packageName}/`);
  let requestCount = 0;

  async function refresh() {
    const requestNumber = ++requestCount;
    if (store.getState().status === 'failed') store.setState({ status: 'loading' });
    const apps = await launcher.listApps().catch(() => null);
    if (requestNumber !== requestCount) return;

    if (apps) store.setState({ status: 'ready', apps: apps.filter(isOtherApp) });
    else if (store.getState().status === 'loading') store.setState({ status: 'failed' });
  }

  async function launchApp(appId: string): Promise<boolean> {
    try {
      await launcher.launchApp(appId);
      return true;
    } catch {
      // The usual cause is an app that was removed or disabled since the last query.
      void refresh();
      return false;
    }
  }

  launcher.onAppsChange(() => {
    if (requestCount > 0) void refresh();
  });

  return {
    store,
    /** Never rejects. When calls overlap, the last one wins. */
    refresh,
    /** Resolves with whether the app started. */
    launchApp,
  };
}
