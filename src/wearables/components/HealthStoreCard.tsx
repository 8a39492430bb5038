import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Notice } from '@/components/Notice';
import { SwitchRow } from '@/components/SwitchRow';
import { useServices } from '@/services/ServicesContext';

import { confirmRevocation } from '../confirmRevocation';
import { formatSyncStatus } from '../format';
import { ConnectionActions } from './ConnectionActions';
import { DeleteReadingsButton } from './DeleteReadingsButton';
import { LatestReadings } from './LatestReadings';
import {
  type HealthStoreControls,
  useHealthStoreConnection,
} from '../hooks/useHealthStoreConnection';

export function HealthStoreCard() {
  const { t } = useTranslation('wearables');
  const name = t(`${useServices().healthStore.kind}.name`);
  const controls = useHealthStoreConnection();
  const { availability = 'available', connection, isConnecting, isImporting } = controls;
  if (!connection) return null;

  const { status, lastImport } = connection;
  const isConnected = status === 'connected';
  const isAvailable = availability === 'available';
  const disconnectedText = t(isAvailable ? 'status.notConnected' : 'status.unavailable');

  async function revokeIfConfirmed(): Promise<void> {
    if (await confirmRevocation(name)) controls.revoke();
  }

  return (
    <>
      <ListCard>
        <SwitchRow
          leading={<IconTile icon="heart-outline" tone="blue" />}
          title={name}
          subtitle={
            isConnected ? formatSyncStatus(isImporting, lastImport?.time) : disconnectedText
          }
          value={isConnected || isConnecting}
          isDisabled={isConnecting || (!isAvailable && !isConnected)}
          onChange={(isOn) => (isOn ? controls.connect() : revokeIfConfirmed())}
        />
        {lastImport && !lastImport.isEmpty && (
          <LatestReadings source="healthstore" permittedMetrics={lastImport.metrics} />
        )}
        {isConnected && (
          <ConnectionActions
            name={name}
            isImporting={isImporting}
            onImport={controls.startImport}
            onRevoke={revokeIfConfirmed}
          />
        )}
      </ListCard>
      <HealthStoreNotice {...controls} />
      {status === 'revoked' && <DeleteReadingsButton source="healthstore" name={name} />}
    </>
  );
}

function HealthStoreNotice({ availability, connection, hasFailed }: HealthStoreControls) {
  const { t } = useTranslation('wearables');
  const { kind, openSettings } = useServices().healthStore;
  const name = t(`${kind}.name`);
  const action = { label: t(`${kind}.open`), onPress: openSettings };

  if (availability === 'unsupported') {
    return <Notice tone="muted" message={t('healthStore.unsupported', { name })} />;
  }
  if (availability === 'updateRequired') {
    return (
      <Notice
        tone="amber"
        message={t('healthStore.updateRequired', { name })}
        action={{ label: t('healthStore.install', { name }), onPress: openSettings }}
      />
    );
  }
  if (hasFailed) return <Notice tone="amber" message={t('healthStore.failed', { name })} />;
  if (connection?.status === 'denied') {
    return (
      <Notice
        tone="amber"
        title={t('healthStore.deniedTitle')}
        message={t('healthStore.denied', { name })}
        action={action}
      />
    );
  }
  if (connection?.status === 'revoked') {
    return <Notice tone="blue" message={t('healthStore.revoked', { name })} action={action} />;
  }
  if (connection?.lastImport?.isEmpty) {
    return (
      <Notice
        tone="blue"
        title={t('healthStore.emptyTitle')}
        message={t(`${kind}.empty`)}
        action={action}
      />
    );
  }
  return null;
}
