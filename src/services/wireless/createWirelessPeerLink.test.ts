import { BootstrapMessageId as MessageId, JoinStatus } from '@/services/projection/proto';
import type { ConnectionErrorCode } from '@/types/connection';

import {
  createExitedHarness,
  createWirelessHarness,
  type WirelessHarness,
} from '../../../test/connection/connectionHarness';
import { SECOND_PHONE } from '../../../test/secondPhone';

import { BLUETOOTH_UUIDS } from './bluetoothRecords';

const CREDENTIALS_REQUEST = { messageId: MessageId.CREDENTIALS_REQUEST, body: new Uint8Array() };

const listMessageIds = ({ phone }: WirelessHarness) =>
  phone.record.frames.map(({ messageId }) => messageId);

async function createHarnessAt(expected: Parameters<WirelessHarness['startUntil']>[0]) {
  const harness = await createWirelessHarness();
  await harness.startUntil(expected);
  return harness;
}

describe('startup', () => {
  it('sends the version, the endpoint and the credentials in that order', async () => {
    const harness = await createHarnessAt({ status: 'connected' });
    expect(listMessageIds(harness)).toEqual([
      MessageId.BOOTSTRAP_VERSION_REQUEST,
      MessageId.CONNECT_REQUEST,
      MessageId.NETWORK_CREDENTIALS,
    ]);
  });

  it('delays the first write by 300 ms', async () => {
    const harness = await createHarnessAt({ stage: 'bootstrap' });
    await harness.clock.advanceBy(299);
    expect(listMessageIds(harness)).toEqual([]);
  });

  it("binds the projection port to the group's address", async () => {
    const { transport } = await createHarnessAt({ stage: 'join' });
    expect(transport.record.listener).toMatchObject({ address: '192.168.49.1', port: 5288 });
  });

  it('keeps the hands-free link until the credentials are sent', async () => {
    const { phone, startUntil, waitUntil, clock } = await createWirelessHarness();
    phone.behavior.credentialsRequestDelayMs = 5000;
    await startUntil({ stage: 'bootstrap' });
    await clock.advanceBy(5000);
    expect(phone.hasHandsFreeLink()).toBe(true);
    await waitUntil({ stage: 'join' });
    expect(phone.hasHandsFreeLink()).toBe(false);
  });

  it('keeps the screen on during the join only', async () => {
    const { display, waitUntil } = await createHarnessAt({ stage: 'join' });
    expect(display.keepAwakeTags.size).toBe(1);
    await waitUntil({ status: 'connected' });
    expect(display.keepAwakeTags.size).toBe(0);
  });

  it('answers an early credentials request after the endpoint', async () => {
    const harness = await createWirelessHarness();
    harness.phone.behavior.credentialsRequestDelayMs = Infinity;
    await harness.startUntil({ stage: 'bootstrap' });
    harness.phone.sendFrame(CREDENTIALS_REQUEST);
    await harness.waitUntil({ stage: 'join' });
    expect(listMessageIds(harness).slice(1)).toEqual([
      MessageId.CONNECT_REQUEST,
      MessageId.NETWORK_CREDENTIALS,
    ]);
  });

  it('answers a repeated credentials request', async () => {
    const { phone, clock } = await createHarnessAt({ stage: 'join' });
    phone.sendFrame(CREDENTIALS_REQUEST);
    await clock.advanceBy(0);
    expect(phone.record.credentials).toHaveLength(2);
  });

  it('sends no credentials once TCP has connected', async () => {
    const { phone, clock } = await createHarnessAt({ status: 'connected' });
    phone.sendFrame(CREDENTIALS_REQUEST);
    await clock.advanceBy(1000);
    expect(phone.record.credentials).toHaveLength(1);
  });

  it('accepts a phone that is already on the network', async () => {
    const harness = await createHarnessAt({ stage: 'bootstrap' });
    harness.transport.connectPhone(harness.phone.identity.ipAddress);
    await harness.waitUntil({ status: 'connected' });
    await harness.clock.advanceBy(20_000);
    expect(listMessageIds(harness)).toEqual([]);
  });

  it('echoes a bootstrap ping during the session', async () => {
    const { phone, clock } = await createHarnessAt({ status: 'connected' });
    const body = Uint8Array.of(0x08, 0x2a);
    phone.sendFrame({ messageId: MessageId.BOOTSTRAP_PING, body });
    await clock.advanceBy(0);
    expect(phone.record.frames.at(-1)).toEqual({
      messageId: MessageId.BOOTSTRAP_PING_RESPONSE,
      body,
    });
  });

  it('asks for confirmation on the phone while consent is pending', async () => {
    const { transport, startUntil, waitUntil, statuses } = await createWirelessHarness();
    transport.behavior.consentDelayMs = 100_000;
    await startUntil({ stage: 'consent' });
    await waitUntil({ status: 'connected' }, 100_000);
    expect(statuses).not.toContain('error');
  });

  it.each<[string, (harness: WirelessHarness) => unknown]>([
    ['sends no version response', ({ phone }) => (phone.behavior.answersVersionRequest = false)],
    ['offers only the headset profile', ({ phone }) => (phone.behavior.handsFree = 'absent')],
  ])('connects a phone that %s', async (_title, prepareHarness) => {
    const harness = await createWirelessHarness();
    prepareHarness(harness);
    await harness.startUntil({ status: 'connected' });
    expect(harness.statuses).not.toContain('error');
  });
});

