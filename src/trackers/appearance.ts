import type { TrackerType } from '@/api/generated/types.gen';
import type { IconName } from '@/components/Icon';
import type { Tone } from '@/theme/tokens';

import {
  derivePresetId,
  NAMED_SYMPTOMS,
  type NamedSymptom,
  TRACKER_APPEARANCE,
} from './defaultTrackers';
import type { Tracker } from './types';

const SYMPTOM_ICONS: Record<NamedSymptom, IconName> = {
  headache: 'head-alert-outline',
  fatigue: 'battery-30',
  nausea: 'emoticon-sick-outline',
  memory: 'head-question-outline',
  speech: 'account-voice',
  weakness: 'arm-flex-outline',
  vision: 'eye-outline',
  balance: 'walk',
};

const TYPE_ICONS: Record<TrackerType, IconName> = {
  scale: 'gauge',
  boolean: 'check-circle-outline',
  count: 'tally-mark-5',
  number: 'ruler',
  choice: 'format-list-bulleted',
};

export function getTrackerAppearance(tracker: Tracker): { icon: IconName; tone: Tone } {
  if (tracker.builtIn === 'none') return { icon: TYPE_ICONS[tracker.type], tone: 'accent' };

  const { icon, tone } = TRACKER_APPEARANCE[tracker.builtIn];
  const symptom = NAMED_SYMPTOMS.find((key) => derivePresetId(tracker.ownerId, key) === tracker.id);
  return { icon: symptom ? SYMPTOM_ICONS[symptom] : icon, tone };
}

/** Never amber, green or blue, which on a chart mean periods and wearables. */
export function getChartTone(tracker: Tracker): Tone {
  return tracker.builtIn === 'seizure' ? 'red' : 'accent';
}
