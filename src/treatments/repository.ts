import { desc, eq } from 'drizzle-orm';

import { treatments } from '@/db/schema/treatments';
import type { Store } from '@/db/store';
import type { StoredRecord } from '@/db/tables';

export type Treatment = StoredRecord<'treatments'>;

/** Latest start first. */
export function listTreatments({ db, ownerId }: Store, limit: number): Promise<Treatment[]> {
  return db
    .select()
    .from(treatments)
    .where(eq(treatments.ownerId, ownerId))
    .orderBy(desc(treatments.startDate))
    .limit(limit);
}
