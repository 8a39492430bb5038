import { getToday } from '@/dates/calendar';
import { getRecord } from '@/db/records';
import { foldText } from '@/db/search/terms';
import type { Store } from '@/db/store';
import {
  type LinkedQuestion,
  listAppointmentQuestions,
  listUpcomingAppointments,
} from '@/questions/queries';

import type { Appointment } from './repository';

interface CarryForwardOptions {
  source: Appointment;
  /** The unanswered questions of source. */
  questions: LinkedQuestion[];
  /** The other upcoming appointments, soonest first. A series contributes only its next one. */
  targets: Appointment[];
}

export async function getCarryForwardOptions(
  store: Store,
  sourceId: string,
): Promise<CarryForwardOptions | null> {
  const source = await getRecord(store, 'appointments', sourceId);
  if (!source) return null;
  const items = await listAppointmentQuestions(store, sourceId);
  const upcoming = await listUpcomingAppointments(store, getToday());
  const others = upcoming.filter(({ id }) => id !== sourceId);
  const seriesIds = others.map(({ seriesId }) => seriesId);
  return {
    source,
    questions: items.filter(({ question }) => !question.answered),
    targets: others.filter(
      ({ seriesId }, index) => !seriesId || seriesIds.indexOf(seriesId) === index,
    ),
  };
}

/** A target created since openedAt, or else the next with the same clinician, or else the next. */
export function chooseDefaultTarget(
  { source, targets }: CarryForwardOptions,
  openedAt: number,
): Appointment | undefined {
  const sourceClinician = foldText(source.clinician ?? '');
  return (
    targets.find(({ createdAt }) => createdAt > openedAt) ??
    targets.find(({ clinician }) => clinician && foldText(clinician) === sourceClinician) ??
    targets[0]
  );
}
