import { type Href, router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { TableName } from '@/api/generated/types.gen';
import { Notice } from '@/components/Notice';

import type { Draft } from './drafts';
import { NEW_DRAFT_KEY } from './editor/useInitialDraft';
import { useLatestDraft } from './useLatestDraft';

interface DraftNoticeProps<Table extends TableName> {
  /** Each has editors at /<table>/new and /<table>/<id>/edit. */
  tables: readonly Table[];
  getMessage(table: Table): string;
}

/** Leads back to an editor that was left unsaved. */
export function DraftNotice<Table extends TableName>({
  tables,
  getMessage,
}: DraftNoticeProps<Table>) {
  const { t } = useTranslation();
  const { data: draft, refetch } = useLatestDraft(tables);
  // Typing in an editor stores its draft without refreshing queries.
  useFocusEffect(useCallback(() => void refetch(), [refetch]));
  if (!draft) return null;
  return (
    <Notice
      icon="file-restore-outline"
      message={getMessage(draft.tableName)}
      action={{ label: t('continue'), onPress: () => router.push(getEditorHref(draft)) }}
    />
  );
}

/** The key of a new record's draft is NEW_DRAFT_KEY, or the parentId that its editor was given. */
function getEditorHref({ tableName, key, recordId, baseContent }: Draft): Href {
  if (baseContent !== null) return `/${tableName}/${recordId}/edit`;
  return key === NEW_DRAFT_KEY ? `/${tableName}/new` : `/${tableName}/new?parentId=${key}`;
}
