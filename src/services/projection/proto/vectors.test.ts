import { type DescMessage, fromJson, type JsonValue, toBinary, toJson } from '@bufbuild/protobuf';

import { vectors } from '../../../../test/fixtures/protocol-vectors.json';
import { decodeMessage } from '../messageCodec';

import * as proto from '.';

const MESSAGE_ID_ENUMS: Record<string, object | undefined> = {
  control: proto.ControlMessageId,
  video: proto.MediaMessageId,
  audio: proto.MediaMessageId,
  microphone: proto.MediaMessageId,
  input: proto.InputMessageId,
  sensor: proto.SensorMessageId,
  navigation: proto.NavigationMessageId,
  playback: proto.PlaybackMessageId,
  bootstrap: proto.BootstrapMessageId,
};

// Raw bodies have no schema, and dev/phone/rawMessages.test.ts covers them.
const protobufVectors = vectors.filter(({ source }) => source !== 'raw');

function getSchema(messageName: string): DescMessage {
  return Reflect.get(proto, `${messageName}Schema`);
}

it.each(protobufVectors)('decodes $name', ({ message, fields, payload_hex: payloadHex }) => {
  const schema = getSchema(message);

  const decoded = decodeMessage(schema, Buffer.from(payloadHex, 'hex'));

  expect(toJson(schema, decoded, { useProtoFieldName: true, enumAsInteger: true })).toEqual(fields);
});

it.each(protobufVectors)('encodes $name', ({ message, fields, payload_hex: payloadHex }) => {
  const schema = getSchema(message);

  const payload = toBinary(schema, fromJson(schema, fields as unknown as JsonValue));

  expect(Buffer.from(payload).toString('hex')).toBe(payloadHex);
});

it.each(vectors.filter((vector) => vector.channel_kind in MESSAGE_ID_ENUMS))(
  'has the message id of $name',
  ({ message, channel_kind: channelKind, message_id: messageId }) => {
    const name = message.replace(/\B[A-Z]/g, '_$&').toUpperCase();

    expect(MESSAGE_ID_ENUMS[channelKind]).toHaveProperty(name, messageId);
  },
);

it('keeps an unknown enum value as a number', () => {
  const payload = Uint8Array.of(0x08, 99);

  expect(decodeMessage(proto.JoinResultSchema, payload).status).toBe(99);
});

it('accepts the unpacked form of a packed field', () => {
  const payload = Uint8Array.of(0x08, 84, 0x08, 85);

  expect(decodeMessage(proto.KeyBindingRequestSchema, payload).keyCodes).toEqual([84, 85]);
});

it('accepts a message that lacks a required field and has an unknown one', () => {
  const payload = Uint8Array.of(0x08, 7, 0x7d, 1, 2, 3, 4);

  expect(decodeMessage(proto.MediaStartSchema, payload)).toMatchObject({ sessionId: 7 });
});
