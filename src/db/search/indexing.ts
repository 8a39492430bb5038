import { and, eq, inArray, notExists, type SQL, sql } from 'drizzle-orm';

import type { SyncRow } from '@/api/generated/types.gen';

import { replaceRows, selectValues } from '../bulk';
import type { Db } from '../database';
import { searchDocuments, searchTerms } from '../schema/search';
import { SYNCED_TABLES } from '../tables';
import { extractDocument, SEARCHABLE_TABLES } from './documents';
import { extractDocumentTerms } from './terms';

/** Replaces the search documents of rows. A deletion removes its document. */
export async function indexRows(db: Db, ownerId: string, rows: SyncRow[]): Promise<void> {
  for (const [tableIndex, tableName] of SEARCHABLE_TABLES.entries()) {
    const tableRows = rows.filter((row) => row.table === tableName);
    if (tableRows.length === 0) continue;

    const isAffected = and(
      inArray(searchDocuments.recordId, selectValues(tableRows.map((row) => row.id))),
      eq(searchDocuments.ownerId, ownerId),
      eq(searchDocuments.tableName, tableName),
    );
    const documents = tableRows.flatMap((row) => {
      const document = extractDocument(row);
      if (!document) return [];
      const terms = extractDocumentTerms(`${document.title} ${document.body}`);
      return { ...document, ownerId, tableName, recordId: row.id, priority: -tableIndex, terms };
    });
    await deleteDocuments(db, isAffected);
    if (documents.length === 0) continue;
    await replaceRows(db, searchDocuments, documents);
    // Inserting in key order is about twice as fast.
    await db.run(
      sql`INSERT INTO ${searchTerms} (term, documentId) ${selectTerms(isAffected)} ORDER BY 1, 2`,
    );
  }
}

/** Call after deleting rows of ownerId without writeRows. */
export async function deleteOrphanedDocuments(db: Db, ownerId: string): Promise<void> {
  for (const tableName of SEARCHABLE_TABLES) {
    const table = SYNCED_TABLES[tableName];
    const record = db
      .select({ id: table.id })
      .from(table)
      .where(and(eq(table.ownerId, ownerId), eq(table.id, searchDocuments.recordId)));
    await deleteDocuments(
      db,
      and(
        eq(searchDocuments.ownerId, ownerId),
        eq(searchDocuments.tableName, tableName),
        notExists(record),
      ),
    );
  }
}

async function deleteDocuments(db: Db, condition: SQL | undefined): Promise<void> {
  await db.delete(searchTerms).where(sql`(term, documentId) IN (${selectTerms(condition)})`);
  await db.delete(searchDocuments).where(condition);
}

function selectTerms(condition: SQL | undefined): SQL {
  return sql`SELECT value, ${searchDocuments.id}
    FROM ${searchDocuments}, json_each(${searchDocuments.terms}) WHERE ${condition}`;
}
