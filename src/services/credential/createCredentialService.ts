import { base64Decode } from '@bufbuild/protobuf/wire';
import { createStore } from 'zustand/vanilla';

import { decodeRecord, encodeRecord } from '@/services/storage/recordDefinition';
import type { DeviceServices } from '@/types/services';
import type { PickedFile } from '@/types/system';
import type { HeadUnitCredential } from '@/types/transport';

import { CredentialError, type CredentialErrorCode } from './credentialError';
import { credentialRecord, type StoredCredential } from './credentialRecord';
import type * as CredentialParser from './parseCredential';
import { readPemBlocks, type PemBlock } from './pem';

export const MAX_FILE_SIZE_BYTES = 64 * 1024;

export type CertificateSummary = Pick<
  StoredCredential,
  'subject' | 'issuer' | 'validFromEpochMs' | 'expiresAtEpochMs'
> & {
  /** An imported credential takes precedence over the builder's. */
  source: 'imported' | 'build';
};

type CredentialState = {
  credential: HeadUnitCredential | null;
  /** Null exactly when `credential` is null. */
  summary: CertificateSummary | null;
  /** Whether a stored or built-in credential exists but could not be read. */
  hasLoadFailure: boolean;
};

export type ImportResult =
  | { status: 'imported' }
  | { status: 'cancelled' }
  /** Pass `blocks` to the next `importFiles` call, which selects the other half. */
  | { status: 'incomplete'; errorCode: 'keyMissing' | 'certificateMissing'; blocks: PemBlock[] }
  | { status: 'refused'; errorCode: CredentialErrorCode };

type Dependencies = Pick<DeviceServices, 'buildInfo' | 'files' | 'secureStorage'>;

const EMPTY_STATE: CredentialState = { credential: null, summary: null, hasLoadFailure: false };

function parseCredential(blocks: PemBlock[]): StoredCredential {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- evaluates the ASN.1 library on first use.
  const parser: typeof CredentialParser = require('./parseCredential');
  return parser.parseCredential(blocks);
}

function createState(
  stored: StoredCredential,
  source: CertificateSummary['source'],
): CredentialState {
  const { certificateChainBase64, privateKeyPkcs8Base64, ...summary } = stored;
  return {
    credential: {
      certificateChain: certificateChainBase64.map((certificate) => base64Decode(certificate)),
      privateKeyPkcs8: base64Decode(privateKeyPkcs8Base64),
    },
    summary: { ...summary, source },
    hasLoadFailure: false,
  };
}

function assertFileSize(sizeBytes: number) {
  if (sizeBytes > MAX_FILE_SIZE_BYTES) {
    throw new CredentialError(
      'fileTooLarge',
      `Size ${sizeBytes} exceeds ${MAX_FILE_SIZE_BYTES} bytes.`,
    );
  }
}

async function readFileBlocks(file: PickedFile): Promise<PemBlock[]> {
  assertFileSize(file.sizeBytes);
  const text = await file.readText();
  // A document provider can report a size of 0 when it does not know the size.
  assertFileSize(text.length);
  return readPemBlocks(text);
}

/** Holds the head unit's certificate and key. A failed change keeps the previous credential. */
export function createCredentialService({ buildInfo, files, secureStorage }: Dependencies) {
  const store = createStore<CredentialState>(() => EMPTY_STATE);

  function getBuildState(): CredentialState {
    if (buildInfo.credentialPem === null) return EMPTY_STATE;
    try {
      return createState(parseCredential(readPemBlocks(buildInfo.credentialPem)), 'build');
    } catch {
      return { ...EMPTY_STATE, hasLoadFailure: true };
    }
  }

  async function load() {
    try {
      const text = await secureStorage.getItem(credentialRecord.key);
      store.setState(
        text === null
          ? getBuildState()
          : createState(decodeRecord(credentialRecord, text), 'imported'),
      );
    } catch {
      store.setState({ ...getBuildState(), hasLoadFailure: true });
    }
  }

  async function saveCredential(stored: StoredCredential) {
    try {
      await secureStorage.setItem(credentialRecord.key, encodeRecord(credentialRecord, stored));
    } catch {
      throw new CredentialError('saveFailed', `Writing key "${credentialRecord.key}" failed.`);
    }
    store.setState(createState(stored, 'imported'));
  }

  async function importFiles(earlierBlocks: PemBlock[] = []): Promise<ImportResult> {
    const blocks = [...earlierBlocks];
    try {
      const pickedFiles = await files.pickFiles();
      if (pickedFiles.length === 0) return { status: 'cancelled' };
      for (const file of pickedFiles) blocks.push(...(await readFileBlocks(file)));
      await saveCredential(parseCredential(blocks));
      return { status: 'imported' };
    } catch (error) {
      const errorCode = error instanceof CredentialError ? error.code : 'unreadableFile';
      return errorCode === 'keyMissing' || errorCode === 'certificateMissing'
        ? { status: 'incomplete', errorCode, blocks }
        : { status: 'refused', errorCode };
    }
  }

  async function removeImported() {
    await secureStorage.removeItem(credentialRecord.key);
    store.setState(getBuildState());
  }

  return {
    store,
    /** Never rejects. */
    load,
    /** Opens the file picker and imports the selection. Never rejects. */
    importFiles,
    /** Returns to the builder's credential, if any. Rejects if the storage fails. */
    removeImported,
  };
}
