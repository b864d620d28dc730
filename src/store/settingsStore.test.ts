import { createRecordStorage } from '@/services/storage/recordStorage';

import { createMemoryStorage } from '../../dev/fakes/memoryStorage';
import { createSimulatedClock } from '../../dev/fakes/simulatedClock';
import settingsV1 from '../../test/fixtures/storage/settings.v1.json';

import { createDefaultSettings, createSettingsStore } from './settingsStore';

it('opens a settings record of version 1', async () => {
  const backend = createMemoryStorage({ settings: JSON.stringify(settingsV1) });
  const store = createSettingsStore(createRecordStorage(backend, createSimulatedClock()), null);

  await store.load();

  expect(store.getState()).toEqual(settingsV1.value);
});

it.each([
  ['US', 'mph', 'ft'],
  ['GB', 'mph', 'm'],
  ['DE', 'kmh', 'm'],
  [null, 'kmh', 'm'],
])('defaults in region %s to %s and %s', (regionCode, speedUnit, altUnit) => {
  expect(createDefaultSettings(regionCode)).toMatchObject({ speedUnit, altUnit });
});
