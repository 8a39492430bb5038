import { useTranslation } from 'react-i18next';

import type { QuestionContent } from '@/api/generated/types.gen';
import { zQuestionContent } from '@/api/generated/zod.gen';
import { ChoiceField } from '@/forms/ChoiceField';
import { FormCard } from '@/forms/FormCard';
import { TextField } from '@/forms/TextField';
import { RecordEditor } from '@/records/editor/RecordEditor';

import { AppointmentField } from '../components/AppointmentField';

function buildNewQuestion(): QuestionContent {
  return {
    text: '',
    answered: false,
    answer: null,
    appointmentId: null,
    parentType: null,
    parentId: null,
    trialId: null,
    sortOrder: Date.now(),
  };
}

export function QuestionEditorScreen({ questionId }: { questionId?: string }) {
  const { t } = useTranslation('questions');
  const statusOptions = [
    { value: false, label: t('open') },
    { value: true, label: t('answered') },
  ];
  return (
    <RecordEditor
      table="questions"
      recordId={questionId}
      title={questionId ? t('editTitle') : t('newTitle')}
      deleteTitle={t('deleteTitle')}
      schema={zQuestionContent}
      getInitialValues={(content) => content ?? buildNewQuestion()}
    >
      {({ form: { control } }) => (
        <>
          <FormCard>
            <TextField control={control} name="text" label={t('fields.text')} multiline />
            <AppointmentField control={control} />
          </FormCard>
          <FormCard>
            <ChoiceField
              control={control}
              name="answered"
              label={t('fields.answered')}
              options={statusOptions}
            />
            <TextField
              control={control}
              name="answer"
              label={t('fields.answer')}
              isOptional
              multiline
            />
          </FormCard>
        </>
      )}
    </RecordEditor>
  );
}
