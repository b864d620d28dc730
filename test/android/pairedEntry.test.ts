import { waitFor } from '@testing-library/react-native';

import phones from '../fixtures/storage/phones.v1.json';
import settings from '../fixtures/storage/settings.v1.json';

import { getLocalModule, mockDevice, startEntry } from './mockDevice';

// Separate from entry.test.ts, because an entry file runs once in each module registry.
it('index.ts starts the foreground service for a stored phone', async () => {
  mockDevice();
  await jest.requireMock('@react-native-async-storage/async-storage').multiSet([
    ['phones', JSON.stringify(phones)],
    ['settings', JSON.stringify({ ...settings, value: { ...settings.value, language: 'en' } })],
  ]);

  startEntry('index');

  await waitFor(
    () =>
      expect(getLocalModule('BinnacleSessionService').start).toHaveBeenCalledWith(
        expect.objectContaining({
          title: expect.stringMatching(/^Waiting for .*Pixel 9/),
          holdsLocks: false,
        }),
        'BinnacleSession',
      ),
    { timeout: 15_000 },
  );
});
