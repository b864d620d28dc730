import type { z } from 'zod';

import type { Clock } from '@/types/clock';
import type { ByteStream } from '@/types/radios';
import { createEmitter, type Subscribe } from '@/utils/createEmitter';

import { createMessageDecoder, encodeMessage, type DecodeResult } from './messageCodec';
import type { CompanionMessage, HeadUnitMessage } from './setupProtocol';

/** No valid exchange has more than three unread messages. */
const MAX_QUEUED_MESSAGE_COUNT = 8;

type ReceiveResult<Message> = DecodeResult<Message> | { failure: 'closed' | 'timeout' };

type MessageChannel<Incoming, Outgoing> = {
  remoteAddress: string;
  send(message: Outgoing): void;
  /** Never rejects. At most one call may be pending. */
  receive(timeoutMs?: number): Promise<ReceiveResult<Incoming>>;
  /** Discards unread messages and resolves a pending `receive` with `closed`. */
  close(): void;
  isClosed(): boolean;
  /** Either side closed the channel. */
  onClose: Subscribe;
};

export type ServerChannel = MessageChannel<CompanionMessage, HeadUnitMessage>;
export type ClientChannel = MessageChannel<HeadUnitMessage, CompanionMessage>;

export function createMessageChannel<Incoming, Outgoing extends object>(
  stream: ByteStream,
  incomingSchema: z.ZodType<Incoming>,
  clock: Clock,
): MessageChannel<Incoming, Outgoing> {
  const decoder = createMessageDecoder(incomingSchema);
  const closeEmitter = createEmitter();
  let queuedResults: ReceiveResult<Incoming>[] = [];
  let resolvePending: ((result: ReceiveResult<Incoming>) => void) | null = null;
  let isClosed = false;

  function markClosed() {
    if (isClosed) return;
    isClosed = true;
    resolvePending?.({ failure: 'closed' });
    closeEmitter.emit();
  }

  function close() {
    queuedResults = [];
    stream.close();
    markClosed();
  }

  function handleChunk(chunk: Uint8Array) {
    for (const result of decoder.decodeChunk(chunk)) {
      if (isClosed) return;
      if (resolvePending) resolvePending(result);
      else if (queuedResults.length < MAX_QUEUED_MESSAGE_COUNT) queuedResults.push(result);
      else close();
    }
  }

  async function receive(timeoutMs?: number): Promise<ReceiveResult<Incoming>> {
    const queuedResult = queuedResults.shift();
    if (queuedResult) return queuedResult;
    if (isClosed) return { failure: 'closed' };

    return new Promise((resolve) => {
      const cancelTimeout =
        timeoutMs === undefined
          ? undefined
          : clock.startTimeout(timeoutMs, () => resolvePending?.({ failure: 'timeout' }));
      resolvePending = (result) => {
        resolvePending = null;
        cancelTimeout?.();
        resolve(result);
      };
    });
  }

  stream.onClose(markClosed);
  stream.onData(handleChunk);

  return {
    remoteAddress: stream.remoteAddress,
    send: (message) => stream.write(encodeMessage(message)),
    receive,
    close,
    isClosed: () => isClosed,
    onClose: closeEmitter.subscribe,
  };
}
