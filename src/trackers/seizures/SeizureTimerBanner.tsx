import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';

import { formatRecentTime } from '../format';
import { useSeizureTimer } from './timer';

/** Leads back to a running timer, or renders nothing. */
export function SeizureTimerBanner() {
  const { t } = useTranslation('trackers');
  const timer = useSeizureTimer().data;
  if (!timer) return null;
  return (
    <Notice
      tone="red"
      icon="timer-outline"
      title={t('timer.running')}
      message={t('timer.startedAt', { time: formatRecentTime(timer.startedAt) })}
      action={{ label: t('timer.open'), onPress: () => router.push('/seizure-timer') }}
    />
  );
}
