import { act, fireEvent, screen } from '@testing-library/react-native';

import { getActiveScreenName } from '@/navigation/navigationRef';

import { createFakeApp } from '../../dev/fakes/fakeLauncher';
import { renderApp } from '../renderApp';

const APPS = ['Radio', 'Météo', 'camera'].map((label) => createFakeApp(label));

function renderDrawer(launcherState = {}) {
  return renderApp({
    route: { name: 'Apps' },
    prepare: ({ launcher }) => Object.assign(launcher, { apps: APPS }, launcherState),
  });
}

function getAppLabels() {
  return screen.queryAllByTestId('app').map((tile) => tile.props.accessibilityLabel);
}

function typeQuery(query: string) {
  fireEvent.changeText(screen.getByLabelText('Search apps'), query);
}

it('acceptance 11: the Home key shows Home, and the drawer lists the other apps', async () => {
  const { device, press } = await renderApp({
    route: { name: 'Settings', params: { section: 'system' } },
    prepare: ({ launcher }) => (launcher.apps = APPS),
  });
  await press(/Set as home/);
  expect(await device.launcher.isDefaultHome()).toBe(true);

  act(() => device.launcher.pressHomeKey());
  expect(getActiveScreenName()).toBe('Home');
  await press('Apps');

  expect(await device.launcher.listApps()).toContainEqual(
    expect.objectContaining({ label: 'Binnacle' }),
  );
  expect(getAppLabels()).toEqual(['camera', 'Météo', 'Radio']);
});

it('pauses a projection on the Home key', async () => {
  const { device, services, advanceBy } = await renderApp();
  await advanceBy(3000);
  expect(getActiveScreenName()).toBe('Projection');

  act(() => device.launcher.pressHomeKey());

  expect(getActiveScreenName()).toBe('Home');
  expect(services.connection.store.getState().status).toBe('paused');
});

it('filters without regard to case and accents', async () => {
  await renderDrawer();

  typeQuery('METEO');

  expect(getAppLabels()).toEqual(['Météo']);
});

it('offers to clear a search that matches nothing', async () => {
  const { press } = await renderDrawer();
  typeQuery('%{query}');
  expect(screen.getByText('No app matches “%{query}”')).toBeOnTheScreen();

  await press('Clear search');

  expect(getAppLabels()).toHaveLength(APPS.length);
});

it('launches an app and clears the search', async () => {
  const { device, press } = await renderDrawer();
  typeQuery('rad');

  await press('Radio');

  expect(device.launcher.launchedAppIds).toEqual([APPS[0].id]);
  expect(getAppLabels()).toHaveLength(APPS.length);
});

it('names an app that fails to launch', async () => {
  const { press } = await renderDrawer({ failsLaunch: true });

  await press('Radio');

  expect(screen.getByText(/Could not open Radio/)).toBeOnTheScreen();
});

it('follows installations and removals', async () => {
  const { device } = await renderDrawer();

  await act(async () => device.launcher.setApps([APPS[0], createFakeApp('Compass')]));

  expect(getAppLabels()).toEqual(['Compass', 'Radio']);
});

it('says that the apps are loading', async () => {
  await renderDrawer({ listApps: () => new Promise(() => {}) });

  expect(screen.getByText('Loading apps…')).toBeOnTheScreen();
});

it('says that there is no other app', async () => {
  await renderDrawer({ apps: [] });

  expect(screen.getByText('No other apps')).toBeOnTheScreen();
});

it('lists the apps when a failed query is retried', async () => {
  const { device, press } = await renderDrawer({ failsListing: true });
  expect(screen.getByText('Could not list the apps')).toBeOnTheScreen();
  device.launcher.failsListing = false;

  await press('Try again');

  expect(getAppLabels()).toHaveLength(APPS.length);
});

it('mounts only the first rows of 1,000 apps', async () => {
  await renderDrawer({
    apps: Array.from({ length: 1000 }, (_, index) => createFakeApp(`App ${index}`)),
  });

  expect(getAppLabels()[0]).toBe('App 0');
  expect(getAppLabels().length).toBeLessThan(100);
});
