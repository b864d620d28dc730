import type { Clock } from '@/types/clock';

/** A clock on JavaScript timers whose wall time starts at `startEpochMs`. */
export function createRealTimeClock(startEpochMs = Date.now()): Clock {
  const epochOffsetMs = startEpochMs - Date.now();
  return {
    getEpochMs: () => Date.now() + epochOffsetMs,
    getMonotonicMs: () => performance.now(),
    startTimeout(delayMs, onTimeout) {
      const timeoutId = setTimeout(onTimeout, delayMs);
      return () => clearTimeout(timeoutId);
    },
  };
}
