import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import { listGrants, listShareLinks } from '@/api/generated/sdk.gen';
import type { Grant, ShareLinkDetails } from '@/api/generated/types.gen';

const SHARING_KEY = 'sharing';

type ItemQuery<Item> = Pick<UseQueryResult<Item | null>, 'data' | 'error'> & { refetch(): unknown };

export function useGrants(): UseQueryResult<Grant[]> {
  return useQuery({
    queryKey: [SHARING_KEY, 'grants'],
    queryFn: async () => (await listGrants()).data.items,
  });
}

export function useShareLinks(): UseQueryResult<ShareLinkDetails[]> {
  return useQuery({
    queryKey: [SHARING_KEY, 'links'],
    queryFn: async () => (await listShareLinks()).data.items,
  });
}

/** Returns a function that fetches the grants and links again. */
export function useSharingRefresh(): () => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(
    () => queryClient.invalidateQueries({ queryKey: [SHARING_KEY] }),
    [queryClient],
  );
}

/** Narrows a list query to one item. data is null only if an up-to-date list lacks id. */
export function selectItem<Item extends { id: string }>(
  { data, error, isFetching, refetch }: UseQueryResult<Item[]>,
  id: string,
): ItemQuery<Item> {
  const item = data?.find((candidate) => candidate.id === id);
  return { data: item ?? (isFetching || error ? undefined : null), error, refetch };
}
