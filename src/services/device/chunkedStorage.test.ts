import * as fc from 'fast-check';

import { getFuzzRunCount } from '../../../test/fuzz';

import { createChunkedStorage } from './chunkedStorage';

const OLD_VALUE = 'o'.repeat(1200);
const NEW_VALUE = 'n'.repeat(1700);

function setUpStorage() {
  const entries = new Map<string, string>();
  const faults = { remainingWriteCount: Infinity };
  const storage = createChunkedStorage({
    getItem: async (key) => entries.get(key) ?? null,
    async setItem(key, value) {
      if (faults.remainingWriteCount-- <= 0) throw new Error('Keystore failure');
      // The native store encodes as UTF-8, which destroys half of a surrogate pair.
      entries.set(key, Buffer.from(value).toString());
    },
    removeItem: async (key) => void entries.delete(key),
  });
  return { entries, faults, storage };
}

it('returns any stored text', async () => {
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'binary', maxLength: 1600, size: 'max' }), async (value) => {
      const { storage } = setUpStorage();
      await storage.setItem('key', value);

      expect(await storage.getItem('key')).toBe(value);
    }),
    { seed: 1, numRuns: getFuzzRunCount() },
  );
});

it('keeps each entry below 2,048 bytes', async () => {
  const { entries, storage } = setUpStorage();

  await storage.setItem('key', '🏍'.repeat(3000));

  const sizesBytes = [...entries.values()].map((value) => Buffer.byteLength(value));
  expect(Math.max(...sizesBytes)).toBeLessThan(2048);
});

it.each([0, 1, 2, 3, 4])('keeps the old value when a save fails after %d writes', async (count) => {
  const { faults, storage } = setUpStorage();
  await storage.setItem('key', OLD_VALUE);
  faults.remainingWriteCount = count;

  await expect(storage.setItem('key', NEW_VALUE)).rejects.toThrow('Keystore failure');

  expect(await storage.getItem('key')).toBe(OLD_VALUE);
});

it('deletes the chunks of a replaced value', async () => {
  const { entries, storage } = setUpStorage();
  await storage.setItem('key', OLD_VALUE);

  await storage.setItem('key', NEW_VALUE);

  expect([...entries.values()].join('')).not.toContain('o');
});

it('removes every chunk, also those of a failed save', async () => {
  const { entries, faults, storage } = setUpStorage();
  await storage.setItem('key', OLD_VALUE);
  faults.remainingWriteCount = 2;
  await expect(storage.setItem('key', NEW_VALUE)).rejects.toThrow();

  await storage.removeItem('key');

  expect(entries.size).toBe(0);
});

it('applies concurrent saves in order', async () => {
  const { storage } = setUpStorage();

  await Promise.all([storage.setItem('key', NEW_VALUE), storage.setItem('key', OLD_VALUE)]);

  expect(await storage.getItem('key')).toBe(OLD_VALUE);
});

it('reads a value with a missing chunk as absent', async () => {
  const { entries, storage } = setUpStorage();
  await storage.setItem('key', OLD_VALUE);

  entries.delete('key.a.1');

  expect(await storage.getItem('key')).toBeNull();
});
