import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import { StackHeader } from '@/components/screen/headers';
import { Screen } from '@/components/screen/Screen';
import { ErrorState, LoadingState, NeedsInternetState } from '@/components/states';
import { OwnDataScope } from '@/session/PatientContext';

import { type BenefitsData, useBenefitsData } from '../useBenefitsData';

interface BenefitsLoaderProps {
  children(data: BenefitsData): ReactNode;
}

/** Renders children with the account's own answers and results, or a screen that says why not. */
export function BenefitsLoader({ children }: BenefitsLoaderProps) {
  return (
    <OwnDataScope>
      <ScopedLoader>{children}</ScopedLoader>
    </OwnDataScope>
  );
}

function ScopedLoader({ children }: BenefitsLoaderProps) {
  const { t } = useTranslation('benefits');
  const isOnline = useIsOnline();
  const { data, error, refetch } = useBenefitsData();
  if (isOnline && data) return children(data);

  const pendingState = error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
  return (
    <Screen header={<StackHeader title={t('title')} />}>
      {isOnline ? pendingState : <NeedsInternetState />}
    </Screen>
  );
}
