import { REMINDER_VISIBLE_MS } from '@/services/ride/headlightReminder';
import { isProjectionNight } from '@/services/ride/sunTracker';

import { startSimulatedRide } from './startSimulatedRide';

const BERLIN_SUNSET_MS = Date.parse('2027-06-21T19:33:13Z');

function startBeforeSunset(durationMin: number) {
  return startSimulatedRide({ epochMs: BERLIN_SUNSET_MS - durationMin * 60_000 });
}

describe('the headlight reminder', () => {
  it('appears with a chime when the threshold is reached', async () => {
    const { ride, waitSeconds, getChimeCount } = await startBeforeSunset(30.5);
    expect(ride.headlightReminder.getState().isVisible).toBe(false);
    await waitSeconds(50);
    expect(ride.headlightReminder.getState().isVisible).toBe(true);
    expect(getChimeCount()).toBe(1);
  });

  it('follows the configured threshold', async () => {
    const { settingsStore, waitSeconds, getChimeCount } = await startBeforeSunset(50);
    settingsStore.setState({ sunsetReminderMin: 60 });
    await waitSeconds(2);
    expect(getChimeCount()).toBe(1);
  });

  it('stays hidden after a dismissal', async () => {
    const { ride, waitSeconds } = await startBeforeSunset(25);
    ride.dismissHeadlightReminder();
    await waitSeconds(10);
    expect(ride.headlightReminder.getState().isVisible).toBe(false);
  });

  it('hides after its timeout', async () => {
    const { ride, waitSeconds } = await startBeforeSunset(25);
    await waitSeconds(REMINDER_VISIBLE_MS / 1000);
    expect(ride.headlightReminder.getState().isVisible).toBe(false);
  });

  it('counts for a trip that starts afterwards', async () => {
    const { rideFor, getTrip, getChimeCount } = await startBeforeSunset(25);
    await rideFor(10, { speedKmh: 50 });
    expect(getTrip()?.headlightReminderShown).toBe(true);
    expect(getChimeCount()).toBe(1);
  });

  it('appears again for a second trip', async () => {
    const { ride, rideFor, waitSeconds, getChimeCount } = await startBeforeSunset(25);
    await rideFor(10, { speedKmh: 50 });
    ride.resetAll();
    await waitSeconds(5);
    expect(getChimeCount()).toBe(2);
  });

  it.each([0, 50])('does not repeat after a restart at %d km/h', async (speedKmh) => {
    const { rideFor, getKilledState } = await startBeforeSunset(25);
    await rideFor(10, { speedKmh });
    const { getChimeCount } = await startSimulatedRide(getKilledState(10));
    expect(getChimeCount()).toBe(0);
  });

  it('appears again at the next sunset', async () => {
    const { getKilledState } = await startBeforeSunset(25);
    const { getChimeCount } = await startSimulatedRide(getKilledState(24 * 3600));
    expect(getChimeCount()).toBe(1);
  });

  it('appears in the polar night only once a trip starts', async () => {
    const { rideFor, getChimeCount } = await startSimulatedRide({
      epochMs: Date.parse('2027-12-21T11:00:00Z'),
      prepareSimulator: (simulator) => simulator.setPosition({ latitudeDeg: 69.65 }),
    });
    expect(getChimeCount()).toBe(0);
    await rideFor(10, { speedKmh: 50 });
    expect(getChimeCount()).toBe(1);
  });
});

describe('the sun state', () => {
  it('waits without a position', async () => {
    const { ride } = await startSimulatedRide({ locationPermission: 'denied' });
    expect(ride.sun.getState()).toEqual({ status: 'waiting', isNight: false });
  });

  it('works with an approximate position', async () => {
    const { ride } = await startSimulatedRide({ locationPermission: 'approximate' });
    expect(ride.sun.getState().status).toBe('normal');
  });

  it('switches automatic night mode at sunset', async () => {
    const { ride, waitSeconds } = await startBeforeSunset(1);
    expect(isProjectionNight('auto', ride.sun.getState())).toBe(false);
    await waitSeconds(120);
    expect(isProjectionNight('auto', ride.sun.getState())).toBe(true);
  });

  it('does not affect a fixed night mode', () => {
    expect(isProjectionNight('off', { status: 'polarNight', isNight: true })).toBe(false);
    expect(isProjectionNight('on', { status: 'polarDay', isNight: false })).toBe(true);
  });
});
