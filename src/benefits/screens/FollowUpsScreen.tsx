import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { StackHeader } from '@/components/screen/headers';
import { Screen } from '@/components/screen/Screen';
import { useLocalMutation } from '@/session/localData';

import { BenefitsLoader } from '../components/BenefitsLoader';
import { QuestionForm } from '../components/QuestionForm';
import { StepHeader } from '../components/StepHeader';
import type { Question } from '../mainQuestions';
import { returnToResults } from '../navigation';
import { saveAnswer } from '../repository';
import type { BenefitsData } from '../useBenefitsData';

export function FollowUpsScreen() {
  return <BenefitsLoader>{(data) => <FollowUpSteps {...data} />}</BenefitsLoader>;
}

/** The server revises the remaining questions after each answer, so the steps can get fewer. */
function FollowUpSteps({ questionnaire, check, isOutdated }: BenefitsData) {
  const { t } = useTranslation(['benefits', 'common']);
  const [visitedQuestions, setVisitedQuestions] = useState<Question[]>([]);
  const [stepIndex, setStepIndex] = useState(0);
  const saveMutation = useLocalMutation(saveAnswer);
  const remainingQuestions = (check?.followUpQuestions ?? []).filter(({ id }) =>
    visitedQuestions.every((visited) => visited.id !== id),
  );
  const steps = [...visitedQuestions, ...remainingQuestions];
  const question = steps[stepIndex];

  function showNextStep() {
    if (stepIndex === visitedQuestions.length) setVisitedQuestions(steps.slice(0, stepIndex + 1));
    setStepIndex(stepIndex + 1);
  }

  if (!question) {
    return (
      <Screen header={<StackHeader title={t('title')} />}>
        <EmptyState
          icon="check"
          tone="green"
          title={t('followUps.done.title')}
          message={t('followUps.done.message')}
          action={{ label: t('showResults'), onPress: returnToResults }}
        />
      </Screen>
    );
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
          onStepChange={setStepIndex}
        />
      }
      submitLabel={t('common:continue')}
      isSaving={saveMutation.isPending || isOutdated}
      onSubmit={(answer) => saveMutation.mutate(answer, { onSuccess: showNextStep })}
      secondaryAction={{ label: t('followUps.skip'), onPress: showNextStep }}
    />
  );
}
