import type { Clock } from '@/types/clock';

/** After `pause`, time does not advance and no timeout fires. */
type RealTimeClock = Clock & { pause(): void };

/** A clock on JavaScript timers whose wall time starts at `startEpochMs`. */
export function createRealTimeClock(startEpochMs = Date.now()): RealTimeClock {
  const startMonotonicMs = performance.now();
  let pausedAtMs: number | undefined;
  const getMonotonicMs = () => pausedAtMs ?? performance.now();

  return {
    getEpochMs: () => Math.round(startEpochMs + getMonotonicMs() - startMonotonicMs),
    getMonotonicMs,
    startTimeout(delayMs, onTimeout) {
      const timeoutId = setTimeout(() => pausedAtMs === undefined && onTimeout(), delayMs);
      return () => clearTimeout(timeoutId);
    },
    pause() {
      pausedAtMs = performance.now();
    },
  };
}
