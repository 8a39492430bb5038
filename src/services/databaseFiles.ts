export type SqlValue = string | number | Uint8Array | null;

export interface SqlConnection {
  /** Runs one statement and resolves to its rows, each an array of column values. */
  execute(sql: string, parameters?: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

export interface DatabaseFiles {
  /** Opens or creates fileName, encrypted with the 32 bytes in hexKey. */
  open(fileName: string, hexKey: string): Promise<SqlConnection>;
  delete(fileName: string): Promise<void>;
}
