import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { Column } from '@/components/Layout';
import { GroupedList } from '@/components/screen/GroupedList';
import { QueryState } from '@/components/states';
import { DraftNotice } from '@/records/DraftNotice';
import type { PagedQuery } from '@/records/usePagedQuery';
import { usePatient } from '@/session/PatientContext';
import { requestSync } from '@/sync/syncStatus';
import { spacing } from '@/theme/tokens';

import { DIARY_TABS, type DiaryTab, TAB_APPEARANCE } from '../tabs';

export interface TabListProps {
  /** Scrolls with the list. */
  header: ReactNode;
}

interface DiaryListProps<Item> extends TabListProps {
  tab: DiaryTab;
  pages: PagedQuery<Item>;
  /** A link shown above the items, or below the empty state. */
  shortcut?: ReactNode;
  getGroupTitle(item: Item): string;
  renderItem(item: Item): ReactElement;
}

export function DiaryList<Item extends { id: string }>({
  tab,
  header,
  pages,
  shortcut,
  ...listProps
}: DiaryListProps<Item>) {
  const { t } = useTranslation('diary');
  const items = pages.query.data ?? [];
  return (
    <GroupedList
      {...listProps}
      items={items}
      header={
        <Column style={{ paddingTop: spacing.xs }}>
          {header}
          <DraftNotice tables={DIARY_TABS} getMessage={(table) => t(`drafts.${table}`)} />
          {items.length > 0 && !!shortcut && (
            <View style={{ marginBottom: spacing.md }}>{shortcut}</View>
          )}
        </Column>
      }
      onEndReached={pages.loadNextPage}
      onRefresh={requestSync}
      emptyState={
        <QueryState query={pages.query}>
          {() => (
            <Column>
              <EmptyTab tab={tab} />
              {shortcut}
            </Column>
          )}
        </QueryState>
      }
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
