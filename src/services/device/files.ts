import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileService } from '@/types/system';

export function createFileService(): FileService {
  return {
    async pickFiles() {
      // The default would leave an unencrypted copy of a private key in the cache directory.
      const result = await getDocumentAsync({ multiple: true, copyToCacheDirectory: false });
      return (result.assets ?? []).map(({ name, size, uri }) => ({
        name,
        sizeBytes: size ?? new File(uri).size,
        readText: () => new File(uri).text(),
      }));
    },
    async shareTextFile(name, text) {
      const file = new File(Paths.cache, name);
      file.create({ overwrite: true });
      file.write(text);
      await shareAsync(file.uri, { mimeType: 'text/plain' });
    },
  };
}
