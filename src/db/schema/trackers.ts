import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { BuiltInKind, TrackerType } from '@/api/generated/types.gen';

import { createSyncIndexes, syncColumns } from './syncedTable';

export const trackers = sqliteTable(
  'trackers',
  {
    ...syncColumns,
    name: text().notNull(),
    type: text().$type<TrackerType>().notNull(),
    unit: text(),
    choices: text({ mode: 'json' }).$type<string[]>(),
    builtIn: text().$type<BuiltInKind>().notNull(),
    reminderTime: text(),
    archived: integer({ mode: 'boolean' }).notNull(),
    higherIsBetter: integer({ mode: 'boolean' }),
    lowLabel: text(),
    highLabel: text(),
  },
  (table) => createSyncIndexes('trackers', table),
);