describe('Bluetooth records', () => {
  const BOTH_UUIDS = [BLUETOOTH_UUIDS.projection, BLUETOOTH_UUIDS.handsFree];

  it('retries a refused hands-free record twice', async () => {
    const { connection, bluetooth, phone, clock } = await createWirelessHarness();
    bluetooth.behavior.refusalCountByUuid.set(BLUETOOTH_UUIDS.handsFree, 2);
    phone.setInRange(false);
    connection.start();
    await clock.advanceBy(3000);
    expect(bluetooth.listPublishedUuids()).toEqual(BOTH_UUIDS);
  });

  it('publishes them again after Bluetooth restarts', async () => {
    const { bluetooth, clock } = await createExitedHarness();
    bluetooth.setEnabled(false);
    bluetooth.setEnabled(true);
    await clock.advanceBy(0);
    expect(bluetooth.listPublishedUuids()).toEqual(BOTH_UUIDS);
  });

  it('publishes them again after the platform closes a listener', async () => {
    const { bluetooth, clock } = await createExitedHarness();
    bluetooth.failListeners();
    await clock.advanceBy(1500);
    expect(bluetooth.listPublishedUuids()).toEqual(BOTH_UUIDS);
  });

  it('publishes them for the first pairing', async () => {
    const { phones, peerLink, bluetooth, clock } = await createWirelessHarness();
    phones.removePhone('Pixel 9');
    await peerLink.startAdvertising('Binnacle');
    await clock.advanceBy(0);
    expect(bluetooth.listPublishedUuids()).toEqual(BOTH_UUIDS);
  });
});

