import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { formatTime, joinDetails } from '@/i18n/format';
import { formatLinkCounts } from '@/questions/linkCounts';
import { isUpcoming } from '@/questions/links';
import { SyncBadge } from '@/sync/components/SyncBadge';

import type { ListedAppointment } from '../repository';
import { DateTile } from './DateTile';

export function AppointmentRow({ appointment }: { appointment: ListedAppointment }) {
  const { t } = useTranslation('appointments');
  const { id, title, startsAt, location, status } = appointment;
  return (
    <ListRow
      leading={<DateTile instant={startsAt} tone={isUpcoming(appointment) ? 'blue' : 'muted'} />}
      title={title}
      subtitle={joinDetails(
        status === 'upcoming' ? formatTime(startsAt) : t(`statuses.${status}`),
        formatLinkCounts(appointment) || location,
      )}
      onPress={() => router.push(`/appointments/${id}`)}
    >
      <SyncBadge record={appointment} />
    </ListRow>
  );
}
