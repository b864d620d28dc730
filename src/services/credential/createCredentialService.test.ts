import { X509Certificate } from 'node:crypto';

import { createFakeFiles } from '../../../dev/fakes/fakeSystem';
import { createMemoryStorage } from '../../../dev/fakes/memoryStorage';
import { createPickedFile, seedCredential } from '../../../dev/fakes/testCredential';
import {
  createCertificate,
  createCertificatePem,
  createIdentity,
  encodePem,
  exportKeyPem,
} from '../../../test/credential/testCertificates';
import storedRecord from '../../../test/fixtures/storage/credential.v1.json';

import { createCredentialService, MAX_FILE_SIZE_BYTES } from './createCredentialService';

const root = createIdentity('Root CA');
const intermediate = createIdentity('Intermediate CA');
const unit = createIdentity('Head unit');
const ecUnit = createIdentity('EC head unit', 'ec');
const certificatePem = createCertificatePem(unit, { issuer: intermediate });
const intermediatePem = createCertificatePem(intermediate, { issuer: root });
const rootPem = createCertificatePem(root);
const keyPem = exportKeyPem(unit);
const combinedPem = certificatePem + keyPem;

function createHarness({ credentialPem = null, secureStorage = createMemoryStorage() } = {}) {
  const files = createFakeFiles();
  const buildInfo = { version: '1.0.0', apiLevel: 34, sourceUrl: null, credentialPem };
  const service = createCredentialService({ buildInfo, files, secureStorage });

  return {
    service,
    files,
    secureStorage,
    getState: service.store.getState,
    importContents(contents: (string | Uint8Array)[], earlierBlocks?) {
      files.selectedFiles = contents.map(createPickedFile);
      return service.importFiles(earlierBlocks);
    },
  };
}

async function createSeededHarness() {
  const harness = createHarness();
  await seedCredential(harness.secureStorage);
  await harness.service.load();
  return harness;
}

function getChainPem({ credential }) {
  return credential.certificateChain.map((certificate) => encodePem('CERTIFICATE', certificate));
}

describe('accepted input', () => {
  it.each([
    ['one file', [combinedPem]],
    ['one file with the key first', [keyPem + certificatePem]],
    ['two files', [certificatePem, keyPem]],
    ['a PKCS#1 key', [certificatePem, exportKeyPem(unit, 'pkcs1')]],
    ['CRLF line ends', [combinedPem.replaceAll('\n', '\r\n')]],
    ['a byte order mark', [`\uFEFF${combinedPem}`]],
    ['text around the blocks', [`Bag Attributes\n${certificatePem}subject=Größe\n${keyPem}End`]],
    ['indented lines', [combinedPem.replaceAll('\n', '\n    ')]],
    ['no line ends', [combinedPem.replaceAll('\n', '')]],
    ['a block of another kind', [encodePem('PUBLIC KEY', Uint8Array.of(1)) + combinedPem]],
    ['a duplicate certificate', [combinedPem, certificatePem]],
    ['an unrelated certificate', [createCertificatePem(ecUnit) + combinedPem]],
    ['a file of exactly 64 KiB', [combinedPem.padEnd(MAX_FILE_SIZE_BYTES)]],
  ])('imports %s', async (_description, contents) => {
    const { importContents, getState } = createHarness();

    expect(await importContents(contents)).toEqual({ status: 'imported' });
    expect(getChainPem(getState())).toEqual([certificatePem]);
    expect(encodePem('PRIVATE KEY', getState().credential.privateKeyPkcs8)).toBe(keyPem);
  });

  it.each([1, 3] as const)('reads the names and period of X.509 version %i', async (version) => {
    const { importContents, getState } = createHarness();
    const options = { issuer: root, version, validFrom: '1999-07-04', expiresAt: '2055-04-29' };

    await importContents([createCertificatePem(unit, options), keyPem]);

    expect(getState().summary).toEqual({
      subject: 'Head unit',
      issuer: 'Root CA',
      validFromEpochMs: Date.parse('1999-07-04'),
      expiresAtEpochMs: Date.parse('2055-04-29'),
      source: 'imported',
    });
  });

  it('keeps the signature of the certificate valid', async () => {
    const { importContents, getState } = createHarness();

    await importContents([createCertificatePem(unit, { issuer: root, version: 1 }), keyPem]);

    const [leaf] = getState().credential.certificateChain;
    expect(new X509Certificate(leaf).verify(root.publicKey)).toBe(true);
  });

  it.each([
    [{ country: 'DE', organization: 'Größe 株式会社' }, 'Größe 株式会社'],
    [{ country: 'DE' }, 'DE'],
  ])('names the subject %j, which has no common name, "%s"', async (name, expectedSubject) => {
    const { importContents, getState } = createHarness();

    await importContents([createCertificatePem({ ...unit, name }), keyPem]);

    expect(getState().summary.subject).toBe(expectedSubject);
  });

  it.each(['012', '021', '102', '120', '201', '210'])(
    'sorts a chain given in order %s',
    async (order) => {
      const { importContents, getState } = createHarness();
      const expectedChain = [certificatePem, intermediatePem, rootPem];

      await importContents([[...order].map((index) => expectedChain[index]).join(''), keyPem]);

      expect(getChainPem(getState())).toEqual(expectedChain);
    },
  );

  it('takes the renewed certificate when two match the key', async () => {
    const { importContents, getState } = createHarness();

    await importContents([createCertificatePem(unit, { expiresAt: '2021-01-01' }), combinedPem]);

    expect(getChainPem(getState())).toEqual([certificatePem]);
  });

  it.each([
    ['keyMissing', certificatePem, keyPem],
    ['certificateMissing', keyPem, certificatePem],
  ])('reports %s, then completes with a second selection', async (errorCode, first, second) => {
    const { importContents } = createHarness();

    const firstResult = await importContents([first]);

    expect(firstResult).toMatchObject({ status: 'incomplete', errorCode });
    expect(await importContents([second], firstResult.blocks)).toEqual({ status: 'imported' });
  });
});

