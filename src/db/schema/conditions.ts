import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { createSyncIndexes, syncColumns } from './syncedTable';

export const conditions = sqliteTable(
  'conditions',
  {
    ...syncColumns,
    label: text().notNull(),
    code: text(),
    since: text(),
    notes: text(),
  },
  (table) => createSyncIndexes('conditions', table),
);
