import type { QueryKey, UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { Store } from '@/db/store';
import { useLocalQuery } from '@/session/localData';

const PAGE_SIZE = 50;

export interface PagedQuery<Item> {
  query: UseQueryResult<Item[]>;
  loadNextPage(): void;
}

/** Reads the first page of a list, and one more page each time loadNextPage is called. */
export function usePagedQuery<Item>(
  key: QueryKey,
  read: (store: Store, limit: number) => Promise<Item[]>,
): PagedQuery<Item> {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useLocalQuery([...key, limit], (store) => read(store, limit), {
    keepsPreviousData: true,
  });
  return {
    query,
    loadNextPage() {
      if (query.data?.length === limit) setLimit(limit + PAGE_SIZE);
    },
  };
}
