import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { StackHeader } from '@/components/screen/headers';
import { Screen } from '@/components/screen/Screen';
import { QueryState } from '@/components/states';

import { SavedTrialList } from '../components/SavedTrialList';
import { useSavedTrials } from '../hooks/savedTrials';

export function SavedTrialsScreen() {
  const { t } = useTranslation('trials');
  return (
    <Screen header={<StackHeader title={t('saved.title')} />}>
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
