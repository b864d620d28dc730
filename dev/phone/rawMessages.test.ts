import { vectors } from '../../test/fixtures/protocol-vectors.json';

import {
  decodeMediaData,
  decodeVersionRequest,
  encodeMediaData,
  encodeVersionResponse,
} from './rawMessages';

function parseHex(hex = '') {
  return Uint8Array.from(Buffer.from(hex, 'hex'));
}

function getVector(name: string) {
  const vector = vectors.find((candidate) => candidate.name === name);
  if (!vector) throw new Error(`No vector with name=${name}`);
  return { fields: vector.fields, payload: parseHex(vector.payload_hex) };
}

it('decodes version_request', () => {
  const { fields, payload } = getVector('version_request');

  expect(decodeVersionRequest(payload)).toEqual(fields);
});

it('encodes version_response', () => {
  const { payload } = getVector('version_response');

  expect(encodeVersionResponse({ major: 1, minor: 7, status: 0 })).toEqual(payload);
});

it('encodes video_data', () => {
  const { fields, payload } = getVector('video_data');

  expect(encodeMediaData(1_234_567_890n, parseHex(fields.data))).toEqual(payload);
});

it('decodes microphone_data', () => {
  const { fields, payload } = getVector('microphone_data');

  expect(decodeMediaData(payload)).toEqual({
    timestampUs: 5_000_128_000n,
    data: parseHex(fields.data),
  });
});
