import type { ReactElement } from 'react';

import { GroupedList } from '@/components/screen/GroupedList';
import { QueryState } from '@/components/states';
import { usePagedQuery } from '@/records/usePagedQuery';
import { requestSync } from '@/sync/syncStatus';
import { EntryRow } from '@/trackers/entries/EntryRow';
import { listEntries } from '@/trackers/repository';
import type { DateRange, ListedEntry, Tracker } from '@/trackers/types';

interface EntryListProps {
  tracker: Tracker;
  range: DateRange;
  getGroupTitle(entry: ListedEntry): string;
  header?: ReactElement;
  emptyState?: ReactElement;
}

/** Every entry in range, read a page at a time. */
export function EntryList({ tracker, range, emptyState, ...listProps }: EntryListProps) {
  const { query, loadNextPage } = usePagedQuery(['entries', tracker.id, range], (store, limit) =>
    listEntries(store, tracker.id, range, limit),
  );
  return (
    <GroupedList
      {...listProps}
      items={query.data ?? []}
      renderItem={(entry) => <EntryRow tracker={tracker} entry={entry} />}
      onEndReached={loadNextPage}
      onRefresh={requestSync}
      emptyState={<QueryState query={query}>{() => emptyState}</QueryState>}
    />
  );
}
