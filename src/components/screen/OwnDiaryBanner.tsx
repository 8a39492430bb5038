import { useTranslation } from 'react-i18next';

import { useLocalQuery } from '@/session/localData';
import { hasSelectedOwnDiary } from '@/session/ownDiarySelection';
import { spacing } from '@/theme/tokens';

import { Badge } from '../Badge';
import { WrapRow } from '../Layout';

/** Marks the account's own data for a carer, who could mistake it for a patient's. */
export function OwnDiaryBanner() {
  const { t } = useTranslation('sharing');
  const isVisible = useLocalQuery(['hasSelectedOwnDiary'], hasSelectedOwnDiary).data;
  if (!isVisible) return null;
  return (
    <WrapRow style={{ paddingHorizontal: spacing.lg, paddingBottom: spacing.md }}>
      <Badge tone="accent" icon="account-outline" label={t('ownDiary.banner')} />
    </WrapRow>
  );
}
