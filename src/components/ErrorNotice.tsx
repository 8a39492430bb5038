import { useTranslation } from 'react-i18next';

import { describeError } from '@/i18n/describeError';

import { Notice } from './Notice';

interface ErrorNoticeProps {
  error: unknown;
  onRetry?(): void;
}

/** Explains a failed request, or renders nothing if error is null. */
export function ErrorNotice({ error, onRetry }: ErrorNoticeProps) {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <Notice
      tone="red"
      icon="alert-circle-outline"
      message={describeError(error)}
      action={onRetry && { label: t('retry'), onPress: onRetry }}
    />
  );
}
