import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import { hasErrorCode } from '@/api/errors';
import { deleteAccount } from '@/api/generated/sdk.gen';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { ErrorNotice } from '@/components/ErrorNotice';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { OptionCard } from '@/components/OptionCard';
import { confirmDestructiveAction } from '@/components/overlays/dialog';
import { PageTitle } from '@/components/PageTitle';
import { useBackButton } from '@/components/useBackButton';
import { ExportOptions } from '@/export/ExportOptions';
import { useExport } from '@/export/useExport';
import { useServices } from '@/services/ServicesContext';
import { useAccount } from '@/session/AccountContext';
import { useSession } from '@/session/sessionStore';
import { eraseDeletedAccount } from '@/sync/eraseDeletedAccount';

import { SettingsPage } from '../components/SettingsPage';

const EFFECTS = [
  { key: 'diary', icon: 'notebook-outline' },
  { key: 'sharing', icon: 'account-heart-outline' },
  { key: 'phones', icon: 'cellphone' },
] as const;

export function DeleteAccountScreen() {
  const [step, setStep] = useState<'export' | 'confirmation'>('export');
  return step === 'export' ? (
    <ExportStep onContinue={() => setStep('confirmation')} />
  ) : (
    <ConfirmationStep onBack={() => setStep('export')} />
  );
}

function ExportStep({ onContinue }: { onContinue(): void }) {
  const { t } = useTranslation('settings');
  const exporter = useExport();
  return (
    <SettingsPage
      title={t('deletion.title')}
      footer={
        <Button
          label={t('deletion.exportStep.continue')}
          variant="tinted"
          tone="red"
          isDisabled={exporter.mutation.isPending}
          onPress={onContinue}
        />
      }
    >
      <PageTitle
        title={t('deletion.exportStep.title')}
        subtitle={t('deletion.exportStep.subtitle')}
      />
      <ExportOptions exporter={exporter} />
    </SettingsPage>
  );
}

function ConfirmationStep({ onBack }: { onBack(): void }) {
  const { t } = useTranslation(['settings', 'common', 'errors']);
  const services = useServices();
  const account = useAccount();
  const isOnline = useIsOnline();
  const isExpired = useSession((session) => session.isExpired);
  const [isUnderstood, setIsUnderstood] = useState(false);
  useBackButton(onBack);

  const deletion = useMutation({
    async mutationFn() {
      try {
        await deleteAccount();
      } catch (error) {
        // This code means that an earlier attempt succeeded and its response was lost.
        if (!hasErrorCode(error, 'account_deleted')) throw error;
      }
      await eraseDeletedAccount(services, account);
    },
  });

  async function confirmDeletion() {
    const isConfirmed = await confirmDestructiveAction({
      title: t('deletion.confirm.title'),
      message: t('deletion.confirm.message'),
      confirmLabel: t('deletion.confirm.action'),
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <SettingsPage
      title={t('deletion.title')}
      onDismiss={onBack}
      footer={
        <Button
          label={t('deletion.action')}
          tone="red"
          isDisabled={!isUnderstood || !isOnline || isExpired}
          isLoading={deletion.isPending}
          onPress={confirmDeletion}
        />
      }
    >
      <PageTitle
        title={t('deletion.confirmationStep.title')}
        subtitle={t('deletion.confirmationStep.subtitle', { email: account.email })}
      />
      {!isOnline && (
        <Notice
          tone="amber"
          icon="wifi-off"
          title={t('common:needsInternet.title')}
          message={t('common:needsInternet.message')}
        />
      )}
      {isExpired && (
        <Notice
          tone="amber"
          message={t('errors:unauthenticated')}
          action={{ label: t('signInAgain'), onPress: () => router.push('/sign-in') }}
        />
      )}
      <ListCard>
        {EFFECTS.map(({ key, icon }) => (
          <ListRow
            key={key}
            leading={<IconTile icon={icon} tone="muted" />}
            title={t(`deletion.effects.${key}.title`)}
            subtitle={t(`deletion.effects.${key}.message`)}
          />
        ))}
      </ListCard>
      <OptionCard
        role="checkbox"
        label={t('deletion.acknowledgement')}
        isSelected={isUnderstood}
        onPress={() => setIsUnderstood(!isUnderstood)}
      />
      <ErrorNotice error={deletion.error} />
      <AppText variant="secondary" color="muted">
        {t('deletion.carerNote')}
      </AppText>
    </SettingsPage>
  );
}
