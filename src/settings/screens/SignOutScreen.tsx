import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { revokeSession } from '@/api/generated/sdk.gen';
import { retryUploads } from '@/attachments/transfer/useUploadQueue';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { ErrorNotice } from '@/components/ErrorNotice';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { confirmDestructiveAction } from '@/components/overlays/dialog';
import { PageTitle } from '@/components/PageTitle';
import { QueryState } from '@/components/states';
import { useServices } from '@/services/ServicesContext';
import { useAccount } from '@/session/AccountContext';
import { eraseSession } from '@/session/lifecycle';
import { useLocalQuery } from '@/session/localData';
import { useSession } from '@/session/sessionStore';
import { requestSync, useSyncStatus } from '@/sync/syncStatus';

import { SettingsPage } from '../components/SettingsPage';
import { listLocalOnlyData, type LocalOnlyData } from '../localOnlyData';

const REVOCATION_TIMEOUT_MS = 5_000;
const ICONS = {
  changes: 'cloud-off-outline',
  files: 'paperclip',
  drafts: 'pencil-outline',
} as const;

export function SignOutScreen() {
  const { t } = useTranslation('settings');
  const services = useServices();
  const account = useAccount();
  const query = useLocalQuery(['localOnlyData'], listLocalOnlyData);
  // A server restore ends the session, and rows marked as synced may then exist only on this phone.
  const isExpired = useSession((session) => session.isExpired);
  const mayLoseData = isExpired || query.data?.length !== 0;

  const signOut = useMutation({
    async mutationFn() {
      // Signing out must work offline. The token's only copy is erased either way.
      await revokeSession({ timeout: REVOCATION_TIMEOUT_MS }).catch(() => {});
      await eraseSession(services, account);
    },
  });

  async function confirmSignOut() {
    const isConfirmed = await confirmDestructiveAction({
      title: t('signOut.confirm.title'),
      message: t('signOut.confirm.message'),
      confirmLabel: t('signOut.confirm.action'),
    });
    if (isConfirmed) signOut.mutate();
  }

  const button = mayLoseData ? (
    <Button
      label={t('signOut.anyway')}
      variant="tinted"
      tone="red"
      isLoading={signOut.isPending}
      onPress={confirmSignOut}
    />
  ) : (
    <Button label={t('signOut.title')} isLoading={signOut.isPending} onPress={signOut.mutate} />
  );

  return (
    <SettingsPage title={t('signOut.title')} footer={!query.isPending && button}>
      <PageTitle title={t('signOut.heading')} subtitle={t('signOut.explanation')} />
      {isExpired && (
        <Notice
          tone="amber"
          icon="account-alert-outline"
          title={t('signOut.expired.title')}
          message={t('signOut.expired.message')}
          action={{ label: t('signInAgain'), onPress: () => router.push('/sign-in') }}
        />
      )}
      <QueryState query={query}>
        {(items) => items.length > 0 && <LocalOnlyWarning items={items} canSync={!isExpired} />}
      </QueryState>
      <ListCard>
        {!mayLoseData && (
          <ListRow
            leading={<IconTile icon="cloud-check-outline" tone="green" />}
            title={t('signOut.saved.title')}
            subtitle={t('signOut.saved.message')}
          />
        )}
        <ListRow
          leading={<IconTile icon="bell-off-outline" tone="plum" />}
          title={t('signOut.reminders.title')}
          subtitle={t('signOut.reminders.message')}
        />
        <ListRow
          leading={<IconTile icon="email-outline" tone="blue" />}
          title={t('signOut.returning.title')}
          subtitle={t('signOut.returning.message', { email: account.email })}
        />
      </ListCard>
    </SettingsPage>
  );
}

function LocalOnlyWarning({ items, canSync }: { items: LocalOnlyData[]; canSync: boolean }) {
  const { t } = useTranslation('settings');
  const syncError = useSyncStatus((status) => status.error);
  const sync = useMutation({ mutationFn: requestSync, onSuccess: retryUploads });
  return (
    <>
      <Notice
        tone="amber"
        icon="alert-outline"
        title={t('signOut.warning.title')}
        message={t('signOut.warning.message')}
      />
      <ListCard>
        {items.map(({ kind, count }) => (
          <ListRow
            key={kind}
            leading={<IconTile icon={ICONS[kind]} tone="amber" />}
            title={t(`signOut.${kind}.title`, { count })}
            subtitle={t(`signOut.${kind}.advice`)}
          />
        ))}
      </ListCard>
      {canSync && items.some(({ kind }) => kind !== 'drafts') && (
        <Button
          label={t('signOut.syncNow')}
          icon="sync"
          isLoading={sync.isPending}
          onPress={sync.mutate}
        />
      )}
      {sync.isSuccess && <ErrorNotice error={syncError} />}
      <Button
        label={t('signOut.exportFirst')}
        variant="plain"
        onPress={() => router.push('/settings/export')}
      />
    </>
  );
}
