import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import { ListCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { SwitchRow } from '@/components/SwitchRow';

import { confirmRevocation } from '../confirmRevocation';
import { formatSyncStatus } from '../format';
import { ConnectionActions } from './ConnectionActions';
import { DeleteReadingsButton } from './DeleteReadingsButton';
import { FitbitNotice } from './FitbitNotice';
import { LatestReadings } from './LatestReadings';
import { useFitbitConnection } from '../hooks/useFitbitConnection';

export function FitbitCard() {
  const { t } = useTranslation('wearables');
  const isOnline = useIsOnline();
  const controls = useFitbitConnection();
  const name = t('fitbit.name');
  const tile = <IconTile icon="watch-variant" tone="blue" />;
  const status = controls.status.data;
  const connection = status?.connection;
  const isImporting = connection?.importState === 'importing';
  const isDisabled = !isOnline || controls.isPending;

  function describeStatus(): string {
    if (!connection) return t(status?.isAvailable ? 'status.notConnected' : 'status.unavailable');
    const { lastImportedAt } = connection;
    return formatSyncStatus(isImporting, lastImportedAt ? Date.parse(lastImportedAt) : undefined);
  }

  async function revokeIfConfirmed(): Promise<void> {
    if (await confirmRevocation(name)) controls.revoke();
  }

  return (
    <>
      <FitbitNotice {...controls} />
      <ListCard>
        {status ? (
          <SwitchRow
            leading={tile}
            title={name}
            subtitle={describeStatus()}
            value={!!connection || controls.isPending}
            isDisabled={isDisabled || (!status.isAvailable && !connection)}
            onChange={(isOn) => (isOn ? controls.connect() : revokeIfConfirmed())}
          />
        ) : (
          <ListRow leading={tile} title={name} />
        )}
        {!!connection?.lastImportedAt && (
          <LatestReadings source="fitbit" permittedMetrics={connection.metrics} />
        )}
        {connection && (
          <ConnectionActions
            name={name}
            isImporting={isImporting}
            isDisabled={isDisabled}
            onImport={controls.startImport}
            onRevoke={revokeIfConfirmed}
          />
        )}
      </ListCard>
      {connection === null && <DeleteReadingsButton source="fitbit" name={name} />}
    </>
  );
}
