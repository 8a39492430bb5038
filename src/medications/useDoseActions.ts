import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/overlays/toast';
import { deleteRecord } from '@/db/records';
import { useLocalMutation } from '@/session/localData';

import { type DoseOutcome, recordDose } from './doseRepository';
import type { Dose, DoseLog } from './doses';

interface DoseActions {
  /** takenAt defaults to the current time. */
  takeDoses(doses: Dose[], takenAt?: number): void;
  skipDose(dose: Dose): void;
  deleteLog(log: DoseLog): void;
}

export function useDoseActions(): DoseActions {
  const { t } = useTranslation('medications');
  const recordMutation = useLocalMutation(
    async (store, { doses, outcome }: { doses: Dose[]; outcome: DoseOutcome }) => {
      for (const dose of doses) await recordDose(store, dose, outcome);
    },
  );
  const deleteMutation = useLocalMutation((store, id: string) =>
    deleteRecord(store, 'doseLogs', id),
  );
  return {
    takeDoses: (doses, takenAt = Date.now()) =>
      recordMutation.mutate(
        { doses, outcome: { status: 'taken', takenAt } },
        { onSuccess: () => showToast(t('dose.recordedAsTaken')) },
      ),
    skipDose: (dose) =>
      recordMutation.mutate(
        { doses: [dose], outcome: { status: 'skipped', takenAt: null } },
        { onSuccess: () => showToast(t('dose.recordedAsSkipped')) },
      ),
    deleteLog: (log) =>
      deleteMutation.mutate(log.id, { onSuccess: () => showToast(t('dose.recordRemoved')) }),
  };
}
