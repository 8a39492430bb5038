import { differenceInSeconds } from 'date-fns';
import { secondsInMinute } from 'date-fns/constants';
import { useKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { useNow } from '@/dates/useNow';
import { spacing } from '@/theme/tokens';

import { isValidSeizureDuration } from '../entries/entryForm';
import { formatRecentTime, splitDuration } from '../format';
import { SeizureGuidance } from './SeizureGuidance';

const PROLONGED_SEIZURE_SEC = 5 * secondsInMinute;
// Shorter than a second, so that the display never skips one.
const REFRESH_INTERVAL_MS = 500;

export function RunningTimer({ startedAt }: { startedAt: number }) {
  const { t } = useTranslation('trackers');
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const elapsedSec = Math.max(0, differenceInSeconds(useNow(REFRESH_INTERVAL_MS), startedAt));
  const isProlonged = elapsedSec >= PROLONGED_SEIZURE_SEC;
  const isOverLimit = isProlonged && !isValidSeizureDuration(elapsedSec);
  const { minutes, seconds } = splitDuration(elapsedSec);
  return (
    <>
      <Card style={styles.card}>
        <AppText variant="secondaryLabel" color="muted" isCentered>
          {t('timer.startedAt', { time: formatRecentTime(startedAt) })}
        </AppText>
        {isOverLimit ? (
          <AppText variant="section" isCentered>
            {t('timer.overLimitTitle')}
          </AppText>
        ) : (
          <AppText
            role="timer"
            variant="value"
            color={isProlonged ? 'red' : 'text'}
            allowFontScaling={false}
            style={styles.clock}
          >
            {minutes}:{String(seconds).padStart(2, '0')}
          </AppText>
        )}
        <AppText variant="secondary" color="muted" isCentered>
          {isOverLimit ? t('timer.overLimitMessage') : t('timer.keepsRunning')}
        </AppText>
      </Card>
      <SeizureGuidance isProlonged={isProlonged} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.xs },
  clock: { fontSize: 72, lineHeight: 84, fontVariant: ['tabular-nums'] },
});
