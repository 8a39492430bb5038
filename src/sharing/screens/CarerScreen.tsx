import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { resendInvitation, revokeGrant } from '@/api/generated/sdk.gen';
import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Notice } from '@/components/Notice';
import { showToast } from '@/components/overlays/toast';
import { goBack, StackHeader } from '@/components/screen/headers';
import { QueryState } from '@/components/states';

import { AreaSection } from '../components/AreaSection';
import { OwnDataScreen } from '../components/OwnDataScreen';
import { PermissionBadge } from '../components/PermissionBadge';
import { PersonHeading } from '../components/PersonHeading';
import { selectItem, useGrants } from '../hooks/queries';
import { useRevocation } from '../hooks/useRevocation';

export function CarerScreen({ grantId }: { grantId: string }) {
  const { t } = useTranslation('sharing');
  const query = selectItem(useGrants(), grantId);
  const revocation = useRevocation({
    textKey: 'grantRevocation',
    sendRequest: () => revokeGrant({ path: { grantId } }),
    onRevoked: goBack,
  });

  return (
    <OwnDataScreen header={<StackHeader title={t('carers.screenTitle')} />}>
      {!revocation.isRevoked && (
        <QueryState query={query}>
          {({ carerName, carerEmail, areas, permission, status }) => (
            <>
              <PersonHeading name={carerName} email={carerEmail} tone="accent">
                <PermissionBadge permission={permission} />
              </PersonHeading>
              {status === 'invited' && <PendingInvitation grantId={grantId} />}
              <AreaSection title={t('carers.areasLabel')} areas={areas} />
              <Button
                label={t('carers.change')}
                icon="pencil-outline"
                onPress={() => router.push(`/carers/${grantId}/edit`)}
              />
              <Button
                label={t('grantRevocation.action')}
                variant="plain"
                tone="red"
                isLoading={revocation.isPending}
                onPress={() => revocation.confirmRevocation(carerName ?? carerEmail)}
              />
            </>
          )}
        </QueryState>
      )}
    </OwnDataScreen>
  );
}

function PendingInvitation({ grantId }: { grantId: string }) {
  const { t } = useTranslation('sharing');
  const request = useMutation({
    mutationFn: () => resendInvitation({ path: { grantId } }),
    onSuccess: () => showToast(t('invitation.sent')),
  });
  return (
    <>
      <Notice
        tone="amber"
        icon="clock-outline"
        title={t('carers.waitingTitle')}
        message={t('carers.waitingMessage')}
      />
      <Button
        label={t('carers.resend')}
        icon="email-fast-outline"
        variant="tinted"
        isLoading={request.isPending}
        onPress={request.mutate}
      />
      <ErrorNotice error={request.error} />
    </>
  );
}
