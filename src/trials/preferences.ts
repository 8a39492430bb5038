import type { TownMatch } from '@/api/generated/types.gen';
import { type LocalSetting, readSetting, writeSetting } from '@/db/localSettings';
import type { Store } from '@/db/store';

/** The search options that this phone remembers. */
export interface SearchPreferences {
  town: TownMatch | null;
  /** null means any distance. It and sort have no effect without a town. */
  radiusKm: number | null;
  sort: 'fit' | 'distance';
  phases: number[];
  includeClosed: boolean;
  /** Whether the user has chosen to search without an age, so is not asked for one. */
  ignoresAge: boolean;
}

const PREFERENCES: LocalSetting<SearchPreferences> = {
  key: 'trialSearchPreferences',
  defaultValue: {
    town: null,
    radiusKm: null,
    sort: 'fit',
    phases: [],
    includeClosed: false,
    ignoresAge: false,
  },
};

export function getPreferences({ db }: Store): Promise<SearchPreferences> {
  return readSetting(db, PREFERENCES);
}

export async function updatePreferences(
  store: Store,
  changes: Partial<SearchPreferences>,
): Promise<void> {
  await writeSetting(store.db, PREFERENCES, { ...(await getPreferences(store)), ...changes });
}
