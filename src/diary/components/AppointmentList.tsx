import { useTranslation } from 'react-i18next';

import { AppointmentRow } from '@/appointments/components/AppointmentRow';
import { listAppointments } from '@/appointments/repository';
import { toCalendarDate } from '@/dates/calendar';
import { useNow } from '@/dates/useNow';
import { formatDate } from '@/i18n/format';
import { usePagedQuery } from '@/records/usePagedQuery';

import { DiaryList, type TabListProps } from './DiaryList';

export function AppointmentList({ header }: TabListProps) {
  const { t } = useTranslation('appointments');
  const today = toCalendarDate(useNow());
  const pages = usePagedQuery(['appointments', today], (store, limit) =>
    listAppointments(store, today, limit),
  );
  return (
    <DiaryList
      tab="appointments"
      header={header}
      pages={pages}
      getGroupTitle={({ isComingUp, startsAt }) =>
        isComingUp ? t('comingUp') : formatDate(startsAt, 'monthYear')
      }
      renderItem={(appointment) => <AppointmentRow appointment={appointment} />}
    />
  );
}
