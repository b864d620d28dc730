import {
  create,
  type DescMessage,
  fromBinary,
  type MessageInitShape,
  type MessageShape,
  toBinary,
} from '@bufbuild/protobuf';

const MAX_TEXT_LENGTH = 200;

export class MalformedMessageError extends Error {}

/** Throws if `fields` lacks a required field. */
export function encodeMessage<Schema extends DescMessage>(
  schema: Schema,
  fields: MessageInitShape<Schema>,
): Uint8Array {
  return toBinary(schema, create(schema, fields));
}

/** Treats every field as optional. Throws `MalformedMessageError` if `payload` is not protobuf. */
export function decodeMessage<Schema extends DescMessage>(
  schema: Schema,
  payload: Uint8Array,
): MessageShape<Schema> {
  try {
    return fromBinary(schema, payload, { readUnknownFields: false });
  } catch {
    throw new MalformedMessageError(`Malformed ${schema.name} of ${payload.length} bytes`);
  }
}

/** Bounds text from the phone for display. Returns null for absent or blank `text`. */
export function normalizeText(text: string | undefined): string | null {
  return text?.trim().slice(0, MAX_TEXT_LENGTH) || null;
}
