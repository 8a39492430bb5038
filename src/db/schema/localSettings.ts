import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Values that belong to one account on one phone. They do not sync. */
export const localSettings = sqliteTable('localSettings', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }),
});