describe('refused input', () => {
  const keyDer = unit.privateKey.export({ type: 'pkcs1', format: 'der' });
  const corruptKeyDer = keyDer.map((byte, index) => (index === 400 ? byte ^ 1 : byte));
  const pkcs12Header = Uint8Array.of(0x30, 0x82, 0x09, 0xd7, 0x02, 0x01, 0x03, 0x30, 0x82);
  const utf16Pem = Buffer.from(`\uFEFF${combinedPem}`, 'utf16le');

  it.each([
    ['the key of another certificate', 'mismatch', [certificatePem, exportKeyPem(root)]],
    ['an EC certificate with an RSA key', 'mismatch', [createCertificatePem(ecUnit), keyPem]],
    [
      'an encrypted PKCS#8 key',
      'encryptedKey',
      [certificatePem, exportKeyPem(unit, 'pkcs8', 'secret')],
    ],
    [
      'an encrypted PKCS#1 key',
      'encryptedKey',
      [certificatePem, exportKeyPem(unit, 'pkcs1', 'secret')],
    ],
    ['a PKCS#8 EC key', 'notRsa', [createCertificatePem(ecUnit), exportKeyPem(ecUnit)]],
    ['a SEC 1 EC key', 'notRsa', [createCertificatePem(ecUnit), exportKeyPem(ecUnit, 'sec1')]],
    ['plain text', 'notPem', ['Packing list']],
    ['an empty file', 'notPem', ['']],
    ['a wrong second file', 'notPem', [certificatePem, Uint8Array.of(0xff, 0xd8, 0xff, 0xe0)]],
    ['UTF-16LE text', 'utf16', [utf16Pem]],
    ['UTF-16BE text', 'utf16', [Buffer.from(utf16Pem).swap16()]],
    ['a DER certificate', 'der', [createCertificate(unit), keyPem]],
    ['a DER key', 'der', [certificatePem, keyDer]],
    ['a PKCS#12 archive', 'pkcs12', [pkcs12Header]],
    ['a truncated file', 'damaged', [combinedPem.slice(0, -100)]],
    ['a missing line', 'damaged', [combinedPem.replace(/\n.{64}\n-*(.{64})\n/, '\n$1\n')]],
    ['a character outside Base64', 'damaged', [combinedPem.replace('\nMII', '\nM?I')]],
    [
      'a key with one wrong bit',
      'damaged',
      [certificatePem, encodePem('RSA PRIVATE KEY', corruptKeyDer)],
    ],
    ['a key labelled as a certificate', 'damaged', [encodePem('CERTIFICATE', keyDer), keyPem]],
    ['a file above 64 KiB', 'fileTooLarge', [combinedPem.padEnd(MAX_FILE_SIZE_BYTES + 1)]],
  ])(
    'refuses %s as %s and keeps the previous credential',
    async (_description, errorCode, contents) => {
      const { importContents, getState, secureStorage } = await createSeededHarness();
      const expectedState = getState();
      const expectedItems = new Map(secureStorage.items);

      expect(await importContents(contents)).toEqual({ status: 'refused', errorCode });
      expect(getState()).toBe(expectedState);
      expect(secureStorage.items).toEqual(expectedItems);
    },
  );

  it('does not read a file that is too large', async () => {
    const { service, files } = createHarness();
    const readText = jest.fn();
    files.selectedFiles = [{ name: 'video.mp4', sizeBytes: 2 ** 31, readText }];

    await service.importFiles();

    expect(readText).not.toHaveBeenCalled();
  });

  it('refuses a large file whose provider reports a size of 0', async () => {
    const { service, files } = createHarness();
    files.selectedFiles = [{ ...createPickedFile(combinedPem.repeat(100)), sizeBytes: 0 }];

    expect(await service.importFiles()).toMatchObject({ errorCode: 'fileTooLarge' });
  });

  it('reports a file that cannot be read', async () => {
    const { service, files } = createHarness();
    files.selectedFiles = [
      { name: 'key.pem', sizeBytes: 1, readText: () => Promise.reject(new Error('I/O')) },
    ];

    expect(await service.importFiles()).toMatchObject({ errorCode: 'unreadableFile' });
  });

  it('reports a cancelled picker', async () => {
    expect(await createHarness().importContents([])).toEqual({ status: 'cancelled' });
  });
});

