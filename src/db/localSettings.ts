import { eq } from 'drizzle-orm';

import type { Db } from './database';
import { localSettings } from './schema/localSettings';

/** Declared once by the feature that owns the setting. */
export interface LocalSetting<Value> {
  key: string;
  defaultValue: Value;
}

export async function readSetting<Value>(db: Db, setting: LocalSetting<Value>): Promise<Value> {
  const [row] = await db.select().from(localSettings).where(eq(localSettings.key, setting.key));
  return row ? (row.value as Value) : setting.defaultValue;
}

export async function writeSetting<Value>(
  db: Db,
  { key }: LocalSetting<Value>,
  value: Value,
): Promise<void> {
  await db
    .insert(localSettings)
    .values({ key, value })
    .onConflictDoUpdate({ target: localSettings.key, set: { value } });
}
