import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { AttachmentKind, ParentType, UploadState } from '@/api/generated/types.gen';

import { createSyncIndexes, syncColumns } from './syncedTable';

export const attachments = sqliteTable(
  'attachments',
  {
    ...syncColumns,
    parentType: text().$type<ParentType>().notNull(),
    parentId: text().notNull(),
    kind: text().$type<AttachmentKind>().notNull(),
    title: text().notNull(),
    fileName: text().notNull(),
    mimeType: text().notNull(),
    sizeBytes: integer().notNull(),
    durationSec: integer(),
    contentSha256: text().notNull(),
    uploadState: text().$type<UploadState>().notNull(),
  },
  (table) => [
    ...createSyncIndexes('attachments', table),
    index('attachments_parentId').on(table.ownerId, table.parentId),
  ],
);
