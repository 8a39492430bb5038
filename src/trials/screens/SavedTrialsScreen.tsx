import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { StackHeader } from '@/components/screen/headers';
import { Screen } from '@/components/screen/Screen';
import { QueryState } from '@/components/states';
import { usePatient } from '@/session/PatientContext';

import { SavedTrialList } from '../components/SavedTrialList';
import { useSavedTrials } from '../hooks/savedTrials';

export function SavedTrialsScreen() {
  const { t } = useTranslation('trials');
  const patient = usePatient();
  return (
    <Screen header={<StackHeader title={t('saved.title')} />}>
      {!patient.isSelf && <Notice tone="blue" message={t('saved.keptInOwnDiary')} />}
      <QueryState query={useSavedTrials()}>
        {(savedTrials) =>
          savedTrials.length > 0 ? (
            <SavedTrialList savedTrials={savedTrials} />
          ) : (
            <EmptyState
              icon="bookmark-outline"
              title={t('saved.empty.title')}
              message={t('saved.empty.message')}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
