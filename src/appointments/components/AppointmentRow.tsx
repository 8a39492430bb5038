import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { formatTime, joinDetails } from '@/i18n/format';
import { SyncBadge } from '@/sync/components/SyncBadge';

import type { Appointment } from '../repository';
import { DateTile } from './DateTile';

export function AppointmentRow({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation('appointments');
  const { id, title, startsAt, location, status } = appointment;
  const isUpcoming = status === 'upcoming';
  return (
    <ListRow
      leading={<DateTile instant={startsAt} tone={isUpcoming ? 'blue' : 'muted'} />}
      title={title}
      subtitle={joinDetails(isUpcoming ? formatTime(startsAt) : t(`statuses.${status}`), location)}
      onPress={() => router.push(`/appointments/${id}`)}
    >
      <SyncBadge record={appointment} />
    </ListRow>
  );
}
