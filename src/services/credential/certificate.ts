import { BaseStringBlock, BitString, Integer, Sequence, UTCTime, type AsnType } from 'asn1js';

import {
  decodeElement,
  decodePemBlock,
  expectType,
  getChildren,
  getSourceBase64,
  readInteger,
  readLeadingOid,
  RSA_ENCRYPTION_OID,
  type RsaPublicKey,
} from './asn1';
import type { PemBlock } from './pem';

/** Common name, organization and organizational unit, in order of preference. */
const DISPLAY_ATTRIBUTE_OIDS = ['2.5.4.3', '2.5.4.10', '2.5.4.11'];

type DistinguishedName = { derBase64: string; displayName: string };

export type Certificate = {
  derBase64: string;
  subject: DistinguishedName;
  issuer: DistinguishedName;
  validFromEpochMs: number;
  expiresAtEpochMs: number;
  /** Null for a key of another algorithm, which an issuer may have. */
  publicKey: RsaPublicKey | null;
};

function readName(element: AsnType | undefined): DistinguishedName {
  const name = expectType(element, Sequence);
  const valuesByOid = new Map<string, string>();
  for (const attribute of getChildren(name).flatMap(getChildren)) {
    const [, value] = getChildren(attribute);
    if (value instanceof BaseStringBlock)
      valuesByOid.set(readLeadingOid(attribute), value.getValue());
  }
  return {
    derBase64: getSourceBase64(name),
    displayName:
      DISPLAY_ATTRIBUTE_OIDS.map((oid) => valuesByOid.get(oid)).find(Boolean) ??
      [...valuesByOid.values()].join(', '),
  };
}

/** In asn1js, GeneralizedTime is a subclass of UTCTime. */
function readEpochMs(element: AsnType | undefined): number {
  const time = expectType(element, UTCTime);
  const epochMs = time.toDate().getTime();
  if (time.error || Number.isNaN(epochMs)) throw new Error('Invalid time in the validity period.');
  return epochMs;
}

function readPublicKey(publicKeyInfo: AsnType | undefined): RsaPublicKey | null {
  const [algorithm, keyBits] = getChildren(publicKeyInfo);
  if (readLeadingOid(algorithm) !== RSA_ENCRYPTION_OID) return null;
  const key = decodeElement(expectType(keyBits, BitString).valueBlock.valueHexView);
  const [modulus, publicExponent] = getChildren(key);
  return { modulus: readInteger(modulus), publicExponent: readInteger(publicExponent) };
}

/** Reads an X.509 certificate of any version (RFC 5280, section 4.1). The phone verifies it. */
export function parseCertificate(block: PemBlock): Certificate {
  const certificate = decodePemBlock(block);
  const [signedPart, , signature] = getChildren(certificate);
  expectType(signature, BitString);

  // Version 1 omits the version field and starts with the serial number.
  const fields = getChildren(signedPart);
  const issuerIndex = fields[0] instanceof Integer ? 2 : 3;
  const [issuer, validity, subject, publicKeyInfo] = fields.slice(issuerIndex);
  const [validFrom, expiresAt] = getChildren(validity);

  return {
    derBase64: getSourceBase64(certificate),
    subject: readName(subject),
    issuer: readName(issuer),
    validFromEpochMs: readEpochMs(validFrom),
    expiresAtEpochMs: readEpochMs(expiresAt),
    publicKey: readPublicKey(publicKeyInfo),
  };
}
