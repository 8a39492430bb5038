import type { UseFormReturn } from 'react-hook-form';

import type { QuestionContent } from '@/api/generated/types.gen';
import { getToday } from '@/dates/calendar';
import { getRecord } from '@/db/records';
import type { Store } from '@/db/store';

import { isUpcoming } from '../links';
import { listUpcomingAppointments } from '../queries';
import { buildQuestionContent } from '../repository';

export type QuestionForm = UseFormReturn<QuestionContent>;

type QuestionParent = Pick<QuestionContent, 'parentType' | 'parentId'>;

export async function buildNewQuestion(
  store: Store,
  parent: QuestionParent,
): Promise<QuestionContent> {
  const appointmentId = await getDefaultAppointmentId(store, parent);
  return buildQuestionContent({ text: '', appointmentId, ...parent });
}

/** The parent itself if it is an upcoming or draft appointment, and otherwise the next one. */
async function getDefaultAppointmentId(
  store: Store,
  { parentType, parentId }: QuestionParent,
): Promise<string | null> {
  if (parentType === 'appointment' && parentId) {
    const parent = await getRecord(store, 'appointments', parentId);
    if (!parent || isUpcoming(parent)) return parentId;
  }
  const [next] = await listUpcomingAppointments(store, getToday());
  return next?.id ?? null;
}
