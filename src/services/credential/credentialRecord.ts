import { z } from 'zod';

import type { RecordDefinition } from '@/services/storage/recordDefinition';

const storedCredentialSchema = z.object({
  /** DER certificates, leaf first. */
  certificateChainBase64: z.array(z.base64().min(1)).min(1),
  privateKeyPkcs8Base64: z.base64().min(1),
  // These describe the leaf, so that start-up needs no ASN.1 parser.
  subject: z.string(),
  issuer: z.string(),
  validFromEpochMs: z.number(),
  expiresAtEpochMs: z.number(),
});

export type StoredCredential = z.infer<typeof storedCredentialSchema>;

/** Belongs in secure storage: it holds the private key. */
export const credentialRecord: RecordDefinition<StoredCredential> = {
  key: 'credential',
  version: 1,
  schema: storedCredentialSchema,
};
