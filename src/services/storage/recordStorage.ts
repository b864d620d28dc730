import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clock } from '@/types/clock';
import type { KeyValueStorage } from '@/types/storage';
import { createTimer } from '@/utils/createTimer';

import { decodeRecord, encodeRecord, type RecordDefinition } from './recordDefinition';

export const WRITE_RETRY_DELAY_MS = 5000;

type StorageStatus = {
  hasWriteFailure: boolean;
  /** Keys whose stored value could not be read or decoded since start-up. */
  unreadableKeys: string[];
};

export type RecordStorage = {
  status: StoreApi<StorageStatus>;
  /** Resolves with null if the record is missing or unreadable. Never rejects. */
  readRecord<Value>(definition: RecordDefinition<Value>): Promise<Value | null>;
  /** Queues the write and retries until it succeeds. Queued writes to one key are coalesced. */
  writeRecord<Value>(definition: RecordDefinition<Value>, value: Value): void;
  removeRecord(definition: { key: string }): void;
  /** Attempts every queued write now. Never rejects; see `status` for the outcome. */
  flushWrites(): Promise<void>;
};

export function createRecordStorage(backend: KeyValueStorage, clock: Clock): RecordStorage {
  const status = createStore<StorageStatus>(() => ({ hasWriteFailure: false, unreadableKeys: [] }));
  /** A null text is a removal. */
  const pendingTextByKey = new Map<string, string | null>();
  /** Keys whose stored text must be copied to a backup key before it is replaced. */
  const keysAwaitingBackup = new Set<string>();
  let lastFlush = Promise.resolve();
  const retryTimer = createTimer(clock);

  async function backUpRecord(key: string) {
    const text = await backend.getItem(key);
    if (text !== null) await backend.setItem(`${key}.corrupt.${clock.getEpochMs()}`, text);
    keysAwaitingBackup.delete(key);
  }

  async function commitWrite(key: string, text: string | null) {
    if (keysAwaitingBackup.has(key)) await backUpRecord(key);
    await (text === null ? backend.removeItem(key) : backend.setItem(key, text));
    if (pendingTextByKey.get(key) === text) pendingTextByKey.delete(key);
  }

  async function commitPendingWrites() {
    retryTimer.cancel();
    let hasWriteFailure = false;
    for (const [key, text] of [...pendingTextByKey]) {
      try {
        await commitWrite(key, text);
      } catch {
        hasWriteFailure = true;
      }
    }
    if (hasWriteFailure) retryTimer.start(WRITE_RETRY_DELAY_MS, flushWrites);
    if (hasWriteFailure !== status.getState().hasWriteFailure) status.setState({ hasWriteFailure });
  }

  function flushWrites() {
    lastFlush = lastFlush.then(commitPendingWrites);
    return lastFlush;
  }

  function queueWrite(key: string, text: string | null) {
    pendingTextByKey.set(key, text);
    void flushWrites();
  }

  function markUnreadable(key: string) {
    keysAwaitingBackup.add(key);
    status.setState(({ unreadableKeys }) => ({
      unreadableKeys: [...new Set([...unreadableKeys, key])],
    }));
  }

  async function readRecord<Value>(definition: RecordDefinition<Value>) {
    const { key } = definition;
    let text = pendingTextByKey.get(key);
    try {
      if (text === undefined) text = await backend.getItem(key);
      return text === null ? null : decodeRecord(definition, text);
    } catch {
      markUnreadable(key);
      // Corrupt text moves to its backup key now. After an I/O error the record may be intact.
      if (text !== undefined) queueWrite(key, null);
      return null;
    }
  }

  return {
    status,
    readRecord,
    writeRecord: (definition, value) => queueWrite(definition.key, encodeRecord(definition, value)),
    removeRecord: ({ key }) => queueWrite(key, null),
    flushWrites,
  };
}
