import { useTranslation } from 'react-i18next';

import type { TreatmentContent } from '@/api/generated/types.gen';
import { zTreatmentContent, zTreatmentKind } from '@/api/generated/zod.gen';
import { getToday } from '@/dates/calendar';
import { ChoiceField } from '@/forms/ChoiceField';
import { DateField } from '@/forms/DateField';
import { FormCard } from '@/forms/FormCard';
import { TextField } from '@/forms/TextField';
import { checkDateOrder } from '@/forms/validation';
import { RecordAttachments } from '@/questions/components/RecordAttachments';
import { RecordEditor } from '@/records/editor/RecordEditor';

const treatmentSchema = zTreatmentContent.superRefine(checkDateOrder);

function buildNewTreatment(): TreatmentContent {
  return { kind: 'surgery', title: '', startDate: getToday(), endDate: null, notes: null };
}

export function TreatmentEditorScreen({ treatmentId }: { treatmentId?: string }) {
  const { t } = useTranslation('treatments');
  const kindOptions = zTreatmentKind.options.map((value) => ({
    value,
    label: t(`kinds.${value}`),
  }));
  return (
    <RecordEditor
      table="treatments"
      recordId={treatmentId}
      title={treatmentId ? t('editTitle') : t('newTitle')}
      deleteTitle={t('deleteTitle')}
      schema={treatmentSchema}
      getInitialValues={(content) => content ?? buildNewTreatment()}
    >
      {({ form: { control }, recordId, isNew }) => (
        <>
          <FormCard>
            <ChoiceField
              control={control}
              name="kind"
              label={t('fields.kind')}
              options={kindOptions}
            />
            <TextField control={control} name="title" label={t('fields.title')} />
          </FormCard>
          <FormCard>
            <DateField control={control} name="startDate" label={t('fields.startDate')} />
            <DateField control={control} name="endDate" label={t('fields.endDate')} isOptional />
          </FormCard>
          <FormCard>
            <TextField
              control={control}
              name="notes"
              label={t('fields.notes')}
              isOptional
              multiline
            />
          </FormCard>
          <RecordAttachments parentType="treatment" parentId={recordId} canEdit isDraft={isNew} />
        </>
      )}
    </RecordEditor>
  );
}
