import { act, screen } from '@testing-library/react-native';

import { getActiveScreenName } from '@/navigation/navigationRef';
import { SECTION_NAMES } from '@/screens/Settings/sectionDefinitions';

import { createSettingsRoute } from '../../dev/scenarios/settings';
import { renderApp } from '../renderApp';
import { getText } from '../renderDashboard';
import {
  chooseOption,
  getOption,
  renderSettings,
  startRiding,
  stopRiding,
} from '../renderSettings';

const CONNECTION_DURATION_MS = 3000;
const NOON = '2027-06-12T10:00:00Z';
/** About 40 min before sunset at the simulator's position. */
const EVENING = '2027-06-12T18:50:00Z';

function getEnabledControlNames() {
  return screen
    .getAllByRole(/^(button|radio|switch|tab)$/, { disabled: false })
    .map((control) => control.props.accessibilityLabel);
}

describe('speed lock', () => {
  it.each(SECTION_NAMES)(
    'acceptance 12: disables all of %s but Back at 40 km/h',
    async (section) => {
      const app = await renderSettings(section);

      await startRiding(app);

      expect(screen.getByText('Stop to change settings')).toBeOnTheScreen();
      expect(getEnabledControlNames()).toEqual(['Back']);
    },
  );

  it.each(['Language', 'KeyTest', 'Licenses'] as const)(
    'disables all of %s but Back',
    async (name) => {
      const app = await renderApp({ route: { name } });

      await startRiding(app);

      expect(screen.getByText('Stop to change settings')).toBeOnTheScreen();
      expect(getEnabledControlNames()).toEqual(['Back']);
    },
  );

  it('accepts input again after stopping', async () => {
    const app = await renderSettings('display');
    await startRiding(app);
    await stopRiding(app);

    chooseOption('theme', 'Dark');

    expect(getOption('theme', 'Dark')).toBeChecked();
    expect(screen.queryByText('Stop to change settings')).toBeNull();
  });
});

describe('after a restart', () => {
  it.each([
    ['display', 'theme', 'Dark'],
    ['display', 'projectionNight', 'On'],
    ['display', 'speedUnit', 'mph'],
    ['display', 'altUnit', 'ft'],
    ['projection', 'audioOutput', 'My phone or headset'],
    ['projection', 'videoQuality', '720p'],
    ['projection', 'controlSize', 'Small'],
  ] as const)('%s keeps %s at "%s"', async (section, settingName, label) => {
    const { restart } = await renderSettings(section);
    expect(getOption(settingName, label)).not.toBeChecked();
    chooseOption(settingName, label);

    await restart({ route: createSettingsRoute(section) });

    expect(getOption(settingName, label)).toBeChecked();
  });

  it.each([
    ['phones', /Connect on unlock/, false],
    ['projection', /Ride overlay/, true],
  ] as const)('%s keeps the switch %s', async (section, name, checked) => {
    const { press, restart } = await renderSettings(section);
    await press(name, 'switch');

    await restart({ route: createSettingsRoute(section) });

    expect(screen.getByRole('switch', { name, checked })).toBeOnTheScreen();
  });

  it('keeps the reminder time', async () => {
    const { press, restart } = await renderSettings('ride');
    await press('Fewer minutes');

    await restart({ route: createSettingsRoute('ride') });

    expect(screen.getByText(/^25\smin$/)).toBeOnTheScreen();
  });

  it('keeps the language', async () => {
    const { press, restart } = await renderApp({ route: { name: 'Language' } });
    await press('Deutsch', 'radio');

    await restart({ route: { name: 'Language' } });

    expect(screen.getByRole('radio', { name: 'Deutsch' })).toBeChecked();
  });
});

