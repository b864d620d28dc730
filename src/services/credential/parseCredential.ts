import { parseCertificate, type Certificate } from './certificate';
import { CredentialError } from './credentialError';
import type { StoredCredential } from './credentialRecord';
import { isCertificateBlock, isPrivateKeyBlock, type PemBlock } from './pem';
import { parsePrivateKey, type PrivateKey } from './privateKey';

function parseBlocks(blocks: PemBlock[]) {
  try {
    return {
      certificates: blocks.filter(isCertificateBlock).map(parseCertificate),
      keys: blocks.filter(isPrivateKeyBlock).map(parsePrivateKey),
    };
  } catch (error) {
    if (error instanceof CredentialError) throw error;
    throw new CredentialError('damaged', `A PEM block is malformed. ${String(error)}`);
  }
}

function isKeyPair({ publicKey }: Certificate, key: PrivateKey): boolean {
  return (
    publicKey?.modulus === key.publicKey.modulus &&
    publicKey.publicExponent === key.publicKey.publicExponent
  );
}

/** Follows the issuers from `leaf`, and so drops duplicate and unrelated certificates. */
function buildChain(leaf: Certificate, certificates: Certificate[]): Certificate[] {
  const chain: Certificate[] = [];
  const certificatesBySubject = new Map(
    certificates.map((certificate) => [certificate.subject.derBase64, certificate]),
  );
  let current: Certificate | undefined = leaf;
  while (current) {
    chain.push(current);
    certificatesBySubject.delete(current.subject.derBase64);
    current = certificatesBySubject.get(current.issuer.derBase64);
  }
  return chain;
}

/**
 * Finds the certificate and key that belong together among `blocks`, in any order. Of several
 * pairs it takes the one that expires last. Throws only `CredentialError`.
 */
export function parseCredential(blocks: PemBlock[]): StoredCredential {
  const { certificates, keys } = parseBlocks(blocks);
  if (keys.length === 0) throw new CredentialError('keyMissing', 'No private key block.');
  if (certificates.length === 0) {
    throw new CredentialError('certificateMissing', 'No certificate block.');
  }

  certificates.sort((first, second) => second.expiresAtEpochMs - first.expiresAtEpochMs);
  for (const leaf of certificates) {
    const key = keys.find((candidate) => isKeyPair(leaf, candidate));
    if (!key) continue;
    return {
      certificateChainBase64: buildChain(leaf, certificates).map(({ derBase64 }) => derBase64),
      privateKeyPkcs8Base64: key.pkcs8Base64,
      subject: leaf.subject.displayName,
      issuer: leaf.issuer.displayName,
      validFromEpochMs: leaf.validFromEpochMs,
      expiresAtEpochMs: leaf.expiresAtEpochMs,
    };
  }
  throw new CredentialError('mismatch', 'No certificate has the public key of a private key.');
}
