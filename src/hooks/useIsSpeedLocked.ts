import { useStore } from 'zustand';

import { useServices } from './useServices';

export function useIsSpeedLocked(): boolean {
  return useStore(useServices().ride.speedLock, (state) => state.isLocked);
}
