import { startOfISOWeek } from 'date-fns';
import { daysInWeek } from 'date-fns/constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { StackHeader } from '@/components/screen/headers';
import { Screen } from '@/components/screen/Screen';
import { Section } from '@/components/Section';
import { QueryState } from '@/components/states';
import { addCalendarDays, getToday, toCalendarDate, toLocalDateTime } from '@/dates/calendar';
import { useNow } from '@/dates/useNow';
import { formatDate } from '@/i18n/format';
import { useLocalQuery } from '@/session/localData';
import { requestSync } from '@/sync/syncStatus';

import { DayStrip } from '../components/DayStrip';
import { DoseList } from '../components/DoseList';
import { describeProgress } from '../descriptions';
import { loadDoseRecords } from '../doseRepository';
import { listDoses } from '../doses';

export function DosesScreen() {
  const { t } = useTranslation('medications');
  const now = useNow();
  const today = toCalendarDate(now);
  const [date, setDate] = useState(getToday);
  const weekStartDate = toCalendarDate(startOfISOWeek(toLocalDateTime(date)));
  const query = useLocalQuery(['weekDoseRecords', weekStartDate], (store) =>
    loadDoseRecords(store, weekStartDate, addCalendarDays(weekStartDate, daysInWeek - 1)),
  );
  const doses = query.data ? listDoses(query.data, date) : [];
  return (
    <Screen header={<StackHeader title={t('days.title')} />} onRefresh={requestSync}>
      <DayStrip
        weekStartDate={weekStartDate}
        selectedDate={date}
        records={query.data}
        now={now}
        onSelect={setDate}
      />
      <Section
        title={date === today ? t('days.today') : formatDate(date, 'weekdayDayMonth')}
        accessory={date <= today && describeProgress(doses, now)}
      >
        <QueryState query={query}>
          {() =>
            doses.length > 0 ? (
              <DoseList doses={doses} now={now} />
            ) : (
              <EmptyState
                icon="pill"
                tone="muted"
                title={t('days.emptyTitle')}
                message={t('days.emptyMessage')}
              />
            )
          }
        </QueryState>
      </Section>
      {date !== today && (
        <Button label={t('days.backToToday')} variant="plain" onPress={() => setDate(today)} />
      )}
    </Screen>
  );
}