describe('storage', () => {
  it('opens a version 1 record', async () => {
    const secureStorage = createMemoryStorage({ credential: JSON.stringify(storedRecord) });
    const { service, getState } = createHarness({ secureStorage });

    await service.load();

    expect(getState().credential).toEqual({
      certificateChain: [Uint8Array.of(1, 2, 3), Uint8Array.of(4, 5)],
      privateKeyPkcs8: Uint8Array.of(6, 7, 8),
    });
  });

  it('loads an imported credential after a restart', async () => {
    const { importContents, getState, secureStorage } = createHarness();
    await importContents([combinedPem]);
    const restarted = createHarness({ secureStorage });

    await restarted.service.load();

    expect(restarted.getState()).toEqual(getState());
  });

  it('keeps the previous credential when the write fails', async () => {
    const { importContents, getState, secureStorage } = await createSeededHarness();
    secureStorage.failsWrites = true;

    expect(await importContents([combinedPem])).toMatchObject({ errorCode: 'saveFailed' });
    expect(getState().summary.subject).toBe('Test head unit');
  });

  it('reports a failed read and leaves the record in place', async () => {
    const { service, getState, secureStorage } = await createSeededHarness();
    secureStorage.failsReads = true;

    await service.load();

    expect(getState()).toEqual({ credential: null, summary: null, hasLoadFailure: true });
    expect(secureStorage.items.has('credential')).toBe(true);
  });

  it('removes the key from secure storage', async () => {
    const { service, getState, secureStorage } = await createSeededHarness();

    await service.removeImported();

    expect(getState().credential).toBeNull();
    expect(secureStorage.items.size).toBe(0);
  });
});

describe("the builder's credential", () => {
  it('applies when nothing is imported', async () => {
    const { service, getState } = createHarness({ credentialPem: combinedPem });

    await service.load();

    expect(getState().summary).toMatchObject({ subject: 'Head unit', source: 'build' });
  });

  it('yields to an imported credential until that is removed', async () => {
    const { service, getState, secureStorage } = createHarness({ credentialPem: combinedPem });
    await seedCredential(secureStorage);

    await service.load();
    expect(getState().summary.source).toBe('imported');

    await service.removeImported();
    expect(getState().summary.source).toBe('build');
  });

  it('is reported as a load failure when it is invalid', async () => {
    const { service, getState } = createHarness({ credentialPem: certificatePem });

    await service.load();

    expect(getState()).toEqual({ credential: null, summary: null, hasLoadFailure: true });
  });
});
