import { eq } from 'drizzle-orm';

import type { LocalSetting } from '@/db/localSettings';
import { appointments } from '@/db/schema/appointments';
import { medications } from '@/db/schema/medications';
import type { Store } from '@/db/store';
import { getProfile } from '@/profile/useProfile';

/** Whether each step of setting up is complete. */
export type FirstSteps = Record<'medication' | 'appointment' | 'careTeam', boolean>;

export const ARE_FIRST_STEPS_HIDDEN: LocalSetting<boolean> = {
  key: 'areFirstStepsHidden',
  defaultValue: false,
};

export async function getFirstSteps(store: Store): Promise<FirstSteps> {
  return {
    medication: await hasRows(store, medications),
    appointment: await hasRows(store, appointments),
    careTeam: !!(await getProfile(store))?.careTeamPhone,
  };
}

async function hasRows(
  { db, ownerId }: Store,
  table: typeof medications | typeof appointments,
): Promise<boolean> {
  const rows = await db
    .select({ id: table.id })
    .from(table)
    .where(eq(table.ownerId, ownerId))
    .limit(1);
  return rows.length > 0;
}
