import { screen } from '@testing-library/react-native';

import { getActiveScreenName } from '@/navigation/navigationRef';

import type { FakeDevice } from '../../dev/fakes/fakeDevice';
import { renderApp } from '../renderApp';
import { getStat, getText, renderDashboard } from '../renderDashboard';

function denyLocation({ permissions }: FakeDevice) {
  permissions.statuses.location = 'denied';
}

describe('GPS signal', () => {
  it('acceptance 8: shows "--" for a fix with 40 m accuracy', async () => {
    const { device, advanceBy } = await renderDashboard('Speed');
    device.ride.setRide({ speedKmh: 50 });
    await advanceBy(3000);

    device.ride.setReceiver({ accuracyM: 40 });
    await advanceBy(1500);

    expect(getText('live-speed')).toBe('--');
    expect(screen.getByText('Weak GPS signal')).toBeOnTheScreen();
  });

  it('shows "--" before the first fix', async () => {
    await renderDashboard('Speed', { prepare: ({ ride }) => ride.setReceiver({ hasFix: false }) });

    expect(getText('live-speed')).toBe('--');
    expect(screen.getByText('Waiting for GPS')).toBeOnTheScreen();
  });

  it('shows "--" when the fix is older than 3 s', async () => {
    const { device, advanceBy } = await renderDashboard('Speed');

    device.ride.setReceiver({ hasFix: false });
    await advanceBy(3500);

    expect(getText('live-speed')).toBe('--');
    expect(screen.getByText('GPS signal lost')).toBeOnTheScreen();
  });

  it('shows no altitude when the vertical accuracy is worse than 30 m', async () => {
    await renderDashboard('Altitude', {
      prepare: ({ ride }) => ride.setReceiver({ verticalAccuracyM: 45 }),
    });

    expect(getText('live-altitude')).toBe('-- m');
    expect(screen.getByText('Weak GPS signal')).toBeOnTheScreen();
  });
});

describe('location access', () => {
  it('acceptance 10: shows the permission card on Speed while Lean still updates', async () => {
    const { device, advanceBy, press } = await renderDashboard('Speed', { prepare: denyLocation });
    expect(screen.getByRole('heading', { name: 'Allow location' })).toBeOnTheScreen();

    await press('Lean', 'tab');
    device.ride.setRide({ leanDeg: 15, leanKind: 'tilt' });
    await advanceBy(4000);

    expect(getText('live-lean')).toBe('15°');
    expect(screen.getByText('Approximate: no GPS')).toBeOnTheScreen();
  });

  it.each(['Altitude', 'Sunset'] as const)('shows the permission card on %s', async (tab) => {
    await renderDashboard(tab, { prepare: denyLocation });

    expect(screen.getByRole('heading', { name: 'Allow location' })).toBeOnTheScreen();
  });

  it('shows the speed once the permission is granted', async () => {
    const { advanceBy, press } = await renderDashboard('Speed', { prepare: denyLocation });

    await press('Allow');
    await advanceBy(1500);

    expect(getText('live-speed')).toBe('0');
  });

  it("opens the app's settings when the prompt is blocked", async () => {
    const { device, press } = await renderDashboard('Speed', {
      prepare: ({ permissions }) => (permissions.statuses.location = 'blocked'),
    });

    await press('Allow');

    expect(device.system.openedPages).toEqual(['app']);
  });

  it('asks for the precise location when only the approximate one is granted', async () => {
    await renderDashboard('Speed', {
      prepare: ({ permissions }) => (permissions.statuses.location = 'approximate'),
    });

    expect(screen.getByRole('heading', { name: 'Allow precise location' })).toBeOnTheScreen();
  });

  it('opens the location settings when location is switched off', async () => {
    const { device, press } = await renderDashboard('Speed', {
      prepare: ({ ride }) => ride.setReceiver({ isEnabled: false }),
    });

    await press('Open settings');

    expect(device.system.openedPages).toEqual(['location']);
  });
});

