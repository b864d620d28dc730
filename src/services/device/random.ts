import { getRandomValues, randomUUID } from 'expo-crypto';

import type { RandomService } from '@/types/system';

export function createRandomService(): RandomService {
  return {
    // expo-crypto's own `getRandomBytes` can fall back to `Math.random` in a development build.
    getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
    createUuid: () => randomUUID(),
  };
}
