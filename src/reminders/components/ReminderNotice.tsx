import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Notice } from '@/components/Notice';
import { useServices } from '@/services/ServicesContext';
import { useLocalSetting } from '@/session/useLocalSetting';

import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { useReminderStatus } from '../hooks/useReminderScheduling';
import { HAS_OPENED_EXACT_ALARM_SETTINGS } from '../preferences';

/** Says why reminders will not arrive on time, or renders nothing if they will. */
export function ReminderNotice() {
  const { t } = useTranslation('reminders');
  const { openExactAlarmSettings } = useServices().notifications;
  const { reminders, hasFailed } = useReminderStatus();
  const { permission, requestPermission } = useNotificationPermission();
  const [hasOpenedSettings, setHasOpenedSettings] = useLocalSetting(
    HAS_OPENED_EXACT_ALARM_SETTINGS,
  );

  if (hasFailed) {
    return (
      <Notice
        tone="amber"
        icon="bell-alert-outline"
        title={t('failed.title')}
        message={t('failed.message')}
      />
    );
  }
  if (reminders.length === 0 || !permission) return null;
  if (!permission.isGranted) {
    return (
      <Notice
        tone="amber"
        icon="bell-off-outline"
        title={t('denied.title')}
        message={t('denied.message')}
        action={{
          label: t('denied.action'),
          onPress: permission.canRequest ? requestPermission : () => void Linking.openSettings(),
        }}
      />
    );
  }
  if (!openExactAlarmSettings || hasOpenedSettings !== false) return null;
  return (
    <Notice
      tone="amber"
      icon="alarm"
      title={t('exactAlarms.title')}
      message={t('exactAlarms.message')}
      action={{
        label: t('exactAlarms.action'),
        onPress: () => void openExactAlarmSettings().then(() => setHasOpenedSettings(true)),
      }}
    />
  );
}
