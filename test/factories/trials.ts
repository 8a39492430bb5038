import type { TownMatch, TrialRecord, TrialSite } from '@/api/generated/types.gen';
import { createFakeTrialSearch } from '@dev/fakes/trialSearch';

import type { TestDevice } from '../renderApp';

export const LEEDS: TownMatch = {
  id: 1,
  name: 'Leeds',
  region: 'England',
  countryCode: 'GB',
  nearbyCity: null,
  latitude: 53.8,
  longitude: -1.55,
};

export function buildTrial(overrides: Partial<TrialRecord> = {}): TrialRecord {
  return {
    trialId: 'NCT00000001',
    title: 'A tablet for glioblastoma',
    status: 'recruiting',
    phases: [2],
    siteCount: 1,
    countries: ['United Kingdom'],
    nearestSite: null,
    matchCount: 0,
    mismatchCount: 0,
    unknownCount: 0,
    sourceName: 'Example registry',
    summary: 'This trial tests a daily tablet.',
    sponsor: null,
    isObservational: false,
    sex: 'ALL',
    conditions: ['Glioblastoma'],
    interventions: [],
    criteria: [],
    contacts: [],
    sites: [buildSite()],
    updatedOn: null,
    registryUrl: null,
    ageRequirement: null,
    requirements: [],
    ...overrides,
  };
}

export function buildSite(overrides: Partial<TrialSite> = {}): TrialSite {
  return {
    facility: 'Example Hospital',
    city: 'York',
    country: 'United Kingdom',
    status: 'recruiting',
    coordinates: null,
    contacts: [],
    ...overrides,
  };
}

/** Makes device's trial search serve trials. */
export function addTrials(device: TestDevice, ...trials: TrialRecord[]): TestDevice {
  device.services.trialSearch = createFakeTrialSearch(trials, [LEEDS]);
  return device;
}
