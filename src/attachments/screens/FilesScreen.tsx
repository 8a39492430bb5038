import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AttachmentKind } from '@/api/generated/types.gen';
import { EmptyState } from '@/components/EmptyState';
import { GroupedList } from '@/components/screen/GroupedList';
import { StackHeader } from '@/components/screen/headers';
import { ScreenFrame } from '@/components/screen/ScreenFrame';
import { SegmentedControl } from '@/components/SegmentedControl';
import { QueryState } from '@/components/states';
import { formatDate } from '@/i18n/format';
import { usePagedQuery } from '@/records/usePagedQuery';
import { usePatient } from '@/session/PatientContext';
import { requestSync } from '@/sync/syncStatus';

import { FileRow } from '../components/FileRow';
import { KIND_APPEARANCE } from '../components/Thumbnail';
import { listFiles } from '../fileList';

type Filter = AttachmentKind | 'all';

const FILTERS: Filter[] = ['all', 'voice', 'image', 'pdf'];

export function FilesScreen() {
  const { t } = useTranslation('attachments');
  const [filter, setFilter] = useState<Filter>('all');
  const { query, loadNextPage } = usePagedQuery(['files', filter], (store, limit) =>
    listFiles(store, filter === 'all' ? null : filter, limit),
  );
  return (
    <ScreenFrame header={<StackHeader title={t('files.title')} />}>
      <GroupedList
        header={
          <SegmentedControl
            options={FILTERS.map((value) => ({ value, label: t(`files.filters.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
        }
        items={query.data ?? []}
        getGroupTitle={({ attachment }) => formatDate(attachment.createdAt, 'monthYear')}
        // The key stops a recycled row from inheriting another file's download or player.
        renderItem={({ id, ...item }) => <FileRow key={id} {...item} />}
        onEndReached={loadNextPage}
        onRefresh={requestSync}
        emptyState={<QueryState query={query}>{() => <NoFiles filter={filter} />}</QueryState>}
      />
    </ScreenFrame>
  );
}

function NoFiles({ filter }: { filter: Filter }) {
  const { t } = useTranslation('attachments');
  const { isSelf } = usePatient();
  return (
    <EmptyState
      {...(filter === 'all' ? { icon: 'folder-outline' } : KIND_APPEARANCE[filter])}
      title={t(`files.empty.${filter}`)}
      message={isSelf ? t('files.emptyMessage') : t('files.emptyForCarer')}
    />
  );
}
