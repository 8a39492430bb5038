import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/forms/ChoiceField';
import { FormCard } from '@/forms/FormCard';
import { TextField } from '@/forms/TextField';

import { AppointmentField } from './AppointmentField';
import type { QuestionForm } from './questionForm';
import { RecordAttachments } from '../components/RecordAttachments';

interface SavedQuestionFieldsProps {
  form: QuestionForm;
  recordId: string;
  focusesAnswer?: boolean;
}

export function SavedQuestionFields({ form, recordId, focusesAnswer }: SavedQuestionFieldsProps) {
  const { t } = useTranslation('questions');
  const { control, getValues, setValue } = form;
  const statusOptions = [
    { value: false, label: t('open') },
    { value: true, label: t('answered') },
  ];

  function changeAnswer(answer: string) {
    if (!getValues('answer')) setValue('answered', true);
    setValue('answer', answer, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <FormCard>
        <TextField control={control} name="text" label={t('fields.text')} multiline />
        <AppointmentField form={form} />
      </FormCard>
      <FormCard>
        <TextField
          control={control}
          name="answer"
          label={t('fields.answer')}
          isOptional
          multiline
          autoFocus={focusesAnswer}
          onChangeText={changeAnswer}
        />
        <ChoiceField
          control={control}
          name="answered"
          label={t('fields.answered')}
          options={statusOptions}
        />
      </FormCard>
      <RecordAttachments parentType="question" parentId={recordId} canEdit />
    </>
  );
}
