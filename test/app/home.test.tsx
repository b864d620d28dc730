import { act, screen } from '@testing-library/react-native';

import { getActiveScreenName, navigationRef } from '@/navigation/navigationRef';
import { KeyCode } from '@/services/input/keyCodes';

import { renderProjection } from '../projectionHelpers';
import { renderApp } from '../renderApp';

const removePhoneFromRange = (device) => (device.linkScript.isPhoneInRange = false);

async function renderPausedHome() {
  const app = await renderProjection();
  act(() => app.device.launcher.pressHomeKey());
  return app;
}

it('advances the clock each minute', async () => {
  const startTime = new Date(2027, 5, 12, 17, 42, 30).toISOString();
  const { advanceBy } = await renderApp({ startTime, hasPhone: false });

  await advanceBy(30_000);

  expect(screen.getByText('17:43')).toBeOnTheScreen();
});

it.each([
  ['Projection', 'Projection'],
  ['Dashboard', 'Dashboard'],
  ['Apps', 'Apps'],
  ['Settings', 'Settings'],
  ['Not connecting?', 'ConnectionCheck'],
])('opens the screen of "%s"', async (label, expectedScreenName) => {
  const { press } = await renderApp({ prepare: removePhoneFromRange });

  await press(label);

  expect(getActiveScreenName()).toBe(expectedScreenName);
});

it('shows a failed attempt as Searching, with its cause', async () => {
  const { advanceBy } = await renderApp({ prepare: removePhoneFromRange });

  await advanceBy(1000);

  expect(screen.getByText('Searching')).toBeOnTheScreen();
  expect(screen.getByText('Phone not in range')).toBeOnTheScreen();
});

it('offers the import when there is no certificate', async () => {
  const { press } = await renderApp({ hasCertificate: false });

  await press('Import certificate');

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Settings',
    params: { section: 'certificate' },
  });
});

it('opens the Wi-Fi settings when Wi-Fi is off', async () => {
  const { press, advanceBy, device } = await renderApp({
    prepare: ({ linkScript }) => (linkScript.failure = 'wifiOff'),
  });
  await advanceBy(1000);

  await press('Open settings');

  expect(device.system.openedPages).toEqual(['wifi']);
});

it('shows the current track', async () => {
  await renderPausedHome();

  expect(screen.getByText('Coast Road')).toBeOnTheScreen();
});

it('offers Play after the music is paused', async () => {
  const { press } = await renderPausedHome();

  await press('Pause music');

  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

it('sends the next-track key to the phone', async () => {
  const { press, link } = await renderPausedHome();

  await press('Next track');

  expect(link.record.keys.map(({ keyCode }) => keyCode)).toEqual([KeyCode.next, KeyCode.next]);
});
