import { and, eq, inArray } from 'drizzle-orm';

import { questions } from '@/db/schema/questions';
import type { Store } from '@/db/store';
import { t } from '@/i18n';

import { addQuestion } from './repository';

export const STARTER_TOPICS = [
  'dailyLife',
  'scanResults',
  'surgery',
  'radiotherapy',
  'chemotherapy',
  'seizures',
] as const;

export type StarterTopic = (typeof STARTER_TOPICS)[number];

export function listStarterQuestions(topic: StarterTopic): readonly string[] {
  return t(`questions:starters.topics.${topic}.questions`, { returnObjects: true });
}

/** The starter questions already on appointmentId's list, or with null, those waiting anywhere. */
export async function listAddedStarters(
  { db, ownerId }: Store,
  appointmentId: string | null,
): Promise<string[]> {
  const rows = await db
    .select({ text: questions.text })
    .from(questions)
    .where(
      and(
        eq(questions.ownerId, ownerId),
        appointmentId ? eq(questions.appointmentId, appointmentId) : eq(questions.answered, false),
        inArray(questions.text, STARTER_TOPICS.flatMap(listStarterQuestions)),
      ),
    );
  return rows.map(({ text }) => text);
}

/** Appends texts, in order, to the list of appointmentId. */
export async function addStarterQuestions(
  store: Store,
  appointmentId: string | null,
  texts: string[],
): Promise<void> {
  const firstSortOrder = Date.now();
  for (const [index, text] of texts.entries()) {
    await addQuestion(store, { text, appointmentId, sortOrder: firstSortOrder + index });
  }
}
