import { CredentialError } from './credentialError';

/** `body` is the text between the BEGIN and END lines, with any RFC 1421 headers. */
export type PemBlock = { label: string; body: string };

const BOUNDARY_PATTERN = /-----(BEGIN|END) ([A-Z0-9 ]{1,40})-----/g;

// A binary file read as UTF-8 keeps its ASCII bytes, and the others become U+FFFD.
const UTF16_PATTERN = /B\0E\0G\0I\0N/;
/** A SEQUENCE tag and a long-form length. */
const DER_PATTERN = /^\x30\uFFFD/;
/** The same, followed by the INTEGER 3, which is the PFX version. */
const PKCS12_PATTERN = /^\x30\uFFFD[^]{0,2}\x02\x01\x03/;

function createFormatError(text: string): CredentialError {
  if (UTF16_PATTERN.test(text)) return new CredentialError('utf16', 'The text is UTF-16.');
  if (PKCS12_PATTERN.test(text)) return new CredentialError('pkcs12', 'The file is PKCS#12.');
  if (DER_PATTERN.test(text)) return new CredentialError('der', 'The file is binary DER.');
  return new CredentialError('notPem', 'The text has no PEM certificate or private key.');
}

export function isCertificateBlock({ label }: PemBlock): boolean {
  return label.endsWith('CERTIFICATE');
}

export function isPrivateKeyBlock({ label }: PemBlock): boolean {
  return label.endsWith('PRIVATE KEY');
}

/**
 * Returns the certificate and private key blocks of `text` and ignores everything around them.
 * Throws a `CredentialError` if there is none, or if a block is not closed.
 */
export function readPemBlocks(text: string): PemBlock[] {
  const blocks: PemBlock[] = [];
  const boundaries = [...text.matchAll(BOUNDARY_PATTERN)];

  boundaries.forEach((boundary, index) => {
    const [line, kind, label = ''] = boundary;
    if (kind !== 'BEGIN') return;
    const nextBoundary = boundaries[index + 1];
    if (nextBoundary?.[0] !== `-----END ${label}-----`) {
      throw new CredentialError('damaged', `The PEM block "${label}" has no END line.`);
    }
    blocks.push({ label, body: text.slice(boundary.index + line.length, nextBoundary.index) });
  });

  const credentialBlocks = blocks.filter(
    (block) => isCertificateBlock(block) || isPrivateKeyBlock(block),
  );
  if (credentialBlocks.length === 0) throw createFormatError(text);
  return credentialBlocks;
}
