import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AccountContext } from '@/session/AccountContext';
import { useLocalQuery } from '@/session/localData';
import { hasSelectedOwnDiary } from '@/session/ownDiarySelection';
import { SharedPatientContext } from '@/session/PatientContext';
import { spacing } from '@/theme/tokens';

import { Badge } from '../Badge';
import { WrapRow } from '../Layout';

/** Tells a carer whose data the screen shows, and why it may offer no actions. */
export function PatientBanner() {
  const { t } = useTranslation(['common', 'sharing']);
  const account = use(AccountContext);
  const patient = use(SharedPatientContext);
  if (!account) return null;
  if (!patient) return <OwnDiaryBanner />;
  return (
    <WrapRow gap="xs" style={styles.banner}>
      <Badge
        tone="blue"
        icon="account-heart-outline"
        label={t('viewingPatient', { name: patient.displayName ?? t('unnamedPerson') })}
      />
      {patient.permission === 'read' && <Badge label={t('sharing:permissions.read.name')} />}
    </WrapRow>
  );
}

function OwnDiaryBanner() {
  const { t } = useTranslation('sharing');
  const isVisible = useLocalQuery(['hasSelectedOwnDiary'], hasSelectedOwnDiary).data;
  if (!isVisible) return null;
  return (
    <WrapRow style={styles.banner}>
      <Badge tone="plum" icon="account-outline" label={t('ownDiary.banner')} />
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
