import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { WrapRow } from '@/components/Layout';
import { PageTitle } from '@/components/PageTitle';
import { NotesSection } from '@/records/NotesSection';
import { RecordDetail } from '@/records/RecordDetail';
import { useLocalMutation } from '@/session/localData';
import { usePatient } from '@/session/PatientContext';
import { SyncBadge } from '@/sync/components/SyncBadge';

import { QuestionLinks } from '../components/QuestionLinks';
import { RecordAttachments } from '../components/RecordAttachments';
import { toggleAnswered } from '../repository';

export function QuestionScreen({ questionId }: { questionId: string }) {
  const { t } = useTranslation('questions');
  const canEdit = usePatient().canWrite('questions');
  const toggleMutation = useLocalMutation(toggleAnswered);
  return (
    <RecordDetail
      table="questions"
      recordId={questionId}
      title={t('title')}
      editHref={`/questions/${questionId}/edit`}
    >
      {(question) => (
        <>
          <PageTitle title={question.text} />
          <WrapRow>
            <Badge
              tone={question.answered ? 'green' : 'amber'}
              icon={question.answered ? 'check' : 'comment-question-outline'}
              label={question.answered ? t('answered') : t('open')}
            />
            <SyncBadge record={question} />
          </WrapRow>
          <NotesSection title={t('fields.answer')} notes={question.answer} />
          <QuestionLinks questionId={questionId} />
          {canEdit && !question.answer && (
            <Button
              label={t('writeAnswer')}
              icon="pencil-outline"
              onPress={() => router.push(`/questions/${questionId}/edit?focus=answer`)}
            />
          )}
          {canEdit && (
            <Button
              label={question.answered ? t('markOpen') : t('markAnswered')}
              icon={question.answered ? 'restore' : 'check'}
              variant={question.answered ? 'plain' : 'tinted'}
              onPress={() => toggleMutation.mutate(question)}
            />
          )}
          <RecordAttachments parentType="question" parentId={questionId} canEdit={canEdit} />
        </>
      )}
    </RecordDetail>
  );
}
