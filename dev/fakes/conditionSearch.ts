import type { ConditionSearch } from '@/services/conditionSearch';

export function createFakeConditionSearch(): ConditionSearch {
  return {};
}
