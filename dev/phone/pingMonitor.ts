import type { MessageHandlers, SendMessage } from '@/services/projection/channels/channel';
import {
  ControlMessageId,
  PingRequestSchema,
  PingResponseSchema,
} from '@/services/projection/proto';
import type { Clock } from '@/types/clock';

import { checkRule, decodeStrictly } from './strictDecoding';

const PING_INTERVAL_MS = 1000;
const MAX_MISSED_PING_COUNT = 10;

/** Pings once a second, and throws from a timeout if the head unit stops answering or pinging. */
export function startPingMonitor(clock: Clock, send: SendMessage): MessageHandlers {
  const unansweredTimestamps: bigint[] = [];
  let intervalsWithoutPingCount = 0;

  function sendPing() {
    checkRule(unansweredTimestamps.length < MAX_MISSED_PING_COUNT, 'Missed PingResponse');
    checkRule(intervalsWithoutPingCount++ < MAX_MISSED_PING_COUNT, 'Missed PingRequest');
    const timestamp = BigInt(Math.round(clock.getMonotonicMs() * 1e6));
    unansweredTimestamps.push(timestamp);
    send(ControlMessageId.PING_REQUEST, PingRequestSchema, { timestamp });
    clock.startTimeout(PING_INTERVAL_MS, sendPing);
  }

  sendPing();

  return {
    [ControlMessageId.PING_REQUEST](payload) {
      intervalsWithoutPingCount = 0;
      const { timestamp } = decodeStrictly(PingRequestSchema, payload);
      send(ControlMessageId.PING_RESPONSE, PingResponseSchema, { timestamp });
    },
    [ControlMessageId.PING_RESPONSE](payload) {
      const { timestamp } = decodeStrictly(PingResponseSchema, payload);
      checkRule(
        timestamp === unansweredTimestamps.shift(),
        `PingResponse with timestamp=${timestamp} does not answer the oldest PingRequest`,
      );
    },
  };
}
