import { and, desc, eq, sql } from 'drizzle-orm';

import { medications } from '@/db/schema/medications';
import type { Store } from '@/db/store';
import type { StoredRecord } from '@/db/tables';

export type Medication = StoredRecord<'medications'>;

/** Active ones first, each group by latest start. */
export function listMedications({ db, ownerId }: Store, limit: number): Promise<Medication[]> {
  return db
    .select()
    .from(medications)
    .where(eq(medications.ownerId, ownerId))
    .orderBy(desc(medications.active), desc(sql`${medications.phases} ->> '$[0].startDate'`))
    .limit(limit);
}

export function listActiveMedications({ db, ownerId }: Store): Promise<Medication[]> {
  return db
    .select()
    .from(medications)
    .where(and(eq(medications.ownerId, ownerId), eq(medications.active, true)));
}
