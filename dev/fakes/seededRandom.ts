import type { RandomService } from '@/types/system';
import { formatHex } from '@/utils/formatHex';

/** A linear congruential generator, so that pairing codes repeat between screenshots. Not secure. */
export function createSeededRandom(seed = 1): RandomService {
  let state = seed;

  function getRandomBytes(byteCount: number) {
    return Uint8Array.from({ length: byteCount }, () => {
      state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
      return state >>> 24;
    });
  }

  function createUuid() {
    const hex = formatHex(getRandomBytes(15));
    return hex.replace(/(.{8})(.{4})(.{3})(.{3})(.{12})/, '$1-$2-4$3-8$4-$5');
  }

  return { getRandomBytes, createUuid };
}
