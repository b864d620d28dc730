import { act, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';

import { getActiveScreenName } from '@/navigation/navigationRef';

import { renderApp } from '../renderApp';

describe("Android's Back key", () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp');
  afterEach(() => exitApp.mockClear());

  function renderLauncher(isHomeApp: boolean) {
    return renderApp({
      hasPhone: false,
      prepare: ({ launcher }) => Object.assign(launcher, { isHomeApp }),
    });
  }

  function pressBackKey() {
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  }

  it('does nothing on Home in launcher mode', async () => {
    await renderLauncher(true);

    pressBackKey();

    expect(exitApp).not.toHaveBeenCalled();
  });

  it('leaves the app from Home when another app is the launcher', async () => {
    await renderLauncher(false);

    pressBackKey();

    expect(exitApp).toHaveBeenCalledTimes(1);
  });

  it('returns from Settings to Home in launcher mode', async () => {
    const { navigate } = await renderLauncher(true);
    await navigate({ name: 'Settings' });

    pressBackKey();

    expect(getActiveScreenName()).toBe('Home');
  });
});

it.each([1, 2])('shows the last tab when the Dashboard is reopened %i times', async (count) => {
  const { press } = await renderApp({ hasPhone: false, route: { name: 'Dashboard' } });
  await press('Lean', 'tab');

  for (let index = 0; index < count; index++) {
    await press('Home');
    await press('Dashboard');
  }

  expect(screen.getByRole('tab', { name: 'Lean' })).toBeSelected();
});
