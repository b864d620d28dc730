import * as fc from 'fast-check';

import {
  createCertificate,
  createIdentity,
  encodePem,
  exportKeyPem,
} from '../../../test/credential/testCertificates';
import { getFuzzRunCount } from '../../../test/fuzz';

import { CredentialError } from './credentialError';
import { credentialRecord } from './credentialRecord';
import { parseCredential } from './parseCredential';
import { readPemBlocks } from './pem';

const FUZZ_OPTIONS = { seed: 509, numRuns: getFuzzRunCount() };

const unit = createIdentity('Head unit');
const certificateDer = createCertificate(unit);
const certificatePem = encodePem('CERTIFICATE', certificateDer);
const keyDer = unit.privateKey.export({ type: 'pkcs8', format: 'der' });
const keyPem = exportKeyPem(unit);

/** Returns null for a refusal. Any error other than a `CredentialError` fails the test. */
function tryParseText(text: string) {
  try {
    return parseCredential(readPemBlocks(text));
  } catch (error) {
    if (error instanceof CredentialError) return null;
    throw error;
  }
}

function expectRefusalOrStorableCredential(text: string) {
  const result = tryParseText(text);
  expect(credentialRecord.schema.nullable().safeParse(result).error).toBeUndefined();
}

/** Replaces up to 3 bytes at a random offset with up to 3 others. */
function createMutations(bytes: Uint8Array) {
  return fc
    .tuple(fc.nat(bytes.length - 1), fc.nat(3), fc.uint8Array({ maxLength: 3 }))
    .map(([offset, removedCount, inserted]) =>
      Buffer.concat([bytes.subarray(0, offset), inserted, bytes.subarray(offset + removedCount)]),
    );
}

it('refuses arbitrary text', () => {
  const property = fc.property(fc.string({ unit: 'binary' }), (text) => {
    expect(tryParseText(text)).toBeNull();
  });
  fc.assert(property, FUZZ_OPTIONS);
});

it('refuses arbitrary bytes in a block', () => {
  const labels = fc.constantFrom('CERTIFICATE', 'PRIVATE KEY', 'RSA PRIVATE KEY');
  const property = fc.property(labels, fc.uint8Array({ maxLength: 64 }), (label, bytes) => {
    expect(tryParseText(certificatePem + keyPem + encodePem(label, bytes))).toBeNull();
  });
  fc.assert(property, FUZZ_OPTIONS);
});

it('refuses mutated PEM text or returns a storable credential', () => {
  const property = fc.property(createMutations(Buffer.from(certificatePem + keyPem)), (bytes) =>
    expectRefusalOrStorableCredential(bytes.toString()),
  );
  fc.assert(property, FUZZ_OPTIONS);
});

it('refuses a mutated certificate or returns a storable credential', () => {
  const property = fc.property(createMutations(certificateDer), (der) =>
    expectRefusalOrStorableCredential(encodePem('CERTIFICATE', der) + keyPem),
  );
  fc.assert(property, FUZZ_OPTIONS);
});

it('never accepts a mutation that changes the private key', () => {
  const property = fc.property(createMutations(keyDer), (der) => {
    const result = tryParseText(certificatePem + encodePem('PRIVATE KEY', der));
    expect([undefined, keyDer.toString('base64')]).toContain(result?.privateKeyPkcs8Base64);
  });
  fc.assert(property, FUZZ_OPTIONS);
});

it('stores the intact key when the tag of its RSAPrivateKey sequence is damaged', () => {
  const sequenceTagOffset = 26;
  const damagedDer = Buffer.from(keyDer).fill(0x27, sequenceTagOffset, sequenceTagOffset + 1);

  const result = tryParseText(certificatePem + encodePem('PRIVATE KEY', damagedDer));

  expect(result.privateKeyPkcs8Base64).toBe(keyDer.toString('base64'));
});

it('refuses 20,000 nested sequences', () => {
  const nestedDer = Buffer.from('3080'.repeat(20_000), 'hex');

  expect(tryParseText(encodePem('CERTIFICATE', nestedDer) + keyPem)).toBeNull();
});
