import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { hasErrorCode } from '@/api/errors';
import { describeError } from '@/i18n/describeError';
import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { EmptyState } from './EmptyState';

export function LoadingState() {
  const { t } = useTranslation();
  const { tones } = useTheme();
  return (
    <ActivityIndicator
      accessibilityLabel={t('loading')}
      color={tones.accent.color}
      style={{ padding: 2 * spacing.xl }}
    />
  );
}

export function NeedsInternetState({ onRetry }: { onRetry?(): void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="wifi-off"
      tone="amber"
      title={t('needsInternet.title')}
      message={t('needsInternet.message')}
      action={onRetry && { label: t('retry'), variant: 'tinted', onPress: onRetry }}
    />
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const { t } = useTranslation();
  if (hasErrorCode(error, 'network')) return <NeedsInternetState onRetry={onRetry} />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="amber"
      title={t('loadFailed')}
      message={describeError(error)}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}

export function NotFoundState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="file-question-outline"
      tone="muted"
      title={t('notFound.title')}
      message={t('notFound.message')}
      action={{
        label: t('notFound.action'),
        variant: 'tinted',
        onPress: () => router.dismissTo('/'),
      }}
    />
  );
}

interface QueryStateProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error'> & { refetch(): unknown };
  children(data: NonNullable<Data>): ReactNode;
}

/** Renders children once query has data. Data of null means that the record does not exist. */
export function QueryState<Data>({ query, children }: QueryStateProps<Data>) {
  if (query.data === null) return <NotFoundState />;
  if (query.data !== undefined) return children(query.data);
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return <LoadingState />;
}
