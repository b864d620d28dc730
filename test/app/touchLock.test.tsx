import { act, fireEvent, screen } from '@testing-library/react-native';
import * as fc from 'fast-check';

import { UNLOCK_HOLD_MS } from '@/components/shell/TouchLockOverlay';
import { getActiveScreenName } from '@/navigation/navigationRef';
import { KeyCode } from '@/services/input/keyCodes';
import { LONG_PRESS_MS } from '@/services/input/remoteControl';

import { renderProjection, touchVideo } from '../projectionHelpers';

async function renderLockedProjection() {
  const app = await renderProjection();
  await app.press('Open menu');
  await app.press('Rain lock');
  return app;
}

async function holdIndicator(advanceBy, durationMs) {
  const indicator = screen.getByTestId('touch-lock-indicator');
  fireEvent(indicator, 'pressIn');
  await advanceBy(durationMs);
  if (screen.queryByTestId('touch-lock-indicator')) fireEvent(indicator, 'pressOut');
}

it('field case 14: forwards nothing and stays locked through 1,000 random touches', async () => {
  const { link, advanceBy } = await renderLockedProjection();
  const touchArbitrary = fc.record({
    target: fc.constantFrom('video', 'handle', 'indicator'),
    x: fc.nat(800),
    y: fc.nat(360),
    durationMs: fc.nat(300),
  });

  for (const { target, x, y, durationMs } of fc.sample(touchArbitrary, {
    seed: 1,
    numRuns: 1000,
  })) {
    if (target === 'indicator') await holdIndicator(advanceBy, durationMs);
    else if (target === 'handle') fireEvent.press(screen.getByTestId('edge-handle'));
    else ['Start', 'End'].forEach((phase) => touchVideo(phase, [0, x, y]));
  }

  expect(link.record.touches).toEqual([]);
  expect(getActiveScreenName()).toBe('Projection');
  expect(screen.getByTestId('touch-lock-indicator')).toBeOnTheScreen();
});

it('field case 14: still forwards remote keys', async () => {
  const { link, device } = await renderLockedProjection();

  device.keys.pressKey(KeyCode.center);

  expect(link.record.keys).toHaveLength(2);
});

it('field case 14: ignores Reset on the Dashboard', async () => {
  const { device, services, advanceBy, navigate, press } = await renderProjection();
  device.ride.setRide({ speedKmh: 50 });
  await advanceBy(8000);
  await navigate({ name: 'Dashboard' });
  await press('Rain lock');
  const resetMaxima = jest.spyOn(services.ride, 'resetMaxima');

  await press('Reset');

  expect(resetMaxima).not.toHaveBeenCalled();
});

it('forwards touches again after a hold on the indicator', async () => {
  const { link, advanceBy } = await renderLockedProjection();

  await holdIndicator(advanceBy, UNLOCK_HOLD_MS);
  touchVideo('Start', [0, 400, 180]);

  expect(link.record.touches).toHaveLength(1);
});

it('unlocks on a long press of Enter without sending it to the phone', async () => {
  const { link, device, advanceBy } = await renderLockedProjection();

  device.keys.emitKey(KeyCode.enter, true);
  await advanceBy(LONG_PRESS_MS);
  device.keys.emitKey(KeyCode.enter, false);

  expect(screen.queryByTestId('touch-lock-indicator')).toBeNull();
  expect(link.record.keys).toEqual([]);
});

it('field case 14: ignores touches on a dialog that a remote opened', async () => {
  const { services, advanceBy, navigate, press } = await renderProjection();
  await navigate({ name: 'Dashboard' });
  await press('More');
  act(services.touchLock.lock);
  await advanceBy(0);

  await press('Trips');

  expect(getActiveScreenName()).toBe('Dashboard');
});
