import type { Area, BuiltInKind } from '@/api/generated/types.gen';
import { useAccount } from '@/session/AccountContext';
import { usePatient } from '@/session/PatientContext';

import type { Entry, Tracker } from './types';

const AREA_BY_KIND: Record<BuiltInKind, Area> = {
  symptom: 'symptoms',
  seizure: 'seizures',
  mood: 'mood',
  none: 'customTrackers',
};

interface TrackerAccess {
  canRead(tracker: Tracker): boolean;
  canAddEntry(tracker: Tracker): boolean;
  canEditEntry(tracker: Tracker, entry: Entry): boolean;
}

export function useTrackerAccess(): TrackerAccess {
  const patient = usePatient();
  const { accountId } = useAccount();
  const canAddEntry = (tracker: Tracker) => patient.canWrite(AREA_BY_KIND[tracker.builtIn]);
  return {
    canRead: (tracker) => patient.canRead(AREA_BY_KIND[tracker.builtIn]),
    canAddEntry,
    canEditEntry: (tracker, entry) =>
      patient.isSelf || (canAddEntry(tracker) && entry.authorId === accountId),
  };
}
