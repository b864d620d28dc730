const HEADER_LENGTH = 4;

export type BootstrapFrame = { messageId: number; body: Uint8Array };

export function encodeBootstrapFrame({ messageId, body }: BootstrapFrame): Uint8Array {
  const bytes = new Uint8Array(HEADER_LENGTH + body.length);
  const header = new DataView(bytes.buffer);
  header.setUint16(0, body.length);
  header.setUint16(2, messageId);
  bytes.set(body, HEADER_LENGTH);
  return bytes;
}

/**
 * Returns a function that takes the next bytes and returns the frames they complete.
 * The 16-bit length field bounds the buffered remainder.
 */
export function createBootstrapFrameDecoder(): (bytes: Uint8Array) => BootstrapFrame[] {
  let remainder = new Uint8Array(0);

  return (bytes) => {
    const buffer = new Uint8Array(remainder.length + bytes.length);
    buffer.set(remainder);
    buffer.set(bytes, remainder.length);
    const view = new DataView(buffer.buffer);

    const frames: BootstrapFrame[] = [];
    let offset = 0;
    while (buffer.length - offset >= HEADER_LENGTH) {
      const endOffset = offset + HEADER_LENGTH + view.getUint16(offset);
      if (endOffset > buffer.length) break;
      const body = buffer.slice(offset + HEADER_LENGTH, endOffset);
      frames.push({ messageId: view.getUint16(offset + 2), body });
      offset = endOffset;
    }
    remainder = buffer.slice(offset);
    return frames;
  };
}
