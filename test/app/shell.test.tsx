import { act, render, renderAsync, screen } from '@testing-library/react-native';
import Toast from 'react-native-toast-message';

import { getActiveScreenName } from '@/navigation/navigationRef';
import { createAppServices } from '@/services/createAppServices';

import { App } from '../../App';
import { createFakeDevice } from '../../dev/fakes/fakeDevice';
import { createSimulatedClock } from '../../dev/fakes/simulatedClock';
import { renderApp } from '../renderApp';

it('keeps the splash screen until the stored records have loaded', () => {
  const device = createFakeDevice(createSimulatedClock());

  render(<App services={createAppServices(device)} />);

  expect(screen.toJSON()).toBeNull();
  expect(device.display.isSplashVisible).toBe(true);
});

it('does not let the Home key skip the safety notice', async () => {
  const { device } = await renderApp({ isFirstRun: true });

  act(() => device.launcher.pressHomeKey());

  expect(getActiveScreenName()).toBe('FirstRun');
});

it('shows a failed write', async () => {
  const { device, services, advanceBy } = await renderApp({ hasPhone: false });
  device.keyValueStorage.failsWrites = true;

  act(() => services.settingsStore.setState({ speedUnit: 'mph' }));
  await advanceBy(0);

  expect(screen.getByText(/Could not save/)).toBeOnTheScreen();
});

it('keeps the paired phone when the settings record is corrupt', async () => {
  const { services } = await renderApp({
    prepare: (device) => device.keyValueStorage.items.set('settings', '{'),
  });

  expect(screen.getByText(/set aside/)).toBeOnTheScreen();
  expect(services.phoneStore.getState().phones).toHaveLength(1);
});

it.each([
  [true, 0],
  [false, 1],
])('with a low battery and isCharging %s shows %i warnings', async (isCharging, expectedCount) => {
  const { device } = await renderApp({ hasPhone: false });

  act(() => device.health.setHealth({ batteryPercent: 10, isCharging }));

  expect(screen.queryAllByText(/Battery low/)).toHaveLength(expectedCount);
});

it('recovers from a render error without ending the session', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const { device, advanceBy, press } = await renderApp();
  const setImmersive = device.display.setImmersive;
  device.display.setImmersive = () => {
    throw new Error('Simulated failure.');
  };
  await advanceBy(2500);
  device.display.setImmersive = setImmersive;

  await press('Try again');

  expect(getActiveScreenName()).toBe('Home');
  expect(device.getPeerLink().record.handshakeCount).toBe(1);
  consoleError.mockRestore();
});

it('opens Home when a permission status cannot be read', async () => {
  await renderApp({
    prepare: ({ permissions }) => {
      permissions.getStatus = () => Promise.reject(new Error('Simulated failure.'));
    },
  });

  expect(getActiveScreenName()).toBe('Home');
});

it('continues from the safety notice when a permission prompt cannot be shown', async () => {
  const { press } = await renderApp({
    isFirstRun: true,
    prepare: ({ permissions }) => {
      permissions.statuses.location = 'denied';
      permissions.request = () => Promise.reject(new Error('Simulated failure.'));
    },
  });

  await press('I understand');

  expect(getActiveScreenName()).toBe('Pairing');
});

it('hides the splash screen when a service fails to start', async () => {
  const device = createFakeDevice(createSimulatedClock());
  device.motion.watchAccelerometer = () => {
    throw new Error('Simulated failure.');
  };
  const services = createAppServices(device);
  await expect(services.start()).rejects.toThrow('Simulated failure.');

  await renderAsync(<App services={services} />);

  expect(device.display.isSplashVisible).toBe(false);
});

it('hides a toast after 5 s', async () => {
  const { device, advanceBy } = await renderApp({ hasPhone: false });
  const hideToast = jest.spyOn(Toast, 'hide');
  act(() => device.health.setHealth({ thermalStatus: 3 }));

  await advanceBy(5000);

  expect(hideToast).toHaveBeenCalledTimes(1);
});
