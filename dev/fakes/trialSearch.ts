import type { TrialSearch } from '@/services/trialSearch';

export function createFakeTrialSearch(): TrialSearch {
  return {};
}
