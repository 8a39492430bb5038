import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import type { CalendarDate } from '@/dates/calendar';
import { useLocalQuery } from '@/session/localData';
import { usePatient } from '@/session/PatientContext';

import { getNextAppointment } from '../repository';
import { AppointmentRow } from './AppointmentRow';

export function NextAppointmentSection({ today }: { today: CalendarDate }) {
  const { t } = useTranslation('appointments');
  const canAdd = usePatient().canWrite('appointments');
  const { data: appointment } = useLocalQuery(['nextAppointment', today], (store) =>
    getNextAppointment(store, today),
  );
  if (appointment === undefined) return null;
  return (
    <Section title={t('next')}>
      <ListCard>
        {appointment ? (
          <AppointmentRow appointment={appointment} />
        ) : (
          <ListRow
            leading={<IconTile icon="calendar-outline" tone="blue" />}
            title={t('noneComingUp')}
            subtitle={canAdd ? t('add') : null}
            onPress={canAdd ? () => router.push('/appointments/new') : undefined}
          />
        )}
      </ListCard>
    </Section>
  );
}
