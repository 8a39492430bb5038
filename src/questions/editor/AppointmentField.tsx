import { useTranslation } from 'react-i18next';

import { getToday } from '@/dates/calendar';
import { getRecord, getTombstone } from '@/db/records';
import type { Store } from '@/db/store';
import { SelectField } from '@/forms/SelectField';
import { t } from '@/i18n';
import { useLocalQuery } from '@/session/localData';

import { formatAppointment } from '../links';
import { type AppointmentSummary, listUpcomingAppointments } from '../queries';
import type { QuestionForm } from './questionForm';

interface AppointmentOption {
  value: string;
  label: string;
}

export function AppointmentField({ form }: { form: QuestionForm }) {
  const { t } = useTranslation('questions');
  const initialId = form.formState.defaultValues?.appointmentId;
  const { data: options = [] } = useLocalQuery(['appointmentOptions', initialId], (store) =>
    listOptions(store, initialId),
  );
  if (options.length === 0) return null;
  return (
    <SelectField
      control={form.control}
      name="appointmentId"
      label={t('fields.appointmentId')}
      emptyLabel={t('noAppointment')}
      options={options}
    />
  );
}

/** The upcoming appointments, and initialId even if it is over or still a draft. */
async function listOptions(store: Store, initialId?: string | null): Promise<AppointmentOption[]> {
  const options = (await listUpcomingAppointments(store, getToday())).map(toOption);
  if (!initialId || options.some(({ value }) => value === initialId)) return options;

  const appointment = await getRecord(store, 'appointments', initialId);
  if (appointment) return [toOption(appointment), ...options];
  if (await getTombstone(store, 'appointments', initialId)) return options;
  return [{ value: initialId, label: t('questions:draftAppointment') }, ...options];
}

function toOption(appointment: AppointmentSummary): AppointmentOption {
  return { value: appointment.id, label: formatAppointment(appointment) };
}
