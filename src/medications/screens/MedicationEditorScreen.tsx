import { useTranslation } from 'react-i18next';

import { FormCard } from '@/forms/FormCard';
import { TextField } from '@/forms/TextField';
import { RecordAttachments } from '@/questions/components/RecordAttachments';
import { RecordEditor } from '@/records/editor/RecordEditor';

import { deleteDoseLogs } from '../doseRepository';
import { getInitialValues } from '../editor/formValues';
import { medicationSchema } from '../editor/medicationSchema';
import { ScheduleFields } from '../editor/ScheduleFields';
import { SchedulePreview } from '../editor/SchedulePreview';

export function MedicationEditorScreen({ medicationId }: { medicationId?: string }) {
  const { t } = useTranslation('medications');
  return (
    <RecordEditor
      table="medications"
      recordId={medicationId}
      title={medicationId ? t('editTitle') : t('newTitle')}
      deleteTitle={t('deleteTitle')}
      schema={medicationSchema}
      getInitialValues={getInitialValues}
      afterDelete={deleteDoseLogs}
    >
      {({ form, recordId, isNew }) => (
        <>
          <FormCard>
            <TextField
              control={form.control}
              name="name"
              label={t('fields.name')}
              autoCorrect={false}
            />
          </FormCard>
          <ScheduleFields form={form} />
          <FormCard>
            <TextField
              control={form.control}
              name="instructions"
              label={t('fields.instructions')}
              hint={t('editor.instructionsHint')}
              isOptional
            />
          </FormCard>
          <SchedulePreview control={form.control} />
          <RecordAttachments parentType="medication" parentId={recordId} canEdit isDraft={isNew} />
        </>
      )}
    </RecordEditor>
  );
}
