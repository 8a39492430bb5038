import type { ProfileContent } from '@/api/generated/types.gen';

export function buildProfile(overrides: Partial<ProfileContent> = {}): ProfileContent {
  return {
    displayName: 'Sam',
    role: 'patient',
    diagnosisText: null,
    diagnosisCode: null,
    diagnosisDate: null,
    tumourType: null,
    birthYear: null,
    country: 'GB',
    timeZone: 'Europe/London',
    trialDetails: null,
    careTeamName: null,
    careTeamPhone: null,
    allergies: null,
    seizurePlan: null,
    ...overrides,
  };
}
