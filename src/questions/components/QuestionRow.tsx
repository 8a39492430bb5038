import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { joinDetails } from '@/i18n/format';
import { SyncBadge } from '@/sync/components/SyncBadge';

import { formatAppointment, getOrigin, isUpcoming } from '../links';
import type { AppointmentSummary, LinkedQuestion } from '../queries';

interface QuestionRowProps {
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
      leading={
        <Icon
          name={answered ? 'check-circle' : 'circle-outline'}
          color={answered ? 'green' : 'muted'}
          size={28}
        />
      }
      title={text}
      subtitle={joinDetails(
        origin && t('from', { title: origin.title }),
        appointment &&
          t(`relations.${getRelation(answered, appointment)}`, {
            appointment: formatAppointment(appointment),
          }),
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

function getRelation(isAnswered: boolean, appointment: AppointmentSummary) {
  if (appointment.status === 'cancelled') return 'cancelled';
  if (isUpcoming(appointment)) return 'planned';
  return isAnswered ? 'asked' : 'unanswered';
}
