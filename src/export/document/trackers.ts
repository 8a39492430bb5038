import { toCalendarDate } from '@/dates/calendar';
import type { Store } from '@/db/store';
import { t } from '@/i18n';
import { formatDate, formatDateTime, formatTime, joinDetails } from '@/i18n/format';
import { html, type Html } from '@/i18n/html';
import { describeEntryValue, formatEntryValue } from '@/trackers/format';
import { listCarers } from '@/trackers/repository';
import type { Entry, Tracker } from '@/trackers/types';

import { groupItems } from '../groupItems';
import { listRecords } from '../repository';
import { renderItem, renderSubheading } from './layout';

const KIND_ORDER: Tracker['builtIn'][] = ['seizure', 'symptom', 'mood', 'none'];
const BAR_POINTS_PER_UNIT = 5;

type CarerNames = Map<string, string | null>;

export async function renderTrackers(store: Store): Promise<Html[]> {
  const allEntries = await listRecords(store, 'entries', ({ recordedAt }) => recordedAt);
  const entriesByTracker = groupItems(allEntries, ({ trackerId }) => trackerId);
  const carerNames = new Map(
    (await listCarers(store)).map(({ id, displayName }) => [id, displayName]),
  );

  const trackers = await listRecords(store, 'trackers', ({ builtIn }) =>
    KIND_ORDER.indexOf(builtIn),
  );
  return trackers.map((tracker) => {
    const entries = entriesByTracker.get(tracker.id) ?? [];
    const months = groupItems(entries, ({ recordedAt }) => toCalendarDate(recordedAt).slice(0, 7));
    return html`<div>
      ${renderSubheading(tracker.name, describeTracker(tracker, entries.length))}
      ${
        tracker.builtIn === 'seizure'
          ? entries.map((entry) => renderEntry(tracker, entry, carerNames))
          : [...months.values()].map((month) => renderMonth(tracker, month, carerNames))
      }
    </div>`;
  });
}

function describeTracker({ type, unit, lowLabel, highLabel }: Tracker, entryCount: number): string {
  return joinDetails(
    t('dataExport:document.entryCount', { count: entryCount }),
    type === 'scale' ? t('dataExport:document.scale') : unit,
    lowLabel && t('dataExport:document.scaleEnd', { value: 0, label: lowLabel }),
    highLabel && t('dataExport:document.scaleEnd', { value: 10, label: highLabel }),
  );
}

/** Every entry has a cell. One with a note or another author is also listed in full. */
function renderMonth(tracker: Tracker, entries: Entry[], carerNames: CarerNames): Html {
  const detailedEntries = entries.filter(
    ({ note, authorId, ownerId }) => note || authorId !== ownerId,
  );
  // The name is repeated, because a tracker can run over several pages.
  const heading = joinDetails(tracker.name, formatDate(entries[0]!.recordedAt, 'monthYear'));
  return html`<div class="month">
      <h4>${heading}</h4>
      ${entries.map((entry) => renderCell(tracker, entry))}
    </div>
    <div class="notes">
      ${detailedEntries.map((entry) => renderEntry(tracker, entry, carerNames))}
    </div>`;
}

function renderCell(tracker: Tracker, entry: Entry): Html {
  const { recordedAt, value } = entry;
  const time = `${formatDate(recordedAt, 'dayMonth')}, ${formatTime(recordedAt)}`;
  const parts = [
    html`<span class="muted">${time}</span>`,
    html`<b dir="auto">${describeEntryValue(tracker, entry).amount}</b>`,
    tracker.type === 'scale' &&
      html`<i class="bar" style="width: ${(value ?? 0) * BAR_POINTS_PER_UNIT}pt"></i>`,
  ];
  return html`<div class="cell">${parts}</div>`;
}

function renderEntry(tracker: Tracker, entry: Entry, carerNames: CarerNames): Html {
  const name = carerNames.get(entry.authorId);
  const author = name
    ? t('trackers:entry.addedByName', { name })
    : t('trackers:entry.addedByCarer');
  return renderItem({
    label: formatDateTime(entry.recordedAt),
    title: formatEntryValue(tracker, entry),
    details: joinDetails(
      entry.seizureType && t(`trackers:seizure.types.${entry.seizureType}.label`),
      entry.witnessed && t('trackers:seizure.witnessed'),
      entry.rescueMedicationGiven && t('trackers:seizure.rescueGiven'),
      entry.authorId !== entry.ownerId && author,
    ),
    text: entry.note,
  });
}
