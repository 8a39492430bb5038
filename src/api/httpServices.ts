import type { Services } from '@/services/types';

import { httpBenefitRules } from './httpBenefitRules';
import { httpConditionSearch } from './httpConditionSearch';
import { createHttpSyncApi } from './httpSyncApi';
import { httpTrialSearch } from './httpTrialSearch';

type HttpServices = Pick<
  Services,
  'apiUrl' | 'benefitRules' | 'conditionSearch' | 'syncApi' | 'trialSearch'
>;

/** The services that Linnet's server provides. */
export function createHttpServices(apiUrl: string): HttpServices {
  return {
    apiUrl,
    benefitRules: httpBenefitRules,
    conditionSearch: httpConditionSearch,
    syncApi: createHttpSyncApi(),
    trialSearch: httpTrialSearch,
  };
}
