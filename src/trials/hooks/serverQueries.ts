import {
  type InfiniteData,
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type {
  TownMatch,
  TrialRecord,
  TrialSearchRequest,
  TrialSearchResponse,
} from '@/api/generated/types.gen';
import { getDeviceCountry } from '@/profile/countries';
import { useProfile } from '@/profile/useProfile';
import { useServices } from '@/services/ServicesContext';

import { buildComparisonRequest } from '../searchOptions';
import { useSearchOptions } from './useSearchOptions';

// The server's list changes once a day.
const STALE_TIME_MS = 5 * 60_000;

export type TrialResultsQuery = UseInfiniteQueryResult<TrialSearchResponse>;

/** data holds the items of every page that has been fetched. */
export function useTrialResults(request: TrialSearchRequest): TrialResultsQuery {
  const { trialSearch } = useServices();
  return useInfiniteQuery({
    queryKey: ['trials', request],
    queryFn: ({ pageParam }) => trialSearch.searchTrials({ ...request, offset: pageParam }),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    select: mergePages,
    placeholderData: keepPreviousData,
    staleTime: STALE_TIME_MS,
  });
}

export function useTrial(trialId: string): UseQueryResult<TrialRecord> {
  const { trialSearch } = useServices();
  const options = useSearchOptions().data;
  const request = options && buildComparisonRequest(trialId, options);
  return useQuery({
    queryKey: ['trial', request],
    queryFn: request ? () => trialSearch.getTrial(request) : skipToken,
    placeholderData: keepPreviousData,
    staleTime: STALE_TIME_MS,
  });
}

export function useTowns(query: string): UseQueryResult<TownMatch[]> {
  const { trialSearch } = useServices();
  const request = { query, country: useProfile().data?.country ?? getDeviceCountry() };
  return useQuery({
    queryKey: ['towns', request],
    queryFn: () => trialSearch.searchTowns(request),
    placeholderData: keepPreviousData,
    staleTime: STALE_TIME_MS,
  });
}

function mergePages({ pages }: InfiniteData<TrialSearchResponse>): TrialSearchResponse {
  // An import between two requests can move a trial onto a second page.
  const trialsById = new Map(
    pages.flatMap((page) => page.items).map((item) => [item.trialId, item]),
  );
  return { ...pages.at(-1)!, items: [...trialsById.values()] };
}
