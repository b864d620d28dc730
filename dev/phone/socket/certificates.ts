import { execFileSync } from 'node:child_process';
import { createPrivateKey, X509Certificate } from 'node:crypto';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { HeadUnitCredential } from '@/types/transport';

import { findOnPath } from '../../native/tools';

/** PEM text. `ca` is the only root that the phone trusts. */
export type PhoneCredential = { ca: string; cert: string; key: string };

/** Generates a root and, like the real ones, RSA-2048 leaves without extensions for both sides. */
export function generateCredentials(outputDirectory: string) {
  mkdirSync(outputDirectory, { recursive: true });
  const readPem = (fileName: string) => readFileSync(path.join(outputDirectory, fileName), 'utf8');

  function runOpenssl(commandLine: string) {
    execFileSync(findOnPath('openssl'), commandLine.split(' '), {
      cwd: outputDirectory,
      stdio: 'pipe',
    });
  }

  function issueCertificate(name: string) {
    runOpenssl(`req -newkey rsa:2048 -nodes -subj /O=${name} -keyout ${name}.key -out ${name}.csr`);
    runOpenssl(`x509 -req -in ${name}.csr -CA root.crt -CAkey root.key -days 2 -out ${name}.crt`);
    return { cert: readPem(`${name}.crt`), key: readPem(`${name}.key`) };
  }

  runOpenssl('req -x509 -newkey rsa:2048 -nodes -subj /O=TestRoot -keyout root.key -out root.crt');
  const phone: PhoneCredential = { ca: readPem('root.crt'), ...issueCertificate('TestPhone') };
  const { cert, key } = issueCertificate('TestHeadUnit');
  const headUnit: HeadUnitCredential = {
    certificateChain: [new X509Certificate(cert).raw],
    privateKeyPkcs8: createPrivateKey(key).export({ type: 'pkcs8', format: 'der' }),
  };
  return { phone, headUnit };
}
