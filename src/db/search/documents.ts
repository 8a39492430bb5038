import type { SyncRow } from '@/api/generated/types.gen';
import { toLocalDateTime } from '@/dates/calendar';

/** In the order in which results are listed. The tables with the most rows come last. */
export const SEARCHABLE_TABLES = [
  'treatments',
  'medications',
  'conditions',
  'questions',
  'attachments',
  'appointments',
  'entries',
] as const;

export type SearchableTable = (typeof SEARCHABLE_TABLES)[number];

interface DocumentContent {
  occurredAt: number;
  title: string;
  body: string;
}

/** Returns null if row is a deletion or has no text to search. */
export function extractDocument({ table, content, createdAt }: SyncRow): DocumentContent | null {
  if (content === null) return null;
  switch (table) {
    case 'treatments': {
      const startsAt = toLocalDateTime(content.startDate, '12:00').getTime();
      return buildDocument(startsAt, content.title, content.notes);
    }
    case 'medications': {
      const doses = new Set(content.phases.map((phase) => phase.dose));
      return buildDocument(createdAt, content.name, [...doses].join(', '), content.instructions);
    }
    case 'conditions':
      return buildDocument(createdAt, content.label, content.code, content.notes);
    case 'questions':
      return buildDocument(createdAt, content.text, content.answer);
    case 'attachments':
      return buildDocument(createdAt, content.title);
    case 'appointments': {
      const { startsAt, title, clinician, location, notes } = content;
      return buildDocument(startsAt, title, clinician, location, notes);
    }
    case 'entries':
      return content.note ? buildDocument(content.recordedAt, '', content.note) : null;
    default:
      return null;
  }
}

function buildDocument(
  occurredAt: number,
  title: string,
  ...paragraphs: (string | null | undefined)[]
): DocumentContent {
  return { occurredAt, title, body: paragraphs.filter(Boolean).join('\n') };
}
