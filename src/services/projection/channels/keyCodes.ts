/** The keys that the head unit advertises. The phone uses Android's key codes. */
export const PHONE_KEY_CODES = {
  back: 4,
  call: 5,
  endCall: 6,
  dpadUp: 19,
  dpadDown: 20,
  dpadLeft: 21,
  dpadRight: 22,
  dpadCenter: 23,
  voiceAssistant: 84,
  playPause: 85,
  stop: 86,
  next: 87,
  previous: 88,
  rewind: 89,
  fastForward: 90,
  play: 126,
  pause: 127,
} as const;

export const ADVERTISED_KEY_CODES: readonly number[] = Object.values(PHONE_KEY_CODES);

/** Keys of remotes and keyboards that the phone knows under another code. */
const KEY_CODE_ALIASES: Partial<Record<number, number>> = {
  66: PHONE_KEY_CODES.dpadCenter, // KEYCODE_ENTER
  79: PHONE_KEY_CODES.playPause, // KEYCODE_HEADSETHOOK
  111: PHONE_KEY_CODES.back, // KEYCODE_ESCAPE
  160: PHONE_KEY_CODES.dpadCenter, // KEYCODE_NUMPAD_ENTER
  219: PHONE_KEY_CODES.voiceAssistant, // KEYCODE_ASSIST
  231: PHONE_KEY_CODES.voiceAssistant, // KEYCODE_VOICE_ASSIST
};

/** Returns the advertised code for `androidKeyCode`, or null if there is none. */
export function translateKeyCode(androidKeyCode: number): number | null {
  const keyCode = KEY_CODE_ALIASES[androidKeyCode] ?? androidKeyCode;
  return ADVERTISED_KEY_CODES.includes(keyCode) ? keyCode : null;
}
