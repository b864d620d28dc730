import { startActivityAsync } from 'expo-intent-launcher';
import * as Linking from 'expo-linking';

import { openHomeChooser, openSettings } from './systemSettings';

jest.mock('expo-constants', () => ({ expoConfig: jest.requireActual('../../../app.json').expo }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn(), sendIntent: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: {
    APPLICATION_DETAILS_SETTINGS: 'android.settings.APPLICATION_DETAILS_SETTINGS',
    HOME_SETTINGS: 'android.settings.HOME_SETTINGS',
    SETTINGS: 'android.settings.SETTINGS',
    WIFI_SETTINGS: 'android.settings.WIFI_SETTINGS',
  },
  startActivityAsync: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

it("opens this app's own settings page", async () => {
  await openSettings('app');

  expect(startActivityAsync).toHaveBeenLastCalledWith(
    'android.settings.APPLICATION_DETAILS_SETTINGS',
    { data: 'package:org.binnacle.headunit' },
  );
});

it('opens the main settings on a device that lacks the page', async () => {
  jest.mocked(startActivityAsync).mockRejectedValueOnce(new Error('ActivityNotFoundException'));
  jest.mocked(Linking.sendIntent).mockRejectedValueOnce(new Error('Could not launch Intent'));

  await openSettings('wifi');

  expect(Linking.sendIntent).toHaveBeenLastCalledWith('android.settings.SETTINGS');
});

it('opens the home chooser without requesting an activity result', async () => {
  await openHomeChooser();

  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.HOME_SETTINGS');
  expect(startActivityAsync).not.toHaveBeenCalled();
});

describe('while an earlier activity result is pending', () => {
  beforeEach(() => {
    jest.mocked(startActivityAsync).mockRejectedValue(new Error('ActivityAlreadyStartedException'));
  });

  it('opens the Wi-Fi settings', async () => {
    await openSettings('wifi');

    expect(Linking.sendIntent).toHaveBeenLastCalledWith('android.settings.WIFI_SETTINGS');
  });

  it("opens this app's own settings page", async () => {
    await openSettings('app');

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});
