import { BLUETOOTH_UUIDS } from '@/services/wireless/bluetoothRecords';

import { createExitedHarness, createWirelessHarness } from './connectionHarness';

const MINUTE_MS = 60_000;

async function createConnectedHarness() {
  const harness = await createWirelessHarness();
  await harness.startUntil({ status: 'connected' });
  return harness;
}

it('field case 5: leaving the app and turning the screen off cause no second handshake', async () => {
  const { connection, lifecycle, health, clock, transport, getState } =
    await createConnectedHarness();
  health.setHealth({ isCharging: false });
  connection.pause();
  lifecycle.setForeground(false);
  transport.setSurfaceAvailable(false);
  lifecycle.lockScreen();
  await clock.advanceBy(10 * MINUTE_MS);
  lifecycle.unlockScreen();
  transport.setSurfaceAvailable(true);
  connection.resume();
  await clock.advanceBy(MINUTE_MS);

  expect(getState().status).toBe('connected');
  expect(transport.record.handshakeCount).toBe(1);
});

describe.each(['placeholder', 'none'] as const)('with BSSID exposure "%s"', (bssidExposure) => {
  it('field case 6: reports the cause and wakes no phone', async () => {
    const { wifiDirect, bluetooth, getState, startUntil } = await createWirelessHarness();
    wifiDirect.behavior.bssidExposure = bssidExposure;
    await startUntil({ status: 'error' });
    expect(getState().errorCode).toBe('bssidUnknown');
    expect(bluetooth.record.connectRequests).toEqual([]);
  });

  it('field case 6: sends no credentials to a phone that dials in', async () => {
    const { wifiDirect, phone, startUntil, waitUntil } = await createWirelessHarness();
    wifiDirect.behavior.bssidExposure = bssidExposure;
    await startUntil({ status: 'searching' });
    phone.dialProjection();
    await waitUntil({ status: 'connecting' });
    await waitUntil({ errorCode: 'bssidUnknown' });
    expect(phone.record.credentials).toEqual([]);
  });
});

it.each([28, 34])(
  'field case 7: each of 20 new groups is described by its own credentials on API %d',
  async (apiLevel) => {
    const harness = await createWirelessHarness({ apiLevel });
    const { connection, lifecycle, wifiDirect, phone, clock, waitUntil } = harness;
    await harness.startUntil({ status: 'connected' });
    for (let index = 0; index < 20; index += 1) {
      connection.exit();
      lifecycle.lockScreen();
      await clock.advanceBy(MINUTE_MS);
      wifiDirect.destroyGroup();
      lifecycle.unlockScreen();
      await waitUntil({ status: 'connected' });
    }
    expect(new Set(phone.record.credentials.map(({ bssid }) => bssid)).size).toBe(21);
    expect(phone.record.violations).toEqual([]);
  },
);

it('field case 8: a 21 s join stays visible and is not disturbed', async () => {
  const { phone, bluetooth, wifiDirect, startUntil, waitUntil } = await createWirelessHarness();
  phone.behavior.joinDurationMs = 21_000;
  await startUntil({ status: 'connecting', stage: 'join' });
  expect(await waitUntil({ stage: 'handshake' })).toBe(21_000);
  await waitUntil({ status: 'connected' });
  expect(bluetooth.record.connectRequests).toHaveLength(1);
  expect(wifiDirect.record.discoveryCount).toBe(0);
});

it('field case 8: a start that progresses for 40 s connects on the first attempt', async () => {
  const { phone, statuses, startUntil } = await createWirelessHarness();
  Object.assign(phone.behavior, {
    dialDelayMs: 10_000,
    credentialsRequestDelayMs: 9000,
    joinDurationMs: 21_000,
  });
  expect(await startUntil({ status: 'connected' })).toBeGreaterThan(40_000);
  expect(statuses).toEqual(['searching', 'connecting', 'connected']);
});

describe('after Exit', () => {
  it('field case 9: a phone that keeps redialling is refused for 10 minutes', async () => {
    const { phone, clock, transport, getState } = await createExitedHarness();
    for (let elapsedMs = 0; elapsedMs < 10 * MINUTE_MS; elapsedMs += 5000) {
      phone.dialProjection();
      await clock.advanceBy(5000);
    }
    expect(getState().status).toBe('idle');
    expect(transport.record.handshakeCount).toBe(1);
  });

  it('field case 9: a silent phone is not woken for 10 minutes', async () => {
    const { bluetooth, clock } = await createExitedHarness();
    await clock.advanceBy(10 * MINUTE_MS);
    expect(bluetooth.record.connectRequests).toHaveLength(1);
  });

  it('field case 9: a tap reconnects', async () => {
    const { connection, waitUntil } = await createExitedHarness();
    connection.connect();
    expect(await waitUntil({ status: 'connected' })).toBeLessThanOrEqual(5000);
  });

  it('field case 9: the next unlock reconnects', async () => {
    const { lifecycle, waitUntil } = await createExitedHarness();
    lifecycle.unlockScreen();
    expect(await waitUntil({ status: 'connected' })).toBeLessThanOrEqual(5000);
  });

  it('field case 9: a phone that leaves and returns reconnects', async () => {
    const { phone, clock, waitUntil } = await createExitedHarness();
    phone.setInRange(false);
    await clock.advanceBy(3 * MINUTE_MS);
    phone.setInRange(true);
    phone.dialHandsFree();
    expect(await waitUntil({ status: 'connected' })).toBeLessThanOrEqual(5000);
  });
});

