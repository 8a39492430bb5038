import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { ListRow } from '@/components/ListRow';
import { joinDetails } from '@/i18n/format';
import { SyncBadge } from '@/sync/components/SyncBadge';

import { describeAppointmentLink, getOrigin } from '../links';
import type { LinkedQuestion } from '../queries';
import { AnsweredIcon } from './AnsweredIcon';

export interface QuestionRowProps {
  item: LinkedQuestion;
  /** The link that the surrounding screen or heading already states. */
  omittedLink?: 'origin' | 'appointment';
}

export function QuestionRow({ item, omittedLink }: QuestionRowProps) {
  const { t } = useTranslation('questions');
  const { id, text, answered, answer } = item.question;
  const origin = omittedLink !== 'origin' && getOrigin(item);
  const appointment = omittedLink !== 'appointment' && item.appointment;
  return (
    <ListRow
      leading={<AnsweredIcon isAnswered={answered} size={28} />}
      title={text}
      subtitle={joinDetails(
        answered && !answer && t('answered'),
        origin && t('from', { title: origin.title }),
        appointment && describeAppointmentLink(answered, appointment),
        item.fileCount > 0 && t('fileCount', { count: item.fileCount }),
      )}
      onPress={() => router.push(`/questions/${id}`)}
    >
      {!!answer && (
        <AppText variant="secondary" numberOfLines={3}>
          {answer}
        </AppText>
      )}
      <SyncBadge record={item.question} />
    </ListRow>
  );
}
