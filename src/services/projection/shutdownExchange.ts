import type { Clock } from '@/types/clock';
import type { SessionEnd } from '@/types/projection';
import type { ProjectionTransport } from '@/types/transport';
import { createTimer } from '@/utils/createTimer';

import { CHANNEL_IDS } from './channels/channel';
import { encodeMessage } from './messageCodec';
import {
  ControlMessageId,
  ShutdownReason,
  ShutdownRequestSchema,
  ShutdownResponseSchema,
} from './proto';

const RESPONSE_TIMEOUT_MS = 500;

type ShutdownExchange = {
  /** The side that asked first, or `link` if neither did. */
  getInitiator(): SessionEnd['initiator'];
  /** Resolves once the connection has closed. */
  requestShutdown(): Promise<void>;
  handleRequest(): void;
  handleResponse(): void;
  handleClosed(): void;
};

export function createShutdownExchange(
  transport: Pick<ProjectionTransport, 'send' | 'close'>,
  clock: Clock,
): ShutdownExchange {
  let initiator: SessionEnd['initiator'] | null = null;
  const responseTimer = createTimer(clock);
  let resolveClosed: () => void;
  const closed = new Promise<void>((resolve) => (resolveClosed = resolve));

  function sendUrgently(messageId: ControlMessageId, payload: Uint8Array) {
    transport.send({ channelId: CHANNEL_IDS.control, messageId, payload, urgent: true });
  }

  function closeTransport() {
    responseTimer.cancel();
    void transport.close();
  }

  return {
    getInitiator: () => initiator ?? 'link',
    requestShutdown() {
      if (initiator === null) {
        initiator = 'headUnit';
        responseTimer.start(RESPONSE_TIMEOUT_MS, closeTransport);
        const payload = encodeMessage(ShutdownRequestSchema, {
          reason: ShutdownReason.USER_ACTION,
        });
        sendUrgently(ControlMessageId.SHUTDOWN_REQUEST, payload);
      }
      return closed;
    },
    handleRequest() {
      initiator ??= 'phone';
      sendUrgently(ControlMessageId.SHUTDOWN_RESPONSE, encodeMessage(ShutdownResponseSchema, {}));
      closeTransport();
    },
    handleResponse() {
      if (initiator === 'headUnit') closeTransport();
    },
    handleClosed() {
      responseTimer.cancel();
      resolveClosed();
    },
  };
}
