import type { KeyValueStorage } from '@/types/storage';
import { createOperationQueue } from '@/utils/createOperationQueue';

/** At most 2,000 bytes of UTF-8. expo-secure-store advises against values above about 2,048. */
const CHUNK_CODE_POINT_COUNT = 500;

/** A new value goes to the other slot, so an interrupted write leaves the old value readable. */
type Slot = 'a' | 'b';

type Index = { slot: Slot; chunkCount: number };

function getChunkKey(key: string, slot: Slot, chunkIndex: number): string {
  return `${key}.${slot}.${chunkIndex}`;
}

function splitIntoChunks(value: string): string[] {
  const codePoints = Array.from(value);
  return Array.from({ length: Math.ceil(codePoints.length / CHUNK_CODE_POINT_COUNT) }, (_, index) =>
    codePoints.slice(index * CHUNK_CODE_POINT_COUNT, (index + 1) * CHUNK_CODE_POINT_COUNT).join(''),
  );
}

/** Stores values of any size in a `backend` that takes small ones. `key` itself holds the index. */
export function createChunkedStorage(backend: KeyValueStorage): KeyValueStorage {
  const runExclusively = createOperationQueue();

  async function readIndex(key: string): Promise<Index | null> {
    const match = /^([ab]):(\d+)$/.exec((await backend.getItem(key)) ?? '');
    return match && { slot: match[1] as Slot, chunkCount: Number(match[2]) };
  }

  /** Also finds the chunks of an interrupted write, which no index counts. */
  async function clearSlot(key: string, slot: Slot) {
    let chunkCount = 0;
    while ((await backend.getItem(getChunkKey(key, slot, chunkCount))) !== null) chunkCount++;
    // In reverse order, so that an interruption leaves no gap for the search above.
    for (let index = chunkCount - 1; index >= 0; index--) {
      await backend.removeItem(getChunkKey(key, slot, index));
    }
  }

  async function getItem(key: string) {
    const index = await readIndex(key);
    if (!index) return null;
    let value = '';
    for (let chunkIndex = 0; chunkIndex < index.chunkCount; chunkIndex++) {
      const chunk = await backend.getItem(getChunkKey(key, index.slot, chunkIndex));
      if (chunk === null) return null;
      value += chunk;
    }
    return value;
  }

  async function setItem(key: string, value: string) {
    const previousSlot = (await readIndex(key))?.slot ?? 'b';
    const slot = previousSlot === 'a' ? 'b' : 'a';
    const chunks = splitIntoChunks(value);
    await clearSlot(key, slot);
    for (const [chunkIndex, chunk] of chunks.entries()) {
      await backend.setItem(getChunkKey(key, slot, chunkIndex), chunk);
    }
    await backend.setItem(key, `${slot}:${chunks.length}`);
    await clearSlot(key, previousSlot);
  }

  async function removeItem(key: string) {
    await backend.removeItem(key);
    await clearSlot(key, 'a');
    await clearSlot(key, 'b');
  }

  return {
    getItem: (key) => runExclusively(() => getItem(key)),
    setItem: (key, value) => runExclusively(() => setItem(key, value)),
    removeItem: (key) => runExclusively(() => removeItem(key)),
  };
}
