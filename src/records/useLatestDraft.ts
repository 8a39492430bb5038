import type { UseQueryResult } from '@tanstack/react-query';
import { and, desc, eq, inArray } from 'drizzle-orm';

import type { TableName } from '@/api/generated/types.gen';
import { drafts } from '@/db/schema/drafts';
import { useLocalQuery } from '@/session/localData';

import type { Draft } from './drafts';

/** The draft that was changed last among those of tables, or null. */
export function useLatestDraft<Table extends TableName>(
  tables: readonly Table[],
): UseQueryResult<Draft<Table> | null> {
  return useLocalQuery(['latestDraft', tables], async ({ db, ownerId }) => {
    const [draft] = await db
      .select()
      .from(drafts)
      .where(and(eq(drafts.ownerId, ownerId), inArray(drafts.tableName, [...tables])))
      .orderBy(desc(drafts.updatedAt))
      .limit(1);
    return (draft as Draft<Table> | undefined) ?? null;
  });
}
