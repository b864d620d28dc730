import type { Clock } from '@/types/clock';

import type { ClockModule } from '../../../modules/peer-radio';

/** A shorter timeout belongs to an exchange in progress, and Android would postpone its alarm. */
const MIN_WAKE_DELAY_MS = 10_000;

export function createNativeClock(nativeClock: ClockModule): Clock {
  const callbacks = new Map<number, () => void>();
  let lastTimeoutId = 0;

  nativeClock.addListener('onTimeout', ({ timeoutId }) => {
    const onTimeout = callbacks.get(timeoutId);
    callbacks.delete(timeoutId);
    onTimeout?.();
  });

  return {
    getEpochMs: () => Date.now(),
    getMonotonicMs: () => nativeClock.getMonotonicMs(),
    startTimeout(delayMs, onTimeout) {
      const timeoutId = ++lastTimeoutId;
      callbacks.set(timeoutId, onTimeout);
      // Rounded up, so that the callback never observes a time before its deadline.
      nativeClock.startTimeout(timeoutId, Math.ceil(delayMs), delayMs >= MIN_WAKE_DELAY_MS);
      return () => {
        if (callbacks.delete(timeoutId)) nativeClock.cancelTimeout(timeoutId);
      };
    },
  };
}
