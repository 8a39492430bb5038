import { index, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { WearableMetric, WearableSource } from '@/api/generated/types.gen';

import { createSyncIndexes, syncColumns } from './syncedTable';

export const wearableSamples = sqliteTable(
  'wearableSamples',
  {
    ...syncColumns,
    source: text().$type<WearableSource>().notNull(),
    metric: text().$type<WearableMetric>().notNull(),
    date: text().notNull(),
    value: real().notNull(),
  },
  (table) => [
    ...createSyncIndexes('wearableSamples', table),
    index('wearableSamples_metric').on(table.ownerId, table.metric, table.date),
  ],
);
