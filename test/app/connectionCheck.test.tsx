import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../renderApp';

const route = { name: 'ConnectionCheck' };

it('shows the band and the BSSID source once the group is up', async () => {
  const { advanceBy } = await renderApp({ route });

  await advanceBy(1000);

  expect(screen.getByTestId('check-group')).toHaveTextContent(/5 GHz/);
  expect(screen.getByTestId('check-bssid')).toHaveTextContent(/Found by this device/);
});

it('shows the time per stage, frame rate and round-trip time of the connection', async () => {
  const { advanceBy } = await renderApp({ route });

  await advanceBy(15_000);

  for (const expectedText of ['0.8 s', '30 fps', '14 ms']) {
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  }
});

it('opens the Bluetooth settings from the failing Bluetooth row', async () => {
  const { device } = await renderApp({ route });
  act(() => device.getPeerLink().setLinkStatus({ isBluetoothOn: false }));

  fireEvent.press(screen.getByTestId('check-bluetooth'));

  expect(device.system.openedPages).toEqual(['bluetooth']);
});

it('clears the permission row once the permission is granted', async () => {
  const { advanceBy } = await renderApp({
    route,
    prepare: ({ permissions }) => (permissions.statuses.nearbyWifi = 'denied'),
  });

  fireEvent.press(screen.getByTestId('check-permissions'));
  await advanceBy(0);

  expect(screen.getByTestId('check-permissions')).toHaveTextContent(/Allowed/);
});

it('says when the log cannot be shared', async () => {
  const { press, device } = await renderApp({ route });
  device.files.shareTextFile = () => Promise.reject(new Error('Simulated failure.'));

  await press('Share log');

  expect(screen.getByText('Could not share the log.')).toBeOnTheScreen();
});
