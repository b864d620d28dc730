import { type DescMessage, type MessageShape } from '@bufbuild/protobuf';
import { reflect, type ReflectMessage } from '@bufbuild/protobuf/reflect';
import { FeatureSet_FieldPresence } from '@bufbuild/protobuf/wkt';

import { decodeMessage } from '@/services/projection/messageCodec';

/** Optional in the schema, but required by some phones. */
const EXPECTED_OPTIONAL_FIELDS = [
  'AudioFocusState.unsolicited',
  'MediaAck.ack_count',
  'MediaConfig.max_unacked',
  'MicrophoneResponse.session_id',
  'TouchInput.action_index',
  'VideoFocusState.unsolicited',
];

/** The simulator records the thrown message as a violation and closes the connection. */
export function checkRule(isSatisfied: unknown, violation: string): asserts isSatisfied {
  if (!isSatisfied) throw new Error(violation);
}

function checkRequiredFields(message: ReflectMessage) {
  for (const field of message.fields) {
    const name = `${message.desc.name}.${field.name}`;
    const isRequired =
      field.presence === FeatureSet_FieldPresence.LEGACY_REQUIRED ||
      EXPECTED_OPTIONAL_FIELDS.includes(name);
    checkRule(!isRequired || message.isSet(field), `Missing required field ${name}`);

    if (field.fieldKind === 'message' && message.isSet(field)) {
      checkRequiredFields(message.get(field));
    } else if (field.fieldKind === 'list' && field.listKind === 'message') {
      for (const element of message.get(field)) checkRequiredFields(element as ReflectMessage);
    }
  }
}

export function decodeStrictly<Schema extends DescMessage>(
  schema: Schema,
  payload: Uint8Array,
): MessageShape<Schema> {
  const message = decodeMessage(schema, payload);
  checkRequiredFields(reflect(schema, message));
  return message;
}
