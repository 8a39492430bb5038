import { dequal } from 'dequal';
import { eq } from 'drizzle-orm';

import type { People } from '@/api/generated/types.gen';
import type { Db } from '@/db/database';
import { carers, pullPositions, sharedPatients } from '@/db/schema/people';

import { deleteSyncedRows, markLocalRowsForbidden } from './repository';

type PullPosition = Omit<typeof pullPositions.$inferSelect, 'ownerId'>;

/** Stores people, which the server sorts by id. Resolves to whether anything changed. */
export async function replacePeople(db: Db, people: People): Promise<boolean> {
  const stored: People = {
    patients: await db.select().from(sharedPatients).orderBy(sharedPatients.id),
    carers: await db.select().from(carers).orderBy(carers.id),
  };
  if (dequal(stored, people)) return false;

  for (const { id } of stored.patients) {
    if (!people.patients.some((patient) => patient.id === id)) await deletePatient(db, id);
  }
  await db.delete(sharedPatients);
  await db.delete(carers);
  for (const patient of people.patients) await db.insert(sharedPatients).values(patient);
  for (const carer of people.carers) await db.insert(carers).values(carer);
  return true;
}

/** Removes a patient whose grant has ended. The carer's unsent entries stay, shown as rejected. */
export async function deletePatient(db: Db, patientId: string): Promise<void> {
  await deleteSyncedRows(db, patientId);
  await markLocalRowsForbidden(db, patientId);
  await db.delete(pullPositions).where(eq(pullPositions.ownerId, patientId));
  await db.delete(sharedPatients).where(eq(sharedPatients.id, patientId));
}

export function getPullPosition(db: Db, ownerId: string): Promise<PullPosition | undefined> {
  return db.select().from(pullPositions).where(eq(pullPositions.ownerId, ownerId)).get();
}

export async function savePullPosition(
  db: Db,
  ownerId: string,
  { cursor, epoch, grantVersion }: PullPosition,
): Promise<void> {
  const position = { cursor, epoch, grantVersion };
  await db
    .insert(pullPositions)
    .values({ ownerId, ...position })
    .onConflictDoUpdate({ target: pullPositions.ownerId, set: position });
}
