import { useTranslation } from 'react-i18next';

import type { ParentType } from '@/api/generated/types.gen';
import { AttachmentsSection } from '@/attachments/components/AttachmentsSection';
import { Section } from '@/components/Section';
import { useLocalQuery } from '@/session/localData';
import { usePatient } from '@/session/PatientContext';

import { openNewQuestion } from '../navigation';
import { listChildQuestions } from '../queries';
import { QuestionListCard } from './QuestionListCard';

interface RecordAttachmentsProps {
  parentType: ParentType;
  parentId: string;
  canEdit: boolean;
  /** Whether the record has yet to be saved. */
  isDraft?: boolean;
}

/** A record's linked questions, files and attachment bar, for its screen or its editor. */
export function RecordAttachments(props: RecordAttachmentsProps) {
  const { t } = useTranslation('questions');
  const { parentType, parentId } = props;
  const canAddQuestion = usePatient().canWrite('questions');
  const { data: items = [] } = useLocalQuery(['childQuestions', parentId], (store) =>
    listChildQuestions(store, parentId),
  );
  return (
    <>
      {items.length > 0 && (
        <Section title={t('linked')}>
          <QuestionListCard items={items} omittedLink="origin" />
        </Section>
      )}
      <AttachmentsSection
        {...props}
        onAddQuestion={canAddQuestion ? () => openNewQuestion(parentType, parentId) : undefined}
      />
    </>
  );
}
