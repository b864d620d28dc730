import { startActivityAsync } from 'expo-intent-launcher';

import { openSettings } from './systemSettings';

jest.mock('expo-constants', () => ({ expoConfig: jest.requireActual('../../../app.json').expo }));
jest.mock('expo-linking', () => ({}));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: {
    APPLICATION_DETAILS_SETTINGS: 'android.settings.APPLICATION_DETAILS_SETTINGS',
    SETTINGS: 'android.settings.SETTINGS',
  },
  startActivityAsync: jest.fn(),
}));

it("opens this app's own settings page", async () => {
  await openSettings('app');

  expect(startActivityAsync).toHaveBeenLastCalledWith(
    'android.settings.APPLICATION_DETAILS_SETTINGS',
    { data: 'package:org.binnacle.headunit' },
  );
});

it('opens the main settings on a device that lacks the page', async () => {
  jest.mocked(startActivityAsync).mockRejectedValueOnce(new Error('ActivityNotFoundException'));

  await openSettings('hotspot');

  expect(startActivityAsync).toHaveBeenLastCalledWith('android.settings.SETTINGS');
});
