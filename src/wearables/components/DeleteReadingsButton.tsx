import { useTranslation } from 'react-i18next';

import type { WearableSource } from '@/api/generated/types.gen';
import { Button } from '@/components/Button';
import { confirmDestructiveAction } from '@/components/overlays/dialog';
import { showToast } from '@/components/overlays/toast';
import { useLocalMutation, useLocalQuery } from '@/session/localData';

import { deleteSamples, hasSamples } from '../repository';

/** Renders nothing if source has no samples. */
export function DeleteReadingsButton({ source, name }: { source: WearableSource; name: string }) {
  const { t } = useTranslation(['wearables', 'common']);
  const query = useLocalQuery(['hasWearableSamples', source], (store) => hasSamples(store, source));
  const deletion = useLocalMutation(deleteSamples);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmDestructiveAction({
      title: t('deletion.title', { name }),
      message: t('deletion.message', { name }),
      confirmLabel: t('common:delete'),
    });
    if (isConfirmed) deletion.mutate(source, { onSuccess: () => showToast(t('deletion.done')) });
  }

  if (!query.data) return null;
  return (
    <Button
      label={t('deletion.action', { name })}
      variant="tinted"
      tone="muted"
      isCompact
      isLoading={deletion.isPending}
      onPress={confirmDeletion}
    />
  );
}
