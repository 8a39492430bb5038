import type { BenefitRules } from '@/services/benefitRules';

export function createFakeBenefitRules(): BenefitRules {
  return {};
}
