import {
  index,
  integer,
  primaryKey,
  type SQLiteColumn,
  type SQLiteTableExtraConfigValue,
  text,
} from 'drizzle-orm/sqlite-core';

import type { RejectionCode } from '@/api/generated/types.gen';

/**
 * local: not yet pulled back from the server.
 * draft: an attachment of a record that has not been saved. It is never pushed.
 */
export type SyncState = 'local' | 'synced' | 'draft';

/** Instants are epoch milliseconds. No foreign keys, since a pull can deliver a child first. */
export const syncColumns = {
  ownerId: text().notNull(),
  id: text().notNull(),
  authorId: text().notNull(),
  createdAt: integer().notNull(),
  updatedAt: integer().notNull(),
  deviceId: text().notNull(),
  versions: text({ mode: 'json' }).$type<Record<string, number>>().notNull(),
  syncState: text().$type<SyncState>().notNull(),
  rejectionCode: text().$type<RejectionCode>(),
};

export function createSyncIndexes(
  tableName: string,
  table: Record<'ownerId' | 'id' | 'syncState', SQLiteColumn>,
): SQLiteTableExtraConfigValue[] {
  return [
    primaryKey({ columns: [table.ownerId, table.id] }),
    index(`${tableName}_syncState`).on(table.syncState, table.ownerId),
  ];
}
