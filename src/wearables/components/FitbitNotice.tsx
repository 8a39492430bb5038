import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import { hasErrorCode } from '@/api/errors';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Notice } from '@/components/Notice';

import type { FitbitControls } from '../hooks/useFitbitConnection';

const FITBIT_ERROR_CODES = [
  'fitbit_not_authorised',
  'fitbit_profile_missing',
  'fitbit_request_failed',
  'fitbit_scope_missing',
  'fitbit_unavailable',
] as const;

/** Explains the most pressing problem with the Fitbit connection, if there is one. */
export function FitbitNotice({ status, error, isPending, connect }: FitbitControls) {
  const { t } = useTranslation(['wearables', 'common']);
  const isOnline = useIsOnline();
  const errorCode = FITBIT_ERROR_CODES.find((code) => hasErrorCode(error, code));
  const importState = status.data?.connection?.importState;

  if (!isOnline) {
    return (
      <Notice
        tone="amber"
        icon="wifi-off"
        title={t('common:needsInternet.title')}
        message={t('fitbit.offline')}
      />
    );
  }
  if (isPending) return null;
  if (errorCode) return <Notice tone="amber" message={t(`fitbit.errors.${errorCode}`)} />;
  if (error) return <ErrorNotice error={error} />;
  if (status.error) return <ErrorNotice error={status.error} onRetry={status.refetch} />;
  if (status.data?.isAvailable === false) {
    return <Notice tone="muted" message={t('fitbit.errors.fitbit_unavailable')} />;
  }
  if (importState === 'expired') {
    const action = { label: t('fitbit.reconnect'), onPress: connect };
    return <Notice tone="amber" message={t('fitbit.expired')} action={action} />;
  }
  if (importState === 'failed') return <Notice tone="amber" message={t('fitbit.failed')} />;
  return null;
}
