import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { formatDateRange } from '@/i18n/format';
import type { DateRange } from '@/trackers/types';

import { EntryList } from '../components/EntryList';
import { TrackerFrame } from '../components/TrackerFrame';

/** The entries of one day or period. */
export function EntriesScreen({ trackerId, range }: { trackerId: string; range: DateRange }) {
  const { t } = useTranslation('history');
  return (
    <TrackerFrame trackerId={trackerId}>
      {(tracker) => (
        <EntryList
          tracker={tracker}
          range={range}
          getGroupTitle={() => formatDateRange(range.startDate, range.endDate)}
          emptyState={
            <EmptyState
              icon="calendar-blank-outline"
              tone="muted"
              title={t('chart.emptyTitle')}
              message={t('noEntries')}
            />
          }
        />
      )}
    </TrackerFrame>
  );
}
