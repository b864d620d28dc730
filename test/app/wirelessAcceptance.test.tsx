import { screen } from '@testing-library/react-native';

import { getActiveScreenName } from '@/navigation/navigationRef';

import { renderWirelessApp } from '../renderWirelessApp';

const CONNECTION_DURATION_MS = 5000;

async function renderPausedSessionWithMusic() {
  const app = await renderWirelessApp();
  await app.advanceBy(CONNECTION_DURATION_MS);
  await app.simulateEvent(() => app.transport.getPhone().actions.playAudio('media'));
  await app.press('Open menu');
  await app.press('Pause');
  await app.advanceBy(10_000);
  return app;
}

it('acceptance 1: accepting the safety notice shows a 6-digit code and waits for the phone', async () => {
  const { press, radios } = await renderWirelessApp({ isFirstRun: true });

  await press('I understand');

  expect(screen.getByTestId('pairing-code')).toHaveTextContent(/^\d{3} \d{3}$/);
  expect(screen.getByText('Waiting for phone…')).toBeOnTheScreen();
  expect(radios.wifiDirect.record.services).toHaveLength(1);
});

it('acceptance 2: an accepted request shows Connecting, then Connected, and lists the phone', async () => {
  const { press, sendPairRequest, simulateEvent, advanceBy, navigate, phone } =
    await renderWirelessApp({
      isFirstRun: true,
    });
  await press('I understand');

  await sendPairRequest();
  await press('Accept');
  await simulateEvent(phone.bond);
  await advanceBy(3000);
  expect(getActiveScreenName()).toBe('Home');
  expect(screen.getByText('Connecting')).toBeOnTheScreen();

  await advanceBy(CONNECTION_DURATION_MS);
  expect(getActiveScreenName()).toBe('Home');
  expect(screen.getByText('Connected')).toBeOnTheScreen();

  await navigate({ name: 'Settings' });
  await press('Phones', 'tab');
  expect(screen.getByText('Pixel 9')).toBeOnTheScreen();
});

it('acceptance 3: an unlock with the phone back in range connects without input', async () => {
  const { device, services, phone, simulateEvent, advanceBy } = await renderWirelessApp(
    {},
    ({ phone }) => phone.setInRange(false),
  );
  await simulateEvent(() => device.health.setHealth({ isCharging: false }));
  await simulateEvent(device.lifecycle.lockScreen);
  await advanceBy(600_000);

  phone.setInRange(true);
  await simulateEvent(device.lifecycle.unlockScreen);
  await advanceBy(CONNECTION_DURATION_MS);

  expect(getActiveScreenName()).toBe('Projection');
  expect(services.peerLink.getProjectionState().isVideoVisible).toBe(true);
});

it('acceptance 4: Pause shows Home and keeps the music and the notification', async () => {
  const { device, services, transport } = await renderPausedSessionWithMusic();

  expect(getActiveScreenName()).toBe('Home');
  expect(screen.getByText('Paused')).toBeOnTheScreen();
  expect(services.peerLink.getProjectionState().activeAudioChannels).toEqual(['media']);
  expect(transport.record.hasAudioFocus).toBe(true);
  expect(device.notifications.current?.title).toBe('Connected to Pixel 9');
});

it("acceptance 5: the notification's Resume returns to Projection with no new handshake", async () => {
  const { device, services, transport, simulateEvent, advanceBy } =
    await renderPausedSessionWithMusic();

  await simulateEvent(() => device.notifications.pressAction('resume'));
  await advanceBy(1000);

  expect(getActiveScreenName()).toBe('Projection');
  expect(services.peerLink.getProjectionState().isVideoVisible).toBe(true);
  expect(transport.record.handshakeCount).toBe(1);
});

it("opens Projection when the notification's Resume recreates the activity", async () => {
  const { device, simulateEvent, unmount, remount } = await renderPausedSessionWithMusic();
  unmount();

  await simulateEvent(() => device.notifications.pressAction('resume'));
  await remount();

  expect(getActiveScreenName()).toBe('Projection');
});

it('acceptance 6: pairing and projection work with Wi-Fi alone', async () => {
  const app = await renderWirelessApp({ isFirstRun: true }, ({ radios, transport }) => {
    radios.bluetooth.setEnabled(false);
    transport.behavior.isServerRunning = true;
  });
  await app.press('I understand');

  await app.sendPairRequest();
  await app.press('Accept');
  await app.press('Skip');
  await app.press('Done');
  await app.advanceBy(CONNECTION_DURATION_MS);
  expect(screen.getByText('Connected')).toBeOnTheScreen();
  expect(screen.queryByText(/internet/i)).toBeNull();

  await app.navigate({ name: 'Projection' });
  await app.advanceBy(1000);
  expect(app.services.peerLink.getProjectionState().isVideoVisible).toBe(true);
  expect(app.services.connection.diagnostics.getState().lastErrorCode).toBeNull();
});

it('keeps the session across an unmount and a remount', async () => {
  const { device, transport, unmount, remount, advanceBy } = await renderWirelessApp();
  await advanceBy(CONNECTION_DURATION_MS);

  unmount();
  await advanceBy(60_000);
  await remount();

  expect(transport.isConnected()).toBe(true);
  expect(transport.record.handshakeCount).toBe(1);
  expect(device.notifications.current?.holdsLocks).toBe(true);
});

it('field case 6: the screen names a hidden BSSID and its remedy', async () => {
  const { advanceBy, navigate } = await renderWirelessApp({}, ({ radios }) => {
    radios.wifiDirect.behavior.bssidExposure = 'placeholder';
  });

  await advanceBy(16_000);
  expect(screen.getByText('Wi-Fi address hidden')).toBeOnTheScreen();

  await navigate({ name: 'ConnectionCheck' });
  expect(screen.getAllByText(/^Pair again so that Binnacle Setup/)).not.toHaveLength(0);
});

describe('with location denied on Android 11', () => {
  const setup: DeviceSetup = {
    prepare(device) {
      device.buildInfo.apiLevel = 30;
      device.permissions.statuses.location = 'denied';
    },
  };

  it('field case 11: Home explains that Wi-Fi Direct needs it', async () => {
    await renderWirelessApp(setup);
    expect(screen.getByText('Wi-Fi Direct needs location')).toBeOnTheScreen();
  });

  it('field case 11: Pairing explains that Wi-Fi Direct needs it', async () => {
    await renderWirelessApp({ ...setup, hasPhone: false, route: { name: 'Pairing' } });
    expect(screen.getByText('Wi-Fi Direct needs location')).toBeOnTheScreen();
  });
});
