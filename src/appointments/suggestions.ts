import { desc, eq } from 'drizzle-orm';

import { appointments } from '@/db/schema/appointments';
import { countMatchingPrefixes, extractQueryPrefixes, foldText } from '@/db/search/terms';
import type { Store } from '@/db/store';

export type SuggestedField = 'location' | 'clinician';

const SAMPLE_SIZE = 300;
const MAX_SUGGESTION_COUNT = 3;

/** The values of field in the latest appointments, latest first, each in its latest spelling. */
export async function listRecentValues(
  { db, ownerId }: Store,
  field: SuggestedField,
): Promise<string[]> {
  const rows = await db
    .select({ value: appointments[field] })
    .from(appointments)
    .where(eq(appointments.ownerId, ownerId))
    .orderBy(desc(appointments.startsAt))
    .limit(SAMPLE_SIZE);
  const values = rows.flatMap(({ value }) => value ?? []);
  const foldedValues = values.map(foldText);
  return values.filter((_, index) => foldedValues.indexOf(foldedValues[index]!) === index);
}

/** The first few values that match text as a search would. None once text is one of values. */
export function filterSuggestions(values: string[], text: string): string[] {
  if (values.includes(text.trim())) return [];
  const prefixes = extractQueryPrefixes(text);
  return values
    .filter((value) => countMatchingPrefixes(value, prefixes) === prefixes.length)
    .slice(0, MAX_SUGGESTION_COUNT);
}
