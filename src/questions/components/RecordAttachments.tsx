import { useTranslation } from 'react-i18next';

import type { ParentType } from '@/api/generated/types.gen';
import { ListCard } from '@/components/Card';
import { Section } from '@/components/Section';
import { useLocalQuery } from '@/session/localData';

import { listChildQuestions } from '../queries';
import { QuestionRow } from './QuestionRow';

interface RecordAttachmentsProps {
  parentType: ParentType;
  parentId: string;
  canEdit: boolean;
  /** Whether the record has yet to be saved. */
  isDraft?: boolean;
}

/** A record's linked questions, files and attachment bar, for its screen or its editor. */
export function RecordAttachments({ parentId }: RecordAttachmentsProps) {
  const { t } = useTranslation('questions');
  const { data: items = [] } = useLocalQuery(['childQuestions', parentId], (store) =>
    listChildQuestions(store, parentId),
  );
  return (
    items.length > 0 && (
      <Section title={t('linked')}>
        <ListCard>
          {items.map((item) => (
            <QuestionRow key={item.id} item={item} omittedLink="origin" />
          ))}
        </ListCard>
      </Section>
    )
  );
}
