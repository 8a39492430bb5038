import { useTranslation } from 'react-i18next';

import { getToday } from '@/dates/calendar';
import { getRecord } from '@/db/records';
import type { Store } from '@/db/store';
import { SelectField } from '@/forms/SelectField';
import { t } from '@/i18n';
import { getDraft } from '@/records/drafts';
import { NEW_DRAFT_KEY } from '@/records/editor/useInitialDraft';
import { useLocalQuery } from '@/session/localData';

import { formatAppointment } from '../links';
import { type AppointmentSummary, listUpcomingAppointments } from '../queries';
import type { QuestionForm } from './questionForm';

interface AppointmentOption {
  value: string;
  label: string;
}

export function AppointmentField({ form, isNew = false }: { form: QuestionForm; isNew?: boolean }) {
  const { t } = useTranslation('questions');
  const initialId = form.formState.defaultValues?.appointmentId ?? null;
  const { data: options = [] } = useLocalQuery(['appointmentOptions', initialId, isNew], (store) =>
    listOptions(store, initialId, isNew),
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
async function listOptions(
  store: Store,
  initialId: string | null,
  isNew: boolean,
): Promise<AppointmentOption[]> {
  const options = (await listUpcomingAppointments(store, getToday())).map(toOption);
  if (!initialId || options.some(({ value }) => value === initialId)) return options;

  const appointment = await getRecord(store, 'appointments', initialId);
  if (appointment) return [toOption(appointment), ...options];
  // An untouched appointment editor stores its draft only once it has a question.
  const draft = await getDraft(store, 'appointments', NEW_DRAFT_KEY);
  const isDeleted = !isNew && draft?.recordId !== initialId;
  if (isDeleted) return options;
  return [{ value: initialId, label: t('questions:draftAppointment') }, ...options];
}

function toOption(appointment: AppointmentSummary): AppointmentOption {
  return { value: appointment.id, label: formatAppointment(appointment) };
}
