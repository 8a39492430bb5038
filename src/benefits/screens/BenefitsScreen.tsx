import { useTranslation } from 'react-i18next';

import { StackHeader } from '@/components/screen/headers';
import { Screen } from '@/components/screen/Screen';
import { LoadingState } from '@/components/states';

import { BenefitsLoader } from '../components/BenefitsLoader';
import { MainSteps } from '../components/MainSteps';
import { Results } from '../components/Results';

/** The main questions until they are all answered, and the results from then on. */
export function BenefitsScreen() {
  const { t } = useTranslation('benefits');
  return (
    <BenefitsLoader>
      {({ questionnaire, check, isOutdated }) =>
        check ? (
          <Screen header={<StackHeader title={t('title')} />}>
            {isOutdated ? (
              <LoadingState />
            ) : (
              <Results questionnaire={questionnaire} check={check} />
            )}
          </Screen>
        ) : (
          <MainSteps questionnaire={questionnaire} />
        )
      }
    </BenefitsLoader>
  );
}