describe('motion sensors', () => {
  const renderUncalibrated = () =>
    renderApp({ hasPhone: false, route: { name: 'Dashboard', params: { screen: 'Lean' } } });

  it('marks lean as approximate without a gyroscope', async () => {
    await renderDashboard('Lean', { prepare: ({ ride }) => ride.setHasGyroscope(false) });

    expect(screen.getByText('Approximate: no gyroscope')).toBeOnTheScreen();
  });

  it('offers the first calibration at a stop', async () => {
    const { press } = await renderUncalibrated();

    await press('Calibrate lean');

    expect(getActiveScreenName()).toBe('Calibration');
  });

  it('marks lean as approximate while riding without a calibration', async () => {
    const { device, advanceBy } = await renderUncalibrated();

    device.ride.setRide({ speedKmh: 30 });
    await advanceBy(4000);

    expect(screen.getByText('Approximate: not calibrated')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Calibrate lean' })).toBeNull();
  });
});

// The simulator is in Berlin, where the sun sets at 19:29 UTC on this day.
const getTimeOnTestDay = (utcTime: string) => `2027-06-12T${utcTime}:00Z`;

describe('Sunset tab', () => {
  it('counts down to the sunset', async () => {
    const { advanceBy } = await renderDashboard('Sunset', { startTime: getTimeOnTestDay('18:17') });
    expect(screen.getByRole('timer', { name: 'Sunset in 1 h 12 min' })).toBeOnTheScreen();

    await advanceBy(60_000);

    expect(screen.getByRole('timer', { name: 'Sunset in 1 h 11 min' })).toBeOnTheScreen();
  });

  it('counts up after the sunset', async () => {
    await renderDashboard('Sunset', { startTime: getTimeOnTestDay('19:49') });

    expect(screen.getByRole('timer', { name: 'Sunset was 20 min ago' })).toBeOnTheScreen();
  });

  it('waits for a position', async () => {
    await renderDashboard('Sunset', { prepare: ({ ride }) => ride.setReceiver({ hasFix: false }) });

    expect(screen.getByText('Waiting for GPS')).toBeOnTheScreen();
    expect(getStat('Sunset')).toBe('--');
  });

  it.each([
    ['day', '2027-06-21T12:00:00Z', /stays up/],
    ['night', '2027-12-21T12:00:00Z', /stays down/],
  ])('shows "No sunset today" during the polar %s', async (_period, startTime, expectedReason) => {
    await renderDashboard('Sunset', {
      startTime,
      prepare: ({ ride }) => ride.setPosition({ latitudeDeg: 69.65, longitudeDeg: 18.96 }),
    });

    expect(screen.getByText('No sunset today')).toBeOnTheScreen();
    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
  });

  it("leads to the reminder's setting", async () => {
    const { press } = await renderDashboard('Sunset');

    await press('Headlight reminder: 30 min before sunset');

    expect(getActiveScreenName()).toBe('Settings');
  });
});

describe('headlight banner', () => {
  const queryBanner = () => screen.queryByRole('button', { name: 'Headlights on' });

  function renderBeforeSunset(utcTime: string) {
    return renderDashboard('Sunset', {
      startTime: getTimeOnTestDay(utcTime),
      settings: { sunsetReminderMin: 30 },
      prepare: ({ ride }) => ride.setRide({ speedKmh: 50 }),
    });
  }

  it('acceptance 9: appears once 25 min before sunset, and not when the Dashboard is reopened', async () => {
    const { device, advanceBy, navigate, press } = await renderBeforeSunset('19:04');
    await advanceBy(3000);
    expect(queryBanner()).toBeOnTheScreen();

    await press('Headlights on');
    await press('Home');
    await navigate({ name: 'Dashboard' });
    await advanceBy(3000);

    expect(queryBanner()).toBeNull();
    expect(device.system.chimeCount).toBe(1);
  });

  it('stays hidden 35 min before sunset', async () => {
    const { advanceBy } = await renderBeforeSunset('18:54');

    await advanceBy(3000);

    expect(queryBanner()).toBeNull();
  });

  it('disappears without a tap after a minute', async () => {
    const { advanceBy } = await renderBeforeSunset('19:04');
    expect(queryBanner()).toBeOnTheScreen();

    await advanceBy(60_000);

    expect(queryBanner()).toBeNull();
  });
});
