import type { Database } from '@/db/database';
import type { SyncApi } from '@/services/syncApi';

export interface SyncContext {
  api: SyncApi;
  database: Database;
  accountId: string;
  /** Called after the engine has changed the database. */
  onChange(): void;
  /** Called between the pages of a long pull, with a fraction from 0 to 1. */
  onProgress(fraction: number): void;
}
