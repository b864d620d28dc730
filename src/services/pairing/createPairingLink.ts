import type { PairingEvent, PairingLink, PairRequest } from '@/types/pairing';
import { createEmitter } from '@/utils/createEmitter';

import {
  createPairingSession,
  type PairingLinkDependencies,
  type PairingSession,
} from './pairingSession';

export function createPairingLink(dependencies: PairingLinkDependencies): PairingLink {
  const requestEmitter = createEmitter<PairRequest>();
  const eventEmitter = createEmitter<PairingEvent>();
  let session: PairingSession | null = null;
  let pairingCode: string | null = null;

  function stopAdvertising() {
    const stoppedSession = session;
    session = null;
    stoppedSession?.stop();
  }

  function handleEvent(event: PairingEvent) {
    if (event.type === 'advertisingLost') stopAdvertising();
    eventEmitter.emit(event);
  }

  async function startAdvertising(peerName: string) {
    stopAdvertising();
    const startedSession = createPairingSession({
      ...dependencies,
      peerName,
      getCode: () => pairingCode,
      onPairRequest: requestEmitter.emit,
      onEvent: handleEvent,
    });
    session = startedSession;
    try {
      await startedSession.start();
    } catch (error) {
      if (session === startedSession) stopAdvertising();
      throw error;
    }
  }

  return {
    startAdvertising,
    stopAdvertising,
    setPairingCode(code) {
      pairingCode = code;
    },
    onPairRequest: requestEmitter.subscribe,
    onPairingEvent: eventEmitter.subscribe,
    accept: (code) => session?.accept(code) ?? false,
    decline: () => session?.decline(),
    requestBond: async () => session?.getBondStep()?.requestBond(),
    skipBond: () => session?.getBondStep()?.skip(),
  };
}
