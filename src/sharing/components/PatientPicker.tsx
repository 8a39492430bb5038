import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip';
import { WrapRow } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { useProfile } from '@/profile/useProfile';
import { useAccount } from '@/session/AccountContext';
import { useLocalMutation } from '@/session/localData';
import { usePatient } from '@/session/PatientContext';
import { selectPatient } from '@/session/patientSelection';

import { useSharedPatients } from '../hooks/useSharedPatients';

/** Chooses whose diary the app shows. Renders nothing for a patient with whom nobody shares. */
export function PatientPicker() {
  const { t } = useTranslation(['sharing', 'common']);
  const { accountId, email } = useAccount();
  const selectedId = usePatient().id;
  const isCarer = useProfile().data?.role === 'carer';
  const patients = useSharedPatients().data;
  const selection = useLocalMutation(selectPatient);

  if (!patients) return null;
  if (patients.length === 0) {
    return (
      isCarer && (
        <Notice
          tone="blue"
          icon="account-heart-outline"
          title={t('picker.nobodyTitle')}
          message={t('picker.nobodyMessage', { email })}
        />
      )
    );
  }

  const options = [
    ...patients.map(({ id, displayName }) => ({
      id,
      label: t('diaryOf', { name: displayName ?? t('common:unnamedPerson') }),
    })),
    { id: accountId, label: t('picker.ownDiary') },
  ];
  return (
    <WrapRow role="radiogroup" aria-label={t('picker.label')}>
      {options.map(({ id, label }) => (
        <Chip
          key={id}
          role="radio"
          label={label}
          tone={id === accountId ? 'plum' : 'blue'}
          icon={id === accountId ? 'account-outline' : 'account-heart-outline'}
          isSelected={id === selectedId}
          onPress={() => selection.mutate(id)}
        />
      ))}
    </WrapRow>
  );
}
