import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { ListCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { StackHeader } from '@/components/screen/headers';
import { Screen } from '@/components/screen/Screen';
import { Section } from '@/components/Section';
import { LoadingState } from '@/components/states';
import { SwitchRow } from '@/components/SwitchRow';
import { useNow } from '@/dates/useNow';
import { formatDate, formatTime } from '@/i18n/format';
import { useServices } from '@/services/ServicesContext';
import { OwnDataScope } from '@/session/PatientContext';
import { useLocalSetting } from '@/session/useLocalSetting';

import { ReminderNotice } from '../components/ReminderNotice';
import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { useReminderStatus } from '../hooks/useReminderScheduling';
import { REMINDER_PREFERENCES } from '../preferences';

const CHANNELS = [
  { channel: 'doses', icon: 'pill', tone: 'plum' },
  { channel: 'appointments', icon: 'calendar-outline', tone: 'blue' },
  { channel: 'trackers', icon: 'chart-box-outline', tone: 'accent' },
] as const;

export function RemindersScreen() {
  const { t } = useTranslation('reminders');
  const { openExactAlarmSettings } = useServices().notifications;
  return (
    <OwnDataScope>
      <Screen header={<StackHeader title={t('title')} />}>
        <ReminderNotice />
        <NextReminderCard />
        <PreferenceSections />
        {openExactAlarmSettings && (
          <ListCard>
            <ListRow
              leading={<IconTile icon="alarm" tone="amber" />}
              title={t('exactAlarms.settingName')}
              subtitle={t('exactAlarms.settingHint')}
              onPress={openExactAlarmSettings}
            />
          </ListCard>
        )}
        <AppText variant="secondary" color="muted">
          {t('footnote')}
        </AppText>
      </Screen>
    </OwnDataScope>
  );
}

function NextReminderCard() {
  const { t } = useTranslation('reminders');
  const now = useNow();
  const { reminders, hasFailed } = useReminderStatus();
  const { permission } = useNotificationPermission();
  const fireAt = reminders.find((reminder) => reminder.fireAt > now)?.fireAt;
  if (hasFailed || (fireAt && !permission?.isGranted)) return null;
  return (
    <ListCard>
      {fireAt ? (
        <ListRow
          leading={<IconTile icon="bell-check-outline" tone="green" />}
          title={t('active.title')}
          subtitle={t('active.message', {
            date: formatDate(fireAt, 'weekdayDayMonth'),
            time: formatTime(fireAt),
          })}
        />
      ) : (
        <ListRow
          leading={<IconTile icon="bell-outline" tone="muted" />}
          title={t('empty.title')}
          subtitle={t('empty.message')}
        />
      )}
    </ListCard>
  );
}

function PreferenceSections() {
  const { t } = useTranslation('reminders');
  const [preferences, setPreferences] = useLocalSetting(REMINDER_PREFERENCES);
  if (!preferences) return <LoadingState />;
  return (
    <>
      <Section title={t('channelsTitle')}>
        <ListCard>
          {CHANNELS.map(({ channel, icon, tone }) => (
            <SwitchRow
              key={channel}
              leading={<IconTile icon={icon} tone={tone} />}
              title={t(`channels.${channel}.title`)}
              subtitle={t(`channels.${channel}.description`)}
              value={preferences[channel]}
              onChange={(isEnabled) => setPreferences({ ...preferences, [channel]: isEnabled })}
            />
          ))}
        </ListCard>
      </Section>
      <Section title={t('phoneTitle')}>
        <ListCard>
          <SwitchRow
            leading={<IconTile icon="cellphone-lock" tone="muted" />}
            title={t('showsNames.title')}
            subtitle={t('showsNames.description')}
            value={preferences.showsNames}
            onChange={(showsNames) => setPreferences({ ...preferences, showsNames })}
          />
        </ListCard>
      </Section>
    </>
  );
}
