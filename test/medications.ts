import type { MedicationContent, MedicationPhase } from '@/api/generated/types.gen';
import { addCalendarDays, type CalendarDate } from '@/dates/calendar';
import { createId } from '@/db/ids';
import { saveRecord } from '@/db/records';
import type { Store } from '@/db/store';
import { loadDoseRecords } from '@/medications/doseRepository';
import { type Dose, type DoseRecords, listDoses } from '@/medications/doses';
import { countDaysBetween } from '@/medications/phases';

import { buildMedication, buildPhase } from './factories/medications';

/** dateTime without an offset is local time. */
export function setClock(dateTime: string): void {
  jest.useFakeTimers({ now: new Date(dateTime), advanceTimers: true });
}

export async function saveMedication(
  store: Store,
  phases: Partial<MedicationPhase>[],
  overrides: Partial<MedicationContent> = {},
): Promise<string> {
  const id = createId();
  const content = buildMedication({ phases: phases.map(buildPhase), ...overrides });
  await saveRecord(store, 'medications', id, content);
  return id;
}

export function listDosesBetween(
  records: DoseRecords,
  firstDate: CalendarDate,
  lastDate: CalendarDate,
): Dose[] {
  return Array.from({ length: countDaysBetween(firstDate, lastDate) + 1 }, (_, index) =>
    listDoses(records, addCalendarDays(firstDate, index)),
  ).flat();
}

export async function loadDoses(
  store: Store,
  firstDate = '2027-01-01',
  lastDate = '2027-12-31',
): Promise<Dose[]> {
  return listDosesBetween(await loadDoseRecords(store, firstDate, lastDate), firstDate, lastDate);
}
