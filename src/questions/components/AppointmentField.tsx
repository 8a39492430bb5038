import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { QuestionContent } from '@/api/generated/types.gen';
import { SelectField } from '@/forms/SelectField';
import { formatDate, joinDetails } from '@/i18n/format';
import { useLocalQuery } from '@/session/localData';

import { listAppointmentChoices } from '../repository';

export function AppointmentField({ control }: { control: Control<QuestionContent> }) {
  const { t } = useTranslation('questions');
  const selectedId = useWatch({ control, name: 'appointmentId' });
  const { data: appointments = [] } = useLocalQuery(
    ['appointmentChoices', selectedId],
    (store) => listAppointmentChoices(store, selectedId),
    { keepsPreviousData: true },
  );
  return (
    <SelectField
      control={control}
      name="appointmentId"
      label={t('fields.appointmentId')}
      emptyLabel={t('noAppointment')}
      options={appointments.map(({ id, title, startsAt }) => ({
        value: id,
        label: joinDetails(formatDate(startsAt, 'dayMonth'), title),
      }))}
    />
  );
}
