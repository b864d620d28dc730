import { useStore } from 'zustand';

import { useServices } from '@/hooks/useServices';
import { ERROR_REMEDIES } from '@/services/connection/errorRemedies';
import type { ConnectionErrorCode } from '@/types/connection';

/** Whether `errorCode` is a missing permission for which Android no longer shows the prompt. */
export function useIsPermissionBlocked(errorCode: ConnectionErrorCode | null): boolean {
  const remedy = errorCode && ERROR_REMEDIES[errorCode];
  return useStore(
    useServices().permissionStore,
    (statuses) =>
      remedy?.action === 'requestPermission' && statuses[remedy.permission] === 'blocked',
  );
}
