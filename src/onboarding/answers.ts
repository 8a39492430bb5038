import { getCalendars } from 'expo-localization';
import { z } from 'zod';

import { zProfileContent } from '@/api/generated/zod.gen';
import type { Store } from '@/db/store';
import { getDeviceCountry } from '@/profile/countries';
import { updateProfile } from '@/profile/useProfile';
import { createDefaultTracker, DEFAULT_TRACKER_KINDS } from '@/trackers/defaultTrackers';

export const answersSchema = zProfileContent
  .pick({
    role: true,
    diagnosisText: true,
    diagnosisCode: true,
    diagnosisDate: true,
    tumourType: true,
  })
  .extend({
    displayName: zProfileContent.shape.displayName.unwrap(),
    country: zProfileContent.shape.country.unwrap(),
    trackerKinds: z.array(z.enum(DEFAULT_TRACKER_KINDS)),
  });

export type Answers = z.infer<typeof answersSchema>;

export function getInitialAnswers(): Answers {
  return {
    role: 'patient',
    displayName: '',
    country: getDeviceCountry() ?? '',
    diagnosisText: null,
    diagnosisCode: null,
    diagnosisDate: null,
    tumourType: null,
    trackerKinds: [],
  };
}

/** A carer's account ignores any diagnosis or trackers entered before the role was changed. */
export async function saveAnswers(store: Store, answers: Answers): Promise<void> {
  const { role, displayName, country, trackerKinds, ...diagnosis } = answers;
  const timeZone = getCalendars()[0].timeZone ?? 'UTC';
  await updateProfile(store, { role, displayName, country, timeZone });
  if (role === 'carer') return;

  await updateProfile(store, diagnosis);
  for (const kind of trackerKinds) await createDefaultTracker(store, kind);
}
