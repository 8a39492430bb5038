import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SharedPatientContext } from '@/session/PatientContext';
import { spacing } from '@/theme/tokens';

import { Badge } from '../Badge';

/** Tells a carer whose data the screen shows. */
export function PatientBanner() {
  const { t } = useTranslation();
  const patient = use(SharedPatientContext);
  if (!patient) return null;
  return (
    <View style={{ paddingHorizontal: spacing.lg, paddingBottom: spacing.md }}>
      <Badge
        tone="blue"
        icon="account-heart-outline"
        label={t('viewingPatient', { name: patient.displayName ?? t('unnamedPerson') })}
      />
    </View>
  );
}
