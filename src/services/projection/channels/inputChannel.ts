import type { MessageInitShape } from '@bufbuild/protobuf';

import type { Clock } from '@/types/clock';
import type { Point, Size, TouchChange } from '@/types/projection';
import { clamp } from '@/utils/clamp';

import {
  InputEventSchema,
  InputMessageId,
  KeyBindingResponseSchema,
  Status,
  TouchAction,
} from '../proto';

import type { Channel, SendMessage } from './channel';
import { translateKeyCode } from './keyCodes';

const MAX_POINTER_COUNT = 10;
const NANOSECONDS_PER_MS = 1e6;

/** `sourceId` is the caller's id, which can be any number. The phone needs a small `pointerId`. */
type Pointer = Point & { sourceId: number; pointerId: number };

export type InputChannel = Channel & {
  sendTouch(change: TouchChange, content: Size): void;
  /** Lifts every pointer, so that an interrupted gesture does not continue on the phone. */
  releasePointers(): void;
  sendKey(androidKeyCode: number, isPressed: boolean): void;
};

function convertToPixel(fraction: number, lengthPx: number) {
  return clamp(Math.round(fraction * lengthPx), 0, lengthPx - 1);
}

export function createInputChannel(send: SendMessage, clock: Clock): InputChannel {
  let pointers: Pointer[] = [];
  const pressedKeyCodes = new Set<number>();

  function sendEvent(input: Pick<MessageInitShape<typeof InputEventSchema>, 'touch' | 'keyInput'>) {
    const timestampNs = BigInt(Math.round(clock.getMonotonicMs() * NANOSECONDS_PER_MS));
    send(InputMessageId.INPUT_EVENT, InputEventSchema, { timestampNs, ...input });
  }

  function sendPointers(action: TouchAction, actionIndex: number) {
    const touchPointers = pointers.map(({ x, y, pointerId }) => ({ x, y, pointerId }));
    sendEvent({ touch: { action, actionIndex, pointers: touchPointers } });
  }

  function addPointer(sourceId: number, position: Point) {
    if (pointers.length === MAX_POINTER_COUNT) return;
    const usedIds = pointers.map((pointer) => pointer.pointerId);
    let pointerId = 0;
    while (usedIds.includes(pointerId)) pointerId++;

    pointers.push({ ...position, sourceId, pointerId });
    const action = pointers.length === 1 ? TouchAction.DOWN : TouchAction.POINTER_DOWN;
    sendPointers(action, pointers.length - 1);
  }

  function removePointer(pointer: Pointer) {
    const action = pointers.length === 1 ? TouchAction.UP : TouchAction.POINTER_UP;
    sendPointers(action, pointers.indexOf(pointer));
    pointers = pointers.filter((candidate) => candidate !== pointer);
  }

  return {
    handlers: {
      [InputMessageId.KEY_BINDING_REQUEST]() {
        send(InputMessageId.KEY_BINDING_RESPONSE, KeyBindingResponseSchema, {
          status: Status.SUCCESS,
        });
      },
    },
    reset() {
      pointers = [];
      pressedKeyCodes.clear();
    },
    sendTouch({ phase, pointerId: sourceId, x, y }, content) {
      // A view without a size yields NaN.
      if (Number.isNaN(x) || Number.isNaN(y)) return;
      const position = {
        x: convertToPixel(x, content.width),
        y: convertToPixel(y, content.height),
      };
      const pointer = pointers.find((candidate) => candidate.sourceId === sourceId);

      if (phase === 'down') {
        // The previous gesture's `up` was lost, for example because its view was unmounted.
        if (pointer) removePointer(pointer);
        addPointer(sourceId, position);
      } else if (pointer) {
        const hasMoved = pointer.x !== position.x || pointer.y !== position.y;
        Object.assign(pointer, position);
        if (phase === 'up') removePointer(pointer);
        else if (hasMoved) sendPointers(TouchAction.MOVE, 0);
      }
    },
    releasePointers() {
      for (const pointer of [...pointers]) removePointer(pointer);
    },
    sendKey(androidKeyCode, isPressed) {
      const keyCode = translateKeyCode(androidKeyCode);
      // Android repeats the press of a held key; the phone expects one press and one release.
      if (keyCode === null || pressedKeyCodes.has(keyCode) === isPressed) return;
      if (isPressed) pressedKeyCodes.add(keyCode);
      else pressedKeyCodes.delete(keyCode);
      const key = { keyCode, pressed: isPressed, metaState: 0, longPress: false };
      sendEvent({ keyInput: { keys: [key] } });
    },
  };
}
