// Emulates Android's key handling: reports keys, moves the focus and handles Back.
import { KeyCode } from '@/services/input/keyCodes';

import type { FakeDevice } from '../fakes/fakeDevice';

const ANDROID_KEY_CODES: Record<string, number> = {
  ArrowUp: KeyCode.up,
  ArrowDown: KeyCode.down,
  ArrowLeft: KeyCode.left,
  ArrowRight: KeyCode.right,
  Enter: KeyCode.enter,
  Escape: KeyCode.escape,
  MediaPlayPause: KeyCode.playPause,
  MediaTrackNext: KeyCode.next,
  MediaTrackPrevious: KeyCode.previous,
};

const DIRECTIONS: Record<string, { x: number; y: number }> = {
  ArrowUp: { x: 0, y: -1 },
  ArrowDown: { x: 0, y: 1 },
  ArrowLeft: { x: -1, y: 0 },
  ArrowRight: { x: 1, y: 0 },
};

const SIDEWAYS_PENALTY = 4;

const findDialog = () => document.querySelector('[aria-modal="true"]');

function findFocusableElements() {
  const selector = '[tabindex="0"][role], button:enabled, input:enabled';
  return [...(findDialog() ?? document).querySelectorAll<HTMLElement>(selector)].filter((element) =>
    element.checkVisibility(),
  );
}

/** Returns Infinity if `to` does not lie beyond `from` in `direction`. */
function measureDistance(from: DOMRect, to: DOMRect, direction: { x: number; y: number }) {
  const gapX = Math.max(to.left - from.right, from.left - to.right);
  const gapY = Math.max(to.top - from.bottom, from.top - to.bottom);
  const [forwardGap, sidewaysGap] = direction.x === 0 ? [gapY, gapX] : [gapX, gapY];
  const isAhead = (to.x - from.x) * direction.x + (to.y - from.y) * direction.y > 0;
  return isAhead && forwardGap >= -1
    ? forwardGap + SIDEWAYS_PENALTY * Math.max(sidewaysGap, 0)
    : Infinity;
}

function moveFocus(direction: { x: number; y: number }) {
  const elements = findFocusableElements();
  const origin = elements
    .find((element) => element === document.activeElement)
    ?.getBoundingClientRect();
  if (!origin) return elements[0]?.focus();

  const [nearest] = elements
    .map((element) => ({
      element,
      distance: measureDistance(origin, element.getBoundingClientRect(), direction),
    }))
    .filter(({ distance }) => distance < Infinity)
    .sort((first, second) => first.distance - second.distance);
  nearest?.element.focus();
}

export function attachRemoteKeys(keys: FakeDevice['keys'], goBack: () => void) {
  function handleKey(event: KeyboardEvent) {
    const keyCode = ANDROID_KEY_CODES[event.key];
    if (keyCode === undefined) return;
    const isPressed = event.type === 'keydown';
    const isCaptured = keys.capturedKeyCodes.includes(keyCode);
    const direction = DIRECTIONS[event.key];
    if (!event.repeat) keys.emitKey(keyCode, isPressed);

    if (isCaptured) {
      event.preventDefault();
      event.stopPropagation();
    } else if (direction && isPressed) {
      event.preventDefault();
      moveFocus(direction);
    } else if (keyCode === KeyCode.escape && !isPressed && !findDialog()) {
      goBack();
    }
  }

  window.addEventListener('keydown', handleKey, { capture: true });
  window.addEventListener('keyup', handleKey, { capture: true });
}
