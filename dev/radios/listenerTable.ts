import type { ByteStream, StreamListener } from '@/types/radios';
import { createEmitter } from '@/utils/createEmitter';

type Entry = { onConnection(stream: ByteStream): void; notifyClosed(): void };

/** The open listeners of one radio, by port or UUID. */
export function createListenerTable<Key>() {
  const entries = new Map<Key, Entry>();

  return {
    open(key: Key, onConnection: Entry['onConnection']): StreamListener {
      const closure = createEmitter();
      const entry = { onConnection, notifyClosed: () => closure.emit() };
      entries.set(key, entry);
      return {
        close() {
          if (entries.get(key) === entry) entries.delete(key);
        },
        onClose: closure.subscribe,
      };
    },
    find: (key: Key) => entries.get(key),
    listKeys: () => [...entries.keys()],
    /** Closes every listener, as the platform does when the radio restarts. */
    failAll() {
      const closedEntries = [...entries.values()];
      entries.clear();
      for (const entry of closedEntries) entry.notifyClosed();
    },
  };
}