describe('several phones', () => {
  it('sends nothing to a bonded phone that is not paired', async () => {
    const { phone, addSecondPhone, startUntil, clock } = await createWirelessHarness();
    const unpairedPhone = addSecondPhone();
    phone.setInRange(false);
    await startUntil({ stage: 'wake' });
    unpairedPhone.dialProjection();
    await clock.advanceBy(60_000);
    expect(unpairedPhone.record).toMatchObject({ frames: [], atCommands: [] });
  });

  it('ignores a second paired phone while one is connecting', async () => {
    const { addSecondPhone, pairPhone, waitUntil, getState } = await createHarnessAt({
      stage: 'join',
    });
    const secondPhone = addSecondPhone();
    pairPhone(SECOND_PHONE);
    secondPhone.dialProjection();
    await waitUntil({ status: 'connected' });
    expect(getState().phoneId).toBe('Pixel 9');
    expect(secondPhone.record.frames).toEqual([]);
  });

  it('moves on from an absent phone, and tries the one that connected first next time', async () => {
    const harness = await createWirelessHarness();
    const { addSecondPhone, pairPhone, transport, waitUntil } = harness;
    const secondPhone = addSecondPhone();
    pairPhone(SECOND_PHONE);
    secondPhone.setInRange(false);
    await harness.startUntil({ status: 'connected', phoneId: 'Pixel 9' });
    secondPhone.setInRange(true);
    transport.dropLink();
    await waitUntil({ status: 'connected' });
    expect(harness.getState().phoneId).toBe('Pixel 9');
  });

  it('replaces the SSID and the passphrase when a phone is forgotten', async () => {
    const harness = await createHarnessAt({ status: 'connected' });
    const { ssid, passphrase } = harness.phone.record.credentials[0];
    const secondPhone = harness.addSecondPhone();
    harness.pairPhone(SECOND_PHONE);
    await harness.connection.forgetPhone('Pixel 9');
    await harness.waitUntil({ status: 'connected', phoneId: SECOND_PHONE.name });
    expect(secondPhone.record.credentials[0].ssid).not.toBe(ssid);
    expect(secondPhone.record.credentials[0].passphrase).not.toBe(passphrase);
  });
});

describe('without Bluetooth', () => {
  async function createWifiOnlyHarness() {
    const harness = await createWirelessHarness();
    harness.bluetooth.setEnabled(false);
    harness.transport.behavior.isServerRunning = true;
    return harness;
  }

  it('invites the phone and opens one socket to its head unit server', async () => {
    const { transport, wifiDirect, startUntil } = await createWifiOnlyHarness();
    await startUntil({ status: 'connected' });
    expect(transport.record.connectRequests).toMatchObject([
      { address: '192.168.49.23', port: 5277 },
    ]);
    expect(wifiDirect.record.isDiscovering).toBe(false);
  });

  it('needs no BSSID', async () => {
    const { wifiDirect, statuses, startUntil } = await createWifiOnlyHarness();
    wifiDirect.behavior.bssidExposure = 'none';
    await startUntil({ status: 'connected' });
    expect(statuses).not.toContain('error');
  });

  it('does not invite a phone that is already in the group', async () => {
    const { transport, wifiDirect, startUntil, waitUntil } = await createWifiOnlyHarness();
    await startUntil({ status: 'connected' });
    transport.dropLink();
    await waitUntil({ status: 'connected' });
    expect(wifiDirect.record.discoveryCount).toBe(1);
  });
});

