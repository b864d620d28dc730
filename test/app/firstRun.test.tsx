import { screen } from '@testing-library/react-native';

import { renderApp } from '../renderApp';

const ALL_DENIED = {
  location: 'denied',
  nearbyWifi: 'denied',
  bluetooth: 'denied',
  notifications: 'denied',
  microphone: 'denied',
} as const;

async function renderFirstRun({ apiLevel = 34, statuses = {}, answers = {} } = {}) {
  const app = await renderApp({
    isFirstRun: true,
    prepare(device) {
      device.buildInfo.apiLevel = apiLevel;
      device.permissions.statuses = { ...ALL_DENIED, ...statuses };
      device.permissions.answers = answers;
    },
  });
  const request = jest.spyOn(app.device.permissions, 'request');
  return { ...app, getRequestedNames: () => request.mock.calls.map(([name]) => name) };
}

describe('First run', () => {
  it.each([
    [28, ['location', 'microphone']],
    [31, ['location', 'bluetooth', 'microphone']],
    [34, ['location', 'nearbyWifi', 'bluetooth', 'notifications', 'microphone']],
  ])('requests the permissions that exist at API level %i', async (apiLevel, expectedNames) => {
    const { press, getRequestedNames } = await renderFirstRun({ apiLevel });
    await press('I understand');
    expect(getRequestedNames()).toEqual(expectedNames);
  });

  it('explains that Wi-Fi Direct needs location below API level 33', async () => {
    await renderFirstRun({ apiLevel: 30 });
    expect(screen.getByText('Speed, altitude, sunset and Wi-Fi Direct')).toBeOnTheScreen();
  });

  it('checks a permission once it is granted', async () => {
    const { press } = await renderFirstRun();
    await press(/Nearby devices/, 'checkbox');
    expect(screen.getByRole('checkbox', { name: /Nearby devices/ })).toBeChecked();
  });

  it('does not request a permission again that was just denied', async () => {
    const { press, getRequestedNames } = await renderFirstRun({ answers: { location: 'denied' } });
    await press(/Location/, 'checkbox');
    await press('I understand');
    expect(getRequestedNames().filter((name) => name === 'location')).toHaveLength(1);
  });

  it("opens the app's settings page for a blocked permission", async () => {
    const { press, device } = await renderFirstRun({ statuses: { microphone: 'blocked' } });
    await press(/Microphone/, 'checkbox');
    expect(device.system.openedPages).toEqual(['app']);
  });

  it('opens Pairing although every permission is denied', async () => {
    const { press } = await renderFirstRun({ answers: ALL_DENIED });
    await press('I understand');
    expect(screen.getByRole('heading', { name: 'Pair a phone' })).toBeOnTheScreen();
  });

  it('offers to become the home app', async () => {
    const { press } = await renderFirstRun();
    await press(/Home app/, 'checkbox');
    expect(screen.getByRole('checkbox', { name: /Home app/ })).toBeChecked();
  });

  it('is not shown again after a restart', async () => {
    const { press, restart } = await renderFirstRun();
    await press('I understand');
    await restart();
    expect(screen.queryByText('Eyes on the road')).toBeNull();
  });
});
