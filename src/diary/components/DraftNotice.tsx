import { type Href, router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import type { Draft } from '@/records/drafts';
import { NEW_DRAFT_KEY } from '@/records/editor/useInitialDraft';
import { useLatestDraft } from '@/records/useLatestDraft';

import { DIARY_TABS, type DiaryTab } from '../tabs';

/** Leads back to an editor that was left unsaved. */
export function DraftNotice() {
  const { t } = useTranslation(['diary', 'common']);
  const { data: draft, refetch } = useLatestDraft(DIARY_TABS);
  // Typing in an editor stores its draft without refreshing queries.
  useFocusEffect(useCallback(() => void refetch(), [refetch]));
  if (!draft) return null;
  return (
    <Notice
      icon="file-restore-outline"
      message={t(`drafts.${draft.tableName}`)}
      action={{ label: t('common:continue'), onPress: () => router.push(getEditorHref(draft)) }}
    />
  );
}

/** The key of a new record's draft is NEW_DRAFT_KEY, or the parentId that its editor was given. */
function getEditorHref({ tableName, key, recordId, baseContent }: Draft<DiaryTab>): Href {
  if (baseContent !== null) return `/${tableName}/${recordId}/edit`;
  return key === NEW_DRAFT_KEY ? `/${tableName}/new` : `/${tableName}/new?parentId=${key}`;
}
