import type { CancelTimeout, Clock } from '@/types/clock';

/** Holds at most one timeout: `start` replaces the pending one. */
type Timer = { start(delayMs: number, onTimeout: () => void): void; cancel(): void };

export function createTimer(clock: Pick<Clock, 'startTimeout'>): Timer {
  let cancelTimeout: CancelTimeout | undefined;
  return {
    start(delayMs, onTimeout) {
      cancelTimeout?.();
      cancelTimeout = clock.startTimeout(delayMs, onTimeout);
    },
    cancel: () => cancelTimeout?.(),
  };
}
