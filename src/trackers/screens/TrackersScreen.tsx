import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { TabHeader } from '@/components/screen/headers';
import { Screen } from '@/components/screen/Screen';
import { QueryState } from '@/components/states';
import { toCalendarDate } from '@/dates/calendar';
import { useNow } from '@/dates/useNow';
import { useLocalQuery } from '@/session/localData';
import { usePatient } from '@/session/PatientContext';
import { requestSync } from '@/sync/syncStatus';

import { useTrackerAccess } from '../access';
import { ArchivedSection } from '../components/ArchivedSection';
import { PresetsSection } from '../components/PresetsSection';
import { TrackerCard } from '../components/TrackerCard';
import { listTrackerOverviews, type TrackerOverview } from '../overviews';
import { SeizureTimerBanner } from '../seizures/SeizureTimerBanner';

export function TrackersScreen() {
  const { t } = useTranslation(['trackers', 'common']);
  const { isSelf } = usePatient();
  const { canRead } = useTrackerAccess();
  const today = toCalendarDate(useNow());
  const query = useLocalQuery(['trackerOverviews', today], (store) =>
    listTrackerOverviews(store, today),
  );
  return (
    <Screen
      onRefresh={requestSync}
      header={
        <TabHeader title={t('common:tabs.trackers')}>
          {isSelf && (
            <IconButton
              icon="plus"
              variant="filled"
              label={t('create')}
              onPress={() => router.push('/trackers/new')}
            />
          )}
        </TabHeader>
      }
    >
      <SeizureTimerBanner />
      <QueryState query={query}>
        {(trackers) => <TrackerList trackers={trackers.filter(canRead)} />}
      </QueryState>
    </Screen>
  );
}

function TrackerList({ trackers }: { trackers: TrackerOverview[] }) {
  const { t } = useTranslation('trackers');
  const { isSelf } = usePatient();
  const activeTrackers = trackers.filter(({ archived }) => !archived);
  return (
    <>
      {activeTrackers.length === 0 && (
        <EmptyState
          icon="chart-box-outline"
          title={t('list.emptyTitle')}
          message={isSelf ? t('list.emptyMessage') : t('list.emptyForCarer')}
        />
      )}
      {activeTrackers.map((tracker) => (
        <TrackerCard key={tracker.id} tracker={tracker} />
      ))}
      {isSelf && (
        <>
          <PresetsSection trackers={trackers} />
          <ListCard>
            <ListRow
              leading={<IconTile icon="watch-variant" tone="blue" />}
              title={t('list.connections')}
              subtitle={t('list.connectionsHint')}
              onPress={() => router.push('/connections')}
            />
          </ListCard>
        </>
      )}
      <ArchivedSection trackers={trackers.filter(({ archived }) => archived)} />
    </>
  );
}
