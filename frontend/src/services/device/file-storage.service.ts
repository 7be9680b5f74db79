import { File, Paths } from 'expo-file-system';
import type { FileStorage } from '../app-services';

function getDocumentFile(fileName: string): File {
  return new File(Paths.document, fileName);
}

export function createDeviceFileStorage(): FileStorage {
  return {
    async readFile(fileName) {
      const file = getDocumentFile(fileName);
      return file.exists ? await file.text() : null;
    },
    async writeFile(fileName, content) {
      await getDocumentFile(fileName).write(content);
    },
    // eslint-disable-next-line @typescript-eslint/require-await -- `async` turns a throw into a rejection.
    async deleteFile(fileName) {
      const file = getDocumentFile(fileName);
      if (file.exists) file.delete();
    },
  };
}
