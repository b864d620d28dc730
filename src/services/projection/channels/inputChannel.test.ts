import { createConnectedHarness } from '../../../../test/projection/sessionHarness';
import {
  getMaxTapErrorPx,
  SCREEN_SHAPES,
  tapCornersAndCenter,
} from '../../../../test/projection/tapTargets';
import { TouchAction } from '../proto';

import { PHONE_KEY_CODES } from './keyCodes';

const CENTER = { x: 0.5, y: 0.5 };

async function createInputHarness() {
  const harness = await createConnectedHarness();
  async function readActions() {
    await harness.deliverMessages();
    return harness.phone.record.touches.map(({ action }) => action);
  }
  return { ...harness, readActions };
}

describe('touch', () => {
  it.each(SCREEN_SHAPES)(
    'field case 3: taps on a $name view arrive within 2 px',
    async ({ view, content }) => {
      const { session, phone, deliverMessages } = await createConnectedHarness({
        screenSizePx: view,
      });

      tapCornersAndCenter(session, view);
      await deliverMessages();

      expect(getMaxTapErrorPx(phone.record.touches, content)).toBeLessThanOrEqual(2);
    },
  );

  it('lists every pointer, and the index of the one that changed', async () => {
    const { session, phone, deliverMessages } = await createInputHarness();

    session.sendTouch({ phase: 'down', pointerId: 71, ...CENTER });
    session.sendTouch({ phase: 'down', pointerId: 72, x: 0, y: 0 });
    session.sendTouch({ phase: 'up', pointerId: 71, ...CENTER });
    session.sendTouch({ phase: 'move', pointerId: 72, x: 1, y: 1 });
    await deliverMessages();

    const first = { x: 640, y: 296, pointerId: 0 };
    const second = { x: 0, y: 0, pointerId: 1 };
    expect(phone.record.touches).toEqual([
      { action: TouchAction.DOWN, actionIndex: 0, pointers: [first] },
      { action: TouchAction.POINTER_DOWN, actionIndex: 1, pointers: [first, second] },
      { action: TouchAction.POINTER_UP, actionIndex: 0, pointers: [first, second] },
      { action: TouchAction.MOVE, actionIndex: 0, pointers: [{ x: 1279, y: 591, pointerId: 1 }] },
    ]);
  });

  it('omits a move within one pixel', async () => {
    const { session, readActions } = await createInputHarness();

    session.sendTouch({ phase: 'down', pointerId: 0, ...CENTER });
    session.sendTouch({ phase: 'move', pointerId: 0, x: 0.5001, y: 0.5 });

    expect(await readActions()).toEqual([TouchAction.DOWN]);
  });

  it('ends the previous gesture if its release was lost', async () => {
    const { session, readActions } = await createInputHarness();

    session.sendTouch({ phase: 'down', pointerId: 0, ...CENTER });
    session.sendTouch({ phase: 'down', pointerId: 0, ...CENTER });

    expect(await readActions()).toEqual([TouchAction.DOWN, TouchAction.UP, TouchAction.DOWN]);
  });

  it('lifts a pointer that is down when Pause starts', async () => {
    const { session, readActions } = await createInputHarness();

    session.sendTouch({ phase: 'down', pointerId: 0, ...CENTER });
    session.pauseProjection();

    expect(await readActions()).toEqual([TouchAction.DOWN, TouchAction.UP]);
  });

  it('discards touches while paused', async () => {
    const { session, readActions } = await createInputHarness();

    session.pauseProjection();
    session.sendTouch({ phase: 'down', pointerId: 0, ...CENTER });

    expect(await readActions()).toEqual([]);
  });
});

describe('keys', () => {
  it('sends a held key as one press and one release, also while paused', async () => {
    const { session, phone, deliverMessages } = await createInputHarness();
    const keyCode = PHONE_KEY_CODES.next;
    session.pauseProjection();

    for (const isPressed of [true, true, true, false]) session.sendKey(keyCode, isPressed);
    await deliverMessages();

    expect(phone.record.keys).toEqual([
      { keyCode, pressed: true },
      { keyCode, pressed: false },
    ]);
  });

  it.each([
    ['Enter', 66, PHONE_KEY_CODES.dpadCenter],
    ['voice assist', 231, PHONE_KEY_CODES.voiceAssistant],
  ])('translates the %s key', async (_name, androidKeyCode, keyCode) => {
    const { session, phone, deliverMessages } = await createInputHarness();

    session.sendKey(androidKeyCode, true);
    await deliverMessages();

    expect(phone.record.keys).toEqual([{ keyCode, pressed: true }]);
  });

  it('discards a key that it did not advertise', async () => {
    const { session, phone, deliverMessages } = await createInputHarness();
    const volumeUpKeyCode = 24;

    session.sendKey(volumeUpKeyCode, true);
    await deliverMessages();

    expect(phone.record.keys).toEqual([]);
  });
});
