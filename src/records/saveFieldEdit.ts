import type { TableName } from '@/api/generated/types.gen';
import { getRecord } from '@/db/records';
import { extractContent } from '@/db/rows';
import type { Store } from '@/db/store';
import type { RecordContent } from '@/db/tables';

import { saveEdit } from './repository';

/** saveEdit for a caller that holds only some of an existing record's fields. */
export async function saveFieldEdit<Table extends TableName>(
  store: Store,
  table: Table,
  id: string,
  baseFields: Partial<RecordContent<Table>>,
  fields: Partial<RecordContent<Table>>,
): Promise<void> {
  const record = await getRecord(store, table, id);
  if (!record) throw new Error(`Record not found: table=${table}, id=${id}`);
  const content = extractContent<Table>(record);
  await saveEdit(store, table, id, { ...content, ...baseFields }, { ...content, ...fields });
}
