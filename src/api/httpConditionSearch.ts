import type { ConditionSearch } from '@/services/conditionSearch';

export const httpConditionSearch: ConditionSearch = {};
