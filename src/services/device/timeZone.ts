import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { Alert, AppState } from 'react-native';

import { t } from '@/i18n';

/** Hermes caches the time zone, so Date keeps using the old one until the runtime is reloaded. */
export function monitorTimeZone(): void {
  let previousTimeZone = getCalendars()[0].timeZone;
  AppState.addEventListener('change', (state) => {
    const { timeZone } = getCalendars()[0];
    if (state !== 'active' || timeZone === previousTimeZone) return;
    previousTimeZone = timeZone;
    offerReload();
  });
}

/** An automatic reload could interrupt a recording, or the write for a reminder's Taken action. */
function offerReload(): void {
  Alert.alert(t('common:timeZoneChanged.title'), t('common:timeZoneChanged.message'), [
    { text: t('common:timeZoneChanged.later'), style: 'cancel' },
    { text: t('common:timeZoneChanged.restart'), onPress: () => void reloadAppAsync() },
  ]);
}
