import { getDocumentAsync } from 'expo-document-picker';

import { createFileService } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ size: 1700 })) }));
jest.mock('expo-sharing', () => ({}));

beforeEach(() => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
});

it('returns no files when the user cancels', async () => {
  expect(await createFileService().pickFiles()).toEqual([]);
});

it('leaves no copy of a picked key in the cache', async () => {
  await createFileService().pickFiles();

  expect(getDocumentAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ copyToCacheDirectory: false }),
  );
});

it('measures a file whose provider reports no size', async () => {
  const assets = [{ name: 'key.pem', uri: 'content://documents/1', lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });

  expect(await createFileService().pickFiles()).toMatchObject([{ sizeBytes: 1700 }]);
});
