import { eq, sql } from 'drizzle-orm';

import { conditions } from '@/db/schema/conditions';
import type { Store } from '@/db/store';
import type { StoredRecord } from '@/db/tables';

export type Condition = StoredRecord<'conditions'>;

/** In alphabetical order. Not paged: the list does not grow with daily use. */
export function listConditions({ db, ownerId }: Store): Promise<Condition[]> {
  return db
    .select()
    .from(conditions)
    .where(eq(conditions.ownerId, ownerId))
    .orderBy(sql`${conditions.label} COLLATE NOCASE`);
}
