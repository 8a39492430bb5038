import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { QueryState } from '@/components/states';
import { toCalendarDate } from '@/dates/calendar';
import { usePatient } from '@/session/PatientContext';

import { describeProgress } from '../descriptions';
import { listDoses, listLastNightDoses } from '../doses';
import { useRecentDoseRecords } from '../useRecentDoseRecords';
import { CyclePrompt } from './CyclePrompt';
import { DoseList } from './DoseList';

export function TodayDosesSection({ now }: { now: number }) {
  const { t } = useTranslation('medications');
  const canWrite = usePatient().canWrite('medications');
  const today = toCalendarDate(now);
  return (
    <QueryState query={useRecentDoseRecords(today)}>
      {(records) => {
        const doses = listDoses(records, today);
        const lastNightDoses = listLastNightDoses(records, now);
        return (
          <>
            {canWrite &&
              records.medications.map((medication) => (
                <CyclePrompt key={medication.id} medication={medication} today={today} />
              ))}
            {lastNightDoses.length > 0 && (
              <Section title={t('lastNight')}>
                <DoseList doses={lastNightDoses} now={now} />
              </Section>
            )}
            <Section title={t('today')} accessory={describeProgress(doses, now)}>
              <DoseList doses={doses} now={now}>
                {doses.length === 0 && (
                  <ListRow
                    leading={<IconTile icon="pill" tone="plum" />}
                    title={t('noneToday')}
                    subtitle={canWrite ? t('add') : null}
                    onPress={canWrite ? () => router.push('/medications/new') : undefined}
                  />
                )}
                <Button
                  label={t('days.link')}
                  icon="calendar-week"
                  variant="plain"
                  isCompact
                  onPress={() => router.push('/doses')}
                />
              </DoseList>
            </Section>
          </>
        );
      }}
    </QueryState>
  );
}
