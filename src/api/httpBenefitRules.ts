import type { BenefitRules } from '@/services/benefitRules';

export const httpBenefitRules: BenefitRules = {};
