import { router } from 'expo-router';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { SyncBadge } from '@/sync/components/SyncBadge';

import type { Question } from '../repository';

export function QuestionRow({ question }: { question: Question }) {
  return (
    <ListRow
      leading={
        question.answered ? (
          <IconTile icon="check" tone="green" />
        ) : (
          <IconTile icon="comment-question-outline" tone="amber" />
        )
      }
      title={question.text}
      subtitle={question.answer}
      onPress={() => router.push(`/questions/${question.id}`)}
    >
      <SyncBadge record={question} />
    </ListRow>
  );
}
