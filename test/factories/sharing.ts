import type { Grant, ShareLinkDetails } from '@/api/generated/types.gen';

export function buildGrant(overrides: Partial<Grant> = {}): Grant {
  return {
    id: 'grant-1',
    carerEmail: 'alex@example.com',
    carerName: 'Alex',
    areas: ['mood'],
    permission: 'read',
    status: 'active',
    ...overrides,
  };
}

export function buildShareLink(overrides: Partial<ShareLinkDetails> = {}): ShareLinkDetails {
  return {
    id: 'link-1',
    label: 'Epilepsy nurse',
    areas: ['seizures'],
    rangeFrom: '2026-12-10',
    rangeTo: '2027-01-08',
    expiresAt: '2027-01-15T12:00:00Z',
    openedCount: 0,
    ...overrides,
  };
}
