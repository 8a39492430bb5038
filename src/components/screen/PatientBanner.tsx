import { use } from 'react';
import { useTranslation } from 'react-i18next';

import { SharedPatientContext } from '@/session/PatientContext';
import { spacing } from '@/theme/tokens';

import { Badge } from '../Badge';
import { WrapRow } from '../Layout';

/** Tells a carer whose data the screen shows, and why it may offer no actions. */
export function PatientBanner() {
  const { t } = useTranslation(['common', 'sharing']);
  const patient = use(SharedPatientContext);
  if (!patient) return null;
  return (
    <WrapRow gap="xs" style={{ paddingHorizontal: spacing.lg, paddingBottom: spacing.md }}>
      <Badge
        tone="blue"
        icon="account-heart-outline"
        label={t('viewingPatient', { name: patient.displayName ?? t('unnamedPerson') })}
      />
      {patient.permission === 'read' && <Badge label={t('sharing:permissions.read.name')} />}
    </WrapRow>
  );
}
