import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { createSyncIndexes, syncColumns } from './syncedTable';

export const savedTrials = sqliteTable(
  'savedTrials',
  {
    ...syncColumns,
    trialId: text().notNull(),
    title: text().notNull(),
    savedAt: integer().notNull(),
  },
  (table) => createSyncIndexes('savedTrials', table),
);
