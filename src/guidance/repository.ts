import { eq } from 'drizzle-orm';

import { savedTrials } from '@/db/schema/savedTrials';
import type { Store } from '@/db/store';

/** Saved trials belong to the signed-in account, whichever patient is selected. */
export async function countSavedTrials({ db, accountId }: Store): Promise<number> {
  return db.$count(savedTrials, eq(savedTrials.ownerId, accountId));
}
