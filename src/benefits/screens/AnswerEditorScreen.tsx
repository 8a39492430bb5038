import { useTranslation } from 'react-i18next';

import { goBack, StackHeader } from '@/components/screen/headers';
import { Screen } from '@/components/screen/Screen';
import { NotFoundState } from '@/components/states';
import { useLocalMutation } from '@/session/localData';

import { getAnswer, isMainQuestion } from '../answers';
import { BenefitsLoader } from '../components/BenefitsLoader';
import { QuestionForm } from '../components/QuestionForm';
import { buildMainQuestion, type Question } from '../mainQuestions';
import { returnToResults } from '../navigation';
import { removeFollowUpAnswer, saveAnswer } from '../repository';
import type { BenefitsData } from '../useBenefitsData';

export function AnswerEditorScreen({ questionId }: { questionId: string }) {
  return (
    <BenefitsLoader>
      {(data) => <AnswerEditor data={data} questionId={questionId} />}
    </BenefitsLoader>
  );
}

function AnswerEditor({ data, questionId }: { data: BenefitsData; questionId: string }) {
  const { t } = useTranslation(['benefits', 'common']);
  const saveMutation = useLocalMutation(saveAnswer);
  const removeMutation = useLocalMutation(removeFollowUpAnswer);
  const question = findQuestion(data, questionId);
  const header = <StackHeader title={t('title')} dismissal="close" />;
  if (!question) {
    return (
      <Screen header={header}>
        <NotFoundState />
      </Screen>
    );
  }

  // Another subject or country can leave main questions unanswered, which the first screen asks.
  const closeEditor = ['subject', 'country'].includes(questionId) ? returnToResults : goBack;
  const isRemovable =
    !isMainQuestion(questionId) && getAnswer(data.questionnaire.answers, questionId) !== null;
  const removeAction = {
    label: t('answers.remove'),
    onPress: () => removeMutation.mutate(questionId, { onSuccess: closeEditor }),
  };
  return (
    <QuestionForm
      questionnaire={data.questionnaire}
      question={question}
      header={header}
      submitLabel={t('common:save')}
      isSaving={saveMutation.isPending}
      onSubmit={(answer) => saveMutation.mutate(answer, { onSuccess: closeEditor })}
      secondaryAction={isRemovable ? removeAction : undefined}
    />
  );
}

function findQuestion({ questionnaire, check }: BenefitsData, questionId: string): Question | null {
  if (isMainQuestion(questionId)) return buildMainQuestion(questionnaire, questionId);
  if (!check) return null;
  const questions = [
    ...check.followUpQuestions,
    ...check.answeredQuestions,
    check.fastTrackQuestion,
  ];
  return questions.find((question) => question?.id === questionId) ?? null;
}
