import type { ConnectionStage } from '@/types/connection';

import { createCredential, createFakeHarness } from '../../../test/connection/connectionHarness';
import { SECOND_PHONE } from '../../../test/secondPhone';

async function createConnectedHarness() {
  const harness = await createFakeHarness();
  await harness.startUntil({ status: 'connected' });
  return harness;
}

describe('transitions', () => {
  it('goes from idle through searching and connecting to connected on start', async () => {
    const { statuses } = await createConnectedHarness();
    expect(statuses).toEqual(['searching', 'connecting', 'connected']);
  });

  it('stays idle without a paired phone', async () => {
    const { connection, phones, peerLink, clock, getState } = await createFakeHarness();
    phones.removePhone('Pixel 9');
    connection.start();
    await clock.advanceBy(60_000);
    expect(getState().status).toBe('idle');
    expect(peerLink.record.attemptCount).toBe(0);
  });

  it('records when the phone connected', async () => {
    const { phones, getState } = await createConnectedHarness();
    expect(phones.getPhone('Pixel 9')?.lastConnectedAt).toBe(getState().since);
  });

  it('marks a lost session until it reconnects', async () => {
    const { peerLink, getState, waitUntil } = await createConnectedHarness();
    peerLink.dropLink();
    expect(getState()).toMatchObject({ errorCode: 'connectionLost', wasSessionLost: true });
    await waitUntil({ status: 'connected' });
    expect(getState()).toMatchObject({ errorCode: null, wasSessionLost: false });
  });

  it('reconnects as paused after a drop while paused', async () => {
    const { connection, peerLink, statuses, waitUntil } = await createConnectedHarness();
    connection.pause();
    statuses.length = 0;
    peerLink.dropLink();
    await waitUntil({ status: 'paused' });
    expect(statuses).toEqual(['error', 'searching', 'connecting', 'paused']);
  });

  it('pauses when the projected interface asks to leave', async () => {
    const { peerLink, getState } = await createConnectedHarness();
    peerLink.requestPause();
    expect(getState().status).toBe('paused');
  });

  it('does not carry a pause across Exit', async () => {
    const { connection, peerLink, waitUntil } = await createConnectedHarness();
    connection.pause();
    connection.exit();
    connection.connect();
    await waitUntil({ status: 'connected' });
    expect(peerLink.record.isPaused).toBe(false);
  });

  it('starts no attempt until pairing closes', async () => {
    const { connection, peerLink, clock, getState, waitUntil } = await createFakeHarness();
    connection.start();
    await peerLink.startAdvertising('Binnacle');
    await clock.advanceBy(60_000);
    expect(getState().status).toBe('idle');
    peerLink.stopAdvertising();
    expect(await waitUntil({ status: 'connected' })).toBe(2000);
  });

  it('keeps a session while pairing opens and closes', async () => {
    const { peerLink, statuses } = await createConnectedHarness();
    statuses.length = 0;
    await peerLink.startAdvertising('Binnacle');
    peerLink.stopAdvertising();
    expect(statuses).toEqual([]);
  });
});

describe('timeouts and retries', () => {
  it('retries after 2, 5, 10, 30 and 30 s', async () => {
    const { connection, peerLink, waitUntil } = await createFakeHarness();
    peerLink.script.failure = 'phoneRefused';
    connection.start();
    const delaysMs: number[] = [];
    while (delaysMs.length < 5) {
      await waitUntil({ status: 'error' });
      delaysMs.push(await waitUntil({ status: 'searching' }));
    }
    expect(delaysMs).toEqual([2000, 5000, 10_000, 30_000, 30_000]);
  });

  it('publishes the time of the next retry', async () => {
    const { peerLink, clock, getState } = await createConnectedHarness();
    peerLink.dropLink();
    expect(getState().nextRetryAtEpochMs).toBe(clock.getEpochMs() + 2000);
  });

  it.each<[ConnectionStage, number, string]>([
    ['wake', 20_000, 'phoneNotFound'],
    ['bootstrap', 20_000, 'phoneNotResponding'],
    ['join', 45_000, 'joinFailed'],
    ['handshake', 20_000, 'handshakeFailed'],
    ['consent', 120_000, 'consentTimeout'],
  ])('fails a stalled %s stage after %d ms', async (stage, expectedMs, expectedCode) => {
    const { peerLink, getState, startUntil, waitUntil } = await createFakeHarness();
    peerLink.script.stageDurationsMs[stage] = Infinity;
    await startUntil({ stage });
    expect(await waitUntil({ status: 'error' }, 130_000)).toBe(expectedMs);
    expect(getState().errorCode).toBe(expectedCode);
  });

  it("skips the backoff on the phone's arrival", async () => {
    const { connection, peerLink, clock, waitUntil } = await createFakeHarness();
    peerLink.script.isPhoneInRange = false;
    connection.start();
    await clock.advanceBy(25_000);
    peerLink.setPhoneInRange(true);
    expect(await waitUntil({ status: 'connected' })).toBe(2000);
  });

  it('ignores an unlock when autoConnectOnUnlock is off', async () => {
    const { connection, settings, lifecycle, getState } = await createConnectedHarness();
    settings.setState({ autoConnectOnUnlock: false });
    connection.exit();
    lifecycle.unlockScreen();
    expect(getState().status).toBe('idle');
  });

  it('treats an exit on the phone as Exit', async () => {
    const { peerLink, clock, getState } = await createConnectedHarness();
    peerLink.exitFromPhone();
    await clock.advanceBy(600_000);
    expect(getState().status).toBe('idle');
  });
});

