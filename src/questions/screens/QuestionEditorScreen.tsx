import { useTranslation } from 'react-i18next';

import type { ParentType } from '@/api/generated/types.gen';
import { zQuestionContent } from '@/api/generated/zod.gen';
import { RecordEditor } from '@/records/editor/RecordEditor';

import { NewQuestionFields } from '../editor/NewQuestionFields';
import { buildNewQuestion } from '../editor/questionForm';
import { SavedQuestionFields } from '../editor/SavedQuestionFields';

interface QuestionEditorScreenProps {
  questionId?: string;
  /** The record from which a new question arises. */
  parentType?: ParentType | null;
  parentId?: string | null;
  focusesAnswer?: boolean;
}

export function QuestionEditorScreen({
  questionId,
  parentType = null,
  parentId = null,
  focusesAnswer,
}: QuestionEditorScreenProps) {
  const { t } = useTranslation('questions');
  return (
    <RecordEditor
      table="questions"
      recordId={questionId}
      draftKey={parentId ?? undefined}
      title={questionId ? t('editTitle') : t('newTitle')}
      deleteTitle={t('deleteTitle')}
      schema={zQuestionContent}
      getInitialValues={(content, store) =>
        content ?? buildNewQuestion(store, { parentType, parentId })
      }
    >
      {({ form, recordId, isNew }) =>
        isNew ? (
          <NewQuestionFields form={form} recordId={recordId} />
        ) : (
          <SavedQuestionFields form={form} recordId={recordId} focusesAnswer={focusesAnswer} />
        )
      }
    </RecordEditor>
  );
}
