import {
  MediaAckSchema,
  MediaMessageId,
  MicrophoneResponseSchema,
  Status,
} from '@/services/projection/proto';

import { decodeMediaData } from './rawMessages';
import { checkRule, decodeStrictly } from './strictDecoding';
import type { ChannelContext, PhoneChannel } from './types';

export function createMicrophoneReceiver({ record, send }: ChannelContext): PhoneChannel {
  let sessionId: number | null = null;

  return {
    handlers: {
      [MediaMessageId.MICROPHONE_RESPONSE](payload) {
        const response = decodeStrictly(MicrophoneResponseSchema, payload);
        record.microphoneStatuses.push(response.status);
        sessionId = response.status === Status.SUCCESS ? response.sessionId : null;
      },
      [MediaMessageId.MEDIA_DATA](payload) {
        checkRule(sessionId !== null, 'Microphone data precedes a successful MicrophoneResponse');
        record.microphonePackets.push(decodeMediaData(payload).data);
        send(MediaMessageId.MEDIA_ACK, MediaAckSchema, { sessionId, ackCount: 1 });
      },
    },
  };
}
