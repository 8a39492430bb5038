import { and, between, desc, eq, inArray, type SQL, sql } from 'drizzle-orm';

import type { Attachment } from '@/attachments/repository';
import type { Db } from '@/db/database';
import { attachments } from '@/db/schema/attachments';
import { entries } from '@/db/schema/entries';
import { searchDocuments, searchTerms } from '@/db/schema/search';
import { trackers } from '@/db/schema/trackers';
import type { SearchableTable } from '@/db/search/documents';
import { extractQueryPrefixes } from '@/db/search/terms';
import type { Store } from '@/db/store';
import { selectParentTitle } from '@/records/parentTitle';

export interface SearchResult {
  id: string;
  table: SearchableTable;
  title: string;
  body: string;
  occurredAt: number;
  attachment: Attachment | null;
  /** The title of the record that attachment belongs to. */
  parentTitle: string | null;
}

// With more matches than this, reading documents in result order fills a page sooner than sorting.
const MAX_SELECTIVE_MATCH_COUNT = 400;
const LAST_CODE_POINT = '\u{10FFFF}';

/** Lists the records in which every word of query starts a word, ignoring case and accents. */
export async function searchRecords(
  { db, ownerId }: Store,
  query: string,
  limit: number,
): Promise<SearchResult[]> {
  const prefixes = extractQueryPrefixes(query);
  if (prefixes.length === 0) return [];

  const { id, recordId, tableName, priority, occurredAt, title, body, terms } = searchDocuments;
  const resultOrder = [desc(priority), desc(occurredAt), desc(id)];
  const pageIds = db
    .select({ id })
    .from(searchDocuments)
    .where(
      and(
        await matchCandidates(db, ownerId, prefixes),
        // In the JSON array, a quotation mark precedes each term.
        ...prefixes.map((prefix) => sql`instr(${terms}, ${`"${prefix}`})`),
      ),
    )
    .orderBy(...resultOrder)
    .limit(limit);

  return db
    .select({
      id: recordId,
      table: tableName,
      title: sql<string>`coalesce(${trackers.name}, ${title})`,
      body,
      occurredAt,
      attachment: attachments,
      parentTitle: selectParentTitle(attachments),
    })
    .from(searchDocuments)
    .leftJoin(attachments, and(eq(attachments.ownerId, ownerId), eq(attachments.id, recordId)))
    .leftJoin(entries, and(eq(entries.ownerId, ownerId), eq(entries.id, recordId)))
    .leftJoin(trackers, and(eq(trackers.ownerId, ownerId), eq(trackers.id, entries.trackerId)))
    .where(inArray(id, pageIds))
    .orderBy(...resultOrder);
}

/** Matches the documents of ownerId that have a selective prefix, or all if none is selective. */
async function matchCandidates(
  db: Db,
  ownerId: string,
  prefixes: string[],
): Promise<SQL | undefined> {
  for (const prefix of prefixes) {
    const excessMatches = await selectMatches(db, prefix)
      .limit(1)
      .offset(MAX_SELECTIVE_MATCH_COUNT);
    if (excessMatches.length > 0) continue;
    // The unary plus stops SQLite from choosing the index on ownerId instead.
    const isOwned = sql`+${searchDocuments.ownerId} = ${ownerId}`;
    return and(inArray(searchDocuments.id, selectMatches(db, prefix)), isOwned);
  }
  return eq(searchDocuments.ownerId, ownerId);
}

function selectMatches(db: Db, prefix: string) {
  return db
    .select({ documentId: searchTerms.documentId })
    .from(searchTerms)
    .where(between(searchTerms.term, prefix, prefix + LAST_CODE_POINT));
}
