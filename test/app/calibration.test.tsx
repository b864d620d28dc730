import { screen } from '@testing-library/react-native';

import { getActiveScreenName } from '@/navigation/navigationRef';
import { CALIBRATION_DURATION_MS } from '@/services/ride/rideConstants';

import { disconnectAccelerometer } from '../../dev/scenarios/rideSetup';
import type { DeviceSetup } from '../../dev/scenarios/scenario';
import { renderApp } from '../renderApp';
import { getText, renderDashboard } from '../renderDashboard';

const AUDIO_QUESTION = 'Where should sound play?';

function renderCalibration(setup: DeviceSetup = {}) {
  return renderApp({ hasPhone: false, route: { name: 'Calibration' }, ...setup });
}

describe('calibration', () => {
  it('takes the position of a tilted mount as upright', async () => {
    const { advanceBy, press } = await renderDashboard('Lean', {
      settings: { audioOutputPrompted: true },
      prepare: ({ ride }) => ride.setMountPose({ rotationDeg: 10 }),
    });
    expect(getText('live-lean')).not.toBe('0°');

    await press('More');
    await press('Calibrate lean');
    await press('Calibrate');
    await advanceBy(CALIBRATION_DURATION_MS);
    await press('Done');
    await advanceBy(2000);

    expect(getActiveScreenName()).toBe('Dashboard');
    expect(getText('live-lean')).toBe('0°');
  });

  it('stores the selected mount', async () => {
    const { services, advanceBy, press } = await renderCalibration({
      settings: { audioOutputPrompted: true },
    });

    await press('Motorcycle', 'radio');
    expect(screen.getByText('Upright, bars straight')).toBeOnTheScreen();
    await press('Calibrate');
    await advanceBy(CALIBRATION_DURATION_MS);

    expect(services.ride.calibration.getState().calibration?.mount).toBe('motorcycle');
  });

  it('shows progress and disables the controls while it measures', async () => {
    const { press } = await renderCalibration();

    await press('Calibrate');

    expect(screen.getByRole('progressbar', { name: 'Hold still…' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Calibrate' })).toBeDisabled();
    expect(screen.getByRole('radio', { name: 'Motorcycle' })).toBeDisabled();
  });

  it('is refused when the device moves, and succeeds on the next try', async () => {
    const { device, advanceBy, press } = await renderCalibration();

    await press('Calibrate');
    await advanceBy(1500);
    device.ride.setRide({ leanDeg: 15, leanKind: 'tilt' });
    await advanceBy(4000);
    expect(screen.getByText('This device moved')).toBeOnTheScreen();

    await press('Try again');
    await advanceBy(CALIBRATION_DURATION_MS);
    expect(screen.getByText('Calibrated')).toBeOnTheScreen();
  });

  it('is refused when the vehicle starts moving', async () => {
    const { device, advanceBy, press } = await renderCalibration();

    await press('Calibrate');
    device.ride.setRide({ speedKmh: 8 });
    await advanceBy(CALIBRATION_DURATION_MS);
    device.ride.park();
    await advanceBy(4000);

    expect(screen.getByText('The vehicle was moving')).toBeOnTheScreen();
  });

  it('is refused without sensor data', async () => {
    const { advanceBy, press } = await renderCalibration({ prepare: disconnectAccelerometer });

    await press('Calibrate');
    await advanceBy(CALIBRATION_DURATION_MS);

    expect(screen.getByText('No motion sensor')).toBeOnTheScreen();
  });

  it('is disabled while the vehicle moves', async () => {
    const { advanceBy } = await renderCalibration({
      prepare: ({ ride }) => ride.setRide({ speedKmh: 8 }),
    });

    await advanceBy(3000);

    expect(screen.getByText('Stop to calibrate')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Calibrate' })).toBeDisabled();
  });

  it("is disabled in the Dashboard's menu while the vehicle moves", async () => {
    const { advanceBy, press } = await renderDashboard('Lean', {
      prepare: ({ ride }) => ride.setRide({ speedKmh: 30 }),
    });
    await advanceBy(2000);

    await press('More');

    expect(screen.getByRole('button', { name: 'Stop to calibrate' })).toBeDisabled();
  });
});

describe('audio output prompt', () => {
  it('is not shown for a car', async () => {
    await renderCalibration();

    expect(screen.getByRole('radio', { name: 'Car' })).toBeChecked();
    expect(screen.queryByText(AUDIO_QUESTION)).toBeNull();
  });

  it.each([
    ['My phone or headset', 'phone'],
    ['This device', 'device'],
  ])('stores the answer "%s"', async (answer, expectedOutput) => {
    const { services, press } = await renderCalibration();

    await press('Motorcycle', 'radio');
    await press(answer);

    expect(services.settingsStore.getState().audioOutput).toBe(expectedOutput);
  });

  it('is shown only once', async () => {
    const { press, restart } = await renderCalibration();
    await press('Motorcycle', 'radio');
    await press('This device');

    const restartedApp = await restart({ route: { name: 'Calibration' } });
    await restartedApp.press('Motorcycle', 'radio');

    expect(screen.queryByText(AUDIO_QUESTION)).toBeNull();
  });
});
