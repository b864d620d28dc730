import type { KeyValueStorage } from '@/types/storage';

type MemoryStorage = KeyValueStorage & {
  items: Map<string, string>;
  failsReads: boolean;
  failsWrites: boolean;
};

export function createMemoryStorage(initialItems: Record<string, string> = {}): MemoryStorage {
  const storage: MemoryStorage = {
    items: new Map(Object.entries(initialItems)),
    failsReads: false,
    failsWrites: false,
    async getItem(key) {
      if (storage.failsReads) throw new Error(`Simulated read failure for key "${key}".`);
      return storage.items.get(key) ?? null;
    },
    async setItem(key, value) {
      if (storage.failsWrites) throw new Error(`Simulated write failure for key "${key}".`);
      storage.items.set(key, value);
    },
    async removeItem(key) {
      storage.items.delete(key);
    },
  };
  return storage;
}
