import type { TrialSearch } from '@/services/trialSearch';

export const httpTrialSearch: TrialSearch = {};
