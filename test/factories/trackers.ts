import type { EntryContent, TrackerContent } from '@/api/generated/types.gen';

export function buildTracker(overrides: Partial<TrackerContent> = {}): TrackerContent {
  return {
    name: 'Mood',
    type: 'scale',
    unit: null,
    choices: null,
    builtIn: 'mood',
    reminderTime: null,
    archived: false,
    higherIsBetter: true,
    lowLabel: null,
    highLabel: null,
    ...overrides,
  };
}

export function buildEntry(trackerId: string, overrides: Partial<EntryContent> = {}): EntryContent {
  return {
    trackerId,
    recordedAt: Date.now(),
    valueType: 'scale',
    value: 5,
    choice: null,
    seizureDurationSec: null,
    seizureType: null,
    witnessed: null,
    rescueMedicationGiven: null,
    note: null,
    ...overrides,
  };
}
