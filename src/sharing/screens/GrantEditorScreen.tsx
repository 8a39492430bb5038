import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { updateGrant } from '@/api/generated/sdk.gen';
import type { Grant, GrantScope } from '@/api/generated/types.gen';
import { zGrantScope } from '@/api/generated/zod.gen';
import { showToast } from '@/components/overlays/toast';
import { PageTitle } from '@/components/PageTitle';
import { goBack, StackHeader } from '@/components/screen/headers';
import { QueryState } from '@/components/states';
import { FormCard } from '@/forms/FormCard';
import { createResolver } from '@/forms/validation';

import { sortAreas } from '../areas';
import { AreasField } from '../components/AreasField';
import { OnlineFormScreen } from '../components/OnlineFormScreen';
import { OwnDataScreen } from '../components/OwnDataScreen';
import { PermissionField } from '../components/PermissionField';
import { selectItem, useGrants, useSharingRefresh } from '../hooks/queries';

export function GrantEditorScreen({ grantId }: { grantId: string }) {
  const { t } = useTranslation('sharing');
  const query = selectItem(useGrants(), grantId);
  if (query.data) return <GrantForm grant={query.data} />;
  return (
    <OwnDataScreen header={<StackHeader title={t('carers.change')} dismissal="close" />}>
      <QueryState query={query}>{() => null}</QueryState>
    </OwnDataScreen>
  );
}

function GrantForm({ grant }: { grant: Grant }) {
  const { t } = useTranslation(['sharing', 'common']);
  const { control, handleSubmit } = useForm<GrantScope>({
    defaultValues: { areas: sortAreas(grant.areas), permission: grant.permission },
    resolver: createResolver(zGrantScope),
  });
  const request = useMutation({
    mutationFn: (body: GrantScope) => updateGrant({ path: { grantId: grant.id }, body }),
    onSuccess: useSharingRefresh(),
  });

  const submitForm = handleSubmit((scope) =>
    request.mutate(scope, {
      onSuccess() {
        showToast(t('carers.saved'));
        goBack();
      },
    }),
  );

  return (
    <OnlineFormScreen
      title={t('carers.change')}
      control={control}
      requestError={request.error}
      buttons={[{ label: t('common:save'), isLoading: request.isPending, onPress: submitForm }]}
    >
      <PageTitle title={grant.carerName ?? t('carers.screenTitle')} subtitle={grant.carerEmail} />
      <FormCard>
        <AreasField
          control={control}
          name="areas"
          label={t('carers.areasLabel')}
          hint={t('carers.areasHint')}
        />
      </FormCard>
      <PermissionField control={control} name="permission" label={t('carers.permissionLabel')} />
    </OnlineFormScreen>
  );
}
