import { setISODay } from 'date-fns';

import { getRecord } from '@/db/records';
import type { Store } from '@/db/store';
import { t } from '@/i18n';
import { conflicts } from '@/i18n/en/conflicts';
import { formatDate, formatDateTime } from '@/i18n/format';

type FieldName = keyof typeof conflicts.fields;

export interface FieldDescription {
  name: FieldName;
  label: string;
  text: string | null;
}

// A field is shown if it has a label, in the order of the labels.
const FIELD_NAMES = Object.keys(conflicts.fields) as FieldName[];
const INSTANT_FIELDS: FieldName[] = ['startsAt', 'recordedAt', 'takenAt', 'stoppedAt'];
const DATE_FIELDS: FieldName[] = [
  'startDate',
  'endDate',
  'since',
  'scheduledDate',
  'diagnosisDate',
];
const ENUM_FIELDS: FieldName[] = [
  'kind',
  'status',
  'role',
  'seizureType',
  'diseaseSetting',
  'workStatus',
  'careNeeds',
  'incomeBand',
];

/** Describes the content of a record of any table in the user's words. */
export async function describeContent(
  store: Store,
  content: Record<string, unknown>,
): Promise<FieldDescription[]> {
  return describeFields({ ...content, ...(await resolveReferences(store, content)) });
}

/** Maps each field of content that holds another record's id to that record's name. */
async function resolveReferences(
  store: Store,
  { medicationId, trackerId, appointmentId }: Record<string, unknown>,
): Promise<object> {
  if (typeof medicationId === 'string') {
    return { medicationId: (await getRecord(store, 'medications', medicationId))?.name };
  }
  if (typeof trackerId === 'string') {
    return { trackerId: (await getRecord(store, 'trackers', trackerId))?.name };
  }
  if (typeof appointmentId === 'string') {
    return { appointmentId: (await getRecord(store, 'appointments', appointmentId))?.title };
  }
  return {};
}

function describeFields(content: Record<string, unknown>): FieldDescription[] {
  return FIELD_NAMES.filter((name) => name in content).map((name) => ({
    name,
    label: t(`conflicts:fields.${name}`),
    text: formatValue(name, content[name]),
  }));
}

function formatValue(name: FieldName, value: unknown): string | null {
  if (value === null || value === undefined) return null;
  if (typeof value === 'boolean') return value ? t('common:yes') : t('common:no');
  if (Array.isArray(value)) {
    return value.map((item) => formatValue(name, item)).join(name === 'phases' ? '\n\n' : ', ');
  }
  if (typeof value === 'object') {
    return describeFields({ ...value })
      .filter(({ text }) => text)
      .map(({ label, text }) => `${label}: ${text}`)
      .join('\n');
  }
  if (name === 'weekdays') return formatDate(setISODay(Date.now(), Number(value)), 'weekday');
  if (INSTANT_FIELDS.includes(name)) return formatDateTime(Number(value));
  if (DATE_FIELDS.includes(name)) return formatDate(String(value));
  return ENUM_FIELDS.includes(name) ? toSentenceCase(String(value)) : String(value);
}

/** "tonicClonic" and "tonic_clonic" both become "Tonic clonic". */
function toSentenceCase(identifier: string): string {
  const words = identifier.replace(/_|(?=[A-Z])/g, ' ').toLowerCase();
  return words.charAt(0).toUpperCase() + words.slice(1);
}
