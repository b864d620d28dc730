import type { Clock } from '@/types/clock';

export function waitMs(clock: Clock, delayMs: number): Promise<void> {
  return new Promise((resolve) => clock.startTimeout(delayMs, resolve));
}
