import { and, count, eq, gt, sql } from 'drizzle-orm';

import type { TableName, WearableMetric, WearableSource } from '@/api/generated/types.gen';
import type { CalendarDate } from '@/dates/calendar';
import { doseLogs } from '@/db/schema/doseLogs';
import { drafts } from '@/db/schema/drafts';
import { wearableSamples } from '@/db/schema/wearableSamples';
import type { Store } from '@/db/store';
import { type StoredRecord, SYNCED_TABLES } from '@/db/tables';
import type { Draft } from '@/records/drafts';
import { selectParentTitle } from '@/records/parentTitle';

const PAGE_SIZE = 1_000;

export interface MonthlyDoseCount {
  medicationId: string;
  /** The first day of the month. */
  month: CalendarDate;
  takenCount: number;
  totalCount: number;
}

export interface MonthlyAverage {
  source: WearableSource;
  metric: WearableMetric;
  /** The first day of the month. */
  month: CalendarDate;
  value: number;
}

/** Passes every record of tableName to onPage, whatever its syncState, in order of id. */
export async function readPages<Table extends TableName>(
  { db, ownerId }: Store,
  tableName: Table,
  onPage: (records: StoredRecord<Table>[]) => unknown,
): Promise<void> {
  const table = SYNCED_TABLES[tableName as TableName];
  let lastId = '';
  while (true) {
    const rows: unknown[] = await db
      .select()
      .from(table)
      .where(and(eq(table.ownerId, ownerId), gt(table.id, lastId)))
      .orderBy(table.id)
      .limit(PAGE_SIZE);
    const page = rows as StoredRecord<Table>[];
    if (page.length === 0) return;
    await onPage(page);
    lastId = page.at(-1)!.id;
  }
}

/** Lists every record of tableName, in ascending order of getSortKey. */
export async function listRecords<Table extends TableName>(
  store: Store,
  tableName: Table,
  getSortKey: (record: StoredRecord<Table>) => string | number = (record) => record.createdAt,
): Promise<StoredRecord<Table>[]> {
  const records: StoredRecord<Table>[] = [];
  await readPages(store, tableName, (page) => records.push(...page));
  return records.sort((first, second) => {
    const [firstKey, secondKey] = [getSortKey(first), getSortKey(second)];
    if (firstKey === secondKey) return 0;
    return firstKey < secondKey ? -1 : 1;
  });
}

export function listDrafts({
  db,
  ownerId,
}: Store): Promise<Pick<Draft, 'tableName' | 'recordId' | 'formValues'>[]> {
  const { tableName, recordId, formValues } = drafts;
  return db
    .select({ tableName, recordId, formValues })
    .from(drafts)
    .where(eq(drafts.ownerId, ownerId));
}

export function listMonthlyDoseCounts({ db, ownerId }: Store): Promise<MonthlyDoseCount[]> {
  const month = sql<CalendarDate>`date(${doseLogs.scheduledDate}, 'start of month')`;
  return db
    .select({
      medicationId: doseLogs.medicationId,
      month,
      takenCount: sql<number>`sum(${eq(doseLogs.status, 'taken')})`,
      totalCount: count(),
    })
    .from(doseLogs)
    .where(eq(doseLogs.ownerId, ownerId))
    .groupBy(doseLogs.medicationId, month)
    .orderBy(month);
}

export function listMonthlyAverages({ db, ownerId }: Store): Promise<MonthlyAverage[]> {
  const { source, metric, date, value } = wearableSamples;
  const month = sql<CalendarDate>`date(${date}, 'start of month')`;
  return db
    .select({ source, metric, month, value: sql<number>`avg(${value})` })
    .from(wearableSamples)
    .where(eq(wearableSamples.ownerId, ownerId))
    .groupBy(source, metric, month)
    .orderBy(month);
}

/** Maps the id of each row of tableName to the title of the record that it belongs to. */
export async function loadParentTitles(
  { db, ownerId }: Store,
  tableName: 'attachments' | 'questions',
): Promise<Map<string, string | null>> {
  const table = SYNCED_TABLES[tableName];
  const rows = await db
    .select({ id: table.id, title: selectParentTitle(table) })
    .from(table)
    .where(eq(table.ownerId, ownerId));
  return new Map(rows.map(({ id, title }) => [id, title]));
}
