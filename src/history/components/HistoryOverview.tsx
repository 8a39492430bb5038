import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { QueryState } from '@/components/states';
import { useLocalQuery } from '@/session/localData';
import { useTrackerAccess } from '@/trackers/access';
import type { DateRange, Tracker } from '@/trackers/types';

import { findPeriods } from '../periods';
import { getHistory } from '../repository';
import { ChartCard } from './ChartCard';
import { ChoiceCounts } from './ChoiceCounts';
import { PeriodList } from './PeriodList';

/** The chart of tracker over range, and what it shows in words. */
export function HistoryOverview({ tracker, range }: { tracker: Tracker; range: DateRange }) {
  const { t } = useTranslation('history');
  const canLog = useTrackerAccess().canAddEntry(tracker) && !tracker.archived;
  const query = useLocalQuery(
    ['history', tracker.id, range],
    (store) => getHistory(store, tracker, range),
    {
      keepsPreviousData: true,
    },
  );
  return (
    <QueryState query={query}>
      {(history) => {
        const periods = findPeriods(tracker, history.days);
        return (
          <>
            <ChartCard tracker={tracker} history={history} periods={periods} />
            {canLog && history.days.length === 0 && (
              <Button
                label={t('chart.log')}
                icon="plus"
                onPress={() => router.push(`/entries/new?trackerId=${tracker.id}`)}
              />
            )}
            <ChoiceCounts days={history.days} />
            <PeriodList tracker={tracker} history={history} periods={periods} />
          </>
        );
      }}
    </QueryState>
  );
}
