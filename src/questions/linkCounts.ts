import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { attachments } from '@/db/schema/attachments';
import { questions } from '@/db/schema/questions';
import { t } from '@/i18n';
import { joinDetails } from '@/i18n/format';

export interface LinkCounts {
  questionCount: number;
  fileCount: number;
}

/** Columns for a select from table. A question counts if its questionLink holds the row's id. */
export function selectLinkCounts(
  table: Record<'ownerId' | 'id', SQLiteColumn>,
  questionLink: 'parentId' | 'appointmentId' = 'parentId',
): Record<keyof LinkCounts, SQL<number>> {
  const isLinked = and(eq(questions.ownerId, table.ownerId), eq(questions[questionLink], table.id));
  const isAttached = and(
    eq(attachments.ownerId, table.ownerId),
    eq(attachments.parentId, table.id),
  );
  return {
    questionCount: sql`(SELECT count(*) FROM ${questions} WHERE ${isLinked})`,
    fileCount: sql`(SELECT count(*) FROM ${attachments} WHERE ${isAttached})`,
  };
}

/** "3 questions · 2 files", without the counts that are 0. */
export function formatLinkCounts({ questionCount, fileCount }: LinkCounts): string {
  return joinDetails(
    questionCount > 0 && t('questions:questionCount', { count: questionCount }),
    fileCount > 0 && t('questions:fileCount', { count: fileCount }),
  );
}
