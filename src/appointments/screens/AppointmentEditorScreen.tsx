import { addHours, startOfHour } from 'date-fns';
import { useTranslation } from 'react-i18next';

import type { AppointmentContent } from '@/api/generated/types.gen';
import { zAppointmentContent, zAppointmentStatus } from '@/api/generated/zod.gen';
import { ChoiceField } from '@/forms/ChoiceField';
import { DateTimeField } from '@/forms/DateTimeField';
import { FormCard } from '@/forms/FormCard';
import { TextField } from '@/forms/TextField';
import { RecordEditor } from '@/records/editor/RecordEditor';

function buildNewAppointment(): AppointmentContent {
  const startsAt = startOfHour(addHours(Date.now(), 1)).getTime();
  return { title: '', startsAt, location: null, clinician: null, notes: null, status: 'upcoming' };
}

export function AppointmentEditorScreen({ appointmentId }: { appointmentId?: string }) {
  const { t } = useTranslation('appointments');
  const statusOptions = zAppointmentStatus.options.map((value) => ({
    value,
    label: t(`statuses.${value}`),
  }));
  return (
    <RecordEditor
      table="appointments"
      recordId={appointmentId}
      title={appointmentId ? t('editTitle') : t('newTitle')}
      deleteTitle={t('deleteTitle')}
      schema={zAppointmentContent}
      getInitialValues={(content) => content ?? buildNewAppointment()}
    >
      {({ form: { control } }) => (
        <>
          <FormCard>
            <TextField control={control} name="title" label={t('fields.title')} />
            <DateTimeField control={control} name="startsAt" label={t('fields.startsAt')} />
            <ChoiceField
              control={control}
              name="status"
              label={t('fields.status')}
              options={statusOptions}
            />
          </FormCard>
          <FormCard>
            <TextField control={control} name="location" label={t('fields.location')} isOptional />
            <TextField
              control={control}
              name="clinician"
              label={t('fields.clinician')}
              isOptional
              autoCapitalize="words"
            />
            <TextField
              control={control}
              name="notes"
              label={t('fields.notes')}
              isOptional
              multiline
            />
          </FormCard>
        </>
      )}
    </RecordEditor>
  );
}
