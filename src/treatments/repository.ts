import {
  and,
  desc,
  eq,
  getTableColumns,
  gt,
  gte,
  isNull,
  lte,
  ne,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';

import type { CalendarDate } from '@/dates/calendar';
import { treatments } from '@/db/schema/treatments';
import type { Store } from '@/db/store';
import type { StoredRecord } from '@/db/tables';
import { type LinkCounts, selectLinkCounts } from '@/questions/linkCounts';

export type Treatment = StoredRecord<'treatments'>;
export type ListedTreatment = Treatment & LinkCounts & { period: 'current' | 'planned' | 'past' };

/** Current treatments, then planned ones, soonest first, then past ones, latest first. */
export async function listTreatments(
  store: Store,
  today: CalendarDate,
  limit: number,
): Promise<ListedTreatment[]> {
  const { kind, startDate, endDate } = treatments;
  const hasStarted = lte(startDate, today);
  // Without an end date, surgery lasts one day and any other treatment continues.
  const isUnfinished = or(
    gte(endDate, today),
    and(isNull(endDate), or(ne(kind, 'surgery'), eq(startDate, today))),
  );
  const current = await selectTreatments(store, 'current', and(hasStarted, isUnfinished))
    .orderBy(desc(startDate))
    .limit(limit);
  const planned = await selectTreatments(store, 'planned', gt(startDate, today))
    .orderBy(startDate)
    .limit(limit - current.length);
  const past = await selectTreatments(
    store,
    'past',
    and(hasStarted, sql`${isUnfinished} IS NOT TRUE`),
  )
    .orderBy(desc(startDate))
    .limit(limit - current.length - planned.length);
  return [...current, ...planned, ...past];
}

function selectTreatments(
  { db, ownerId }: Store,
  period: ListedTreatment['period'],
  condition: SQL | undefined,
) {
  return db
    .select({
      ...getTableColumns(treatments),
      ...selectLinkCounts(treatments),
      period: sql<typeof period>`${period}`,
    })
    .from(treatments)
    .where(and(eq(treatments.ownerId, ownerId), condition));
}
