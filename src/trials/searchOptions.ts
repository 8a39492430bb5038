import type { TrialComparisonRequest, TrialSearchRequest } from '@/api/generated/types.gen';
import { zTrialSearchRequest } from '@/api/generated/zod.gen';
import type { Store } from '@/db/store';

import { getParticipant, type Participant } from './participant';
import { getPreferences, type SearchPreferences } from './preferences';

export const MAX_KEYWORD_LENGTH = zTrialSearchRequest.shape.keyword.unwrap().unwrap().maxLength!;

/** Everything stored on the phone that shapes a search. */
export type SearchOptions = Participant & SearchPreferences;

export async function getSearchOptions(store: Store): Promise<SearchOptions> {
  return { ...(await getParticipant(store)), ...(await getPreferences(store)) };
}

export function getAppliedBirthYear({ birthYear, ignoresAge }: SearchOptions): number | null {
  return ignoresAge ? null : birthYear;
}

export function buildSearchRequest(keyword: string, options: SearchOptions): TrialSearchRequest {
  const { radiusKm, sort, phases, includeClosed } = options;
  return { ...buildParticipantFields(options), keyword, radiusKm, sort, phases, includeClosed };
}

export function buildComparisonRequest(
  trialId: string,
  options: SearchOptions,
): TrialComparisonRequest {
  return { ...buildParticipantFields(options), trialId };
}

function buildParticipantFields(options: SearchOptions): Omit<TrialComparisonRequest, 'trialId'> {
  return {
    birthYear: getAppliedBirthYear(options),
    details: options.trialDetails,
    latitude: options.town?.latitude,
    longitude: options.town?.longitude,
  };
}
