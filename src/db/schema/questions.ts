import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ParentType } from '@/api/generated/types.gen';

import { createSyncIndexes, syncColumns } from './syncedTable';

export const questions = sqliteTable(
  'questions',
  {
    ...syncColumns,
    text: text().notNull(),
    answered: integer({ mode: 'boolean' }).notNull(),
    answer: text(),
    appointmentId: text(),
    parentType: text().$type<ParentType>(),
    parentId: text(),
    trialId: text(),
    sortOrder: real().notNull(),
  },
  (table) => [
    ...createSyncIndexes('questions', table),
    index('questions_answered').on(table.ownerId, table.answered, table.createdAt),
    index('questions_appointmentId').on(table.ownerId, table.appointmentId, table.sortOrder),
    index('questions_parentId').on(table.ownerId, table.parentId),
  ],
);
