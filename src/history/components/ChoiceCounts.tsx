import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Column, WrapRow } from '@/components/Layout';
import { ProgressBar } from '@/components/ProgressBar';
import type { DayValue } from '@/trackers/dayValues';

import { countDaysByChoice } from '../summary';

/** The number of days on which each choice was made. */
export function ChoiceCounts({ days }: { days: DayValue[] }) {
  const { t } = useTranslation('history');
  const counts = countDaysByChoice(days);
  if (counts.length === 0) return null;
  return (
    <Card>
      {counts.map(({ choice, dayCount }) => (
        <Column key={choice} gap="xs">
          <WrapRow style={{ justifyContent: 'space-between' }}>
            <AppText variant="secondaryLabel">{choice}</AppText>
            <AppText variant="secondary" color="muted">
              {t('dayCount', { count: dayCount })}
            </AppText>
          </WrapRow>
          <ProgressBar fraction={dayCount / days.length} label={choice} />
        </Column>
      ))}
    </Card>
  );
}