describe('certificate', () => {
  it('connects once a missing certificate is imported', async () => {
    const { credentials, peerLink, startUntil, waitUntil } = await createFakeHarness();
    credentials.setState({ credential: null });
    await startUntil({ errorCode: 'certificateMissing', nextRetryAtEpochMs: null });
    expect(peerLink.record.attemptCount).toBe(0);
    credentials.setState({ credential: createCredential() });
    expect(await waitUntil({ status: 'connected' })).toBe(2000);
  });

  it('does not retry a rejected certificate, even when the phone redials', async () => {
    const { peerLink, clock, getState, startUntil } = await createFakeHarness();
    peerLink.script.failure = 'certificateRejected';
    await startUntil({ status: 'error' });
    peerLink.setPhoneInRange(true);
    await clock.advanceBy(600_000);
    expect(peerLink.record.attemptCount).toBe(1);
    expect(getState().errorCode).toBe('certificateRejected');
  });
});

describe('projection requests', () => {
  it('makes none for the first connection after pairing', async () => {
    const { projectionRequests } = await createConnectedHarness();
    expect(projectionRequests).toEqual([]);
  });

  it('makes one for a later connection', async () => {
    const { peerLink, projectionRequests, waitUntil } = await createConnectedHarness();
    peerLink.dropLink();
    await waitUntil({ status: 'connected' });
    expect(projectionRequests).toEqual(['connected']);
  });

  it('makes none for a connection that starts paused', async () => {
    const { connection, peerLink, projectionRequests, waitUntil } = await createConnectedHarness();
    connection.pause();
    peerLink.dropLink();
    await waitUntil({ status: 'paused' });
    expect(projectionRequests).toEqual([]);
  });
});

describe('notification', () => {
  it('names the phone that is awaited', async () => {
    const { connection, notifications } = await createFakeHarness();
    connection.start();
    expect(notifications.current?.title).toBe('Waiting for Pixel 9');
  });

  it.each(['searching', 'connecting'] as const)('holds the locks while %s', async (status) => {
    const { notifications, startUntil } = await createFakeHarness();
    await startUntil({ status });
    expect(notifications.current?.holdsLocks).toBe(true);
  });

  it('holds the locks until a retry', async () => {
    const { peerLink, notifications } = await createConnectedHarness();
    peerLink.dropLink();
    expect(notifications.current?.holdsLocks).toBe(true);
  });

  it('releases the locks on Exit', async () => {
    const { connection, notifications } = await createConnectedHarness();
    connection.exit();
    expect(notifications.current?.holdsLocks).toBe(false);
  });

  it('offers Resume and Disconnect during a session', async () => {
    const { notifications } = await createConnectedHarness();
    expect(notifications.current).toMatchObject({
      title: 'Connected to Pixel 9',
      actions: [{ label: 'Resume' }, { label: 'Disconnect' }],
      holdsLocks: true,
    });
  });

  it('follows a rename', async () => {
    const { phones, notifications } = await createConnectedHarness();
    phones.renamePhone('Pixel 9', 'Work phone');
    expect(notifications.current?.title).toBe('Connected to Work phone');
  });

  it('resumes and asks for Projection on Resume', async () => {
    const { connection, notifications, projectionRequests, getState } =
      await createConnectedHarness();
    connection.pause();
    notifications.pressAction('resume');
    expect(getState().status).toBe('connected');
    expect(projectionRequests).toEqual(['resume']);
  });

  it('does not replay an old Resume to a new listener', async () => {
    const { connection, notifications, clock } = await createConnectedHarness();
    const listener = jest.fn();
    notifications.pressAction('resume');
    await clock.advanceBy(6000);
    connection.onProjectionRequest(listener);
    expect(listener).not.toHaveBeenCalled();
  });

  it('ignores Resume without a session', async () => {
    const { connection, notifications, projectionRequests } = await createConnectedHarness();
    connection.exit();
    notifications.pressAction('resume');
    expect(projectionRequests).toEqual([]);
  });

  it('exits on Disconnect', async () => {
    const { notifications, clock, getState } = await createConnectedHarness();
    notifications.pressAction('disconnect');
    await clock.advanceBy(60_000);
    expect(getState().status).toBe('idle');
  });

  it('is removed with the last phone', async () => {
    const { connection, notifications } = await createConnectedHarness();
    await connection.forgetPhone('Pixel 9');
    expect(notifications.current).toBeNull();
  });
});

