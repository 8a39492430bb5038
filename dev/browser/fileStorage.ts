import { EXTENSION_BY_MIME_TYPE } from '@/attachments/files/fileNames';
import type { FileStorage } from '@/services/fileStorage';

import { deleteBlobs, readBlob, writeBlob } from './blobStore';

function createBlob(fileName: string, bytes: Uint8Array<ArrayBuffer>): Blob {
  const [type] =
    Object.entries(EXTENSION_BY_MIME_TYPE).find(([, extension]) => fileName.endsWith(extension)) ??
    [];
  return new Blob([bytes], { type });
}

/** The fragment makes fileName the URI's last segment, as it is on a phone. */
function createOutgoingUri(fileName: string, blob: Blob): string {
  return `${URL.createObjectURL(blob)}#/${encodeURIComponent(fileName)}`;
}

async function requireBlob(path: string): Promise<Blob> {
  const blob = await readBlob(path);
  if (!blob) throw new Error(`File not found: path=${path}`);
  return blob;
}

export const fileStorage: FileStorage = {
  async getUri(path) {
    const blob = await readBlob(path);
    return blob && URL.createObjectURL(blob);
  },
  readFile: async (path) => new Uint8Array(await (await requireBlob(path)).arrayBuffer()),
  writeFile: (path, bytes) => writeBlob(path, createBlob(path, bytes)),
  getFormValue: requireBlob,
  deleteFile: deleteBlobs,
  deleteDirectory: (path) => deleteBlobs(`${path}/`),

  readTemporaryFile: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  getTemporaryFileSize: async (uri) => (await (await fetch(uri)).blob()).size,
  deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),

  writeOutgoingFile: async (fileName, bytes) =>
    createOutgoingUri(fileName, createBlob(fileName, bytes)),
  openOutgoingFile(fileName) {
    const chunks: BlobPart[] = [];
    return {
      write: (bytes) => void chunks.push(bytes),
      close: () => createOutgoingUri(fileName, new Blob(chunks)),
      discard() {},
    };
  },
  // An object URL ends with its page.
  async deleteOutgoingFile() {},
};
