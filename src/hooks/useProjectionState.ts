import { useSyncExternalStore } from 'react';

import type { ProjectionState } from '@/types/projection';

import { useServices } from './useServices';

/** `selectValue` must return a primitive or a member of the state, not a new object. */
export function useProjectionState<Value>(selectValue: (state: ProjectionState) => Value): Value {
  const { peerLink } = useServices();
  return useSyncExternalStore(peerLink.onProjectionStateChange, () =>
    selectValue(peerLink.getProjectionState()),
  );
}
