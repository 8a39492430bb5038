import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { WrapRow } from '@/components/Layout';
import { PageTitle } from '@/components/PageTitle';
import { NotesSection } from '@/records/NotesSection';
import { RecordDetail } from '@/records/RecordDetail';
import { SyncBadge } from '@/sync/components/SyncBadge';

export function QuestionScreen({ questionId }: { questionId: string }) {
  const { t } = useTranslation('questions');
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
              label={question.answered ? t('answered') : t('open')}
            />
            <SyncBadge record={question} />
          </WrapRow>
          <NotesSection title={t('fields.answer')} notes={question.answer} />
        </>
      )}
    </RecordDetail>
  );
}
