import type { BenefitRules } from '@/services/benefitRules';

import { checkBenefits, listBenefitCountries } from './generated/sdk.gen';

export const httpBenefitRules: BenefitRules = {
  listCountries: async () => (await listBenefitCountries()).data.items,
  checkBenefits: async (body) => (await checkBenefits({ body })).data,
};
