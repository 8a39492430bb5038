import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/session/localData';

import { type Condition, listConditions } from '../repository';

export function useConditions(): UseQueryResult<Condition[]> {
  return useLocalQuery(['conditions'], listConditions);
}
