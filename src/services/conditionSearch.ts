import type { ConditionMatch, ConditionQuery } from '@/api/generated/types.gen';

export interface ConditionSearch {
  /** Resolves with the best match first. Rejects with an ApiError. */
  searchConditions(request: ConditionQuery, signal?: AbortSignal): Promise<ConditionMatch[]>;
}
