import type { Clock } from '@/types/clock';

type SimulatedClock = Clock & {
  /** Fires the timeouts that are due in order, and lets promises settle after each. */
  advanceBy(durationMs: number): Promise<void>;
  /** Changes the wall clock without moving the monotonic clock. */
  setEpochMs(epochMs: number): void;
  getPendingTimeoutCount(): number;
};

type PendingTimeout = { dueAtMs: number; onTimeout: () => void };

// Captured at import, before a test can install Jest's fake timers.
const scheduleMacrotask = globalThis.setImmediate;

/** Lets every settled promise run its callbacks. */
export function flushPromises() {
  return new Promise<void>((resolve) => scheduleMacrotask(resolve));
}

export function createSimulatedClock(
  startEpochMs = Date.parse('2027-06-12T12:00:00Z'),
): SimulatedClock {
  const pendingTimeouts = new Set<PendingTimeout>();
  let monotonicMs = 0;
  let epochOffsetMs = startEpochMs;

  function findNextTimeout(deadlineMs: number) {
    const dueTimeouts = [...pendingTimeouts].filter(({ dueAtMs }) => dueAtMs <= deadlineMs);
    return dueTimeouts.sort((first, second) => first.dueAtMs - second.dueAtMs)[0];
  }

  return {
    getEpochMs: () => epochOffsetMs + monotonicMs,
    getMonotonicMs: () => monotonicMs,
    startTimeout(delayMs, onTimeout) {
      const timeout = { dueAtMs: monotonicMs + Math.max(delayMs, 0), onTimeout };
      pendingTimeouts.add(timeout);
      return () => pendingTimeouts.delete(timeout);
    },
    async advanceBy(durationMs) {
      const deadlineMs = monotonicMs + durationMs;
      await flushPromises();
      for (let next = findNextTimeout(deadlineMs); next; next = findNextTimeout(deadlineMs)) {
        pendingTimeouts.delete(next);
        monotonicMs = next.dueAtMs;
        next.onTimeout();
        await flushPromises();
      }
      monotonicMs = deadlineMs;
    },
    setEpochMs(epochMs) {
      epochOffsetMs = epochMs - monotonicMs;
    },
    getPendingTimeoutCount: () => pendingTimeouts.size,
  };
}
