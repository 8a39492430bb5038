import type { TrialDetails } from '@/api/generated/types.gen';
import { type LocalSetting, readSetting, writeSetting } from '@/db/localSettings';
import type { Store } from '@/db/store';
import { getProfile, type Profile, updateProfile } from '@/profile/useProfile';

type ParticipantFields = Pick<Profile, 'birthYear' | 'trialDetails'>;

/** The person whom trials are compared with. */
export interface Participant extends ParticipantFields {
  diagnosis: string | null;
  /** The i18next context that words text for someone who searches on another's behalf. */
  textContext: 'carer' | undefined;
}

export const UNKNOWN_DETAILS: TrialDetails = {
  diseaseSetting: null,
  idhStatus: null,
  mgmtStatus: null,
  ecog: null,
  hasHadBevacizumab: null,
};

export async function getParticipant(store: Store): Promise<Participant> {
  const profile = await getPatientProfile(store);
  if (!profile) {
    const fields = await readSetting(store.db, getCarerSetting(store));
    return { ...fields, diagnosis: null, textContext: 'carer' };
  }
  const { birthYear, trialDetails, tumourType, diagnosisText } = profile;
  return {
    birthYear,
    trialDetails,
    diagnosis: tumourType ?? diagnosisText,
    textContext: undefined,
  };
}

export async function updateParticipant(
  store: Store,
  changes: Partial<ParticipantFields>,
): Promise<void> {
  if (await getPatientProfile(store)) return updateProfile(store, changes);
  const setting = getCarerSetting(store);
  await writeSetting(store.db, setting, { ...(await readSetting(store.db, setting)), ...changes });
}

export async function updateTrialDetails(
  store: Store,
  changes: Partial<TrialDetails>,
): Promise<void> {
  const { trialDetails } = await getParticipant(store);
  await updateParticipant(store, {
    trialDetails: { ...UNKNOWN_DETAILS, ...trialDetails, ...changes },
  });
}

/** Resolves to null if the account's profile does not describe the person with the tumour. */
async function getPatientProfile(store: Store): Promise<Profile | null> {
  const profile = await getProfile(store);
  return store.ownerId === store.accountId && profile?.role === 'patient' ? profile : null;
}

/** A carer cannot read or write a patient's profile, so their answers stay on their phone. */
function getCarerSetting({ ownerId }: Store): LocalSetting<ParticipantFields> {
  return {
    key: `trialParticipant/${ownerId}`,
    defaultValue: { birthYear: null, trialDetails: null },
  };
}
