import type { ProjectionTransport } from '@/types/transport';

import { decodeMessage } from '../messageCodec';
import {
  MediaConfigSchema,
  MediaMessageId,
  MicrophoneRequestSchema,
  MicrophoneResponseSchema,
  SinkState,
  Status,
} from '../proto';

import { type Channel, CHANNEL_IDS, type SendMessage } from './channel';

export const MICROPHONE_SAMPLE_RATE_HZ = 16_000;
const DEFAULT_MAX_UNACKED = 2;

/** Starts and stops capture for the voice assistant. The transport sends the PCM. */
export function createMicrophoneChannel(
  send: SendMessage,
  transport: Pick<ProjectionTransport, 'startMicrophone' | 'stopMicrophone'>,
): Channel {
  let lastSessionId = 0;

  function sendResponse(status: Status, sessionId: number) {
    send(MediaMessageId.MICROPHONE_RESPONSE, MicrophoneResponseSchema, { status, sessionId });
  }

  async function startCapture(maxUnacked: number) {
    const sessionId = ++lastSessionId;
    const hasStarted = await transport
      .startMicrophone({
        channelId: CHANNEL_IDS.microphone,
        sampleRateHz: MICROPHONE_SAMPLE_RATE_HZ,
        maxUnacked,
      })
      .catch(() => false);
    sendResponse(hasStarted ? Status.SUCCESS : Status.INTERNAL_ERROR, sessionId);
  }

  return {
    handlers: {
      [MediaMessageId.MEDIA_SETUP]() {
        send(MediaMessageId.MEDIA_CONFIG, MediaConfigSchema, {
          state: SinkState.READY,
          maxUnacked: DEFAULT_MAX_UNACKED,
          formatIndices: [0],
        });
      },
      [MediaMessageId.MICROPHONE_REQUEST](payload) {
        const { open, maxUnacked } = decodeMessage(MicrophoneRequestSchema, payload);
        if (open) {
          void startCapture(maxUnacked > 0 ? maxUnacked : DEFAULT_MAX_UNACKED);
        } else {
          transport.stopMicrophone();
          sendResponse(Status.SUCCESS, lastSessionId);
        }
      },
      [MediaMessageId.MEDIA_STOP]: () => transport.stopMicrophone(),
    },
    reset: () => transport.stopMicrophone(),
  };
}
