import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { TreatmentKind } from '@/api/generated/types.gen';

import { createSyncIndexes, syncColumns } from './syncedTable';

export const treatments = sqliteTable(
  'treatments',
  {
    ...syncColumns,
    kind: text().$type<TreatmentKind>().notNull(),
    title: text().notNull(),
    startDate: text().notNull(),
    endDate: text(),
    notes: text(),
  },
  (table) => [
    ...createSyncIndexes('treatments', table),
    index('treatments_startDate').on(table.ownerId, table.startDate),
  ],
);
