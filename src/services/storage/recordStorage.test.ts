import * as fc from 'fast-check';
import { z } from 'zod';

import { createMemoryStorage } from '../../../dev/fakes/memoryStorage';
import { createSimulatedClock } from '../../../dev/fakes/simulatedClock';
import { getFuzzRunCount } from '../../../test/fuzz';

import { createRecordStorage, WRITE_RETRY_DELAY_MS } from './recordStorage';

const counterRecord = {
  key: 'counter',
  version: 2,
  schema: z.object({ count: z.number() }),
  migrations: { 1: (count) => ({ count }) },
};

function createTestStorage(initialItems = {}) {
  const clock = createSimulatedClock();
  const backend = createMemoryStorage(initialItems);
  return { clock, backend, storage: createRecordStorage(backend, clock) };
}

function getBackupTexts(backend) {
  return [...backend.items].filter(([key]) => key.includes('.corrupt.')).map(([, text]) => text);
}

it('reads back a written record after a restart', async () => {
  const { storage, backend, clock } = createTestStorage();

  storage.writeRecord(counterRecord, { count: 3 });
  await storage.flushWrites();

  expect(await createRecordStorage(backend, clock).readRecord(counterRecord)).toEqual({ count: 3 });
});

it('migrates a record of an earlier version', async () => {
  const { storage } = createTestStorage({ counter: '{"version":1,"value":7}' });

  expect(await storage.readRecord(counterRecord)).toEqual({ count: 7 });
});

it.each([
  ['truncated JSON', '{"version":2,"val'],
  ['a value that fails its schema', '{"version":2,"value":{"count":"x"}}'],
  ['a later version', '{"version":3,"value":{"count":1}}'],
])('keeps a backup of %s when the record is written again', async (_description, text) => {
  const { storage, backend } = createTestStorage({ counter: text });

  await storage.readRecord(counterRecord);
  storage.writeRecord(counterRecord, { count: 1 });
  await storage.flushWrites();

  expect(getBackupTexts(backend)).toEqual([text]);
});

it('reports only the corrupt record as unreadable', async () => {
  const { storage } = createTestStorage({ counter: '{', other: '{"version":1,"value":7}' });

  await storage.readRecord(counterRecord);
  await storage.readRecord({ ...counterRecord, key: 'other' });

  expect(storage.status.getState().unreadableKeys).toEqual(['counter']);
});

it('leaves a record intact after a read error', async () => {
  const { storage, backend } = createTestStorage({ counter: '{"version":1,"value":7}' });
  backend.failsReads = true;

  await storage.readRecord(counterRecord);
  backend.failsReads = false;
  await storage.flushWrites();

  expect(await storage.readRecord(counterRecord)).toEqual({ count: 7 });
});

it('does not replace a record that it could neither read nor back up', async () => {
  const { storage, backend } = createTestStorage({ counter: '{"version":1,"value":7}' });
  backend.failsReads = true;

  await storage.readRecord(counterRecord);
  storage.writeRecord(counterRecord, { count: 0 });
  await storage.flushWrites();

  expect(backend.items.get('counter')).toBe('{"version":1,"value":7}');
});

it('reports a failed write', async () => {
  const { storage, backend } = createTestStorage();
  backend.failsWrites = true;

  storage.writeRecord(counterRecord, { count: 1 });
  await storage.flushWrites();

  expect(storage.status.getState().hasWriteFailure).toBe(true);
});

it('retries a failed write with the latest value', async () => {
  const { storage, backend, clock } = createTestStorage();
  backend.failsWrites = true;
  storage.writeRecord(counterRecord, { count: 1 });
  storage.writeRecord(counterRecord, { count: 2 });
  await storage.flushWrites();

  backend.failsWrites = false;
  await clock.advanceBy(WRITE_RETRY_DELAY_MS);

  expect(JSON.parse(backend.items.get('counter')).value).toEqual({ count: 2 });
  expect(storage.status.getState().hasWriteFailure).toBe(false);
});

it('either decodes or backs up any stored text', async () => {
  const envelopeText = fc
    .record({
      version: fc.oneof(fc.integer({ min: -1, max: 4 }), fc.jsonValue()),
      value: fc.jsonValue(),
    })
    .map((envelope) => JSON.stringify(envelope));

  await fc.assert(
    fc.asyncProperty(fc.oneof(fc.string(), fc.json(), envelopeText), async (text) => {
      const { storage, backend } = createTestStorage({ counter: text });

      const value = await storage.readRecord(counterRecord);
      await storage.flushWrites();

      expect(getBackupTexts(backend)).toEqual(value === null ? [text] : []);
    }),
    { seed: 1, numRuns: getFuzzRunCount() },
  );
});
