import { act, screen } from '@testing-library/react-native';

import { getActiveScreenName } from '@/navigation/navigationRef';

import { seedTripInProgress } from '../../dev/scenarios/rideSetup';
import { getStat, getText, renderDashboard } from '../renderDashboard';

describe('Speed tab', () => {
  it('shows the current speed and keeps the top speed', async () => {
    const { device, advanceBy } = await renderDashboard('Speed');

    device.ride.setRide({ speedKmh: 80 });
    await advanceBy(10_000);
    device.ride.setRide({ speedKmh: 50 });
    await advanceBy(8000);

    expect(getText('live-speed')).toBe('50');
    expect(getStat('Top speed')).toBe('80 km/h');
  });

  it('field case 17: shows 0 after 60 s parked with good reception', async () => {
    const { advanceBy } = await renderDashboard('Speed');

    await advanceBy(60_000);

    expect(getText('live-speed')).toBe('0');
  });

  it('shows speed in mph and distance in miles', async () => {
    const { device, advanceBy } = await renderDashboard('Speed', {
      settings: { speedUnit: 'mph' },
      prepare: seedTripInProgress,
    });

    device.ride.setRide({ speedKmh: 40 });
    await advanceBy(6000);

    expect(getText('live-speed')).toBe('25');
    expect(getStat('Top speed')).toBe('73 mph');
    expect(getStat('Trip')).toBe('51.3 mi');
  });

  it('draws a marker only once there is a top speed', async () => {
    const { device, advanceBy } = await renderDashboard('Speed');
    const queryMarker = () =>
      screen.queryByTestId('maximum-marker', { includeHiddenElements: true });
    expect(queryMarker()).toBeNull();

    device.ride.setRide({ speedKmh: 40 });
    await advanceBy(4000);

    expect(queryMarker()).not.toBeNull();
  });
});

describe('Lean tab', () => {
  it.each(['tilt', 'balanced'] as const)(
    'acceptance 7: shows the maxima of 35° right and 20° left, and Reset clears both (%s)',
    async (leanKind) => {
      const { device, advanceBy, press } = await renderDashboard('Lean');
      device.ride.setRide({ speedKmh: 30, leanKind });
      await advanceBy(8000);

      for (const leanDeg of [35, 0, -20]) {
        device.ride.setRide({ leanDeg });
        await advanceBy(5000);
      }
      expect([getStat('Max right'), getStat('Max left')]).toEqual(['35°', '20°']);

      await press('Reset');
      await advanceBy(1000);
      expect([getStat('Max right'), getStat('Max left')]).toEqual(['0°', '0°']);
    },
  );

  it('names the side of the lean', async () => {
    const { device, advanceBy } = await renderDashboard('Lean');
    expect(screen.getByText('Upright')).toBeOnTheScreen();

    device.ride.setRide({ leanDeg: -12, leanKind: 'tilt' });
    await advanceBy(4000);

    expect(getText('live-lean')).toBe('12°');
    expect(screen.getByText('Left')).toBeOnTheScreen();
  });
});

describe('G-force tab', () => {
  it('shows the current force and the maxima of acceleration and braking', async () => {
    const { device, advanceBy } = await renderDashboard('GForce');

    device.ride.setRide({ longitudinalG: 0.3 });
    await advanceBy(10_000);
    device.ride.setRide({ longitudinalG: -0.6 });
    await advanceBy(3000);

    expect(parseFloat(getText('live-g-force'))).toBeCloseTo(0.6, 1);

    expect(parseFloat(getStat('Max acceleration'))).toBeCloseTo(0.3, 1);
    expect(parseFloat(getStat('Max braking'))).toBeCloseTo(0.6, 1);
  });
});

describe('Altitude tab', () => {
  it.each([
    ['m', '1,284 m'],
    ['ft', '4,213 ft'],
  ] as const)('shows the altitude in %s', async (altUnit, expectedText) => {
    await renderDashboard('Altitude', {
      settings: { altUnit },
      prepare: ({ ride }) => ride.setPosition({ altitudeM: 1284 }),
    });

    expect(getText('live-altitude')).toBe(expectedText);
  });

  it('replaces the empty state with a profile once a trip is under way', async () => {
    const { device, advanceBy } = await renderDashboard('Altitude');
    expect(screen.getByText('Your profile appears here once you set off.')).toBeOnTheScreen();

    device.ride.setRide({ speedKmh: 60, gradePercent: 8 });
    await advanceBy(12_000);

    expect(screen.getByRole('img', { name: 'Altitude profile' })).toBeOnTheScreen();
  });
});

