import { useStore } from 'zustand';

import { ERROR_REMEDIES } from '@/services/connection/errorRemedies';
import { selectHasSession } from '@/store/connectionStore';

import { useServices } from './useServices';

export type ConnectionSummary = ReturnType<typeof useConnectionSummary>;

/** The connection state as screens present it. */
export function useConnectionSummary() {
  const { connection, credentials, phoneStore } = useServices();
  const state = useStore(connection.store);
  const phones = useStore(phoneStore, (phoneState) => phoneState.phones);
  const hasCredential = useStore(credentials.store, ({ credential }) => credential !== null);

  const hasSession = selectHasSession(state);
  const errorCode = hasCredential || hasSession ? state.errorCode : 'certificateMissing';
  return {
    ...state,
    status: state.status === 'error' ? 'searching' : state.status,
    hasSession,
    errorCode,
    /** Whether retrying alone cannot clear `errorCode`. */
    needsUserAction: errorCode !== null && ERROR_REMEDIES[errorCode].action !== 'retry',
    /** The phone that is connecting or connected, or else the last one. */
    phone: phones.find(({ id }) => id === state.phoneId) ?? phones[0],
  } as const;
}
