import { type PropsWithChildren, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Section } from '@/components/Section';

import { useAppointmentQuestions } from '../hooks';
import { QuestionListCard } from './QuestionListCard';
import { ReorderList } from './ReorderList';

interface AppointmentQuestionsProps extends PropsWithChildren {
  appointmentId: string;
  title: string;
  canReorder?: boolean;
}

/** children follow the list. With neither questions nor children, the section is hidden. */
export function AppointmentQuestions({
  appointmentId,
  title,
  canReorder,
  children,
}: AppointmentQuestionsProps) {
  const { t } = useTranslation(['questions', 'common']);
  const [isReordering, setIsReordering] = useState(false);
  const { data: items } = useAppointmentQuestions(appointmentId);
  if (!items || (items.length === 0 && !children)) return null;

  const isReorderable = canReorder && items.length > 1;
  return (
    <Section
      title={title}
      accessory={
        isReorderable && (
          <Button
            label={isReordering ? t('common:done') : t('reorder.start')}
            variant="plain"
            isCompact
            onPress={() => setIsReordering(!isReordering)}
          />
        )
      }
    >
      {isReorderable && isReordering ? (
        <ReorderList appointmentId={appointmentId} items={items} />
      ) : (
        <>
          <QuestionListCard items={items} omittedLink="appointment" />
          {children}
        </>
      )}
    </Section>
  );
}