describe('resets', () => {
  const TAB_MAXIMA = [
    { tab: 'Speed', label: 'Top speed', stored: '117 km/h', cleared: '0 km/h' },
    { tab: 'Lean', label: 'Max left', stored: '34°', cleared: '0°' },
    { tab: 'G-force', label: 'Max braking', stored: '0.58 g', cleared: '0.00 g' },
    { tab: 'Altitude', label: 'Climbed', stored: '430 m', cleared: '0 m' },
  ];

  async function renderWithMaxima() {
    const app = await renderDashboard('Speed', { prepare: seedTripInProgress });
    async function readMaxima() {
      const values = [];
      for (const { tab, label } of TAB_MAXIMA) {
        await app.press(tab, 'tab');
        values.push(getStat(label));
      }
      return values;
    }
    return { ...app, readMaxima };
  }

  it.each(TAB_MAXIMA)('clears only the maxima of the $tab tab', async ({ tab }) => {
    const { press, readMaxima } = await renderWithMaxima();

    await press(tab, 'tab');
    await press('Reset');

    expect(await readMaxima()).toEqual(
      TAB_MAXIMA.map((maximum) => (maximum.tab === tab ? maximum.cleared : maximum.stored)),
    );
  });

  it('clears every tab and ends the trip after Reset all is confirmed', async () => {
    const { services, press, readMaxima } = await renderWithMaxima();

    await press('More');
    await press('Reset all');
    await press('Reset all');

    expect(await readMaxima()).toEqual(TAB_MAXIMA.map(({ cleared }) => cleared));
    expect(services.ride.currentTrip.getState().trip).toBeNull();
  });

  it('keeps the maxima when Reset all is cancelled', async () => {
    const { press, readMaxima } = await renderWithMaxima();

    await press('More');
    await press('Reset all');
    await press('Cancel');

    expect(await readMaxima()).toEqual(TAB_MAXIMA.map(({ stored }) => stored));
  });
});

describe('controls', () => {
  it.each(['Home', 'Projection'])('opens %s with one tap', async (screenName) => {
    const { press } = await renderDashboard('Lean');

    await press(screenName);

    expect(getActiveScreenName()).toBe(screenName);
  });

  it('turns the touch lock on with one tap', async () => {
    const { services, press } = await renderDashboard('Speed');

    await press('Rain lock');

    expect(services.touchLock.store.getState().isLocked).toBe(true);
  });

  it('keeps the screen awake only while it is open', async () => {
    const { device, press } = await renderDashboard('Speed');
    expect(device.display.keepAwakeTags).toContain('dashboard');

    await press('Home');

    expect(device.display.keepAwakeTags).not.toContain('dashboard');
  });
});

describe('next turn', () => {
  async function renderWhileNavigating() {
    const app = await renderDashboard('Speed', {
      hasPhone: true,
      prepare({ linkScript }) {
        linkScript.nextTurn = {
          maneuver: { kind: 'roundabout', side: 'right', exitNumber: 2 },
          distanceM: 347,
          road: 'Coast Road',
        };
      },
    });
    await app.advanceBy(2000);
    return app;
  }

  it('shows the direction, distance, exit and road', async () => {
    await renderWhileNavigating();

    expect(screen.getByRole('img', { name: 'Next turn: right' })).toBeOnTheScreen();
    expect(getText('next-turn')).toContain('350 m Exit 2 Coast Road');
  });

  it('disappears when the link is lost', async () => {
    const { device } = await renderWhileNavigating();

    await act(async () => device.getPeerLink().setPhoneInRange(false));

    expect(screen.queryByTestId('next-turn')).toBeNull();
  });
});

describe('projection overlay', () => {
  it('shows the live speed and lean, and takes no touches', async () => {
    const { device, advanceBy, press } = await renderDashboard('Speed', {
      hasPhone: true,
      settings: { rideOverlay: true },
    });
    device.ride.setRide({ speedKmh: 50 });
    await advanceBy(8000);

    await press('Projection');
    device.ride.setRide({ leanDeg: 20 });
    await advanceBy(5000);

    expect(getText('ride-overlay')).toBe('50 km/h 20° Right');
    expect(screen.getByTestId('ride-overlay')).toHaveStyle({ pointerEvents: 'none' });
  });
});
