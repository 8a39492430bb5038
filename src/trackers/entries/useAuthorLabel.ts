import { use } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/session/AccountContext';
import { useLocalQuery } from '@/session/localData';
import { SharedPatientContext } from '@/session/PatientContext';

import { listCarers } from '../repository';

/** "Added by Alex". A carer's phone does not know the names of the patient's other carers. */
export function useAuthorLabel(authorId: string): string {
  const { t } = useTranslation('trackers');
  const { accountId } = useAccount();
  const sharedPatient = use(SharedPatientContext);
  const carers = useLocalQuery(['carers'], listCarers).data ?? [];
  if (authorId === accountId) return t('entry.addedByYou');

  const name = [sharedPatient, ...carers].find((person) => person?.id === authorId)?.displayName;
  return name ? t('entry.addedByName', { name }) : t('entry.addedByCarer');
}
