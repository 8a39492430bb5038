import type { TrackerContent } from '@/api/generated/types.gen';
import { deriveId } from '@/db/ids';
import { saveRecord } from '@/db/records';
import type { Store } from '@/db/store';
import { t } from '@/i18n';

export const DEFAULT_TRACKER_KINDS = ['symptom', 'seizure', 'mood'] as const;
export type DefaultTrackerKind = (typeof DEFAULT_TRACKER_KINDS)[number];

export const NAMED_SYMPTOMS = [
  'headache',
  'fatigue',
  'nausea',
  'memory',
  'speech',
  'weakness',
  'vision',
  'balance',
] as const;
export type NamedSymptom = (typeof NAMED_SYMPTOMS)[number];

export const TRACKER_APPEARANCE = {
  symptom: { icon: 'head-outline', tone: 'amber' },
  seizure: { icon: 'flash', tone: 'red' },
  mood: { icon: 'emoticon-outline', tone: 'accent' },
} as const;

/** A tracker that can be switched on without the editor. */
export interface TrackerPreset {
  id: string;
  content: TrackerContent;
}

export function listTrackerPresets(ownerId: string): TrackerPreset[] {
  return [
    ...DEFAULT_TRACKER_KINDS.map((kind) => ({
      id: derivePresetId(ownerId, kind),
      content: buildDefaultTracker(kind),
    })),
    ...NAMED_SYMPTOMS.map((symptom) => ({
      id: derivePresetId(ownerId, symptom),
      content: buildSymptomTracker(symptom),
    })),
  ];
}

export function derivePresetId(ownerId: string, key: DefaultTrackerKind | NamedSymptom): string {
  return deriveId(ownerId, 'tracker', key);
}

export function createDefaultTracker(store: Store, kind: DefaultTrackerKind): Promise<void> {
  const id = derivePresetId(store.ownerId, kind);
  return saveRecord(store, 'trackers', id, buildDefaultTracker(kind));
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

function buildSymptomTracker(symptom: NamedSymptom): TrackerContent {
  return {
    ...buildDefaultTracker('symptom'),
    name: t(`trackers:symptoms.${symptom}`),
    lowLabel: t('trackers:symptomScale.low'),
    highLabel: t('trackers:symptomScale.high'),
  };
}
