import type {
  TownMatch,
  TownSearchRequest,
  TrialComparisonRequest,
  TrialRecord,
  TrialSearchRequest,
  TrialSearchResponse,
} from '@/api/generated/types.gen';

export interface TrialSearch {
  searchTrials(request: TrialSearchRequest): Promise<TrialSearchResponse>;
  /** Rejects with the code "not_found" if the server has never imported request.trialId. */
  getTrial(request: TrialComparisonRequest): Promise<TrialRecord>;
  searchTowns(request: TownSearchRequest): Promise<TownMatch[]>;
}
