import type { Socket } from 'node:net';

import type { OutboundMessage } from '@/types/transport';

import { encodeFrame, type Frame, fragmentMessage, isEncrypted } from './framing';
import type { TlsServer } from './tlsServer';

export type WireOptions = {
  /** Plaintext sizes of successive fragments, repeated. A size can be 0. */
  fragmentSizes: readonly number[];
  /** Alternates between the channels after each fragment instead of after each message. */
  interleavesChannels: boolean;
  /** Frames are written to TCP in pieces of at most this size. */
  maxWriteSize: number;
};

export function createFrameSender(socket: Socket, tls: TlsServer, options: WireOptions) {
  const queue: Frame[] = [];
  let previousChannelId: number | null = null;
  let isSending = false;
  let closesWhenEmpty = false;

  function takeFrame() {
    const otherChannelIndex = options.interleavesChannels
      ? queue.findIndex((frame) => frame.channelId !== previousChannelId)
      : 0;
    const [frame] = queue.splice(Math.max(otherChannelIndex, 0), 1);
    previousChannelId = frame?.channelId ?? null;
    return frame;
  }

  async function sendQueuedFrames() {
    if (isSending) return;
    isSending = true;
    for (let frame = takeFrame(); frame && socket.writable; frame = takeFrame()) {
      const payload = isEncrypted(frame) ? await tls.encrypt(frame.payload) : frame.payload;
      const bytes = encodeFrame({ ...frame, payload });
      for (let offset = 0; offset < bytes.length; offset += options.maxWriteSize) {
        socket.write(bytes.subarray(offset, offset + options.maxWriteSize));
      }
    }
    isSending = false;
    if (closesWhenEmpty) socket.end();
  }

  return {
    sendMessage(message: OutboundMessage, encrypted: boolean) {
      queue.push(...fragmentMessage(message, encrypted, encrypted ? options.fragmentSizes : []));
      void sendQueuedFrames();
    },
    closeAfterQueuedFrames() {
      closesWhenEmpty = true;
      void sendQueuedFrames();
    },
  };
}
