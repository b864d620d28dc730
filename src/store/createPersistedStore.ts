import { persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RecordDefinition } from '@/services/storage/recordDefinition';
import type { RecordStorage } from '@/services/storage/recordStorage';

/** Every `setState` is saved. Await `load` first, or the defaults replace the stored record. */
export type PersistedStore<State> = StoreApi<State> & { load(): Promise<void> };

export function createPersistedStore<State extends object>(
  storage: RecordStorage,
  definition: RecordDefinition<State>,
  defaultState: State,
): PersistedStore<State> {
  const store = createStore<State>()(
    persist(() => defaultState, {
      name: definition.key,
      skipHydration: true,
      storage: {
        async getItem() {
          const state = await storage.readRecord(definition);
          return state && { state };
        },
        setItem: (_key, { state }) => storage.writeRecord(definition, state),
        removeItem: () => storage.removeRecord(definition),
      },
    }),
  );
  return { ...store, load: async () => store.persist.rehydrate() };
}
