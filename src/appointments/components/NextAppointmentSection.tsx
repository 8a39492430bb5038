import { differenceInCalendarDays } from 'date-fns';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { ListCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { WrapRow } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { type CalendarDate, toLocalDateTime } from '@/dates/calendar';
import { formatDate, formatTime, joinDetails } from '@/i18n/format';
import { useLocalQuery } from '@/session/localData';
import { usePatient } from '@/session/PatientContext';
import { spacing } from '@/theme/tokens';

import { getNextAppointment, type ListedAppointment } from '../repository';
import { DateTile } from './DateTile';

export function NextAppointmentSection({ today }: { today: CalendarDate }) {
  const { t } = useTranslation('appointments');
  const canAdd = usePatient().canWrite('appointments');
  const { data: appointment } = useLocalQuery(['nextAppointment', today], (store) =>
    getNextAppointment(store, today),
  );
  if (appointment === undefined) return null;
  return (
    <Section title={t('next')}>
      <ListCard>
        {appointment ? (
          <NextAppointmentRow appointment={appointment} today={today} />
        ) : (
          <ListRow
            leading={<IconTile icon="calendar-outline" tone="blue" />}
            title={t('noneComingUp')}
            subtitle={canAdd ? t('add') : null}
            onPress={canAdd ? () => router.push('/appointments/new') : undefined}
          />
        )}
      </ListCard>
    </Section>
  );
}

interface NextAppointmentRowProps {
  appointment: ListedAppointment;
  today: CalendarDate;
}

function NextAppointmentRow({ appointment, today }: NextAppointmentRowProps) {
  const { t } = useTranslation(['appointments', 'questions']);
  const { id, title, startsAt, location, questionCount, fileCount } = appointment;
  const dayOffset = differenceInCalendarDays(startsAt, toLocalDateTime(today));
  const day = [t('today'), t('tomorrow')][dayOffset] ?? formatDate(startsAt, 'weekday');
  return (
    <ListRow
      leading={<DateTile instant={startsAt} tone="blue" />}
      title={title}
      subtitle={joinDetails(`${day} ${formatTime(startsAt)}`, location)}
      onPress={() => router.push(`/appointments/${id}`)}
    >
      {questionCount + fileCount > 0 && (
        <WrapRow style={{ marginTop: spacing.sm }}>
          {questionCount > 0 && (
            <Badge
              tone="amber"
              icon="comment-question-outline"
              label={t('questions:questionCount', { count: questionCount })}
            />
          )}
          {fileCount > 0 && (
            <Badge icon="paperclip" label={t('questions:fileCount', { count: fileCount })} />
          )}
        </WrapRow>
      )}
    </ListRow>
  );
}
