import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { confirmDestructiveAction } from '@/components/overlays/dialog';
import { Section } from '@/components/Section';
import { useLocalMutation } from '@/session/localData';
import { discardRejectedRow } from '@/sync/repository';

import type { RejectedChange } from '../repository';
import { VersionCard } from './VersionCard';

export function RejectedChangeSection({ change }: { change: RejectedChange }) {
  const { t } = useTranslation('conflicts');
  const removal = useLocalMutation((store) => discardRejectedRow(store, change.row));

  async function confirmRemoval() {
    const isConfirmed = await confirmDestructiveAction({
      title: t('rejected.removeTitle'),
      message: t('rejected.removeMessage'),
      confirmLabel: t('rejected.remove'),
    });
    if (isConfirmed) removal.mutate();
  }

  return (
    <Section title={t(`tables.${change.row.table}`)}>
      <AppText color="muted">{t(`rejected.reasons.${change.rejectionCode}`)}</AppText>
      <VersionCard title={t('rejected.title')} version={change.version}>
        <Button label={t('rejected.remove')} variant="tinted" tone="red" onPress={confirmRemoval} />
      </VersionCard>
    </Section>
  );
}
