import { useTranslation } from 'react-i18next';

import { NextAppointmentSection } from '@/appointments/components/NextAppointmentSection';
import { TabHeader } from '@/components/screen/headers';
import { Screen } from '@/components/screen/Screen';
import { toCalendarDate } from '@/dates/calendar';
import { useNow } from '@/dates/useNow';
import { formatDate } from '@/i18n/format';
import { TodayDosesSection } from '@/medications/components/TodayDosesSection';
import { useProfile } from '@/profile/useProfile';
import { usePatient } from '@/session/PatientContext';
import { SyncBanner } from '@/sync/components/SyncBanner';
import { requestSync } from '@/sync/syncStatus';

export function HomeScreen() {
  const { t } = useTranslation('home');
  const patient = usePatient();
  const name = useProfile().data?.displayName ?? '';
  const today = toCalendarDate(useNow());
  return (
    <Screen
      onRefresh={requestSync}
      header={
        <TabHeader
          overline={formatDate(today, 'weekdayDayMonth')}
          title={t('greeting', { name })}
        />
      }
    >
      <SyncBanner />
      {patient.canRead('medications') && <TodayDosesSection today={today} />}
      {patient.canRead('appointments') && <NextAppointmentSection today={today} />}
    </Screen>
  );
}
