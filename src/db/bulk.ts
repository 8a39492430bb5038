import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Db } from './database';

/** Binds all rows as one JSON parameter, which is far faster than one parameter for each value. */
export async function replaceRows(
  db: Db,
  table: SQLiteTable,
  rows: Record<string, unknown>[],
): Promise<void> {
  const columns = Object.keys(getTableColumns(table));
  const tuples = rows.map((row) => columns.map((column) => row[column]));
  const columnList = sql.raw(columns.map((column) => `"${column}"`).join());
  const valueList = sql.raw(columns.map((_, index) => `value ->> ${index}`).join());
  // jsonb parses each tuple once. As text, it would be parsed again for each column.
  await db.run(sql`
    WITH tuples (value) AS MATERIALIZED (
      SELECT jsonb(value) FROM json_each(${JSON.stringify(tuples)})
    )
    INSERT OR REPLACE INTO ${table} (${columnList}) SELECT ${valueList} FROM tuples`);
}

/** A subquery for inArray that binds any number of values as one parameter. */
export function selectValues(values: string[]): SQL {
  return sql`(SELECT value FROM json_each(${JSON.stringify(values)}))`;
}
