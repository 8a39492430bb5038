import { useTranslation } from 'react-i18next';

import { QuestionRow } from '@/questions/components/QuestionRow';
import { listQuestions } from '@/questions/repository';
import { usePagedQuery } from '@/records/usePagedQuery';

import { DiaryList } from './DiaryList';

export function QuestionList() {
  const { t } = useTranslation('questions');
  const pages = usePagedQuery(['questions'], listQuestions);
  return (
    <DiaryList
      tab="questions"
      pages={pages}
      getGroupTitle={({ answered }) => (answered ? t('answered') : t('open'))}
      renderItem={(question) => <QuestionRow question={question} />}
    />
  );
}
