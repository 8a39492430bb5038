import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { AttachmentKind, ParentType, UploadState } from '@/api/generated/types.gen';

import { createSyncIndexes, syncColumns } from './syncedTable';

export const TABLE_BY_PARENT_TYPE = {
  treatment: 'treatments',
  appointment: 'appointments',
  medication: 'medications',
  question: 'questions',
  entry: 'entries',
} as const satisfies Record<ParentType, string>;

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
    waveform: text({ mode: 'json' }).$type<number[]>(),
    contentSha256: text().notNull(),
    uploadState: text().$type<UploadState>().notNull(),
  },
  (table) => [
    ...createSyncIndexes('attachments', table),
    index('attachments_parentId').on(table.ownerId, table.parentId, table.createdAt),
    index('attachments_createdAt').on(table.ownerId, table.createdAt),
    index('attachments_kind').on(table.ownerId, table.kind, table.createdAt),
    index('attachments_uploadState').on(table.uploadState, table.syncState),
  ],
);
