import { act, screen } from '@testing-library/react-native';

import { getActiveScreenName } from '@/navigation/navigationRef';
import { KeyCode } from '@/services/input/keyCodes';
import { LONG_PRESS_MS } from '@/services/input/remoteControl';

import { renderProjection } from '../projectionHelpers';
import { renderApp } from '../renderApp';

async function longPressKey({ device, advanceBy }, keyCode) {
  device.keys.emitKey(keyCode, true);
  await advanceBy(LONG_PRESS_MS);
  device.keys.emitKey(keyCode, false);
}

it('field case 15: sends one press and one release for each key of a remote', async () => {
  const { device, link } = await renderProjection();
  const { up, down, left, right, center, back, playPause, next, previous, search } = KeyCode;
  const keyCodes = [up, down, left, right, center, back, playPause, next, previous, search];

  act(() => keyCodes.forEach(device.keys.pressKey));

  expect(link.record.keys).toEqual(
    keyCodes.flatMap((keyCode) => [
      { keyCode, isPressed: true },
      { keyCode, isPressed: false },
    ]),
  );
});

it.each([
  ['enter', 'center'],
  ['escape', 'back'],
  ['voiceAssist', 'search'],
])('sends %s to the phone as %s', async (keyName, expectedKeyName) => {
  const { device, link } = await renderProjection();

  device.keys.pressKey(KeyCode[keyName]);

  expect(link.record.keys[0].keyCode).toBe(KeyCode[expectedKeyName]);
});

it('field case 15: leaves the D-pad to Android on other screens', async () => {
  const { device, link } = await renderProjection();
  act(() => device.launcher.pressHomeKey());

  device.keys.pressKey(KeyCode.down);

  expect(device.keys.capturedKeyCodes).not.toContain(KeyCode.down);
  expect(link.record.keys).toEqual([]);
});

it('sends media keys to the phone from other screens', async () => {
  const { device, link } = await renderProjection();
  act(() => device.launcher.pressHomeKey());

  device.keys.pressKey(KeyCode.next);

  expect(link.record.keys).toHaveLength(2);
});

it('captures no key without a session', async () => {
  const { device } = await renderApp({ hasPhone: false, route: { name: 'Projection' } });

  expect(device.keys.capturedKeyCodes).toEqual([]);
});

it('switches from Projection to the Dashboard on a long press of Back', async () => {
  const app = await renderProjection();

  await longPressKey(app, KeyCode.back);

  expect(getActiveScreenName()).toBe('Dashboard');
  expect(app.link.record.keys).toEqual([]);
});

it('switches from the Dashboard to Projection on a long press of Back', async () => {
  const app = await renderApp({ route: { name: 'Dashboard' } });

  await longPressKey(app, KeyCode.back);

  expect(getActiveScreenName()).toBe('Projection');
});

it('captures the release of a long press, which Android would treat as Back', async () => {
  const { device, advanceBy } = await renderProjection();

  device.keys.emitKey(KeyCode.back, true);
  await advanceBy(LONG_PRESS_MS);

  expect(device.keys.capturedKeyCodes).toContain(KeyCode.back);
});

it('opens the projection menu on a long press of Enter', async () => {
  const app = await renderProjection();

  await longPressKey(app, KeyCode.enter);

  expect(screen.getByRole('button', { name: 'Exit' })).toBeOnTheScreen();
  expect(app.device.keys.capturedKeyCodes).not.toContain(KeyCode.down);
});

it('returns Back to Android after the release of a long press was lost', async () => {
  const { device, advanceBy } = await renderApp({ hasPhone: false });
  device.keys.emitKey(KeyCode.back, true);
  await advanceBy(LONG_PRESS_MS);

  device.keys.pressKey(KeyCode.back);

  expect(device.keys.capturedKeyCodes).not.toContain(KeyCode.back);
});
