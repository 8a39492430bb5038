import { QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, useState } from 'react';

import { OnboardingScreen } from '@/onboarding/OnboardingScreen';
import { useProfile } from '@/profile/useProfile';
import { AccountContext } from '@/session/AccountContext';
import { useLocalQuery } from '@/session/localData';
import { SharedPatientContext } from '@/session/PatientContext';
import { getSelectedPatient } from '@/session/patientSelection';
import { type Account, useSession } from '@/session/sessionStore';
import { AppLock } from '@/settings/lock/AppLock';
import { FirstSyncScreen } from '@/sync/components/FirstSyncScreen';
import { useAutoSync } from '@/sync/useAutoSync';

import { AccountStack } from './AccountStack';
import { createQueryClient } from './queryClient';

/** The layout of every screen that needs a signed-in account. */
export function AccountLayout() {
  const account = useSession((session) => session.account);
  if (!account) return null;
  return (
    <AccountProvider key={account.deviceId} account={account}>
      <AccountContent />
    </AccountProvider>
  );
}

/** Each account has its own query cache, so the next account on this phone sees nothing of it. */
function AccountProvider({ account, children }: PropsWithChildren<{ account: Account }>) {
  const [queryClient] = useState(createQueryClient);
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}

function AccountContent() {
  useAutoSync();
  const profile = useProfile();
  const selectedPatient = useLocalQuery(['selectedPatient'], getSelectedPatient);

  const error = profile.error ?? selectedPatient.error;
  if (error) throw error;
  if (profile.data === undefined || selectedPatient.data === undefined) return null;
  if (profile.data === null) return <FirstSyncScreen />;
  if (profile.data.displayName === null) return <OnboardingScreen />;
  return (
    <SharedPatientContext value={selectedPatient.data}>
      <AppLock>
        <AccountStack />
      </AppLock>
    </SharedPatientContext>
  );
}
