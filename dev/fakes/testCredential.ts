import { credentialRecord, type StoredCredential } from '@/services/credential/credentialRecord';
import { encodeRecord } from '@/services/storage/recordDefinition';
import type { KeyValueStorage } from '@/types/storage';
import type { PickedFile } from '@/types/system';

/** An empty ASN.1 SEQUENCE. The fake transports do no TLS, so they need no real key. */
const EMPTY_SEQUENCE_BASE64 = 'MAA=';

export async function seedCredential(
  secureStorage: KeyValueStorage,
  overrides: Partial<StoredCredential> = {},
): Promise<void> {
  const credential: StoredCredential = {
    certificateChainBase64: [EMPTY_SEQUENCE_BASE64],
    privateKeyPkcs8Base64: EMPTY_SEQUENCE_BASE64,
    subject: 'Test head unit',
    issuer: 'Binnacle test CA',
    validFromEpochMs: Date.UTC(2020, 0, 1, 12),
    expiresAtEpochMs: Date.UTC(2045, 3, 29, 12),
    ...overrides,
  };
  await secureStorage.setItem(credentialRecord.key, encodeRecord(credentialRecord, credential));
}

/** Decodes `content` as UTF-8 with replacement characters, as the device's file service does. */
export function createPickedFile(content: string | Uint8Array): PickedFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return {
    name: 'credential.pem',
    sizeBytes: bytes.length,
    readText: async () => new TextDecoder('utf-8', { ignoreBOM: true }).decode(bytes),
  };
}
