import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The attachment files on this phone. It does not sync. */
export const localFiles = sqliteTable(
  'localFiles',
  {
    /** Relative to the root of FileStorage. */
    path: text().primaryKey(),
    ownerId: text().notNull(),
    attachmentId: text().notNull(),
    /** Only a download can be evicted. An original was added on this phone. */
    origin: text().$type<'original' | 'download'>().notNull(),
    lastUsedAt: integer().notNull(),
  },
  (table) => [index('localFiles_origin').on(table.origin, table.lastUsedAt)],
);
