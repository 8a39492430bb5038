import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { MedicationPhase } from '@/api/generated/types.gen';

import { createSyncIndexes, syncColumns } from './syncedTable';

export const medications = sqliteTable(
  'medications',
  {
    ...syncColumns,
    name: text().notNull(),
    phases: text({ mode: 'json' }).$type<MedicationPhase[]>().notNull(),
    asNeeded: integer({ mode: 'boolean' }).notNull(),
    instructions: text(),
    active: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => createSyncIndexes('medications', table),
);
