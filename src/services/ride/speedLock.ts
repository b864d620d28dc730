import { createStore } from 'zustand/vanilla';

import type { Clock } from '@/types/clock';
import type { ReadonlyStore, SpeedLockState } from '@/types/ride';
import { createTimer } from '@/utils/createTimer';

import { MPS_PER_KMH } from './rideConstants';

const LOCK_SPEED_MPS = 10 * MPS_PER_KMH;
const SLOW_RELEASE_DELAY_MS = 2000;
const GAP_RELEASE_DELAY_MS = 60_000;

type SpeedLock = {
  store: ReadonlyStore<SpeedLockState>;
  addSpeed(speedMps: number): void;
  release(): void;
};

export function createSpeedLock(clock: Clock): SpeedLock {
  const store = createStore<SpeedLockState>(() => ({ isLocked: false }));
  const releaseTimer = createTimer(clock);
  let wasFast = false;

  function setLocked(isLocked: boolean) {
    if (store.getState().isLocked !== isLocked) store.setState({ isLocked });
  }

  function release() {
    releaseTimer.cancel();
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
      releaseTimer.start(isFast ? GAP_RELEASE_DELAY_MS : SLOW_RELEASE_DELAY_MS, release);
    },
    release,
  };
}
