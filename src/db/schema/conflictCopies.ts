import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { TableName } from '@/api/generated/types.gen';

import { createSyncIndexes, syncColumns } from './syncedTable';

export const conflictCopies = sqliteTable(
  'conflictCopies',
  {
    ...syncColumns,
    recordTable: text().$type<TableName>().notNull(),
    recordId: text().notNull(),
    recordUpdatedAt: integer().notNull(),
    recordContent: text({ mode: 'json' }).$type<Record<string, unknown>>(),
  },
  (table) => createSyncIndexes('conflictCopies', table),
);
