import { useEffect, useEffectEvent } from 'react';

import { updateProfile, useProfile } from '@/profile/useProfile';
import { useLocalMutation } from '@/session/localData';

import { useTimeZone } from './useTimeZone';

/** Keeps Profile.timeZone, in which the server counts doses, equal to the phone's zone. */
export function useProfileTimeZone(): void {
  const timeZone = useTimeZone();
  const profile = useProfile().data;
  const profileMutation = useLocalMutation(updateProfile);

  // A pulled profile must not trigger this: phones in two zones would overwrite each other forever.
  const storeTimeZone = useEffectEvent((newTimeZone: string) => {
    if (profile?.timeZone !== newTimeZone) profileMutation.mutate({ timeZone: newTimeZone });
  });
  useEffect(() => {
    if (timeZone) storeTimeZone(timeZone);
  }, [timeZone]);
}
