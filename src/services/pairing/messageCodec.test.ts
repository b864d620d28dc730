import * as fc from 'fast-check';

import { getFuzzRunCount } from '../../../test/fuzz';

import { createMessageDecoder, encodeMessage, MAX_MESSAGE_BYTES } from './messageCodec';
import { companionMessageSchema, headUnitMessageSchema } from './setupProtocol';

const FUZZ_OPTIONS = { seed: 5290, numRuns: getFuzzRunCount() };
const REQUEST = { type: 'pairRequest', code: '012345', phoneName: 'Pixel 8', bssid: null };

const encodeText = (text: string) => new TextEncoder().encode(text);
const decodeBytes = (bytes: Uint8Array) =>
  createMessageDecoder(companionMessageSchema).decodeChunk(bytes);

function encodePaddedRequest(byteCount: number) {
  const paddingLength = byteCount - encodeMessage({ ...REQUEST, padding: '' }).length;
  return encodeMessage({ ...REQUEST, padding: 'x'.repeat(paddingLength) });
}

describe('setup message codec', () => {
  it('encodes a message as one line of JSON with the version', () => {
    expect(new TextDecoder().decode(encodeMessage({ type: 'pending' }))).toBe(
      '{"version":1,"type":"pending"}\n',
    );
  });

  it('accepts a message of exactly 4 KiB and drops its unknown fields', () => {
    expect(decodeBytes(encodePaddedRequest(4096))).toEqual([{ message: REQUEST }]);
  });

  it('rejects a longer message before its end arrives', () => {
    const bytes = encodePaddedRequest(100_000).subarray(0, MAX_MESSAGE_BYTES);
    expect(decodeBytes(bytes)).toEqual([{ failure: 'malformed' }]);
  });

  it('distinguishes another protocol version from a malformed message', () => {
    expect(decodeBytes(encodeText('{"version":2,"type":"hello"}\n'))).toEqual([
      { failure: 'unsupportedVersion' },
    ]);
  });

  it.each([
    ['an empty line', encodeText('\n')],
    ['a missing version', encodeText(`${JSON.stringify(REQUEST)}\n`)],
    ['invalid UTF-8', encodeMessage(REQUEST).map((byte) => (byte === 0x50 ? 0xff : byte))],
    ['an unknown type', encodeMessage({ type: 'finished', hasBluetoothBond: true })],
    ['a five-digit code', encodeMessage({ ...REQUEST, code: '12345' })],
    ['a blank name', encodeMessage({ ...REQUEST, phoneName: ' \n\u202e' })],
    ['an invalid BSSID', encodeMessage({ ...REQUEST, bssid: 'aa:bb' })],
  ])('rejects %s', (_description, bytes) => {
    expect(decodeBytes(bytes)).toEqual([{ failure: 'malformed' }]);
  });

  it('removes line breaks and bidirectional overrides from a name', () => {
    const bytes = encodeMessage({ ...REQUEST, phoneName: 'Pixel\r\n8\u202e' });
    expect(decodeBytes(bytes)).toEqual([{ message: REQUEST }]);
  });

  it('decodes nothing after a failure', () => {
    const decoder = createMessageDecoder(companionMessageSchema);
    decoder.decodeChunk(encodeText('?\n'));
    expect(decoder.decodeChunk(encodeMessage(REQUEST))).toEqual([]);
  });

  it('decodes the same messages wherever the stream is split', () => {
    const messageArbitrary = fc.record({
      type: fc.constant('bondInvitation'),
      bluetoothName: fc.string({ unit: 'binary', maxLength: 60 }),
    });
    fc.assert(
      fc.property(
        fc.array(messageArbitrary),
        fc.integer({ min: 1, max: 90 }),
        (messages, chunkSize) => {
          const bytes = Uint8Array.from(messages.flatMap((message) => [...encodeMessage(message)]));
          const decoder = createMessageDecoder(headUnitMessageSchema);
          const results = [];
          for (let offset = 0; offset < bytes.length; offset += chunkSize) {
            results.push(...decoder.decodeChunk(bytes.subarray(offset, offset + chunkSize)));
          }
          expect(results).toEqual(messages.map((message) => ({ message })));
        },
      ),
      FUZZ_OPTIONS,
    );
  });

  it('yields one failure for a line of random bytes', () => {
    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 5000, size: 'max' }), (bytes) => {
        expect(decodeBytes(Uint8Array.from([...bytes, 0x0a]))).toEqual([{ failure: 'malformed' }]);
      }),
      FUZZ_OPTIONS,
    );
  });

  it('yields a failure or a valid request for any value of any field', () => {
    const fieldArbitrary = fc.constantFrom('version', ...Object.keys(REQUEST));
    const valueArbitrary = fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary', size: 'large' }));
    fc.assert(
      fc.property(fieldArbitrary, valueArbitrary, (field, value) => {
        const [result] = decodeBytes(encodeMessage({ ...REQUEST, [field]: value }));
        if ('failure' in result) return;
        expect(result.message.code).toMatch(/^\d{6}$/);
        expect(result.message.phoneName).toMatch(/^\S(.{0,38}\S)?$/u);
      }),
      FUZZ_OPTIONS,
    );
  });
});
