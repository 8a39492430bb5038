import { ListCard } from '@/components/Card';

import type { LinkedQuestion } from '../queries';
import { QuestionRow, type QuestionRowProps } from './QuestionRow';

interface QuestionListCardProps extends Pick<QuestionRowProps, 'omittedLink'> {
  items: LinkedQuestion[];
}

export function QuestionListCard({ items, omittedLink }: QuestionListCardProps) {
  if (items.length === 0) return null;
  return (
    <ListCard>
      {items.map((item) => (
        <QuestionRow key={item.id} item={item} omittedLink={omittedLink} />
      ))}
    </ListCard>
  );
}
