import { showDialog } from '@/components/overlays/dialog';
import { t } from '@/i18n';
import type { Services } from '@/services/types';
import { eraseSession } from '@/session/lifecycle';
import type { Account } from '@/session/sessionStore';

/** Call only once the server has confirmed the deletion. Tells the user why the diary has gone. */
export async function eraseDeletedAccount(services: Services, account: Account): Promise<void> {
  await eraseSession(services, account);
  void showDialog({
    title: t('settings:deletion.done.title'),
    message: t('settings:deletion.done.message'),
    choices: [{ value: 'ok', label: t('common:ok') }],
  });
}
