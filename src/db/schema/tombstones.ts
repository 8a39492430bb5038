import { index, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { TableName } from '@/api/generated/types.gen';

import { syncColumns } from './syncedTable';

/** A deleted row moves here from its table, so no query has to filter deleted rows out. */
export const tombstones = sqliteTable(
  'tombstones',
  { ...syncColumns, tableName: text().$type<TableName>().notNull() },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.tableName, table.id] }),
    index('tombstones_syncState').on(table.syncState, table.ownerId),
  ],
);
