import { ApiError } from '@/api/errors';
import type { TownMatch, TrialRecord, TrialSearchRequest } from '@/api/generated/types.gen';
import type { TrialSearch } from '@/services/trialSearch';

const SOURCE = { name: 'Example registry', updatedOn: '2027-01-07' };

/** Filters trials by title, phase and distance. Their outcomes and distances are fixed. */
export function createFakeTrialSearch(
  trials: TrialRecord[] = [],
  towns: TownMatch[] = [],
): TrialSearch {
  return {
    async searchTrials({ offset = 0, limit = 20, ...request }) {
      const matches = trials.filter((trial) => matchesRequest(trial, request));
      const endOffset = offset + limit;
      return {
        items: matches.slice(offset, endOffset),
        totalCount: matches.length,
        nextOffset: endOffset < matches.length ? endOffset : null,
        tumourFamilies: [],
        source: trials.length > 0 ? SOURCE : null,
      };
    },
    async getTrial({ trialId }) {
      const trial = trials.find((candidate) => candidate.trialId === trialId);
      if (!trial) throw new ApiError('not_found', `Trial not found: trialId=${trialId}`, 404);
      return trial;
    },
    searchTowns: async ({ query }) => towns.filter((town) => includesText(town.name, query)),
  };
}

function matchesRequest(
  trial: TrialRecord,
  { keyword, phases, radiusKm }: TrialSearchRequest,
): boolean {
  return (
    includesText(trial.title, keyword ?? '') &&
    (!phases?.length || phases.some((phase) => trial.phases.includes(phase))) &&
    (!radiusKm || (trial.nearestSite?.distanceKm ?? Infinity) <= radiusKm)
  );
}

function includesText(text: string, query: string): boolean {
  return text.toLowerCase().includes(query.toLowerCase());
}
