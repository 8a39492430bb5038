import { confirmDestructiveAction } from '@/components/overlays/dialog';
import { t } from '@/i18n';

export function confirmRevocation(name: string): Promise<boolean> {
  return confirmDestructiveAction({
    title: t('wearables:revoke.title', { name }),
    message: t('wearables:revoke.message'),
    confirmLabel: t('wearables:revoke.action'),
  });
}
