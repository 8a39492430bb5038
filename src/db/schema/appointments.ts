import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { AppointmentStatus } from '@/api/generated/types.gen';

import { createSyncIndexes, syncColumns } from './syncedTable';

export const appointments = sqliteTable(
  'appointments',
  {
    ...syncColumns,
    title: text().notNull(),
    startsAt: integer().notNull(),
    location: text(),
    clinician: text(),
    notes: text(),
    status: text().$type<AppointmentStatus>().notNull(),
    seriesId: text(),
  },
  (table) => [
    ...createSyncIndexes('appointments', table),
    index('appointments_startsAt').on(table.ownerId, table.startsAt),
    index('appointments_seriesId').on(table.ownerId, table.seriesId, table.startsAt),
  ],
);
