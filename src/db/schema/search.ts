import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { SearchableTable } from '../search/documents';

// An inverted index, which does not sync. The browser build of expo-sqlite has no FTS module.

/** The searchable text of one record. */
export const searchDocuments = sqliteTable(
  'searchDocuments',
  {
    id: integer().primaryKey(),
    ownerId: text().notNull(),
    tableName: text().$type<SearchableTable>().notNull(),
    recordId: text().notNull(),
    /** Results are in descending order of priority, then of occurredAt. */
    priority: integer().notNull(),
    occurredAt: integer().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    /** A JSON array of the distinct terms in title and body. */
    terms: text().notNull(),
  },
  (table) => [
    index('searchDocuments_recordId').on(table.recordId, table.ownerId, table.tableName),
    index('searchDocuments_order').on(table.ownerId, table.priority, table.occurredAt),
  ],
);

export const searchTerms = sqliteTable(
  'searchTerms',
  { term: text().notNull(), documentId: integer().notNull() },
  (table) => [primaryKey({ columns: [table.term, table.documentId] })],
);
