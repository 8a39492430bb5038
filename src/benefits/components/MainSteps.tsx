import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocalMutation } from '@/session/localData';

import { buildMainQuestion } from '../mainQuestions';
import { findUnansweredIndex, listSteps, type Questionnaire } from '../questionnaire';
import { saveAnswer } from '../repository';
import { QuestionForm } from './QuestionForm';
import { StepHeader } from './StepHeader';

/** Asks the first unanswered main question, unless the user has gone back to an earlier one. */
export function MainSteps({ questionnaire }: { questionnaire: Questionnaire }) {
  const { t } = useTranslation(['benefits', 'common']);
  const [revisitedIndex, setRevisitedIndex] = useState<number | null>(null);
  const saveMutation = useLocalMutation(saveAnswer);
  const steps = listSteps(questionnaire);
  const stepIndex = Math.min(revisitedIndex ?? Infinity, findUnansweredIndex(questionnaire));
  const question = buildMainQuestion(questionnaire, steps[stepIndex]!);

  function showNextStep() {
    if (revisitedIndex !== null) setRevisitedIndex(stepIndex + 1);
  }

  return (
    <QuestionForm
      key={question.id}
      questionnaire={questionnaire}
      question={question}
      header={
        <StepHeader
          title={t('title')}
          stepIndex={stepIndex}
          stepCount={steps.length}
          onStepChange={setRevisitedIndex}
        />
      }
      submitLabel={stepIndex === steps.length - 1 ? t('showResults') : t('common:continue')}
      isSaving={saveMutation.isPending}
      onSubmit={(answer) => saveMutation.mutate(answer, { onSuccess: showNextStep })}
    />
  );
}
