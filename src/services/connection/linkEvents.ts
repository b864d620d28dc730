import type { ConnectionErrorCode, ConnectionStage } from '@/types/connection';
import { createEmitter } from '@/utils/createEmitter';

export type LinkEvents = ReturnType<typeof createLinkEvents>;

/** The emitters behind `ConnectionLink`. `subscriptions` is spread into the link. */
export function createLinkEvents() {
  const stageChange = createEmitter<ConnectionStage>();
  const groupFormed = createEmitter<{ phoneId: string }>();
  const connected = createEmitter<{ phoneId: string; ipAddress: string }>();
  const error = createEmitter<ConnectionErrorCode>();
  const phoneExit = createEmitter();
  const phonePresence = createEmitter<{ phoneId: string; isPresent: boolean }>();
  const pairingChange = createEmitter<boolean>();

  return {
    stageChange,
    groupFormed,
    connected,
    error,
    phoneExit,
    phonePresence,
    pairingChange,
    subscriptions: {
      onStageChange: stageChange.subscribe,
      onGroupFormed: groupFormed.subscribe,
      onConnected: connected.subscribe,
      onError: error.subscribe,
      onPhoneExit: phoneExit.subscribe,
      onPhonePresence: phonePresence.subscribe,
      onPairingChange: pairingChange.subscribe,
    },
  };
}
