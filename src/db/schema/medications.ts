import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { MedicationPhase } from '@/api/generated/types.gen';

import { createSyncIndexes, syncColumns } from './syncedTable';

/** The endDate of a medication's last phase: null if it is open-ended. */
export const finalEndDate = sql<string | null>`(phases ->> '$[#-1].endDate')`;

export const medications = sqliteTable(
  'medications',
  {
    ...syncColumns,
    name: text().notNull(),
    phases: text({ mode: 'json' }).$type<MedicationPhase[]>().notNull(),
    asNeeded: integer({ mode: 'boolean' }).notNull(),
    instructions: text(),
    active: integer({ mode: 'boolean' }).notNull(),
    stoppedAt: integer(),
    untrackedDoses: text({ mode: 'json' }).$type<string[]>(),
  },
  (table) => [
    ...createSyncIndexes('medications', table),
    index('medications_finalEndDate').on(table.ownerId, finalEndDate),
  ],
);
