/** End it with either close or discard. */
export interface OutgoingFileWriter {
  write(bytes: Uint8Array<ArrayBuffer>): void;
  /** Returns the file's URI. */
  close(): string;
  discard(): void;
}

/**
 * The app's private files. A path is relative, because the absolute location changes when iOS
 * updates the app. A URI is absolute, so it must never be stored.
 */
export interface FileStorage {
  /** Resolves to null if there is no file at path. */
  getUri(path: string): Promise<string | null>;
  readFile(path: string): Promise<Uint8Array<ArrayBuffer>>;
  /** Writes the whole file or nothing, creating its directory if necessary. */
  writeFile(path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Returns the value with which FormData streams the file. */
  getFormValue(path: string): Promise<Blob>;
  /** Does nothing if there is no file at path. */
  deleteFile(path: string): Promise<void>;
  deleteDirectory(path: string): Promise<void>;

  /** Reads a file that a picker or the image encoder left in the cache. */
  readTemporaryFile(uri: string): Promise<Uint8Array<ArrayBuffer>>;
  getTemporaryFileSize(uri: string): Promise<number>;
  deleteTemporaryFile(uri: string): Promise<void>;

  /** Writes a file for another app to open, replacing the previous one, and returns its URI. */
  writeOutgoingFile(fileName: string, bytes: Uint8Array<ArrayBuffer>): Promise<string>;
  /** Like writeOutgoingFile, for a file that is too large to hold in memory. */
  openOutgoingFile(fileName: string): OutgoingFileWriter;
  deleteOutgoingFile(): Promise<void>;
}
