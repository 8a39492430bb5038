import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { GroupedList } from '@/components/screen/GroupedList';
import { QueryState } from '@/components/states';
import { extractQueryPrefixes } from '@/db/search/terms';
import { usePagedQuery } from '@/records/usePagedQuery';

import { searchRecords } from './repository';
import { SearchResultRow } from './SearchResultRow';

export function SearchResults({ searchText }: { searchText: string }) {
  const { t } = useTranslation('diary');
  const { query, loadNextPage } = usePagedQuery(['search', searchText], (store, limit) =>
    searchRecords(store, searchText, limit),
  );
  const prefixes = extractQueryPrefixes(searchText);
  return (
    <GroupedList
      items={query.data ?? []}
      getGroupTitle={({ table }) => t(`tables.${table}`)}
      renderItem={(result) => <SearchResultRow result={result} prefixes={prefixes} />}
      onEndReached={loadNextPage}
      emptyState={
        <QueryState query={query}>
          {() => (
            <EmptyState
              icon="magnify"
              tone="muted"
              title={t('search.emptyTitle')}
              message={t('search.emptyMessage')}
            />
          )}
        </QueryState>
      }
    />
  );
}
