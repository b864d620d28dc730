import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ConnectionDiagnostics, ConnectionState, LinkStatus } from '@/types/connection';

export function createConnectionStore(since: string): StoreApi<ConnectionState> {
  return createStore<ConnectionState>(() => ({
    status: 'idle',
    phoneId: null,
    errorCode: null,
    since,
    stage: null,
    nextRetryAtEpochMs: null,
    wasSessionLost: false,
  }));
}

export function createDiagnosticsStore(linkStatus: LinkStatus): StoreApi<ConnectionDiagnostics> {
  return createStore<ConnectionDiagnostics>(() => ({
    ...linkStatus,
    lastStage: null,
    lastErrorCode: null,
    stageDurations: [],
    framesPerSecond: null,
    roundTripMs: null,
  }));
}

export function selectHasSession({ status }: ConnectionState): boolean {
  return status === 'connected' || status === 'paused';
}
