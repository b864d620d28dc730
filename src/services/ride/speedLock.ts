import { createStore } from 'zustand/vanilla';

import type { CancelTimeout, Clock } from '@/types/clock';
import type { ReadonlyStore, SpeedLockState } from '@/types/ride';

import { MPS_PER_KMH } from './rideConstants';

const LOCK_SPEED_MPS = 10 * MPS_PER_KMH;
const SLOW_RELEASE_DELAY_MS = 2000;
const GAP_RELEASE_DELAY_MS = 60_000;

export type SpeedLock = {
  store: ReadonlyStore<SpeedLockState>;
  addSpeed(speedMps: number): void;
  release(): void;
};

export function createSpeedLock(clock: Clock): SpeedLock {
  const store = createStore<SpeedLockState>(() => ({ isLocked: false }));
  let cancelRelease: CancelTimeout | undefined;
  let wasFast = false;

  function setLocked(isLocked: boolean) {
    if (store.getState().isLocked !== isLocked) store.setState({ isLocked });
  }

  function release() {
    cancelRelease?.();
    wasFast = false;
    setLocked(false);
  }

  return {
    store,
    addSpeed(speedMps) {
      const isFast = speedMps > LOCK_SPEED_MPS;
      if (!isFast && !wasFast) return;
      wasFast = isFast;
      setLocked(true);
      cancelRelease?.();
      cancelRelease = clock.startTimeout(
        isFast ? GAP_RELEASE_DELAY_MS : SLOW_RELEASE_DELAY_MS,
        release,
      );
    },
    release,
  };
}
