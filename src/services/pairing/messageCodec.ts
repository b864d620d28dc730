import { z } from 'zod';

import { SETUP_PROTOCOL_VERSION } from './setupProtocol';

/** Includes the terminating line feed. */
export const MAX_MESSAGE_BYTES = 4096;

const LINE_FEED = 0x0a;
const envelopeSchema = z.object({ version: z.int() });

export type DecodeResult<Message> =
  { message: Message } | { failure: 'malformed' | 'unsupportedVersion' };

/** A message is one line of UTF-8 JSON that carries the protocol version. */
export function encodeMessage(message: object): Uint8Array {
  const line = JSON.stringify({ version: SETUP_PROTOCOL_VERSION, ...message });
  return new TextEncoder().encode(`${line}\n`);
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    return undefined;
  }
}

function decodeLine<Message>(line: Uint8Array, schema: z.ZodType<Message>): DecodeResult<Message> {
  const value = parseJson(line);
  const envelope = envelopeSchema.safeParse(value);
  if (!envelope.success) return { failure: 'malformed' };
  if (envelope.data.version !== SETUP_PROTOCOL_VERSION) return { failure: 'unsupportedVersion' };
  const result = schema.safeParse(value);
  return result.success ? { message: result.data } : { failure: 'malformed' };
}

/** `decodeChunk` returns the messages that `chunk` completes. A failure ends the stream. */
export function createMessageDecoder<Message>(schema: z.ZodType<Message>) {
  const line = new Uint8Array(MAX_MESSAGE_BYTES - 1);
  let lineLength = 0;
  let hasFailed = false;

  function decodeByte(byte: number): DecodeResult<Message> | null {
    if (byte === LINE_FEED) {
      const result = decodeLine(line.subarray(0, lineLength), schema);
      lineLength = 0;
      return result;
    }
    if (lineLength === line.length) return { failure: 'malformed' };
    line[lineLength] = byte;
    lineLength += 1;
    return null;
  }

  function decodeChunk(chunk: Uint8Array) {
    const results: DecodeResult<Message>[] = [];
    for (const byte of chunk) {
      if (hasFailed) break;
      const result = decodeByte(byte);
      if (!result) continue;
      results.push(result);
      hasFailed = 'failure' in result;
    }
    return results;
  }

  return { decodeChunk };
}
