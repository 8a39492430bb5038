import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ConditionMatch } from '@/api/generated/types.gen';
import { zConditionQuery } from '@/api/generated/zod.gen';
import { useDebouncedValue } from '@/components/useDebouncedValue';
import { useServices } from '@/services/ServicesContext';

const DEBOUNCE_DELAY_MS = 150;
const MAX_QUERY_LENGTH = zConditionQuery.shape.query.maxLength!;

/** Searches for text, which is not blank, as it changes. The query is paused while offline. */
export function useConditionSearch(
  text: string,
  prefersTumourTypes: boolean,
): UseQueryResult<ConditionMatch[]> {
  const { conditionSearch } = useServices();
  const characters = [...useDebouncedValue(text, DEBOUNCE_DELAY_MS)];
  const request = { query: characters.slice(0, MAX_QUERY_LENGTH).join(''), prefersTumourTypes };
  return useQuery({
    queryKey: ['conditionSearch', request],
    queryFn: ({ signal }) => conditionSearch.searchConditions(request, signal),
    networkMode: 'online',
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}
