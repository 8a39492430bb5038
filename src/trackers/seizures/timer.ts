import type { UseQueryResult } from '@tanstack/react-query';
import { differenceInSeconds } from 'date-fns';

import { createId } from '@/db/ids';
import { type LocalSetting, readSetting, writeSetting } from '@/db/localSettings';
import { saveRecord } from '@/db/records';
import type { Store } from '@/db/store';
import { useLocalQuery } from '@/session/localData';

import { isValidSeizureDuration } from '../entries/entryForm';

/** Only the start is stored, so nothing has to run while the app is closed. */
export interface SeizureTimer {
  trackerId: string;
  startedAt: number;
}

/** The selected patient's timer on this phone. The data is null if none is running. */
export function useSeizureTimer(): UseQueryResult<SeizureTimer | null> {
  return useLocalQuery(['seizureTimer'], getTimer);
}

/** Does nothing if the timer is already running. */
export async function startTimer(store: Store, timer: SeizureTimer): Promise<void> {
  if (await getTimer(store)) return;
  await writeSetting(store.db, getTimerSetting(store), timer);
}

/**
 * Saves the seizure and resolves to its entry's id, or to null if no timer is running.
 * A duration that the server would reject is saved as unknown.
 */
export async function stopTimer(store: Store, stoppedAt: number): Promise<string | null> {
  const timer = await getTimer(store);
  if (!timer) return null;

  const entryId = createId();
  const durationSec = differenceInSeconds(stoppedAt, timer.startedAt);
  await saveRecord(store, 'entries', entryId, {
    trackerId: timer.trackerId,
    // startedAt is in the future if the phone's clock was set back meanwhile.
    recordedAt: Math.min(timer.startedAt, stoppedAt),
    valueType: 'count',
    value: 1,
    choice: null,
    seizureDurationSec: isValidSeizureDuration(durationSec) ? durationSec : null,
    seizureType: null,
    witnessed: null,
    rescueMedicationGiven: null,
    note: null,
  });
  await clearTimer(store);
  return entryId;
}

export function clearTimer(store: Store): Promise<void> {
  return writeSetting(store.db, getTimerSetting(store), null);
}

function getTimer(store: Store): Promise<SeizureTimer | null> {
  return readSetting(store.db, getTimerSetting(store));
}

function getTimerSetting({ ownerId }: Store): LocalSetting<SeizureTimer | null> {
  return { key: `seizureTimer/${ownerId}`, defaultValue: null };
}
