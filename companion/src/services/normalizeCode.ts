import { PAIRING_CODE_LENGTH } from '@/services/pairing/setupProtocol';

/** The zeros of the ASCII, Arabic-Indic, Persian, Devanagari and full-width digits. */
const ZERO_CODE_POINTS = [0x30, 0x660, 0x6f0, 0x966, 0xff10];

function parseDigit(character: string) {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find(
    (candidate) => codePoint >= candidate && codePoint < candidate + 10,
  );
  return zero === undefined ? '' : String(codePoint - zero);
}

/** Returns the first six digits of typed or pasted `text`, in ASCII. */
export function normalizeCode(text: string) {
  return Array.from(text, parseDigit).join('').slice(0, PAIRING_CODE_LENGTH);
}
