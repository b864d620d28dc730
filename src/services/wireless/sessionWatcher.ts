import type { ConnectionErrorCode, ConnectionStage } from '@/types/connection';
import type { ProjectionSession } from '@/types/projection';
import type { CloseReason, ProjectionTransport } from '@/types/transport';
import type { Scope } from '@/utils/createScope';
import { createTimer } from '@/utils/createTimer';

/** A phone that already has consent requests service discovery well within this time. */
const CONSENT_STAGE_DELAY_MS = 2000;

const HANDSHAKE_ERROR_CODES: Partial<Record<CloseReason, ConnectionErrorCode>> = {
  certificateRejected: 'certificateRejected',
  versionRefused: 'phoneRefused',
  linkTimeout: 'connectionLost',
};

type SessionWatch = {
  transport: ProjectionTransport;
  session: ProjectionSession;
  onSocketOpen(): void;
  onStage(stage: ConnectionStage): void;
  onReady(ipAddress: string): void;
  onPhoneExit(): void;
  onFailure(code: ConnectionErrorCode): void;
};

/** Follows one projection socket from its accept to its closure. */
export function watchSession(scope: Scope, watch: SessionWatch) {
  const { transport, session } = watch;
  const consentTimer = createTimer(scope);
  let stage: ConnectionStage = 'handshake';
  let ipAddress = '';
  let isReady = false;

  function startConsentStage() {
    stage = 'consent';
    watch.onStage(stage);
  }

  const unsubscribers = [
    session.onDiscoveryRequest(() => {
      consentTimer.cancel();
      if (!isReady) watch.onStage(stage);
    }),
    session.onReady(() => {
      isReady = true;
      watch.onReady(ipAddress);
    }),
    // The session subscribed to the transport first, so this precedes the `closed` case below.
    session.onEnd(({ initiator }) => {
      if (initiator !== 'phone') return;
      if (isReady) watch.onPhoneExit();
      else watch.onFailure('phoneRefused');
    }),
    transport.subscribe((event) => {
      if (event.type === 'connected') {
        ipAddress = event.remoteAddress;
        watch.onSocketOpen();
        watch.onStage(stage);
      } else if (event.type === 'secured') {
        consentTimer.start(CONSENT_STAGE_DELAY_MS, startConsentStage);
      } else if (event.type === 'closed') {
        const handshakeErrorCode = HANDSHAKE_ERROR_CODES[event.reason] ?? 'handshakeFailed';
        watch.onFailure(isReady ? 'connectionLost' : handshakeErrorCode);
      }
    }),
  ];
  unsubscribers.forEach(scope.addCleanup);
}
