import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { useLocalQuery } from '@/session/localData';

import { describeAppointmentLink, getOrigin } from '../links';
import { getLinkedQuestion } from '../queries';

/** Leads to a question's appointment, and to the record or trial from which it arose. */
export function QuestionLinks({ questionId }: { questionId: string }) {
  const { t } = useTranslation('questions');
  const { data: item } = useLocalQuery(['linkedQuestion', questionId], (store) =>
    getLinkedQuestion(store, questionId),
  );
  if (!item) return null;
  const { question, appointment } = item;
  const origin = getOrigin(item);
  if (!appointment && !origin) return null;
  return (
    <ListCard>
      {appointment && (
        <ListRow
          leading={<IconTile icon="calendar-outline" tone="blue" />}
          title={describeAppointmentLink(question.answered, appointment)}
          onPress={() => router.push(`/appointments/${appointment.id}`)}
        />
      )}
      {origin && (
        <ListRow
          leading={<IconTile icon="link-variant" tone="muted" />}
          title={t('from', { title: origin.title })}
          onPress={() => router.push(origin.href)}
        />
      )}
    </ListCard>
  );
}
