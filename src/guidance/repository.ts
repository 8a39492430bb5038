import { eq } from 'drizzle-orm';

import { conditions } from '@/db/schema/conditions';
import { savedTrials } from '@/db/schema/savedTrials';
import type { Store } from '@/db/store';

interface GuidanceCounts {
  savedTrialCount: number;
  conditionCount: number;
}

export async function getGuidanceCounts({ db, ownerId }: Store): Promise<GuidanceCounts> {
  return {
    savedTrialCount: await db.$count(savedTrials, eq(savedTrials.ownerId, ownerId)),
    conditionCount: await db.$count(conditions, eq(conditions.ownerId, ownerId)),
  };
}