describe('failures', () => {
  const removePhone = ({ phone }: WirelessHarness) => phone.setInRange(false);

  it.each<[ConnectionErrorCode, (harness: WirelessHarness) => unknown]>([
    ['wifiOff', ({ wifiDirect }) => wifiDirect.setEnabled(false)],
    ['nearbyWifiDenied', ({ permissions }) => permissions.setState({ nearbyWifi: 'blocked' })],
    [
      'wifiDirectUnsupported',
      ({ wifiDirect }) => (wifiDirect.behavior.creationResult = 'unsupported'),
    ],
    ['groupFailed', ({ wifiDirect }) => (wifiDirect.behavior.creationResult = 'error')],
    ['groupBusy', ({ wifiDirect }) => (wifiDirect.behavior.creationResult = 'busy')],
    [
      'bluetoothFailed',
      ({ bluetooth }) => bluetooth.behavior.refusalCountByUuid.set(BLUETOOTH_UUIDS.projection, 99),
    ],
    ['phoneNotFound', removePhone],
    ['handsFreeDropped', ({ phone }) => (phone.behavior.handsFree = 'dropped')],
    ['phoneNotResponding', ({ phone }) => (phone.behavior.dialDelayMs = Infinity)],
    ['phoneNotResponding', ({ phone }) => (phone.behavior.credentialsRequestDelayMs = Infinity)],
    ['phoneWifiOff', ({ phone }) => (phone.behavior.joinStatus = JoinStatus.PHONE_WIFI_DISABLED)],
    ['phoneRefused', ({ phone }) => (phone.behavior.joinStatus = JoinStatus.ALREADY_PROJECTING)],
    ['joinFailed', ({ phone }) => (phone.behavior.joinStatus = JoinStatus.NETWORK_UNAVAILABLE)],
    ['joinFailed', ({ phone }) => (phone.behavior.joinDurationMs = Infinity)],
    ['serverUnreachable', ({ bluetooth }) => bluetooth.setEnabled(false)],
    [
      'certificateRejected',
      ({ transport }) => (transport.behavior.handshakeFailure = 'certificateRejected'),
    ],
    [
      'certificateRejected',
      ({ transport }) => (transport.behavior.listenErrorCode = 'ERR_INVALID_CREDENTIAL'),
    ],
    ['handshakeFailed', ({ transport }) => (transport.behavior.handshakeFailure = 'tlsError')],
    ['consentTimeout', ({ transport }) => (transport.behavior.consentDelayMs = Infinity)],
  ])('reports %s (case %#)', async (expectedCode, prepareHarness) => {
    const harness = await createWirelessHarness();
    prepareHarness(harness);
    await harness.startUntil({ status: 'error' }, 130_000);
    expect(harness.getState().errorCode).toBe(expectedCode);
  });

  it.each<[ConnectionErrorCode, (harness: WirelessHarness) => unknown]>([
    ['bluetoothOff', ({ bluetooth }) => bluetooth.setEnabled(false)],
    ['bluetoothDenied', ({ permissions }) => permissions.setState({ bluetooth: 'denied' })],
    ['notBonded', ({ bluetooth, phone }) => bluetooth.removeBond(phone.identity.bluetoothAddress)],
  ])('reports %s if the phone cannot be invited either', async (expectedCode, prepareHarness) => {
    const harness = await createWirelessHarness();
    prepareHarness(harness);
    removePhone(harness);
    await harness.startUntil({ status: 'error' });
    expect(harness.getState().errorCode).toBe(expectedCode);
    expect(harness.bluetooth.record.connectRequests).toEqual([]);
  });

  it('reports locationOff on API 30, and retries on return from the settings', async () => {
    const { location, lifecycle, startUntil, getState } = await createWirelessHarness({
      apiLevel: 30,
    });
    location.isOn = false;
    await startUntil({ errorCode: 'locationOff' });
    location.isOn = true;
    lifecycle.setForeground(true);
    expect(getState()).toMatchObject({ status: 'searching', errorCode: null });
  });

  it('skips the backoff when Wi-Fi is turned on', async () => {
    const { wifiDirect, clock, waitUntil } = await createHarnessAt({ status: 'connected' });
    wifiDirect.setEnabled(false);
    await clock.advanceBy(20_000);
    wifiDirect.setEnabled(true);
    expect(await waitUntil({ status: 'connected' })).toBeLessThanOrEqual(5000);
  });

  it('moves the group to 2.4 GHz after the phone reports an unusable channel', async () => {
    const { phone, wifiDirect, startUntil, waitUntil } = await createWirelessHarness();
    phone.behavior.joinStatus = JoinStatus.CHANNEL_INACCESSIBLE;
    await startUntil({ errorCode: 'channelUnsupported' });
    phone.behavior.joinStatus = JoinStatus.SUCCESS;
    await waitUntil({ status: 'connected' });
    expect(wifiDirect.getGroup()?.frequencyMhz).toBe(2437);
  });
});

it('reports the radios, the bond and the group without addresses', async () => {
  const { peerLink } = await createHarnessAt({ status: 'connected' });
  expect(peerLink.getLinkStatus()).toEqual({
    isWifiOn: true,
    isBluetoothOn: true,
    bondedPhoneIds: ['Pixel 9'],
    group: { band: '5GHz', frequencyMhz: 5180, bssidSource: 'linkLocal' },
  });
});
