import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { NextAppointmentSection } from '@/appointments/components/NextAppointmentSection';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { TabHeader } from '@/components/screen/headers';
import { Screen } from '@/components/screen/Screen';
import { QueryState } from '@/components/states';
import { toCalendarDate } from '@/dates/calendar';
import { useNow } from '@/dates/useNow';
import { formatDate } from '@/i18n/format';
import { AsNeededSection } from '@/medications/components/AsNeededSection';
import { TodayDosesSection } from '@/medications/components/TodayDosesSection';
import { useProfile } from '@/profile/useProfile';
import { ReminderNotice } from '@/reminders/components/ReminderNotice';
import { useLocalQuery } from '@/session/localData';
import { usePatient } from '@/session/PatientContext';
import { useLocalSetting } from '@/session/useLocalSetting';
import { PatientPicker } from '@/sharing/components/PatientPicker';
import { SyncBanner } from '@/sync/components/SyncBanner';
import { useHasPulled } from '@/sync/hooks';
import { requestSync } from '@/sync/syncStatus';
import { QuickLogSection } from '@/trackers/components/QuickLogSection';
import { SeizureTimerBanner } from '@/trackers/seizures/SeizureTimerBanner';

import { getFirstSteps, ARE_FIRST_STEPS_HIDDEN } from './firstSteps';
import { FirstStepsSection } from './FirstStepsSection';
import { SharedAreasSection } from './SharedAreasSection';

export function HomeScreen() {
  const { t } = useTranslation(['home', 'help']);
  const { isSelf } = usePatient();
  const name = useProfile().data?.displayName ?? '';
  const now = useNow();
  return (
    <Screen
      onRefresh={requestSync}
      header={
        <TabHeader overline={formatDate(now, 'weekdayDayMonth')} title={t('greeting', { name })}>
          <Button
            label={t('help:title')}
            icon="phone"
            tone="red"
            variant="tinted"
            isCompact
            onPress={() => router.push('/help')}
          />
          <IconButton
            icon="cog-outline"
            label={t('settings')}
            onPress={() => router.push('/settings')}
          />
        </TabHeader>
      }
    >
      <SeizureTimerBanner />
      <PatientPicker />
      <SyncBanner />
      <ReminderNotice />
      {isSelf ? <OwnSections now={now} /> : <SharedSections now={now} />}
    </Screen>
  );
}

function OwnSections({ now }: { now: number }) {
  const isPatient = useProfile().data?.role === 'patient';
  const [areStepsHidden, setAreStepsHidden] = useLocalSetting(ARE_FIRST_STEPS_HIDDEN);
  const query = useLocalQuery(['firstSteps'], getFirstSteps);
  return (
    <QueryState query={query}>
      {(steps) => {
        // While it is shown, a step takes the position of its empty section.
        const showsSteps = isPatient && !areStepsHidden && Object.values(steps).includes(false);
        return (
          <>
            {(steps.medication || !showsSteps) && <TodayDosesSection now={now} />}
            {(steps.appointment || !showsSteps) && (
              <NextAppointmentSection today={toCalendarDate(now)} />
            )}
            {showsSteps && (
              <FirstStepsSection steps={steps} onHide={() => setAreStepsHidden(true)} />
            )}
            <QuickLogSection />
            <AsNeededSection now={now} />
          </>
        );
      }}
    </QueryState>
  );
}

function SharedSections({ now }: { now: number }) {
  const { t } = useTranslation('sync');
  const { canRead } = usePatient();
  const hasPulled = useHasPulled().data;
  // Without rows, the sections would say that no dose is due.
  if (hasPulled === undefined) return null;
  if (!hasPulled) return <Notice icon="cloud-download-outline" message={t('sharedDiaryPending')} />;
  return (
    <>
      {canRead('medications') && <TodayDosesSection now={now} />}
      {canRead('appointments') && <NextAppointmentSection today={toCalendarDate(now)} />}
      <QuickLogSection />
      {canRead('medications') && <AsNeededSection now={now} />}
      <SharedAreasSection />
    </>
  );
}
