import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column, WrapRow } from '@/components/Layout';
import { PageTitle } from '@/components/PageTitle';
import { ProgressBar } from '@/components/ProgressBar';
import { QueryState } from '@/components/states';
import { formatDate, formatTime } from '@/i18n/format';
import { RecordAttachments } from '@/questions/components/RecordAttachments';
import { NotesSection } from '@/records/NotesSection';
import { RecordDetail } from '@/records/RecordDetail';
import { useLocalQuery } from '@/session/localData';
import { SyncBadge } from '@/sync/components/SyncBadge';

import { useTrackerAccess } from '../access';
import { ValueText } from '../components/ValueText';
import { useAuthorLabel } from '../entries/useAuthorLabel';
import { describeEntryValue } from '../format';
import { getEntryWithTracker } from '../repository';
import { getScaleLabels, SCALE_MAX } from '../scale';
import { SeizureDetails } from '../seizures/SeizureDetails';
import type { Entry, Tracker } from '../types';

export function EntryScreen({ entryId }: { entryId: string }) {
  const { t } = useTranslation('trackers');
  const { canEditEntry } = useTrackerAccess();
  const query = useLocalQuery(['entryWithTracker', entryId], (store) =>
    getEntryWithTracker(store, entryId),
  );
  const canEdit = !!query.data && canEditEntry(query.data.tracker, query.data.entry);
  const editHref = `/entries/${entryId}/edit`;
  return (
    <RecordDetail
      table="entries"
      recordId={entryId}
      title={t('entry.title')}
      editHref={editHref}
      canEdit={canEdit}
    >
      {() => (
        <QueryState query={query}>
          {({ tracker, entry }) => (
            <>
              <EntrySummary tracker={tracker} entry={entry} />
              {canEdit && tracker.builtIn === 'seizure' && entry.seizureType === null && (
                <Button
                  label={t('entry.addDetails')}
                  icon="pencil-outline"
                  onPress={() => router.push(editHref)}
                />
              )}
              <NotesSection title={t('entry.note')} notes={entry.note} />
              <RecordAttachments parentType="entry" parentId={entryId} canEdit={canEdit} />
            </>
          )}
        </QueryState>
      )}
    </RecordDetail>
  );
}

function EntrySummary({ tracker, entry }: { tracker: Tracker; entry: Entry }) {
  const { t } = useTranslation('trackers');
  const authorLabel = useAuthorLabel(entry.authorId);
  const isSeizure = tracker.builtIn === 'seizure';
  return (
    <>
      <PageTitle
        title={isSeizure ? t('seizure.name') : tracker.name}
        subtitle={`${formatDate(entry.recordedAt, 'full')}, ${formatTime(entry.recordedAt)}`}
      />
      <WrapRow>
        <Badge tone="blue" icon="account-outline" label={authorLabel} />
        <SyncBadge record={entry} showsSynced />
      </WrapRow>
      {isSeizure ? <SeizureDetails entry={entry} /> : <ValueCard tracker={tracker} entry={entry} />}
    </>
  );
}

function ValueCard({ tracker, entry }: { tracker: Tracker; entry: Entry }) {
  const { low, high } = getScaleLabels(tracker);
  return (
    <Card>
      <ValueText {...describeEntryValue(tracker, entry)} />
      {tracker.type === 'scale' && entry.value !== null && (
        <Column gap="xs">
          <ProgressBar fraction={entry.value / SCALE_MAX} label={tracker.name} />
          <WrapRow style={{ justifyContent: 'space-between' }}>
            <AppText variant="secondary" color="muted">
              {low}
            </AppText>
            <AppText variant="secondary" color="muted">
              {high}
            </AppText>
          </WrapRow>
        </Column>
      )}
    </Card>
  );
}
