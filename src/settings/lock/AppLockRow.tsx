import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showErrorDialog } from '@/attachments/messages';
import { IconTile } from '@/components/IconTile';
import { showToast } from '@/components/overlays/toast';
import { SwitchRow } from '@/components/SwitchRow';
import { useServices } from '@/services/ServicesContext';
import { IS_APP_LOCK_ENABLED } from '@/session/preferences';
import { useLocalSetting } from '@/session/useLocalSetting';

export function AppLockRow() {
  const { t } = useTranslation('settings');
  const { deviceAuthentication } = useServices();
  const [isEnabled = false, setIsEnabled] = useLocalSetting(IS_APP_LOCK_ENABLED);
  const showRefusal = () => showToast(t('lock.notEnabled'), 'refusal');

  // The lock is switched on only for someone who has just shown that they can open it.
  const verification = useMutation({
    mutationFn: () => deviceAuthentication.verifyOwner(t('lock.enablePrompt')),
    onSuccess(outcome) {
      if (outcome === 'verified') setIsEnabled(true);
      else if (outcome === 'unverified') showRefusal();
      else showErrorDialog(t('lock.unavailableTitle'), t('lock.unavailableMessage'));
    },
    onError: showRefusal,
  });

  return (
    <SwitchRow
      leading={<IconTile icon="lock-outline" />}
      title={t('lock.title')}
      subtitle={t(isEnabled ? 'lock.subtitleOn' : 'lock.subtitleOff')}
      value={isEnabled}
      isDisabled={verification.isPending}
      onChange={(shouldEnable) => (shouldEnable ? verification.mutate() : setIsEnabled(false))}
    />
  );
}
