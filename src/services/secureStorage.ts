export interface SecureStorage {
  /** Resolves to null only if key is absent. A read error rejects. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}
