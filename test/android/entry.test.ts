import { screen } from '@testing-library/react-native';

import { mockDevice, startEntry } from './mockDevice';

const RENDER_TIMEOUT = { timeout: 15_000 };

beforeAll(mockDevice);

it('index.ts shows the safety notice on a fresh install', async () => {
  startEntry('index');

  expect(await screen.findByText('I understand', {}, RENDER_TIMEOUT)).toBeOnTheScreen();
});

it('companion/index.ts shows its first screen', async () => {
  startEntry('companion/index');

  expect(await screen.findByText('Get started', {}, RENDER_TIMEOUT)).toBeOnTheScreen();
});
