import type { Clock } from '@/types/clock';
import type { ByteStream, StreamListener, TcpService } from '@/types/radios';

import { createMessageChannel, type ServerChannel } from './messageChannel';
import {
  companionMessageSchema,
  SETUP_PORT,
  type CompanionMessage,
  type RejectionReason,
} from './setupProtocol';

/** Covers the Wi-Fi scan that the companion runs between connecting and sending. */
export const FIRST_MESSAGE_TIMEOUT_MS = 30_000;
export const MAX_IDLE_SOCKET_COUNT = 4;

type Options = {
  tcp: TcpService;
  clock: Clock;
  address: string;
  /** Receives each socket's first message and takes ownership of `channel`. */
  onFirstMessage(message: CompanionMessage, channel: ServerChannel): void;
};

export function rejectChannel(channel: ServerChannel, reason: RejectionReason) {
  channel.send({ type: 'rejected', reason });
  channel.close();
}

/** Closing the result also closes every socket that has not sent its first message. */
export async function startSetupServer({
  tcp,
  clock,
  address,
  onFirstMessage,
}: Options): Promise<StreamListener> {
  const idleChannels = new Set<ServerChannel>();
  let isClosed = false;

  async function handleConnection(stream: ByteStream) {
    const channel: ServerChannel = createMessageChannel(stream, companionMessageSchema, clock);
    if (isClosed || idleChannels.size >= MAX_IDLE_SOCKET_COUNT) {
      return rejectChannel(channel, 'busy');
    }

    idleChannels.add(channel);
    const result = await channel.receive(FIRST_MESSAGE_TIMEOUT_MS);
    idleChannels.delete(channel);

    if (isClosed) channel.close();
    else if ('message' in result) onFirstMessage(result.message, channel);
    else if (result.failure === 'closed' || result.failure === 'timeout') channel.close();
    else rejectChannel(channel, result.failure);
  }

  const listener = await tcp.listen({ address, port: SETUP_PORT }, handleConnection);
  return {
    onClose: listener.onClose,
    close() {
      isClosed = true;
      listener.close();
      idleChannels.forEach((channel) => channel.close());
    },
  };
}
