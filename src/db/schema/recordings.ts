import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ParentType } from '@/api/generated/types.gen';

/** Takes that are not yet fully saved as attachments. It does not sync. */
export const recordings = sqliteTable('recordings', {
  takeName: text().primaryKey(),
  ownerId: text().notNull(),
  parentType: text().$type<ParentType>().notNull(),
  parentId: text().notNull(),
  title: text().notNull(),
  savedPartCount: integer().notNull(),
  /** The Recorder's cursor for the first part that is not yet saved. */
  cursor: integer().notNull(),
});
