import type { OutboundMessage } from '@/types/transport';

import { checkRule } from '../strictDecoding';

const FIRST = 0x01;
const LAST = 0x02;
const CONTROL = 0x04;
const ENCRYPTED = 0x08;
const MESSAGE_ID_SIZE = 2;

/** The largest plaintext fragment that fits one TLS record on every phone. */
export const MAX_FRAGMENT_SIZE = 16_120;

export type Frame = {
  channelId: number;
  flags: number;
  /** Plaintext bytes of the whole message. On the wire only in the first of several fragments. */
  totalLength: number;
  payload: Buffer;
};

export const isEncrypted = (frame: Frame) => (frame.flags & ENCRYPTED) !== 0;

function getHeaderSize(flags: number) {
  return (flags & (FIRST | LAST)) === FIRST ? 8 : 4;
}

export function encodeFrame({ channelId, flags, totalLength, payload }: Frame): Buffer {
  const header = Buffer.alloc(getHeaderSize(flags));
  header.writeUInt8(channelId, 0);
  header.writeUInt8(flags, 1);
  header.writeUInt16BE(payload.length, 2);
  if (header.length === 8) header.writeUInt32BE(totalLength, 4);
  return Buffer.concat([header, payload]);
}

/** Splits a message into plaintext frames whose sizes cycle through `fragmentSizes`. */
export function fragmentMessage(
  { channelId, messageId, payload, control }: OutboundMessage,
  encrypted: boolean,
  fragmentSizes: readonly number[],
): Frame[] {
  const bytes = Buffer.concat([Buffer.alloc(MESSAGE_ID_SIZE), payload]);
  bytes.writeUInt16BE(messageId);
  const commonFlags = (control ? CONTROL : 0) | (encrypted ? ENCRYPTED : 0);

  const frames: Frame[] = [];
  for (let offset = 0; offset < bytes.length;) {
    const end = offset + (fragmentSizes[frames.length % fragmentSizes.length] ?? MAX_FRAGMENT_SIZE);
    const flags =
      commonFlags | (frames.length === 0 ? FIRST : 0) | (end >= bytes.length ? LAST : 0);
    frames.push({
      channelId,
      flags,
      totalLength: bytes.length,
      payload: bytes.subarray(offset, end),
    });
    offset = end;
  }
  return frames;
}

/** Returns a function that takes the next bytes of a stream and returns the frames they complete. */
export function createFrameParser() {
  let pending = Buffer.alloc(0);

  return (chunk: Buffer): Frame[] => {
    pending = Buffer.concat([pending, chunk]);
    const frames: Frame[] = [];
    while (pending.length >= 4) {
      const flags = pending.readUInt8(1);
      const headerSize = getHeaderSize(flags);
      const frameSize = headerSize + pending.readUInt16BE(2);
      if (pending.length < frameSize) break;
      frames.push({
        channelId: pending.readUInt8(0),
        flags,
        totalLength: headerSize === 8 ? pending.readUInt32BE(4) : 0,
        payload: pending.subarray(headerSize, frameSize),
      });
      pending = pending.subarray(frameSize);
    }
    return frames;
  };
}

/** Returns a function that takes a plaintext frame and returns the message it completes, if any. */
export function createMessageAssembler() {
  const fragmentsByChannel = new Map<number, Frame[]>();

  return (frame: Frame): OutboundMessage | null => {
    const { channelId, flags, payload } = frame;
    const fragments = [...(fragmentsByChannel.get(channelId) ?? []), frame];
    checkRule(payload.length <= MAX_FRAGMENT_SIZE, `A fragment of ${payload.length} bytes`);
    checkRule(
      ((flags & FIRST) !== 0) === (fragments.length === 1),
      `A fragment with flags=${flags} is out of order on channelId=${channelId}`,
    );
    fragmentsByChannel.set(channelId, flags & LAST ? [] : fragments);
    if (!(flags & LAST)) return null;

    const bytes = Buffer.concat(fragments.map((fragment) => fragment.payload));
    checkRule(
      fragments.length === 1 || bytes.length === fragments[0]?.totalLength,
      `A message of ${bytes.length} bytes differs from its total length`,
    );
    return {
      channelId,
      messageId: bytes.readUInt16BE(),
      payload: bytes.subarray(MESSAGE_ID_SIZE),
      control: (flags & CONTROL) !== 0,
    };
  };
}
