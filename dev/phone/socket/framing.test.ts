import * as fc from 'fast-check';

import { frames as frameVectors } from '../../../test/fixtures/protocol-vectors.json';
import { getFuzzRunCount } from '../../../test/fuzz';

import { createFrameParser, createMessageAssembler, encodeFrame, fragmentMessage } from './framing';

function parseMessages(chunks: Buffer[]) {
  const messages = chunks.flatMap(createFrameParser()).map(createMessageAssembler());
  return messages.filter((message) => message !== null);
}

it.each(frameVectors)('parses the frames of $name', (vector) => {
  const messages = parseMessages(vector.frames_hex.map((hex) => Buffer.from(hex, 'hex')));

  expect(messages).toEqual(
    vector.expected_messages.map((message) => ({
      channelId: message.channel_id,
      messageId: message.message_id,
      control: message.control,
      payload: Buffer.from(message.payload_hex, 'hex'),
    })),
  );
});

it('recovers a message from any fragmentation and any read boundary', () => {
  const fragmentSizes = fc.array(fc.nat(40)).map((sizes) => [...sizes, 1]);

  fc.assert(
    fc.property(
      fc.uint8Array({ size: 'medium' }),
      fragmentSizes,
      fc.nat(200),
      (bytes, sizes, offset) => {
        const message = {
          channelId: 2,
          messageId: 0x8001,
          control: false,
          payload: Buffer.from(bytes),
        };
        const stream = Buffer.concat(fragmentMessage(message, true, sizes).map(encodeFrame));

        expect(parseMessages([stream.subarray(0, offset), stream.subarray(offset)])).toEqual([
          message,
        ]);
      },
    ),
    { seed: 2, numRuns: getFuzzRunCount() },
  );
});
