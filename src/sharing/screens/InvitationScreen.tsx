import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { createGrant } from '@/api/generated/sdk.gen';
import type { Invitation } from '@/api/generated/types.gen';
import { zInvitation } from '@/api/generated/zod.gen';
import { showToast } from '@/components/overlays/toast';
import { goBack } from '@/components/screen/headers';
import { FormCard } from '@/forms/FormCard';
import { TextField } from '@/forms/TextField';
import { createResolver } from '@/forms/validation';

import { AreasField } from '../components/AreasField';
import { InvitationConfirmation } from '../components/InvitationConfirmation';
import { OnlineFormScreen } from '../components/OnlineFormScreen';
import { PermissionField } from '../components/PermissionField';

// The generated schema uses zod's default pattern, which refuses accented addresses.
const invitationSchema = zInvitation.extend({
  carerEmail: z.email({ pattern: z.regexes.unicodeEmail }).toLowerCase(),
});

export function InvitationScreen() {
  const { t } = useTranslation(['sharing', 'common']);
  const { control, handleSubmit } = useForm<Invitation>({
    defaultValues: { carerEmail: '', areas: [], permission: 'read' },
    resolver: createResolver(invitationSchema),
  });
  const [unconfirmedInvitation, setUnconfirmedInvitation] = useState<Invitation | null>(null);
  const request = useMutation({ mutationFn: (body: Invitation) => createGrant({ body }) });

  const submitForm = handleSubmit((invitation) => {
    Keyboard.dismiss();
    setUnconfirmedInvitation(invitation);
  });

  function sendInvitation(invitation: Invitation) {
    setUnconfirmedInvitation(null);
    request.mutate(invitation, {
      onSuccess() {
        showToast(t('invitation.sent'));
        goBack();
      },
    });
  }

  return (
    <OnlineFormScreen
      title={t('carers.invite')}
      control={control}
      requestError={request.error}
      buttons={[{ label: t('common:continue'), isLoading: request.isPending, onPress: submitForm }]}
    >
      <FormCard>
        <TextField
          control={control}
          name="carerEmail"
          label={t('invitation.emailLabel')}
          hint={t('invitation.emailHint')}
          inputMode="email"
          autoComplete="off"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </FormCard>
      <FormCard>
        <AreasField
          control={control}
          name="areas"
          label={t('carers.areasLabel')}
          hint={t('carers.areasHint')}
        />
      </FormCard>
      <PermissionField control={control} name="permission" label={t('carers.permissionLabel')} />
      {unconfirmedInvitation && (
        <InvitationConfirmation
          invitation={unconfirmedInvitation}
          onConfirm={() => sendInvitation(unconfirmedInvitation)}
          onClose={() => setUnconfirmedInvitation(null)}
        />
      )}
    </OnlineFormScreen>
  );
}
