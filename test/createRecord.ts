import type { TableName } from '@/api/generated/types.gen';
import { createId } from '@/db/ids';
import { saveRecord } from '@/db/records';
import type { Store } from '@/db/store';
import type { RecordContent } from '@/db/tables';

/** Saves content as a new record, and returns its id. */
export async function createRecord<Table extends TableName>(
  store: Store,
  table: Table,
  content: RecordContent<Table>,
) {
  const id = createId();
  await saveRecord(store, table, id, content);
  return id;
}
