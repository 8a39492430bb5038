import type { Db } from './database';

/** The first argument of every repository function. */
export interface Store {
  db: Db;
  /** The patient whose rows are read and written. */
  ownerId: string;
  /** The signed-in account. It differs from ownerId for a carer. */
  accountId: string;
  deviceId: string;
}
