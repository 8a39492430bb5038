import { createId } from '@/db/ids';
import type { FileStorage } from '@/services/fileStorage';

type Bytes = Uint8Array<ArrayBuffer>;

export class FakeFileStorage implements FileStorage {
  /** Change it to move the app's directory, as an iOS update does. */
  rootUri = 'file:///documents';
  isFull = false;
  /** By relative path. */
  readonly files = new Map<string, Bytes>();
  /** By URI. */
  readonly cache = new Map<string, Bytes>();
  private outgoingUri = '';

  addTemporaryFile(bytes: Bytes) {
    const uri = `file:///cache/${createId()}`;
    this.cache.set(uri, bytes);
    return uri;
  }

  getUri = async (path: string) => (this.files.has(path) ? `${this.rootUri}/${path}` : null);
  readFile = async (path: string) => requireFile(this.files, path);
  deleteFile = async (path: string) => void this.files.delete(path);
  readTemporaryFile = async (uri: string) => requireFile(this.cache, uri);
  getTemporaryFileSize = async (uri: string) => requireFile(this.cache, uri).length;
  deleteTemporaryFile = async (uri: string) => void this.cache.delete(uri);
  deleteOutgoingFile = () => this.deleteTemporaryFile(this.outgoingUri);

  async writeFile(path: string, bytes: Bytes) {
    if (this.isFull) throw new Error('No space left on device');
    this.files.set(path, bytes);
  }

  async getFormValue(path: string) {
    return { bytes: () => this.readFile(path) } as Blob;
  }

  async deleteDirectory(directory: string) {
    for (const path of this.files.keys()) {
      if (path.startsWith(`${directory}/`)) this.files.delete(path);
    }
  }

  async writeOutgoingFile(fileName: string, bytes: Bytes) {
    const file = this.openOutgoingFile(fileName);
    file.write(bytes);
    return file.close();
  }

  openOutgoingFile(fileName: string) {
    this.cache.delete(this.outgoingUri);
    const uri = `file:///cache/outgoing/${fileName}`;
    const chunks: Bytes[] = [];
    this.outgoingUri = uri;
    this.cache.set(uri, new Uint8Array());
    return {
      write: (bytes: Bytes) => {
        if (this.isFull) throw new Error('No space left on device');
        chunks.push(bytes);
      },
      close: () => {
        this.cache.set(uri, new Uint8Array(Buffer.concat(chunks)));
        return uri;
      },
      discard: () => void this.cache.delete(uri),
    };
  }
}

function requireFile(files: Map<string, Bytes>, key: string) {
  const bytes = files.get(key);
  if (!bytes) throw new Error(`File not found: ${key}`);
  return bytes;
}
