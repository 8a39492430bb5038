import type { BenefitCheck, BenefitCheckRequest, BenefitCountry } from '@/api/generated/types.gen';

export interface BenefitRules {
  listCountries(): Promise<BenefitCountry[]>;
  checkBenefits(request: BenefitCheckRequest): Promise<BenefitCheck>;
}
