import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import type { CalendarDate } from '@/dates/calendar';
import { formatTime, joinDetails } from '@/i18n/format';
import { useLocalQuery } from '@/session/localData';
import { usePatient } from '@/session/PatientContext';

import { listActiveMedications } from '../repository';
import { listScheduledDoses } from '../schedule';

export function TodayDosesSection({ today }: { today: CalendarDate }) {
  const { t } = useTranslation('medications');
  const canAdd = usePatient().canWrite('medications');
  const { data: medications } = useLocalQuery(['activeMedications'], listActiveMedications);
  if (!medications) return null;

  const doses = medications
    .flatMap((medication) =>
      listScheduledDoses(medication, today).map((dose) => ({ ...dose, medication })),
    )
    .sort((first, second) => first.time.localeCompare(second.time));
  const icon = <IconTile icon="pill" tone="plum" />;
  return (
    <Section title={t('today')}>
      <ListCard>
        {doses.map(({ medication, dose, time }) => (
          <ListRow
            key={`${medication.id}/${time}`}
            leading={icon}
            title={`${medication.name} ${dose}`}
            subtitle={joinDetails(formatTime(time), medication.instructions)}
            onPress={() => router.push(`/medications/${medication.id}`)}
          />
        ))}
        {doses.length === 0 && (
          <ListRow
            leading={icon}
            title={t('noneToday')}
            subtitle={canAdd ? t('add') : null}
            onPress={canAdd ? () => router.push('/medications/new') : undefined}
          />
        )}
      </ListCard>
    </Section>
  );
}
