import { generateKeyPairSync, sign, type KeyObject } from 'node:crypto';

import * as asn1 from 'asn1js';

const SHA256_WITH_RSA_OID = '1.2.840.113549.1.1.11';
const BASIC_CONSTRAINTS_OID = '2.5.29.19';
const ATTRIBUTE_OIDS = { country: '2.5.4.6', organization: '2.5.4.10', commonName: '2.5.4.3' };
const CONTEXT_SPECIFIC_CLASS = 3;
const FIRST_GENERALIZED_TIME_YEAR = 2050;

export type Identity = {
  name: Partial<Record<keyof typeof ATTRIBUTE_OIDS, string>>;
  publicKey: KeyObject;
  privateKey: KeyObject;
};

type CertificateOptions = {
  issuer?: Identity;
  version?: 1 | 3;
  validFrom?: string;
  expiresAt?: string;
};

export function createIdentity(commonName: string, keyType: 'rsa' | 'ec' = 'rsa'): Identity {
  const keyPair =
    keyType === 'rsa'
      ? generateKeyPairSync('rsa', { modulusLength: 2048 })
      : generateKeyPairSync('ec', { namedCurve: 'P-256' });
  return { name: { organization: 'Binnacle tests', commonName }, ...keyPair };
}

const createSequence = (...value: asn1.AsnType[]) => new asn1.Sequence({ value });
const createOid = (value: string) => new asn1.ObjectIdentifier({ value });

function createTagged(tagNumber: number, element: asn1.AsnType) {
  const idBlock = { tagClass: CONTEXT_SPECIFIC_CLASS, tagNumber };
  return new asn1.Constructed({ idBlock, value: [element] });
}

function createName({ name }: Identity) {
  const attributes = Object.entries(name).map(([attribute, value]) =>
    createSequence(createOid(ATTRIBUTE_OIDS[attribute]), new asn1.Utf8String({ value })),
  );
  return createSequence(...attributes.map((attribute) => new asn1.Set({ value: [attribute] })));
}

function createTime(isoDate: string) {
  const valueDate = new Date(isoDate);
  return valueDate.getUTCFullYear() < FIRST_GENERALIZED_TIME_YEAR
    ? new asn1.UTCTime({ valueDate })
    : new asn1.GeneralizedTime({ valueDate });
}

/** Returns a DER certificate for `subject`, self-signed unless `options.issuer` is given. */
export function createCertificate(subject: Identity, options: CertificateOptions = {}): Buffer {
  const {
    issuer = subject,
    version = 3,
    validFrom = '2020-01-01',
    expiresAt = '2045-04-29',
  } = options;
  const algorithm = createSequence(createOid(SHA256_WITH_RSA_OID), new asn1.Null());
  const fields = [
    new asn1.Integer({ value: 1 }),
    algorithm,
    createName(issuer),
    createSequence(createTime(validFrom), createTime(expiresAt)),
    createName(subject),
    asn1.fromBER(new Uint8Array(subject.publicKey.export({ type: 'spki', format: 'der' }))).result,
  ];
  if (version === 3) {
    const basicConstraints = createSequence(
      createOid(BASIC_CONSTRAINTS_OID),
      new asn1.OctetString({ valueHex: createSequence().toBER() }),
    );
    fields.unshift(createTagged(0, new asn1.Integer({ value: 2 })));
    fields.push(createTagged(3, createSequence(basicConstraints)));
  }

  const signedPart = createSequence(...fields);
  const signature = sign('sha256', new Uint8Array(signedPart.toBER()), issuer.privateKey);
  const signatureBits = new asn1.BitString({ valueHex: new Uint8Array(signature) });
  return Buffer.from(new Uint8Array(createSequence(signedPart, algorithm, signatureBits).toBER()));
}

export function encodePem(label: string, der: Uint8Array): string {
  const lines =
    Buffer.from(der)
      .toString('base64')
      .match(/.{1,64}/g) ?? [];
  return [`-----BEGIN ${label}-----`, ...lines, `-----END ${label}-----`, ''].join('\n');
}

export function createCertificatePem(subject: Identity, options?: CertificateOptions): string {
  return encodePem('CERTIFICATE', createCertificate(subject, options));
}

/** `passphrase` encrypts the key. */
export function exportKeyPem(
  { privateKey }: Identity,
  type: 'pkcs8' | 'pkcs1' | 'sec1' = 'pkcs8',
  passphrase?: string,
): string {
  const encryption = passphrase ? { cipher: 'aes-256-cbc', passphrase } : {};
  return privateKey.export({ type, format: 'pem', ...encryption }).toString();
}
