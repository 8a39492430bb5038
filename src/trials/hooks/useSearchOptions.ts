import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalMutation, useLocalQuery } from '@/session/localData';

import { type SearchPreferences, updatePreferences } from '../preferences';
import { getSearchOptions, type SearchOptions } from '../searchOptions';

export function useSearchOptions(): UseQueryResult<SearchOptions> {
  return useLocalQuery(['trialSearchOptions'], getSearchOptions);
}

export function useUpdatePreferences(): (changes: Partial<SearchPreferences>) => void {
  return useLocalMutation(updatePreferences).mutate;
}
