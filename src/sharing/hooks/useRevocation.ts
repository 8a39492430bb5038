import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/errors';
import { confirmDestructiveAction, showDialog } from '@/components/overlays/dialog';
import { showToast } from '@/components/overlays/toast';
import { describeError } from '@/i18n/describeError';

import { useSharingRefresh } from './queries';

interface RevocationOptions {
  textKey: 'grantRevocation' | 'linkRevocation' | 'leaving';
  sendRequest(): Promise<unknown>;
  onRevoked?(): void;
}

interface Revocation {
  /** name is the other person's, for the confirmation question. */
  confirmRevocation(name?: string): Promise<void>;
  isPending: boolean;
  isRevoked: boolean;
}

/** Asks before ending someone's access, and reports success only once the server has confirmed it. */
export function useRevocation({ textKey, sendRequest, onRevoked }: RevocationOptions): Revocation {
  const { t } = useTranslation(['sharing', 'common']);
  const refreshSharing = useSharingRefresh();
  const mutation = useMutation({
    mutationFn: () => sendRequest().catch(ignoreNotFound),
    onSuccess() {
      showToast(t(`${textKey}.done`));
      void refreshSharing();
    },
    onError: (error) => void offerRetry(error),
  });

  function startRequest(): void {
    mutation.mutate(undefined, { onSuccess: onRevoked });
  }

  async function offerRetry(error: unknown): Promise<void> {
    const choice = await showDialog({
      title: t(`${textKey}.failed`),
      message: describeError(error),
      choices: [{ value: 'retry', label: t('common:retry') }],
    });
    if (choice === 'retry') startRequest();
  }

  async function confirmRevocation(name = ''): Promise<void> {
    const isConfirmed = await confirmDestructiveAction({
      title: t(`${textKey}.title`, { name }),
      message: t(`${textKey}.message`),
      confirmLabel: t(`${textKey}.action`),
    });
    if (isConfirmed) startRequest();
  }

  return { confirmRevocation, isPending: mutation.isPending, isRevoked: mutation.isSuccess };
}

/** A grant or link that the server no longer has gives no access. */
function ignoreNotFound(error: unknown): void {
  if (!hasErrorCode(error, 'not_found')) throw error;
}
