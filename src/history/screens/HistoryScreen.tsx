import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Column } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { toCalendarDate } from '@/dates/calendar';
import { useNow } from '@/dates/useNow';
import { formatDate, formatTime } from '@/i18n/format';
import { usePatient } from '@/session/PatientContext';
import { spacing } from '@/theme/tokens';
import type { Tracker } from '@/trackers/types';

import { EntryList } from '../components/EntryList';
import { HistoryOverview } from '../components/HistoryOverview';
import { RangeSelector } from '../components/RangeSelector';
import { TrackerFrame } from '../components/TrackerFrame';
import { describeRangeError, type RangeSelection, resolveRange } from '../rangeSelection';

const DEFAULT_DAY_COUNT = 30;

export function HistoryScreen({ trackerId }: { trackerId: string }) {
  const { isSelf } = usePatient();
  const [selection, setSelection] = useState<RangeSelection>(DEFAULT_DAY_COUNT);
  const range = resolveRange(selection, toCalendarDate(useNow()));
  const rangeError = describeRangeError(range);
  return (
    <TrackerFrame trackerId={trackerId}>
      {(tracker) => (
        <EntryList
          tracker={tracker}
          range={range}
          getGroupTitle={({ recordedAt }) => formatDate(recordedAt, 'monthYear')}
          header={
            <Column style={{ paddingBottom: spacing.md }}>
              <RangeSelector selection={selection} range={range} onChange={setSelection} />
              {rangeError ? (
                <Notice tone="red" icon="alert-circle-outline" message={rangeError} />
              ) : (
                <HistoryOverview tracker={tracker} range={range} />
              )}
              {isSelf && <EditTrackerRow tracker={tracker} />}
            </Column>
          }
        />
      )}
    </TrackerFrame>
  );
}

function EditTrackerRow({ tracker: { id, archived, reminderTime } }: { tracker: Tracker }) {
  const { t } = useTranslation(['history', 'trackers']);
  const reminder = reminderTime
    ? t('reminderAt', { time: formatTime(reminderTime) })
    : t('noReminder');
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="pencil-outline" tone="muted" />}
        title={t('trackers:edit')}
        subtitle={archived ? t('archived') : reminder}
        onPress={() => router.push(`/trackers/${id}/edit`)}
      />
    </ListCard>
  );
}
