import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { GroupedList } from '@/components/screen/GroupedList';
import { QueryState } from '@/components/states';
import type { PagedQuery } from '@/records/usePagedQuery';
import { usePatient } from '@/session/PatientContext';
import { requestSync } from '@/sync/syncStatus';

import { type DiaryTab, TAB_APPEARANCE } from '../tabs';
import { DraftNotice } from './DraftNotice';

interface DiaryListProps<Item> {
  tab: DiaryTab;
  pages: PagedQuery<Item>;
  getGroupTitle(item: Item): string;
  renderItem(item: Item): ReactElement;
}

export function DiaryList<Item extends { id: string }>({
  tab,
  pages,
  ...listProps
}: DiaryListProps<Item>) {
  return (
    <GroupedList
      {...listProps}
      items={pages.query.data ?? []}
      header={<DraftNotice />}
      onEndReached={pages.loadNextPage}
      onRefresh={requestSync}
      emptyState={<QueryState query={pages.query}>{() => <EmptyTab tab={tab} />}</QueryState>}
    />
  );
}

function EmptyTab({ tab }: { tab: DiaryTab }) {
  const { t } = useTranslation(['diary', 'treatments', 'appointments', 'medications', 'questions']);
  const canAdd = usePatient().canWrite(tab);
  return (
    <EmptyState
      {...TAB_APPEARANCE[tab]}
      title={t('empty')}
      message={canAdd ? t(`${tab}:empty`) : t('emptyForCarer')}
      action={
        canAdd
          ? { label: t(`${tab}:add`), icon: 'plus', onPress: () => router.push(`/${tab}/new`) }
          : undefined
      }
    />
  );
}
