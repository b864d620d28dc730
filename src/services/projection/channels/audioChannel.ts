import { MediaConfigSchema, MediaMessageId, SinkState } from '../proto';

import type { Channel, SendMessage } from './channel';

const MAX_UNACKED_PACKET_COUNT = 30;

/** An audio sink. The transport plays and acknowledges its PCM. */
export function createAudioChannel(
  send: SendMessage,
  onActiveChange: (isActive: boolean) => void,
): Channel {
  return {
    handlers: {
      [MediaMessageId.MEDIA_SETUP]() {
        send(MediaMessageId.MEDIA_CONFIG, MediaConfigSchema, {
          state: SinkState.READY,
          maxUnacked: MAX_UNACKED_PACKET_COUNT,
          formatIndices: [0],
        });
      },
      [MediaMessageId.MEDIA_START]: () => onActiveChange(true),
      [MediaMessageId.MEDIA_STOP]: () => onActiveChange(false),
    },
    reset: () => onActiveChange(false),
  };
}
