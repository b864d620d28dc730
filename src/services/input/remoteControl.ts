import type { CancelTimeout, Clock } from '@/types/clock';
import type { ProjectionControls } from '@/types/projection';
import type { HardwareKeyEvent, KeyService } from '@/types/system';
import { createEmitter } from '@/utils/createEmitter';

import {
  expandKeyCodes,
  getCanonicalKeyCode,
  KeyCode,
  MEDIA_KEY_CODES,
  NAVIGATION_KEY_CODES,
} from './keyCodes';
import type { TouchLock } from './touchLock';

export const LONG_PRESS_MS = 700;

type Dependencies = {
  clock: Clock;
  keys: KeyService;
  peerLink: Pick<ProjectionControls, 'sendKey' | 'onProjectionStateChange'>;
  touchLock: TouchLock;
};

type KeyPress = {
  isForPhone: boolean;
  /** Set for a key with a long-press action. The phone gets such a key only on its release. */
  cancelLongPress?: CancelTimeout;
  isLongPress: boolean;
};

/** Routes the keys of a handlebar remote or keyboard to the phone or to Android's focus handling. */
export function createRemoteControl({ clock, keys, peerLink, touchLock }: Dependencies) {
  const screenSwitchEmitter = createEmitter();
  const menuEmitter = createEmitter();
  const pressesByKeyCode = new Map<number, KeyPress>();
  let isVideoFocused = false;
  let hasSession = false;
  let isKeyTestActive = false;

  function getPhoneKeyCodes() {
    return [
      ...(hasSession ? MEDIA_KEY_CODES : []),
      ...(isVideoFocused ? NAVIGATION_KEY_CODES : []),
    ];
  }

  /** Android acts on Back and Enter at their release, so a long press captures its key until then. */
  function updateCapturedKeys() {
    const longPressedKeyCodes = [...pressesByKeyCode]
      .filter(([, press]) => press.isLongPress)
      .map(([keyCode]) => keyCode);
    const keyCodes = isKeyTestActive ? Object.values(KeyCode) : getPhoneKeyCodes();
    keys.setCapturedKeyCodes(expandKeyCodes([...keyCodes, ...longPressedKeyCodes]));
  }

  function getLongPressAction(keyCode: number) {
    if (keyCode === KeyCode.back) return screenSwitchEmitter.emit;
    if (keyCode !== KeyCode.center) return null;
    if (touchLock.store.getState().isLocked) return touchLock.unlock;
    return isVideoFocused ? menuEmitter.emit : null;
  }

  function sendKeyPress(keyCode: number) {
    peerLink.sendKey(keyCode, true);
    peerLink.sendKey(keyCode, false);
  }

  function handlePress(keyCode: number) {
    if (isKeyTestActive) return;
    // A release is lost when the window loses focus, so an earlier press may still be open.
    const openPress = pressesByKeyCode.get(keyCode);
    openPress?.cancelLongPress?.();
    const press: KeyPress = {
      isForPhone: getPhoneKeyCodes().includes(keyCode),
      isLongPress: false,
    };
    pressesByKeyCode.set(keyCode, press);
    if (openPress?.isLongPress) updateCapturedKeys();

    const runLongPressAction = getLongPressAction(keyCode);
    if (runLongPressAction) {
      press.cancelLongPress = clock.startTimeout(LONG_PRESS_MS, () => {
        press.isLongPress = true;
        updateCapturedKeys();
        runLongPressAction();
      });
    } else if (press.isForPhone) {
      peerLink.sendKey(keyCode, true);
    }
  }

  function handleRelease(keyCode: number) {
    const press = pressesByKeyCode.get(keyCode);
    if (!press) return;
    pressesByKeyCode.delete(keyCode);
    press.cancelLongPress?.();

    if (press.isLongPress) updateCapturedKeys();
    else if (press.isForPhone && press.cancelLongPress) sendKeyPress(keyCode);
    else if (press.isForPhone) peerLink.sendKey(keyCode, false);
  }

  keys.onKey(({ keyCode, isPressed }: HardwareKeyEvent) => {
    const handleKey = isPressed ? handlePress : handleRelease;
    handleKey(getCanonicalKeyCode(keyCode));
  });

  peerLink.onProjectionStateChange(({ videoGeometry }) => {
    if (hasSession === (videoGeometry !== null)) return;
    hasSession = videoGeometry !== null;
    updateCapturedKeys();
  });

  return {
    /** While true, the D-pad, Enter and Back operate the phone instead of the app. */
    setVideoFocused(isFocused: boolean) {
      isVideoFocused = isFocused;
      updateCapturedKeys();
    },
    /** While true, keys reach neither the phone nor Android. */
    setKeyTestActive(isActive: boolean) {
      isKeyTestActive = isActive;
      updateCapturedKeys();
    },
    sendKeyPress,
    /** A long press of Back. */
    onScreenSwitchRequest: screenSwitchEmitter.subscribe,
    /** A long press of Enter while the video has the focus. */
    onMenuRequest: menuEmitter.subscribe,
  };
}
