import type { DescMessage, MessageInitShape } from '@bufbuild/protobuf';

export const CHANNEL_IDS = {
  control: 0,
  sensor: 1,
  video: 2,
  input: 3,
  guidance: 4,
  system: 5,
  media: 6,
  microphone: 7,
  playback: 9,
  navigation: 10,
} as const;

/** Sends on one channel. The message is discarded unless the phone has opened that channel. */
export type SendMessage = <Schema extends DescMessage>(
  messageId: number,
  schema: Schema,
  fields: MessageInitShape<Schema>,
) => void;

/** Handlers by message id. A message without a handler is ignored. */
export type MessageHandlers = Partial<Record<number, (payload: Uint8Array) => void>>;

export type Channel = {
  handlers: MessageHandlers;
  /** Called when the phone closes the channel or the connection ends. The channel can reopen. */
  reset(): void;
};
