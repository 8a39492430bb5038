import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { QuestionContent } from '@/api/generated/types.gen';
import { getToday } from '@/dates/calendar';
import { getRecord } from '@/db/records';
import type { Store } from '@/db/store';
import { SelectField } from '@/forms/SelectField';
import { useLocalQuery } from '@/session/localData';

import { formatAppointment } from '../links';
import { type AppointmentSummary, listUpcomingAppointments } from '../queries';

export function AppointmentField({ control }: { control: Control<QuestionContent> }) {
  const { t } = useTranslation('questions');
  const selectedId = useWatch({ control, name: 'appointmentId' });
  const { data: appointments = [] } = useLocalQuery(
    ['appointmentChoices', selectedId],
    (store) => listChoices(store, selectedId),
    { keepsPreviousData: true },
  );
  if (appointments.length === 0) return null;
  return (
    <SelectField
      control={control}
      name="appointmentId"
      label={t('fields.appointmentId')}
      emptyLabel={t('noAppointment')}
      options={appointments.map((appointment) => ({
        value: appointment.id,
        label: formatAppointment(appointment),
      }))}
    />
  );
}

/** The upcoming appointments, and selectedId even if it is over. */
async function listChoices(store: Store, selectedId: string | null): Promise<AppointmentSummary[]> {
  const upcoming = await listUpcomingAppointments(store, getToday());
  if (selectedId === null || upcoming.some(({ id }) => id === selectedId)) return upcoming;
  const selected = await getRecord(store, 'appointments', selectedId);
  return selected ? [selected, ...upcoming] : upcoming;
}
