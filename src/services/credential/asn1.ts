import { base64Decode, base64Encode } from '@bufbuild/protobuf/wire';
import { Constructed, fromBER, Integer, ObjectIdentifier, Sequence, type AsnType } from 'asn1js';

import type { PemBlock } from './pem';

// These functions throw a plain Error for malformed input; `parseCredential` classifies it.

export const RSA_ENCRYPTION_OID = '1.2.840.113549.1.1.1';

export type RsaPublicKey = { modulus: bigint; publicExponent: bigint };

export function decodeElement(bytes: Uint8Array): AsnType {
  const { offset, result } = fromBER(bytes);
  if (offset === -1) throw new Error(`Invalid ASN.1: ${result.error}`);
  return result;
}

export function decodePemBlock({ body }: PemBlock): AsnType {
  return decodeElement(base64Decode(body));
}

/** Returns the bytes that `element` was decoded from, which a signature may cover. */
export function getSourceBase64(element: AsnType): string {
  return base64Encode(element.valueBeforeDecodeView);
}

export function expectType<Element extends AsnType>(
  element: AsnType | undefined,
  type: { new (): Element; NAME: string },
): Element {
  if (element instanceof type) return element;
  throw new Error(`Expected an ASN.1 ${type.NAME}.`);
}

export function getChildren(element: AsnType | undefined): AsnType[] {
  return expectType(element, Constructed).valueBlock.value;
}

export function readInteger(element: AsnType | undefined): bigint {
  return expectType(element, Integer).toBigInt();
}

/** Returns the object identifier that starts a SEQUENCE, such as an AlgorithmIdentifier. */
export function readLeadingOid(element: AsnType | undefined): string {
  const [identifier] = getChildren(expectType(element, Sequence));
  return expectType(identifier, ObjectIdentifier).getValue();
}
