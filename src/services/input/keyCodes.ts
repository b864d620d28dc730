/** Android's `KeyEvent.KEYCODE_*` values. */
export const KeyCode = {
  back: 4,
  call: 5,
  endCall: 6,
  up: 19,
  down: 20,
  left: 21,
  right: 22,
  center: 23,
  enter: 66,
  headsetHook: 79,
  search: 84,
  playPause: 85,
  stop: 86,
  next: 87,
  previous: 88,
  rewind: 89,
  fastForward: 90,
  escape: 111,
  play: 126,
  pause: 127,
  numpadEnter: 160,
  assist: 219,
  voiceAssist: 231,
} as const;

/** Keys that remotes and keyboards send in place of the code that the phone understands. */
const CANONICAL_KEY_CODES = new Map<number, number>([
  [KeyCode.enter, KeyCode.center],
  [KeyCode.numpadEnter, KeyCode.center],
  [KeyCode.escape, KeyCode.back],
  [KeyCode.headsetHook, KeyCode.playPause],
  [KeyCode.assist, KeyCode.search],
  [KeyCode.voiceAssist, KeyCode.search],
]);

export function getCanonicalKeyCode(keyCode: number): number {
  return CANONICAL_KEY_CODES.get(keyCode) ?? keyCode;
}

/** Returns every key code whose canonical code is among `canonicalKeyCodes`. */
export function expandKeyCodes(canonicalKeyCodes: readonly number[]): number[] {
  return Object.values(KeyCode).filter((keyCode) =>
    canonicalKeyCodes.includes(getCanonicalKeyCode(keyCode)),
  );
}

/** They reach the phone while its video is visible, and move the focus on other screens. */
export const NAVIGATION_KEY_CODES: readonly number[] = [
  KeyCode.up,
  KeyCode.down,
  KeyCode.left,
  KeyCode.right,
  KeyCode.center,
  KeyCode.back,
];

/** They reach the phone from every screen during a session. */
export const MEDIA_KEY_CODES: readonly number[] = [
  KeyCode.call,
  KeyCode.endCall,
  KeyCode.search,
  KeyCode.playPause,
  KeyCode.stop,
  KeyCode.next,
  KeyCode.previous,
  KeyCode.rewind,
  KeyCode.fastForward,
  KeyCode.play,
  KeyCode.pause,
];