it('field case 10: a group failure just after unlock is retried after 1.5 s', async () => {
  const { connection, wifiDirect, lifecycle, clock, waitUntil } = await createWirelessHarness();
  wifiDirect.behavior.creationResult = 'error';
  lifecycle.lockScreen();
  connection.start();
  await clock.advanceBy(MINUTE_MS);
  lifecycle.unlockScreen();
  await waitUntil({ status: 'error', errorCode: 'groupFailed' });
  wifiDirect.behavior.creationResult = 'ok';
  expect(await waitUntil({ status: 'searching' })).toBe(1500);
  await waitUntil({ status: 'connected' }, 5000);
});

describe('with location denied', () => {
  async function createDeniedHarness(apiLevel: number) {
    const harness = await createWirelessHarness({ apiLevel });
    harness.permissions.setState({ location: 'denied' });
    return harness;
  }

  it.each([29, 30, 31, 32])('field case 11: API %d reports that it is needed', async (apiLevel) => {
    const { getState, startUntil } = await createDeniedHarness(apiLevel);
    await startUntil({ status: 'error' });
    expect(getState().errorCode).toBe('locationDenied');
  });

  it.each([28, 33])('field case 11: API %d connects without it', async (apiLevel) => {
    const { statuses, startUntil } = await createDeniedHarness(apiLevel);
    await startUntil({ status: 'connected' });
    expect(statuses).not.toContain('error');
  });

  it('field case 11: granting it connects without waiting for the backoff', async () => {
    const { connection, permissions, clock, waitUntil } = await createDeniedHarness(30);
    connection.start();
    await clock.advanceBy(20_000);
    await permissions.request('location');
    expect(await waitUntil({ status: 'connected' })).toBeLessThanOrEqual(5000);
  });
});

it('field case 13: no hands-free link or record exists to take a call during a session', async () => {
  const { phone, bluetooth, clock, getState } = await createConnectedHarness();
  phone.dialHandsFree();
  await clock.advanceBy(MINUTE_MS);
  expect(phone.hasHandsFreeLink()).toBe(false);
  expect(bluetooth.listPublishedUuids()).toEqual([]);
  expect(getState().status).toBe('connected');
});

describe('with the screen off and no phone in range', () => {
  async function createUnusedHarness({ isCharging = false } = {}) {
    const harness = await createWirelessHarness();
    harness.phone.setInRange(false);
    harness.health.setHealth({ isCharging });
    harness.connection.start();
    harness.lifecycle.lockScreen();
    await harness.clock.advanceBy(5 * MINUTE_MS + 1000);
    harness.phone.setInRange(true);
    return harness;
  }

  it('field case 18: no group, lock or timeout remains after 5 minutes unplugged', async () => {
    const { wifiDirect, notifications, display, clock } = await createUnusedHarness();
    expect(wifiDirect.getGroup()).toBeNull();
    expect(notifications.current?.holdsLocks).toBe(false);
    expect(display.keepAwakeTags.size).toBe(0);
    expect(clock.getPendingTimeoutCount()).toBe(0);
  });

  it('field case 18: the RFCOMM listeners stay open', async () => {
    const { bluetooth } = await createUnusedHarness();
    const { projection, handsFree } = BLUETOOTH_UUIDS;
    expect(bluetooth.listPublishedUuids()).toEqual([projection, handsFree]);
  });

  it.each(['dialHandsFree', 'dialProjection'] as const)(
    "field case 18: the phone's %s recreates the group",
    async (dial) => {
      const { phone, wifiDirect, waitUntil } = await createUnusedHarness();
      phone[dial]();
      await waitUntil({ status: 'connected' }, 5000);
      expect(wifiDirect.record.groupCount).toBe(2);
    },
  );

  it('field case 18: an unlock recreates the group', async () => {
    const { lifecycle, wifiDirect, waitUntil } = await createUnusedHarness();
    lifecycle.unlockScreen();
    await waitUntil({ status: 'connected' }, 5000);
    expect(wifiDirect.record.groupCount).toBe(2);
  });

  it('searches again when the power supply returns', async () => {
    const { health, getState } = await createUnusedHarness();
    health.setHealth({ isCharging: true });
    expect(getState().status).toBe('searching');
  });

  it('keeps the group while plugged in', async () => {
    const { wifiDirect } = await createUnusedHarness({ isCharging: true });
    expect(wifiDirect.getGroup()).not.toBeNull();
  });
});

it('connects within 5 s of an unlock at any point of the backoff', async () => {
  const durationsMs: number[] = [];
  // 140 s covers each retry delay and the page that precedes it.
  for (let absenceMs = 500; absenceMs < 140_000; absenceMs += 1300) {
    const { connection, phone, lifecycle, clock, waitUntil } = await createWirelessHarness();
    phone.setInRange(false);
    lifecycle.lockScreen();
    connection.start();
    await clock.advanceBy(absenceMs);
    phone.setInRange(true);
    lifecycle.unlockScreen();
    durationsMs.push(await waitUntil({ status: 'connected' }));
  }
  expect(Math.max(...durationsMs)).toBeLessThanOrEqual(5000);
});
