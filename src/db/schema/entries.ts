import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { SeizureType, TrackerType } from '@/api/generated/types.gen';

import { createSyncIndexes, syncColumns } from './syncedTable';

export const entries = sqliteTable(
  'entries',
  {
    ...syncColumns,
    trackerId: text().notNull(),
    recordedAt: integer().notNull(),
    valueType: text().$type<TrackerType>().notNull(),
    value: real(),
    choice: text(),
    seizureDurationSec: integer(),
    seizureType: text().$type<SeizureType>(),
    witnessed: integer({ mode: 'boolean' }),
    rescueMedicationGiven: integer({ mode: 'boolean' }),
    note: text(),
  },
  (table) => [
    ...createSyncIndexes('entries', table),
    index('entries_trackerId').on(table.ownerId, table.trackerId, table.recordedAt),
  ],
);
