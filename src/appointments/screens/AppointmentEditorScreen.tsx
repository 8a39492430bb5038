import { useTranslation } from 'react-i18next';

import { zAppointmentStatus } from '@/api/generated/zod.gen';
import { getRecord } from '@/db/records';
import { ChoiceField } from '@/forms/ChoiceField';
import { DateTimeField } from '@/forms/DateTimeField';
import { FormCard } from '@/forms/FormCard';
import { TextField } from '@/forms/TextField';
import { AppointmentQuestions } from '@/questions/components/AppointmentQuestions';
import { RecordAttachments } from '@/questions/components/RecordAttachments';
import { RecordEditor } from '@/records/editor/RecordEditor';
import { useLocalQuery } from '@/session/localData';

import { appointmentSchema, buildNewAppointment, toFormValues } from '../editor/appointmentForm';
import { RepeatFields } from '../editor/RepeatFields';
import { SeriesEditField } from '../editor/SeriesEditField';
import { SuggestionField } from '../editor/SuggestionField';
import { applyEditToSeries, createSeries, listLaterInSeries } from '../series';

interface AppointmentEditorScreenProps {
  appointmentId?: string;
  /** For a new appointment, the one that it follows up. */
  previousId?: string;
}

export function AppointmentEditorScreen({
  appointmentId,
  previousId,
}: AppointmentEditorScreenProps) {
  const { t } = useTranslation('appointments');
  const laterIds = useLaterIds(appointmentId);
  const statusOptions = zAppointmentStatus.options.map((value) => ({
    value,
    label: t(`statuses.${value}`),
  }));
  const deleteChoices =
    appointmentId && laterIds.length > 0
      ? [
          { label: t('series.deleteOne'), recordIds: [appointmentId] },
          {
            label: t('series.deleteLater', { count: laterIds.length }),
            recordIds: [appointmentId, ...laterIds],
          },
        ]
      : undefined;

  return (
    <RecordEditor
      table="appointments"
      recordId={appointmentId}
      title={appointmentId ? t('editTitle') : t('newTitle')}
      deleteTitle={t('deleteTitle')}
      deleteChoices={deleteChoices}
      schema={appointmentSchema}
      getInitialValues={async (content, store) => {
        const previous = previousId ? await getRecord(store, 'appointments', previousId) : null;
        return toFormValues(content ?? buildNewAppointment(previous));
      }}
      afterSave={async (store, content, values, { recordId, baseContent }) => {
        if (values.isRepeating) await createSeries(store, recordId, content, values.repeatRule);
        if (values.appliesToSeries && baseContent) {
          await applyEditToSeries(store, recordId, baseContent, content);
        }
      }}
    >
      {({ form, form: { control }, recordId, isNew }) => (
        <>
          <FormCard>
            <TextField control={control} name="title" label={t('fields.title')} />
            <DateTimeField control={control} name="startsAt" label={t('fields.startsAt')} />
          </FormCard>
          {isNew && <RepeatFields form={form} />}
          {laterIds.length > 0 && (
            <SeriesEditField control={control} laterCount={laterIds.length} />
          )}
          <FormCard>
            <SuggestionField control={control} name="location" />
            <SuggestionField control={control} name="clinician" />
          </FormCard>
          <FormCard>
            <TextField
              control={control}
              name="notes"
              label={t('fields.notes')}
              isOptional
              multiline
            />
            <ChoiceField
              control={control}
              name="status"
              label={t('fields.status')}
              options={statusOptions}
            />
          </FormCard>
          <AppointmentQuestions appointmentId={recordId} title={t('questions')} />
          <RecordAttachments parentType="appointment" parentId={recordId} canEdit isDraft={isNew} />
        </>
      )}
    </RecordEditor>
  );
}

function useLaterIds(appointmentId: string | undefined): string[] {
  const { data = [] } = useLocalQuery(['laterInSeries', appointmentId], async (store) => {
    const appointment = appointmentId && (await getRecord(store, 'appointments', appointmentId));
    return appointment ? listLaterInSeries(store, appointment) : [];
  });
  return data.map(({ id }) => id);
}
