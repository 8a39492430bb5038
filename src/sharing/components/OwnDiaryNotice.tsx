import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';

import { useSharedPatients } from '../hooks/useSharedPatients';

/** Tells a carer that their invitations and summaries never cover a patient's data. */
export function OwnDiaryNotice() {
  const { t } = useTranslation('sharing');
  const patients = useSharedPatients().data ?? [];
  if (patients.length === 0) return null;
  return (
    <Notice icon="account-outline" title={t('ownDiary.title')} message={t('ownDiary.message')} />
  );
}
