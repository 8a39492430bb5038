import { useTranslation } from 'react-i18next';

import type { BenefitResult } from '@/api/generated/types.gen';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { deriveId } from '@/db/ids';
import { addQuestion } from '@/questions/repository';
import { useLocalMutation, useRecord, useStore } from '@/session/localData';

export function AddQuestionButton({ benefit }: { benefit: BenefitResult }) {
  const { t } = useTranslation('benefits');
  const questionId = deriveId(useStore().ownerId, 'benefitQuestion', benefit.id);
  const questionQuery = useRecord('questions', questionId);
  const addMutation = useLocalMutation((store) =>
    addQuestion(store, { text: t('detail.questionText', { name: benefit.name }) }, questionId),
  );

  if (questionQuery.data) {
    return <Notice tone="green" icon="check" message={t('detail.questionAdded')} />;
  }
  return (
    <Button
      label={t('detail.addQuestion')}
      icon="comment-question-outline"
      isLoading={questionQuery.isPending || addMutation.isPending}
      onPress={addMutation.mutate}
    />
  );
}
