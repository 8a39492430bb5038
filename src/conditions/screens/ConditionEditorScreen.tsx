import { useTranslation } from 'react-i18next';

import type { ConditionContent } from '@/api/generated/types.gen';
import { zConditionContent } from '@/api/generated/zod.gen';
import { getToday } from '@/dates/calendar';
import { DateField } from '@/forms/DateField';
import { FormCard } from '@/forms/FormCard';
import { TextField } from '@/forms/TextField';
import { RecordEditor } from '@/records/editor/RecordEditor';

import { ConditionNameField } from '../components/ConditionNameField';
import { DuplicateNotice } from '../components/DuplicateNotice';

const NEW_CONDITION: ConditionContent = { label: '', code: null, since: null, notes: null };

export function ConditionEditorScreen({ conditionId }: { conditionId?: string }) {
  const { t } = useTranslation(['conditions', 'common']);
  const schema = zConditionContent.refine(({ since }) => since === null || since <= getToday(), {
    path: ['since'],
    error: t('futureDate'),
  });
  return (
    <RecordEditor
      table="conditions"
      recordId={conditionId}
      title={conditionId ? t('editTitle') : t('newTitle')}
      deleteTitle={t('deleteTitle')}
      schema={schema}
      getInitialValues={(content) => content ?? NEW_CONDITION}
    >
      {({ form: { control }, recordId, isNew }) => (
        <>
          <ConditionNameField
            control={control}
            name="label"
            codeName="code"
            label={t('fields.label')}
            hint={t('fields.labelHint')}
            autoFocus={isNew}
          />
          <DuplicateNotice control={control} conditionId={recordId} />
          <FormCard>
            <DateField
              control={control}
              name="since"
              label={t('fields.since')}
              hint={t('fields.sinceHint')}
              isOptional
            />
            <TextField
              control={control}
              name="notes"
              label={t('common:notes')}
              isOptional
              multiline
            />
          </FormCard>
        </>
      )}
    </RecordEditor>
  );
}
