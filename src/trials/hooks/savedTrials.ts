import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/overlays/toast';
import { useLocalMutation, useLocalQuery } from '@/session/localData';
import { usePatient } from '@/session/PatientContext';

import {
  listSavedTrials,
  removeSavedTrial,
  type SavedTrial,
  saveTrial,
  type TrialReference,
} from '../repository';

export function useSavedTrials(): UseQueryResult<SavedTrial[]> {
  return useLocalQuery(['savedTrials'], listSavedTrials);
}

export function useSavedTrial(trialId: string): SavedTrial | undefined {
  return useSavedTrials().data?.find((savedTrial) => savedTrial.trialId === trialId);
}

export function useSaveToggle(trial: TrialReference): { isSaved: boolean; toggleSaved(): void } {
  const { t } = useTranslation('trials');
  const savedTrial = useSavedTrial(trial.trialId);
  const addedMessage = t(usePatient().isSelf ? 'saved.added' : 'saved.addedToOwnDiary');
  const saveMutation = useLocalMutation(saveTrial);
  const removeMutation = useLocalMutation(removeSavedTrial);

  function toggleSaved(): void {
    if (savedTrial) {
      removeMutation.mutate(savedTrial, {
        onSuccess: ({ isQuestionKept }) =>
          showToast(t(isQuestionKept ? 'saved.removedKeepingQuestion' : 'saved.removed')),
      });
    } else {
      saveMutation.mutate(trial, { onSuccess: () => showToast(addedMessage) });
    }
  }

  return { isSaved: savedTrial !== undefined, toggleSaved };
}
