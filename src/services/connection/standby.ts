import type { StoreApi } from 'zustand/vanilla';

import { selectHasSession } from '@/store/connectionStore';
import type { Clock } from '@/types/clock';
import type { ConnectionState } from '@/types/connection';
import type { HealthService, LifecycleService } from '@/types/system';
import { createTimer } from '@/utils/createTimer';

const STANDBY_DELAY_MS = 5 * 60_000;

type Dependencies = {
  clock: Clock;
  lifecycle: LifecycleService;
  health: HealthService;
  store: StoreApi<ConnectionState>;
  onStandby(): void;
};

/** Calls `onStandby` after five minutes with the screen off, on battery and without a session. */
export function watchStandby({ clock, lifecycle, health, store, onStandby }: Dependencies) {
  const timer = createTimer(clock);
  let hasStartedTimer = false;
  let isDue = false;

  function isIdleOnBattery() {
    const isPowered = health.getHealth().isCharging;
    return !lifecycle.isScreenOn() && !isPowered && !selectHasSession(store.getState());
  }

  function markDue() {
    isDue = true;
    updateStandby();
  }

  function updateStandby() {
    if (!isIdleOnBattery()) {
      timer.cancel();
      hasStartedTimer = false;
      isDue = false;
    } else if (!hasStartedTimer) {
      hasStartedTimer = true;
      timer.start(STANDBY_DELAY_MS, markDue);
    } else if (isDue && store.getState().status !== 'connecting') {
      isDue = false;
      onStandby();
    }
  }

  lifecycle.onScreenChange(updateStandby);
  health.onHealthChange(updateStandby);
  store.subscribe((state, previousState) => {
    // An attempt that ends standby, such as a phone's arrival, gets the full delay again.
    if (previousState.status === 'idle' && state.status !== 'idle') hasStartedTimer = false;
    updateStandby();
  });
  updateStandby();
}
