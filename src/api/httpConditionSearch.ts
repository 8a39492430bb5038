import type { ConditionSearch } from '@/services/conditionSearch';

import { searchConditions } from './generated/sdk.gen';

export const httpConditionSearch: ConditionSearch = {
  searchConditions: async (body, signal) => (await searchConditions({ body, signal })).data.items,
};
