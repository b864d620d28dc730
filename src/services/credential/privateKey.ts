import { base64Encode } from '@bufbuild/protobuf/wire';
import { Integer, Null, ObjectIdentifier, OctetString, Sequence, type AsnType } from 'asn1js';

import {
  decodeElement,
  decodePemBlock,
  expectType,
  getChildren,
  readInteger,
  readLeadingOid,
  RSA_ENCRYPTION_OID,
  type RsaPublicKey,
} from './asn1';
import { CredentialError } from './credentialError';
import type { PemBlock } from './pem';

const PKCS1_LABEL = 'RSA PRIVATE KEY';
const PKCS8_LABEL = 'PRIVATE KEY';
const RSA_KEY_FIELD_COUNT = 9;

export type PrivateKey = { pkcs8Base64: string; publicKey: RsaPublicKey };

/** PKCS#8 marks encryption in the label, and PKCS#1 in a Proc-Type header. */
function isEncrypted({ label, body }: PemBlock): boolean {
  return label.startsWith('ENCRYPTED') || body.includes('4,ENCRYPTED');
}

/** Returns the PKCS#1 RSAPrivateKey in `block`. */
function unwrapRsaKey(block: PemBlock): AsnType {
  if (block.label === PKCS1_LABEL) return decodePemBlock(block);
  if (block.label === PKCS8_LABEL) {
    const [, algorithm, keyOctets] = getChildren(decodePemBlock(block));
    if (readLeadingOid(algorithm) === RSA_ENCRYPTION_OID) {
      return decodeElement(expectType(keyOctets, OctetString).valueBlock.valueHexView);
    }
  }
  throw new CredentialError('notRsa', `The block "${block.label}" is not a PEM RSA key.`);
}

/**
 * Checks the relations of RFC 8017, section 3.2. A key with one mistyped character would
 * otherwise still match its certificate, replace a working key, and fail every handshake.
 */
function readCheckedPublicKey(rsaKey: AsnType): RsaPublicKey {
  const fields = getChildren(rsaKey);
  const readField = (index: number) => readInteger(fields[index]);
  const modulus = readField(1);
  const publicExponent = readField(2);
  const privateExponent = readField(3);
  const prime1 = readField(4);
  const prime2 = readField(5);
  const isCrtExponent = (exponent: bigint, prime: bigint) =>
    exponent === privateExponent % (prime - 1n) &&
    (exponent * publicExponent) % (prime - 1n) === 1n;

  const isConsistent =
    readField(0) === 0n &&
    prime1 * prime2 === modulus &&
    isCrtExponent(readField(6), prime1) &&
    isCrtExponent(readField(7), prime2) &&
    (readField(8) * prime2) % prime1 === 1n;
  if (!isConsistent) throw new Error('The RSA key parameters are inconsistent.');
  return { modulus, publicExponent };
}

/** Encodes the checked integers again: the source bytes may hold damage that the parser tolerated. */
function encodePkcs8Base64(rsaKey: AsnType): string {
  const fields = getChildren(rsaKey).slice(0, RSA_KEY_FIELD_COUNT);
  const canonicalKey = new Sequence({
    value: fields.map((field) => Integer.fromBigInt(readInteger(field))),
  });
  const privateKeyInfo = new Sequence({
    value: [
      new Integer({ value: 0 }),
      new Sequence({ value: [new ObjectIdentifier({ value: RSA_ENCRYPTION_OID }), new Null()] }),
      new OctetString({ valueHex: canonicalKey.toBER() }),
    ],
  });
  return base64Encode(new Uint8Array(privateKeyInfo.toBER()));
}

/** Converts to PKCS#8, the only form that Java's KeyFactory reads. */
export function parsePrivateKey(block: PemBlock): PrivateKey {
  if (isEncrypted(block)) {
    throw new CredentialError('encryptedKey', `The block "${block.label}" is encrypted.`);
  }
  const rsaKey = unwrapRsaKey(block);
  return { publicKey: readCheckedPublicKey(rsaKey), pkcs8Base64: encodePkcs8Base64(rsaKey) };
}
