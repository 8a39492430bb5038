import { Directory, File, Paths } from 'expo-file-system';

import type { FileStorage } from '../fileStorage';

const getFile = (path: string) => new File(Paths.document, 'files', path);
const getOutgoingDirectory = () => new Directory(Paths.cache, 'outgoing');

export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

function createOutgoingFile(fileName: string): File {
  deleteIfPresent(getOutgoingDirectory());
  const file = new File(getOutgoingDirectory(), fileName);
  file.create({ intermediates: true });
  return file;
}

export const fileStorage: FileStorage = {
  async getUri(path) {
    const file = getFile(path);
    return file.exists ? file.uri : null;
  },
  readFile: (path) => getFile(path).bytes(),
  async writeFile(path, bytes) {
    const partialPath = `${path}.partial`;
    try {
      const file = getFile(partialPath);
      file.create({ intermediates: true, overwrite: true });
      file.write(bytes);
      await file.move(getFile(path), { overwrite: true });
    } finally {
      deleteIfPresent(getFile(partialPath));
    }
  },
  async getFormValue(path) {
    const { uri, name } = getFile(path);
    // React Native's FormData takes this reference where a browser's takes a Blob.
    return { uri, name, type: 'application/octet-stream' } as unknown as Blob;
  },
  deleteFile: async (path) => deleteIfPresent(getFile(path)),
  deleteDirectory: async (path) => deleteIfPresent(new Directory(Paths.document, 'files', path)),

  readTemporaryFile: (uri) => new File(uri).bytes(),
  getTemporaryFileSize: async (uri) => new File(uri).size,
  deleteTemporaryFile: async (uri) => deleteIfPresent(new File(uri)),

  async writeOutgoingFile(fileName, bytes) {
    const file = createOutgoingFile(fileName);
    file.write(bytes);
    return file.uri;
  },
  openOutgoingFile(fileName) {
    const file = createOutgoingFile(fileName);
    const handle = file.open();
    return {
      write: (bytes) => handle.writeBytes(bytes),
      close() {
        handle.close();
        return file.uri;
      },
      discard() {
        handle.close();
        deleteIfPresent(file);
      },
    };
  },
  deleteOutgoingFile: async () => deleteIfPresent(getOutgoingDirectory()),
};
