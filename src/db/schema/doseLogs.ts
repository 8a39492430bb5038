import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { DoseStatus } from '@/api/generated/types.gen';

import { createSyncIndexes, syncColumns } from './syncedTable';

export const doseLogs = sqliteTable(
  'doseLogs',
  {
    ...syncColumns,
    medicationId: text().notNull(),
    scheduledDate: text().notNull(),
    scheduledTime: text(),
    takenAt: integer(),
    status: text().$type<DoseStatus>().notNull(),
    dose: text().notNull(),
  },
  (table) => [
    ...createSyncIndexes('doseLogs', table),
    index('doseLogs_scheduledDate').on(table.ownerId, table.scheduledDate),
    index('doseLogs_medicationId').on(table.ownerId, table.medicationId, table.scheduledDate),
  ],
);
