import {
  InputEventSchema,
  InputMessageId,
  KeyBindingRequestSchema,
  KeyBindingResponseSchema,
  type KeyState,
  Status,
  TouchAction,
  type TouchInput,
} from '@/services/projection/proto';
import type { Size } from '@/types/projection';

import { checkRule, decodeStrictly } from './strictDecoding';
import type { ChannelContext, PhoneChannel } from './types';

/** Accepts only consistent gestures within the content, and alternating presses and releases. */
export function createInputReceiver(
  { record, send }: ChannelContext,
  keyCodes: number[],
  getContentSize: () => Size,
): PhoneChannel {
  const pressedKeyCodes = new Set<number>();
  let downPointerIds: number[] = [];

  function receiveTouch({ action, actionIndex, pointers }: TouchInput) {
    const { width, height } = getContentSize();
    checkRule(
      pointers.every(({ x, y }) => x < width && y < height),
      `A pointer is outside the content of ${width}x${height} px`,
    );
    checkRule(action in TouchAction, `Invalid touch action=${action}`);
    checkRule(actionIndex < pointers.length, `actionIndex=${actionIndex} names no pointer`);

    const isFirstOrLast = action === TouchAction.DOWN || action === TouchAction.UP;
    checkRule(
      action === TouchAction.MOVE ? actionIndex === 0 : isFirstOrLast === (pointers.length === 1),
      `action=${action} does not fit actionIndex=${actionIndex} of ${pointers.length} pointers`,
    );

    const isDown = action === TouchAction.DOWN || action === TouchAction.POINTER_DOWN;
    const isUp = action === TouchAction.UP || action === TouchAction.POINTER_UP;
    const allIds = pointers.map(({ pointerId }) => pointerId);
    const unchangedIds = allIds.filter((_, index) => index !== actionIndex);
    checkRule(
      new Set(allIds).size === allIds.length &&
        String(isDown ? unchangedIds : allIds) === String(downPointerIds),
      `Pointer ids [${allIds}] do not continue [${downPointerIds}]`,
    );
    downPointerIds = isUp ? unchangedIds : allIds;

    record.touches.push({
      action,
      actionIndex,
      pointers: pointers.map(({ x, y, pointerId }) => ({ x, y, pointerId })),
    });
  }

  function receiveKey({ keyCode, pressed }: KeyState) {
    checkRule(keyCodes.includes(keyCode), `keyCode=${keyCode} was not advertised`);
    checkRule(
      pressedKeyCodes.has(keyCode) !== pressed,
      `keyCode=${keyCode} repeats pressed=${pressed}`,
    );
    if (pressed) pressedKeyCodes.add(keyCode);
    else pressedKeyCodes.delete(keyCode);
    record.keys.push({ keyCode, pressed });
  }

  return {
    onOpen: () => send(InputMessageId.KEY_BINDING_REQUEST, KeyBindingRequestSchema, { keyCodes }),
    handlers: {
      [InputMessageId.KEY_BINDING_RESPONSE](payload) {
        const { status } = decodeStrictly(KeyBindingResponseSchema, payload);
        checkRule(status === Status.SUCCESS, `KeyBindingResponse has status=${status}`);
      },
      [InputMessageId.INPUT_EVENT](payload) {
        const { touch, keyInput } = decodeStrictly(InputEventSchema, payload);
        if (touch) receiveTouch(touch);
        keyInput?.keys.forEach(receiveKey);
      },
    },
  };
}
