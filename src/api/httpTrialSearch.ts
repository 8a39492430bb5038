import type { TrialSearch } from '@/services/trialSearch';

import { compareTrial, searchTowns, searchTrials } from './generated/sdk.gen';

export const httpTrialSearch: TrialSearch = {
  searchTrials: async (body) => (await searchTrials({ body })).data,
  getTrial: async (body) => (await compareTrial({ body })).data,
  searchTowns: async (body) => (await searchTowns({ body })).data.items,
};
