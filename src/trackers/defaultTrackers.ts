import type { TrackerContent } from '@/api/generated/types.gen';
import { deriveId } from '@/db/ids';
import { saveRecord } from '@/db/records';
import type { Store } from '@/db/store';
import { t } from '@/i18n';

export const DEFAULT_TRACKER_KINDS = ['symptom', 'seizure', 'mood'] as const;
export type DefaultTrackerKind = (typeof DEFAULT_TRACKER_KINDS)[number];

export const TRACKER_APPEARANCE = {
  symptom: { icon: 'head-outline', tone: 'amber' },
  seizure: { icon: 'flash', tone: 'red' },
  mood: { icon: 'emoticon-outline', tone: 'accent' },
} as const;

export function createDefaultTracker(store: Store, kind: DefaultTrackerKind): Promise<void> {
  return saveRecord(
    store,
    'trackers',
    deriveId(store.ownerId, 'tracker', kind),
    buildDefaultTracker(kind),
  );
}

function buildDefaultTracker(kind: DefaultTrackerKind): TrackerContent {
  const isScale = kind !== 'seizure';
  return {
    name: t(`trackers:defaults.${kind}.name`),
    type: isScale ? 'scale' : 'count',
    unit: null,
    choices: null,
    builtIn: kind,
    reminderTime: null,
    archived: false,
    higherIsBetter: kind === 'mood',
    lowLabel: isScale ? t(`trackers:defaults.${kind}.low`) : null,
    highLabel: isScale ? t(`trackers:defaults.${kind}.high`) : null,
  };
}
