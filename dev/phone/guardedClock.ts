import type { CancelTimeout, Clock } from '@/types/clock';

type GuardedClock = Clock & { cancelAllTimeouts(): void };

/** Passes an error thrown by a timeout to `onError`, and can cancel every pending timeout. */
export function createGuardedClock(clock: Clock, onError: (error: unknown) => void): GuardedClock {
  const pendingCancellations = new Set<CancelTimeout>();

  return {
    ...clock,
    startTimeout(delayMs, onTimeout) {
      const cancelTimeout = clock.startTimeout(delayMs, () => {
        pendingCancellations.delete(cancelTimeout);
        try {
          onTimeout();
        } catch (error) {
          onError(error);
        }
      });
      pendingCancellations.add(cancelTimeout);
      return () => {
        pendingCancellations.delete(cancelTimeout);
        cancelTimeout();
      };
    },
    cancelAllTimeouts() {
      pendingCancellations.forEach((cancelTimeout) => cancelTimeout());
      pendingCancellations.clear();
    },
  };
}
