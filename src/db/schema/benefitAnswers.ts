import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { CareNeeds, IncomeBand, WorkStatus } from '@/api/generated/types.gen';

import { createSyncIndexes, syncColumns } from './syncedTable';

export const benefitAnswers = sqliteTable(
  'benefitAnswers',
  {
    ...syncColumns,
    country: text(),
    region: text(),
    age: integer(),
    workStatus: text().$type<WorkStatus>(),
    careNeeds: text().$type<CareNeeds>(),
    incomeBand: text().$type<IncomeBand>(),
    isCarer: integer({ mode: 'boolean' }).notNull(),
    followUps: text({ mode: 'json' }).$type<Record<string, string>>().notNull(),
    answeredAt: integer().notNull(),
  },
  (table) => createSyncIndexes('benefitAnswers', table),
);
