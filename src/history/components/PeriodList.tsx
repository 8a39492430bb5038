import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { addCalendarDays } from '@/dates/calendar';
import { formatDateRange } from '@/i18n/format';
import { spacing } from '@/theme/tokens';
import type { Tracker } from '@/trackers/types';

import { type Period, PERIOD_APPEARANCE } from '../periods';
import type { History } from '../repository';
import { getEntriesHref } from '../routes';

const COLLAPSED_ROW_COUNT = 4;

interface PeriodListProps {
  tracker: Tracker;
  history: History;
  periods: Period[];
}

/** Latest first. */
export function PeriodList({ tracker, history, periods }: PeriodListProps) {
  const { t } = useTranslation('history');
  const [isExpanded, setIsExpanded] = useState(false);
  if (periods.length === 0) return null;

  const visiblePeriods = periods.slice(isExpanded ? 0 : -COLLAPSED_ROW_COUNT).reverse();
  return (
    <>
      <ListCard>
        {visiblePeriods.map((period) => (
          <PeriodRow
            key={period.startDayIndex}
            trackerId={tracker.id}
            history={history}
            period={period}
          />
        ))}
        {visiblePeriods.length < periods.length && (
          <Button
            label={t('periods.showAll', { count: periods.length })}
            variant="plain"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListCard>
      <AppText variant="secondary" color="muted" style={{ paddingHorizontal: spacing.lg }}>
        {tracker.builtIn === 'seizure' ? t('periods.seizureExplanation') : t('periods.explanation')}
      </AppText>
    </>
  );
}

interface PeriodRowProps {
  trackerId: string;
  history: History;
  period: Period;
}

function PeriodRow({ trackerId, history: { range, treatments }, period }: PeriodRowProps) {
  const { t } = useTranslation('history');
  const startDate = addCalendarDays(range.startDate, period.startDayIndex);
  const endDate = addCalendarDays(range.startDate, period.endDayIndex);
  const treatmentTitles = treatments
    .filter(
      (treatment) => treatment.startDate <= endDate && (treatment.endDate ?? endDate) >= startDate,
    )
    .map(({ title }) => title);
  return (
    <ListRow
      leading={<IconTile {...PERIOD_APPEARANCE[period.kind]} />}
      title={t(`periods.${period.kind}`)}
      subtitle={formatDateRange(startDate, endDate)}
      onPress={() => router.push(getEntriesHref(trackerId, { startDate, endDate }))}
    >
      {treatmentTitles.length > 0 && (
        <AppText variant="secondary" color="muted">
          {t('periods.during', { treatments: treatmentTitles.join(' · ') })}
        </AppText>
      )}
    </ListRow>
  );
}
