import { act, screen } from '@testing-library/react-native';

import { getActiveScreenName } from '@/navigation/navigationRef';

import { FAKE_PHONE } from '../../dev/fakePeerLink';
import { renderApp } from '../renderApp';

async function renderPairing({ script = {}, statuses = {} } = {}) {
  const app = await renderApp({
    hasPhone: false,
    route: { name: 'Pairing' },
    prepare(device) {
      Object.assign(device.linkScript, { sendsPairRequest: false, completesBond: false }, script);
      device.permissions.statuses = statuses;
    },
  });
  const link = app.device.getPeerLink();
  const sendRequest = (request = {}) => act(() => link.sendPairRequest(request));

  async function acceptRequest() {
    sendRequest();
    await app.press('Accept');
  }

  const getPhones = () => app.services.phoneStore.getState().phones;
  return { ...app, link, sendRequest, acceptRequest, getPhones };
}

const getCode = () => screen.getByTestId('pairing-code').props.children;

describe('Pairing: waiting', () => {
  it('shows the peer name above a six-digit code', async () => {
    await renderPairing();
    expect(screen.getByText(/^Binnacle [0-9A-F]{4}$/)).toBeOnTheScreen();
    expect(getCode()).toMatch(/^\d{3} \d{3}$/);
  });

  it('shows "Still waiting" after 120 s', async () => {
    const { advanceBy } = await renderPairing();
    await advanceBy(119_999);
    expect(screen.queryByText('Still waiting')).toBeNull();
    await advanceBy(1);
    expect(screen.getByText('Still waiting')).toBeOnTheScreen();
  });

  it('regenerates the code on request', async () => {
    const { advanceBy, press } = await renderPairing();
    const firstCode = getCode();
    await advanceBy(120_000);
    await press('New code');
    expect(getCode()).not.toBe(firstCode);
    expect(screen.getByText('Waiting for phone…')).toBeOnTheScreen();
  });

  it('reports a wrong code', async () => {
    const { sendRequest } = await renderPairing();
    sendRequest({ code: 'wrong' });
    expect(screen.getByText('A wrong code was entered')).toBeOnTheScreen();
  });

  it('stops advertising after "Not now"', async () => {
    const { link, press } = await renderPairing();
    const onPairingChange = jest.fn();
    link.onPairingChange(onPairingChange);
    await press('Not now');
    expect(getActiveScreenName()).toBe('Home');
    expect(onPairingChange.mock.calls).toEqual([[false]]);
  });

  it('keeps the screen on', async () => {
    const { device } = await renderPairing();
    expect(device.display.keepAwakeTags).toContain('pairing');
  });
});

describe('Pairing: request', () => {
  it('shows a name that looks like a placeholder or markup as text', async () => {
    const { sendRequest } = await renderPairing();
    sendRequest({ phoneName: '%{name} <b>' });
    expect(screen.getByText('%{name} <b> wants to pair')).toBeOnTheScreen();
  });

  it('isolates a right-to-left name from its sentence', async () => {
    const { sendRequest } = await renderPairing();
    sendRequest({ phoneName: 'هاتفي 8' });
    expect(screen.getByText('\u2068هاتفي 8\u2069 wants to pair')).toBeOnTheScreen();
  });

  it('saves nothing after Decline', async () => {
    const { sendRequest, press, getPhones } = await renderPairing();
    sendRequest();
    await press('Decline');
    expect(getPhones()).toEqual([]);
    expect(screen.getByText('Waiting for phone…')).toBeOnTheScreen();
  });

  it('opens Home once the bond exists', async () => {
    const { acceptRequest, link, getPhones } = await renderPairing();
    await acceptRequest();
    await act(async () => link.completeBond());
    expect(getActiveScreenName()).toBe('Home');
    expect(getPhones()).toMatchObject([{ bluetoothAddress: FAKE_PHONE.bluetoothAddress }]);
  });

  it('explains the head unit server after the bond is skipped', async () => {
    const { acceptRequest, press } = await renderPairing();
    await acceptRequest();
    await press('Skip');
    expect(screen.getByText('Choose “Start head unit server” in the menu')).toBeOnTheScreen();
    await press('Done');
    expect(getActiveScreenName()).toBe('Home');
  });
});

describe('Pairing: errors', () => {
  it('offers the Wi-Fi settings while Wi-Fi is off', async () => {
    const { press, device } = await renderPairing({ script: { advertisingFailure: 'wifiOff' } });
    expect(screen.getByText('Turn on Wi-Fi')).toBeOnTheScreen();
    await press('Open settings');
    expect(device.system.openedPages).toEqual(['wifi']);
  });

  it('starts again on return from the settings', async () => {
    const { link, device } = await renderPairing({ script: { advertisingFailure: 'groupFailed' } });
    link.script.advertisingFailure = null;
    await act(async () => device.lifecycle.setForeground(true));
    expect(screen.getByText('Waiting for phone…')).toBeOnTheScreen();
  });

  it('continues once a denied permission is granted', async () => {
    const { link, press } = await renderPairing({
      script: { advertisingFailure: 'nearbyWifiDenied' },
      statuses: { nearbyWifi: 'denied' },
    });
    link.script.advertisingFailure = null;
    await press('Allow');
    expect(screen.getByText('Waiting for phone…')).toBeOnTheScreen();
  });

  it("leads to the app's settings page for a permanently denied permission", async () => {
    const { press, device } = await renderPairing({
      script: { advertisingFailure: 'nearbyWifiDenied' },
      statuses: { nearbyWifi: 'blocked' },
    });
    expect(screen.getByText(/Android no longer asks/)).toBeOnTheScreen();
    await press('Open settings');
    expect(device.system.openedPages).toEqual(['app']);
  });

  it('offers to skip the bond while Bluetooth is off', async () => {
    const { acceptRequest, press } = await renderPairing({
      script: { bondFailure: 'bluetoothOff' },
    });
    await acceptRequest();
    expect(screen.getByText('Turn on Bluetooth')).toBeOnTheScreen();
    await press('Skip');
    expect(screen.getByText(`${FAKE_PHONE.name} is paired`)).toBeOnTheScreen();
  });

  it('asks for the Bluetooth permission before the bond', async () => {
    const { acceptRequest, press } = await renderPairing({ statuses: { bluetooth: 'denied' } });
    await acceptRequest();
    expect(screen.getByText('Bluetooth not allowed')).toBeOnTheScreen();
    await press('Allow');
    expect(screen.getByText('Confirm the Bluetooth prompts on both devices.')).toBeOnTheScreen();
  });
});

describe('Pairing: speed lock', () => {
  async function renderWhileMoving() {
    const app = await renderPairing();
    app.device.ride.setRide({ speedKmh: 40 });
    await app.advanceBy(6000);
    return app;
  }

  it('disables Accept and Decline at 40 km/h', async () => {
    const { sendRequest } = await renderWhileMoving();
    sendRequest();
    expect(screen.getByText('Stop to change settings')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Decline' })).toBeDisabled();
  });

  it('never blocks Back', async () => {
    const { press } = await renderWhileMoving();
    await press('Back');
    expect(getActiveScreenName()).toBe('Home');
  });
});
