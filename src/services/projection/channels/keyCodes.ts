import { getCanonicalKeyCode, KeyCode } from '@/services/input/keyCodes';

/** The keys that the head unit advertises. The phone uses Android's key codes. */
export const PHONE_KEY_CODES = {
  back: KeyCode.back,
  call: KeyCode.call,
  endCall: KeyCode.endCall,
  dpadUp: KeyCode.up,
  dpadDown: KeyCode.down,
  dpadLeft: KeyCode.left,
  dpadRight: KeyCode.right,
  dpadCenter: KeyCode.center,
  voiceAssistant: KeyCode.search,
  playPause: KeyCode.playPause,
  stop: KeyCode.stop,
  next: KeyCode.next,
  previous: KeyCode.previous,
  rewind: KeyCode.rewind,
  fastForward: KeyCode.fastForward,
  play: KeyCode.play,
  pause: KeyCode.pause,
} as const;

export const ADVERTISED_KEY_CODES: readonly number[] = Object.values(PHONE_KEY_CODES);

/** Returns the advertised code for `androidKeyCode`, or null if there is none. */
export function translateKeyCode(androidKeyCode: number): number | null {
  const keyCode = getCanonicalKeyCode(androidKeyCode);
  return ADVERTISED_KEY_CODES.includes(keyCode) ? keyCode : null;
}