describe('effect', () => {
  it('applies the theme to the window at once', async () => {
    const { device } = await renderSettings('display', { settings: { theme: 'light' } });

    chooseOption('theme', 'Dark');

    expect(device.display.windowTheme).toEqual({ isDark: true, backgroundColor: '#000000' });
  });

  it('switches the projection to night mode by day', async () => {
    const { device, advanceBy } = await renderSettings('display', { startTime: NOON });
    await advanceBy(CONNECTION_DURATION_MS);
    expect(device.getPeerLink().record.isNight).toBe(false);

    chooseOption('projectionNight', 'On');

    expect(device.getPeerLink().record.isNight).toBe(true);
  });

  it('shows speed in the chosen unit', async () => {
    const app = await renderSettings('display');
    chooseOption('speedUnit', 'mph');

    await app.navigate({ name: 'Dashboard' });
    await startRiding(app);

    expect(getText('live-speed')).toBe('25');
  });

  it('shows altitude in the chosen unit', async () => {
    const { advanceBy, navigate } = await renderSettings('display', {
      prepare: ({ ride }) => ride.setPosition({ altitudeM: 1000 }),
    });
    chooseOption('altUnit', 'ft');

    await navigate({ name: 'Dashboard', params: { screen: 'Altitude' } });
    await advanceBy(2000);

    expect(getText('live-altitude')).toMatch(/^3,28\d\sft$/);
  });

  it.each([
    ['audioOutput', 'My phone or headset', { audioOutput: 'phone' }],
    ['videoQuality', '720p', { resolution: '720p' }],
    ['controlSize', 'Small', { controlSize: 'small' }],
  ])('reconnects with %s "%s"', async (settingName, label, expectedProfile) => {
    const { device, advanceBy } = await renderSettings('projection');
    await advanceBy(CONNECTION_DURATION_MS);
    expect(device.getPeerLink().record.profile).not.toMatchObject(expectedProfile);

    chooseOption(settingName, label);
    await advanceBy(2 * CONNECTION_DURATION_MS);

    expect(device.getPeerLink().record).toMatchObject({
      handshakeCount: 2,
      profile: expectedProfile,
    });
  });

  it.each(['device', 'phone'] as const)(
    'says where calls are heard with audio on the %s',
    async (audioOutput) => {
      await renderSettings('projection', { settings: { audioOutput } });

      expect(screen.getByText(/calls .* your phone or its headset/i)).toBeOnTheScreen();
    },
  );

  it('shows the ride overlay on the projection', async () => {
    const { advanceBy, navigate, press } = await renderSettings('projection');
    await advanceBy(CONNECTION_DURATION_MS);

    await press(/Ride overlay/, 'switch');
    await navigate({ name: 'Projection' });

    expect(screen.getByTestId('ride-overlay')).toBeOnTheScreen();
  });

  it('does not connect on unlock once that is switched off', async () => {
    const { device, services, advanceBy, press } = await renderSettings('phones');
    await advanceBy(CONNECTION_DURATION_MS);
    await press(/Connect on unlock/, 'switch');
    act(() => services.connection.exit());

    act(() => device.lifecycle.lockScreen());
    act(() => device.lifecycle.unlockScreen());
    await advanceBy(CONNECTION_DURATION_MS);

    expect(services.connection.store.getState().status).toBe('idle');
  });

  it('shows the headlight reminder earlier with a longer reminder time', async () => {
    const { advanceBy, press } = await renderSettings('ride', {
      startTime: EVENING,
      settings: { sunsetReminderMin: 35 },
    });
    await advanceBy(2000);
    expect(screen.queryByTestId('headlight-banner')).toBeNull();

    await press('More minutes');
    await press('More minutes');
    await advanceBy(2000);

    expect(screen.getByTestId('headlight-banner')).toBeOnTheScreen();
  });

  it.each([
    [5, 'Fewer minutes'],
    [120, 'More minutes'],
  ])('stops the reminder time at %i min', async (sunsetReminderMin, name) => {
    await renderSettings('ride', { settings: { sunsetReminderMin } });

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  it('switches to the chosen language', async () => {
    const { services, press } = await renderApp({ route: { name: 'Language' } });

    await press('العربية', 'radio');

    expect(services.translatorStore.getState()).toMatchObject({ language: 'ar', isRtl: true });
  });

  it('returns to the language of the device', async () => {
    const { services, press } = await renderApp({
      route: { name: 'Language' },
      settings: { language: 'en' },
      prepare: ({ locale }) => (locale.systemLocale.languageTags = ['sv-SE']),
    });

    await press('Same as device', 'radio');

    expect(services.translatorStore.getState().language).toBe('sv');
  });
});

it.each([
  ['Display', /Language/, 'Language'],
  ['Phones', 'Add phone', 'Pairing'],
  ['Phones', /Connection check/, 'ConnectionCheck'],
  ['Ride', /Mount and calibration/, 'Calibration'],
  ['Ride', /Trips/, 'Trips'],
  ['System', /Key test/, 'KeyTest'],
  ['System', /Licence and source/, 'Licenses'],
])('opens from %s, through %s, the screen %s', async (tabName, linkName, expectedScreenName) => {
  const { press } = await renderApp({ route: { name: 'Settings' } });

  await press(tabName, 'tab');
  await press(linkName);

  expect(getActiveScreenName()).toBe(expectedScreenName);
});
