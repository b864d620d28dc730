import { useEffect, useState } from 'react';

import type { CancelTimeout } from '@/types/clock';

import { useServices } from './useServices';

/** Returns the wall-clock time, updated at each multiple of `intervalMs` while the app is in front. */
export function useEpochMs(intervalMs: number): number {
  const { clock, lifecycle } = useServices().device;
  const [epochMs, setEpochMs] = useState(clock.getEpochMs);

  useEffect(() => {
    let cancelTimeout: CancelTimeout | undefined;

    function scheduleUpdate() {
      cancelTimeout = clock.startTimeout(
        intervalMs - (clock.getEpochMs() % intervalMs),
        updateTime,
      );
    }
    function updateTime() {
      cancelTimeout?.();
      setEpochMs(clock.getEpochMs());
      if (lifecycle.isForeground()) scheduleUpdate();
    }

    scheduleUpdate();
    const unsubscribe = lifecycle.onForegroundChange(updateTime);
    return () => {
      unsubscribe();
      cancelTimeout?.();
    };
  }, [clock, lifecycle, intervalMs]);

  return epochMs;
}
