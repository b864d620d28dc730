import { screen } from '@testing-library/react-native';

import { seedFinishedTrips, seedTripInProgress } from '../../dev/scenarios/rideSetup';
import type { DeviceSetup } from '../../dev/scenarios/scenario';
import { renderApp } from '../renderApp';
import { getStat, getText, renderDashboard } from '../renderDashboard';

function renderTrips(setup: DeviceSetup = {}) {
  return renderApp({
    hasPhone: false,
    route: { name: 'Trips' },
    prepare: seedFinishedTrips,
    ...setup,
  });
}

describe('Trips', () => {
  it('explains how a trip is recorded when there is none', async () => {
    await renderTrips({ prepare: undefined });

    expect(screen.getByText('No trips yet')).toBeOnTheScreen();
  });

  it('states the retention limit', async () => {
    await renderTrips();

    expect(screen.getByText('Your last 100 trips are kept.')).toBeOnTheScreen();
  });

  it('opens on the newest trip', async () => {
    await renderTrips();

    expect(screen.getAllByRole('tab')).toHaveLength(4);
    expect(screen.getByRole('tab', { selected: true })).toHaveTextContent(/82\.5 km/);
  });

  it('shows the distance, duration, maxima and profile of the selected trip', async () => {
    const { press } = await renderTrips();

    await press(/138\.2 km/, 'tab');

    expect(getText('trip-details')).toContain('138.2 km 2 h 47 min');
    expect(
      ['Top speed', 'Max left', 'Max right', 'Max acceleration', 'Max braking'].map(getStat),
    ).toEqual(['108 km/h', '41°', '38°', '0.52 g', '0.74 g']);
    expect(screen.getByRole('img', { name: 'Altitude profile' })).toBeOnTheScreen();
  });

  it('uses miles, mph and feet when they are selected', async () => {
    await renderTrips({ settings: { speedUnit: 'mph', altUnit: 'ft' } });

    expect(getText('trip-details')).toContain('51.3 mi');
    expect(getStat('Top speed')).toBe('73 mph');
    expect(getStat('Highest')).toMatch(/^2,79\d ft$/);
  });

  it('deletes a trip after confirmation and selects the next one', async () => {
    const { press } = await renderTrips();

    await press('Delete trip');
    await press('Delete');

    expect(screen.getAllByRole('tab')).toHaveLength(3);
    expect(getText('trip-details')).toContain('14.7 km');
    expect(screen.queryByText('Delete this trip?')).toBeNull();
  });

  it('keeps the trip when the deletion is cancelled', async () => {
    const { press } = await renderTrips();

    await press('Delete trip');
    await press('Cancel');

    expect(screen.getAllByRole('tab')).toHaveLength(4);
  });

  it('lists the trip in progress first, without a delete button', async () => {
    await renderTrips({ prepare: seedTripInProgress });

    expect(screen.getByRole('tab', { selected: true })).toHaveTextContent(/In progress/);
    expect(screen.queryByRole('button', { name: 'Delete trip' })).toBeNull();
  });

  it('lists a ride that Reset all has ended', async () => {
    const { device, advanceBy, press } = await renderDashboard('Speed');
    device.ride.setRide({ speedKmh: 60 });
    await advanceBy(10_000);
    device.ride.park();
    await advanceBy(8000);
    for (const name of ['More', 'Reset all', 'Reset all']) await press(name);

    await press('More');
    await press('Trips');

    expect(getStat('Top speed')).toBe('60 km/h');
    expect(screen.getByRole('button', { name: 'Delete trip' })).toBeOnTheScreen();
  });

  it('says so when a trip has no altitude profile', async () => {
    const { device, advanceBy } = await renderTrips({
      prepare: ({ ride }) => ride.setReceiver({ verticalAccuracyM: 45 }),
    });

    device.ride.setRide({ speedKmh: 60 });
    await advanceBy(15_000);

    expect(screen.getByText('No altitude was recorded.')).toBeOnTheScreen();
  });
});
