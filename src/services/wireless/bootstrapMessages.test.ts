import { create, fromBinary } from '@bufbuild/protobuf';
import * as fc from 'fast-check';

import {
  BootstrapVersionRequestSchema,
  UnitIdentitySchema,
  VehicleType,
} from '@/services/projection/proto';

import vectors from '../../../test/fixtures/protocol-vectors.json';
import { getFuzzRunCount } from '../../../test/fuzz';

import { createBootstrapFrameDecoder, encodeBootstrapFrame } from './bootstrapFrames';
import {
  decodePhoneMessage,
  encodeConnectRequest,
  encodeNetworkCredentials,
  encodeVersionRequest,
} from './bootstrapMessages';

const FUZZ_OPTIONS = { seed: 4, numRuns: getFuzzRunCount(1000) };
const IDENTITY = {
  make: 'Generic',
  model: 'Spare device',
  year: '2027',
  vehicleId: 'unit-0001-car',
  unitMake: 'Example',
  unitModel: 'Head unit',
  softwareBuild: '1',
  softwareVersion: '0.1.0',
};

function readVector(name: string) {
  const frame = vectors.bootstrap_frames.find(({ vector }) => vector === `bootstrap_${name}`);
  return Uint8Array.from(Buffer.from(frame?.frame_hex ?? '', 'hex'));
}

const decodeMessages = (bytes: Uint8Array) =>
  createBootstrapFrameDecoder()(bytes).map(decodePhoneMessage);

describe('vectors', () => {
  it('encodes ConnectRequest', () => {
    const bytes = encodeConnectRequest({ address: '192.168.49.1', port: 5288 });
    expect(bytes).toEqual(readVector('connect_request'));
  });

  it('encodes NetworkCredentials', () => {
    const bytes = encodeNetworkCredentials({
      ssid: 'DIRECT-k7-HeadUnit',
      passphrase: 'example-passphrase',
      bssid: 'AA:BB:CC:DD:EE:FF',
    });
    expect(bytes).toEqual(readVector('network_credentials'));
  });

  it('encodes BootstrapVersionRequest, without the supported bands or the vehicle type', () => {
    const identity = create(UnitIdentitySchema, {
      ...IDENTITY,
      vehicleType: VehicleType.MOTORCYCLE,
    });
    const readBody = (frame: Uint8Array) =>
      fromBinary(BootstrapVersionRequestSchema, frame.slice(4));
    const {
      major,
      minor,
      frequenciesMhz,
      identity: expectedIdentity,
    } = readBody(readVector('version_request'));
    expect(readBody(encodeVersionRequest(identity, 5180))).toEqual(
      create(BootstrapVersionRequestSchema, {
        major,
        minor,
        frequenciesMhz,
        identity: expectedIdentity,
      }),
    );
  });

  it.each([
    ['version_response', 'versionResponse'],
    ['credentials_request', 'credentialsRequest'],
    ['connect_response', 'joinProgress'],
    ['join_result', 'joinProgress'],
    ['ping', 'ping'],
  ])('decodes %s as %s', (name, type) => {
    expect(decodeMessages(readVector(name))).toMatchObject([{ type }]);
  });
});

it('continues after a version response that reports no supported channel', () => {
  const body = Uint8Array.from(Buffer.from('20f8ffffffffffffffff01', 'hex'));
  expect(decodePhoneMessage({ messageId: 5, body })).toEqual({ type: 'versionResponse' });
});

it('ignores a JoinResult whose body is truncated', () => {
  expect(decodePhoneMessage({ messageId: 6, body: Uint8Array.of(0x08) })).toEqual({
    type: 'ignored',
  });
});

describe('fuzzing', () => {
  const frameArbitrary = fc.record(
    { messageId: fc.nat(12), body: fc.uint8Array({ maxLength: 300 }) },
    { noNullPrototype: true },
  );

  it('recovers the frames however the stream is split', () => {
    const chunkLengthArbitrary = fc.integer({ min: 1, max: 40 });
    fc.assert(
      fc.property(fc.array(frameArbitrary), chunkLengthArbitrary, (frames, chunkLength) => {
        const stream = Buffer.concat(frames.map(encodeBootstrapFrame));
        const decodeFrames = createBootstrapFrameDecoder();
        const decodedFrames = [];
        for (let offset = 0; offset < stream.length; offset += chunkLength) {
          decodedFrames.push(...decodeFrames(stream.subarray(offset, offset + chunkLength)));
        }
        expect(decodedFrames).toEqual(frames);
      }),
      FUZZ_OPTIONS,
    );
  });

  it('yields only frames that are a prefix of arbitrary input', () => {
    fc.assert(
      fc.property(fc.uint8Array({ max: 3, maxLength: 2000, size: 'max' }), (bytes) => {
        const frames = createBootstrapFrameDecoder()(bytes);
        const encodedBytes = Buffer.concat(frames.map(encodeBootstrapFrame));
        expect(encodedBytes.equals(bytes.subarray(0, encodedBytes.length))).toBe(true);
      }),
      FUZZ_OPTIONS,
    );
  });

  it('decodes any body without throwing', () => {
    fc.assert(
      fc.property(frameArbitrary, (frame) => {
        expect(() => decodePhoneMessage(frame)).not.toThrow();
      }),
      FUZZ_OPTIONS,
    );
  });
});
