import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { TableName } from '@/api/generated/types.gen';

/** Unsaved editor state. It does not sync. */
export const drafts = sqliteTable(
  'drafts',
  {
    ownerId: text().notNull(),
    tableName: text().$type<TableName>().notNull(),
    /** The record's id, or for a new record the editor's draftKey. */
    key: text().notNull(),
    recordId: text().notNull(),
    formValues: text({ mode: 'json' }).notNull(),
    /** The record's content when editing began, or null for a new record. */
    baseContent: text({ mode: 'json' }),
    updatedAt: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.tableName, table.key] })],
);
