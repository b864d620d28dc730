import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { App } from '../../companion/App';

import { createSetupHarness } from './createSetupHarness';

async function renderCompanion(prepare = (_harness) => {}) {
  const harness = await createSetupHarness();
  const { device, flow, clock, pairing, getPairingState } = harness;
  prepare(harness);
  render(<App services={device} flow={flow} />);

  const advanceBy = (durationMs) => act(() => clock.advanceBy(durationMs));

  async function press(name) {
    fireEvent.press(screen.getByRole('button', { name }));
    await advanceBy(0);
  }

  async function enterCode(code = getPairingState().code) {
    await press('Get started');
    await press(new RegExp(getPairingState().peerName));
    fireEvent.changeText(screen.getByLabelText('6-digit code'), code);
    await press('Pair');
    await advanceBy(2000);
  }

  async function acceptRequest() {
    await enterCode();
    pairing.acceptRequest();
    await advanceBy(0);
  }

  return { ...harness, advanceBy, press, enterCode, acceptRequest };
}

describe('Binnacle Setup', () => {
  it('ends by saying that it is no longer needed', async () => {
    const { acceptRequest, advanceBy } = await renderCompanion();
    await acceptRequest();
    await advanceBy(10_000);
    expect(screen.getByText(/This app is no longer needed/)).toBeOnTheScreen();
  });

  it('asks to be kept if the BSSID changes with the group', async () => {
    const { acceptRequest, advanceBy } = await renderCompanion(({ radios }) => {
      radios.wifiDirect.behavior.bssidExposure = 'none';
    });
    await acceptRequest();
    await advanceBy(10_000);
    expect(screen.getByText(/Keep this app/)).toBeOnTheScreen();
  });

  it('explains the head unit server after the bond is skipped', async () => {
    const { acceptRequest, press } = await renderCompanion();
    await acceptRequest();
    await press('Skip');
    expect(screen.getByText('Tap the version 10 times')).toBeOnTheScreen();
  });

  it('links to the store when Android Auto is missing', async () => {
    const { press, device } = await renderCompanion(({ device: { script } }) => {
      script.isAndroidAutoInstalled = false;
    });
    await press('Get started');
    await press('Get Android Auto');
    expect(device.system.openedUrls).toEqual([
      'market://details?id=com.google.android.projection.gearhead',
    ]);
  });

  it('continues on return once Android Auto is installed', async () => {
    const { press, device, advanceBy } = await renderCompanion(({ device: { script } }) => {
      script.isAndroidAutoInstalled = false;
    });
    await press('Get started');
    device.script.isAndroidAutoInstalled = true;
    act(() => device.lifecycle.setForeground(true));
    await advanceBy(0);
    expect(screen.getByText('Choose your head unit')).toBeOnTheScreen();
  });

  it('requests a denied permission again', async () => {
    const { press, device } = await renderCompanion(({ device: { permissions } }) => {
      permissions.answers.location = 'approximate';
    });
    await press('Get started');
    device.permissions.answers.location = 'granted';
    await press('Allow');
    expect(screen.getByText('Choose your head unit')).toBeOnTheScreen();
  });

  it("leads to the app's settings page for a blocked permission", async () => {
    const { press, device } = await renderCompanion(({ device: { permissions } }) => {
      permissions.answers.nearbyWifi = 'blocked';
    });
    await press('Get started');
    await press('Open settings');
    expect(device.system.openedPages).toEqual(['app']);
  });

  it('shows "Turn on Wi-Fi" when Wi-Fi turns off during the search', async () => {
    const { press, device, advanceBy } = await renderCompanion();
    await press('Get started');
    device.phone.setSwitches({ isWifiOn: false });
    await advanceBy(0);
    expect(screen.getByText('Turn on Wi-Fi')).toBeOnTheScreen();
  });

  it('gives advice after 20 s without a head unit', async () => {
    const { press, advanceBy } = await renderCompanion(({ pairing }) => pairing.close());
    await press('Get started');
    await advanceBy(20_000);
    expect(screen.getByText('No head unit found yet')).toBeOnTheScreen();
  });

  it('lists a head unit that appears later, once', async () => {
    const { press, advanceBy, pairing } = await renderCompanion((harness) =>
      harness.pairing.close(),
    );
    await press('Get started');
    pairing.open();
    await advanceBy(30_000);
    expect(screen.getAllByText(/^Binnacle [0-9A-F]{4}$/)).toHaveLength(1);
  });

  it('sends nothing for an incomplete code', async () => {
    const { enterCode, device } = await renderCompanion();
    await enterCode('123');
    expect(screen.getByText('Enter all 6 digits.')).toBeOnTheScreen();
    expect(device.wifi.record.joinCount).toBe(0);
  });

  it('keeps a wrong code in its field, beside the error', async () => {
    const { enterCode } = await renderCompanion();
    await enterCode('000000');
    expect(screen.getByText(/That code is wrong/)).toBeOnTheScreen();
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('000000');
  });

  it('asks for the new code after a declined request', async () => {
    const { enterCode, pairing, advanceBy, press } = await renderCompanion();
    await enterCode();
    pairing.declineRequest();
    await advanceBy(0);
    await press('Try again');
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });

  it("withdraws the request on Android's Back key", async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    const { enterCode, advanceBy, getPairingState } = await renderCompanion();
    await enterCode();
    act(() => void addEventListener.mock.lastCall[1]());
    await advanceBy(0);
    expect(getPairingState().notice).toBe('requestWithdrawn');
  });
});
