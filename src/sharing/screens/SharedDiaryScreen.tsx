import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { leavePatient } from '@/api/generated/sdk.gen';
import { Button } from '@/components/Button';
import { goBack, StackHeader } from '@/components/screen/headers';
import { QueryState } from '@/components/states';
import { useLocalMutation } from '@/session/localData';
import { selectPatient } from '@/session/patientSelection';
import { requestSync } from '@/sync/syncStatus';

import { AreaSection } from '../components/AreaSection';
import { OwnDataScreen } from '../components/OwnDataScreen';
import { PermissionBadge } from '../components/PermissionBadge';
import { PersonHeading } from '../components/PersonHeading';
import { selectItem } from '../hooks/queries';
import { useRevocation } from '../hooks/useRevocation';
import { useSharedPatients } from '../hooks/useSharedPatients';
import { pushLocalChanges } from '../pushLocalChanges';

/** A grant as its carer sees it. */
export function SharedDiaryScreen({ patientId }: { patientId: string }) {
  const { t } = useTranslation(['sharing', 'common']);
  const query = selectItem(useSharedPatients(), patientId);
  const name = query.data?.displayName ?? t('common:unnamedPerson');
  const selection = useLocalMutation(selectPatient);
  const revocation = useRevocation({
    textKey: 'leaving',
    async sendRequest() {
      // The server would reject the carer's unsent entries once the grant has ended.
      await pushLocalChanges();
      await leavePatient({ path: { patientId } });
      void requestSync();
    },
    onRevoked: goBack,
  });

  function openDiary() {
    selection.mutate(patientId, { onSuccess: () => router.dismissTo('/') });
  }

  return (
    <OwnDataScreen header={<StackHeader title={t('sharedDiaries.title')} />}>
      {!revocation.isRevoked && (
        <QueryState query={query}>
          {({ areas, permission }) => (
            <>
              <PersonHeading name={name} tone="blue">
                <PermissionBadge permission={permission} />
              </PersonHeading>
              <AreaSection title={t('sharedDiaries.areasLabel')} areas={areas} />
              <Button label={t('sharedDiaries.open')} onPress={openDiary} />
              <Button
                label={t('leaving.action')}
                variant="plain"
                tone="red"
                isLoading={revocation.isPending}
                onPress={() => revocation.confirmRevocation(name)}
              />
            </>
          )}
        </QueryState>
      )}
    </OwnDataScreen>
  );
}
