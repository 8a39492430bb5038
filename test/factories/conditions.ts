import type { ConditionContent } from '@/api/generated/types.gen';

export function buildCondition(overrides: Partial<ConditionContent> = {}): ConditionContent {
  return { label: 'Epilepsy', code: 'G40.909', since: null, notes: null, ...overrides };
}