describe('forgetPhone', () => {
  it('disconnects the connected phone before removing it', async () => {
    const { connection, phones, getState } = await createConnectedHarness();
    const statusesAtRemoval: string[] = [];
    phones.subscribe(() => statusesAtRemoval.push(getState().status));
    await connection.forgetPhone('Pixel 9');
    expect(statusesAtRemoval).toEqual(['idle']);
  });

  it("keeps another phone's session", async () => {
    const { connection, pairPhone, statuses } = await createConnectedHarness();
    pairPhone(SECOND_PHONE);
    statuses.length = 0;
    await connection.forgetPhone(SECOND_PHONE.name);
    expect(statuses).toEqual([]);
  });
});

describe('settings', () => {
  it.each([
    [{ audioOutput: 'phone' }, { audioOutput: 'phone' }],
    [{ controlSize: 'small' }, { controlSize: 'small' }],
    [{ videoQuality: '720p' }, { resolution: '720p' }],
  ] as const)('reconnects with %j', async (changes, expectedProfile) => {
    const { settings, peerLink, waitUntil } = await createConnectedHarness();
    settings.setState(changes);
    await waitUntil({ status: 'connected' });
    expect(peerLink.record).toMatchObject({ handshakeCount: 2, profile: expectedProfile });
  });

  it('keeps the session when another setting changes', async () => {
    const { settings, getState } = await createConnectedHarness();
    settings.setState({ theme: 'dark' });
    expect(getState().status).toBe('connected');
  });

  it('steps Auto quality down after three early drops', async () => {
    const { peerLink, waitUntil } = await createConnectedHarness();
    const resolutions = [];
    while (resolutions.length < 3) {
      peerLink.dropLink();
      await waitUntil({ status: 'connected' });
      resolutions.push(peerLink.record.profile?.resolution);
    }
    expect(resolutions).toEqual(['1080p', '1080p', '720p']);
  });
});

describe('diagnostics', () => {
  it('keeps the duration of each stage of the last connection', async () => {
    const { connection } = await createConnectedHarness();
    expect(connection.diagnostics.getState().stageDurations).toEqual([
      { stage: 'group', durationMs: 100 },
      { stage: 'wake', durationMs: 400 },
      { stage: 'bootstrap', durationMs: 300 },
      { stage: 'join', durationMs: 800 },
      { stage: 'handshake', durationMs: 400 },
    ]);
  });

  it('keeps the frame rate and round-trip time after the session', async () => {
    const { connection, clock } = await createConnectedHarness();
    await clock.advanceBy(5000);
    connection.exit();
    expect(connection.diagnostics.getState()).toMatchObject({
      framesPerSecond: 30,
      roundTripMs: 14,
    });
  });

  it('keeps the stage and code of the last failure', async () => {
    const { connection, peerLink, startUntil } = await createFakeHarness();
    peerLink.script.stageDurationsMs.join = Infinity;
    await startUntil({ status: 'error' });
    expect(connection.diagnostics.getState()).toMatchObject({
      lastStage: 'join',
      lastErrorCode: 'joinFailed',
    });
  });
});
