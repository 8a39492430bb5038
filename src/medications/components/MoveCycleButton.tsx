import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MedicationPhase } from '@/api/generated/types.gen';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Sheet } from '@/components/overlays/Sheet';
import { showToast } from '@/components/overlays/toast';
import { updateRecord } from '@/db/records';
import { DateInput } from '@/forms/DateInput';
import { Field } from '@/forms/Field';
import { formatDate } from '@/i18n/format';
import { useLocalMutation } from '@/session/localData';

import { type Cycle, moveCycle } from '../cycles';
import { keepPhasesBefore, keepPhasesFrom } from '../phases';
import type { Medication } from '../repository';
import { PhaseList } from './PhaseList';

interface MoveCycleProps {
  medication: Medication;
  cycle: Cycle;
}

export function MoveCycleButton({ isCompact, ...props }: MoveCycleProps & { isCompact?: boolean }) {
  const { t } = useTranslation('medications');
  const [isOpen, setIsOpen] = useState(false);
  // A moved cycle can unmount this button, which would cancel the onSuccess of mutate.
  const moveMutation = useLocalMutation(async (store, phases: MedicationPhase[]) => {
    await updateRecord(store, 'medications', props.medication.id, { phases });
    showToast(t('cycle.moved'));
  });
  return (
    <>
      <Button
        label={t('cycle.move', { number: props.cycle.number })}
        variant="tinted"
        isCompact={isCompact}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MoveCycleSheet {...props} onSave={moveMutation.mutate} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

interface MoveCycleSheetProps extends MoveCycleProps {
  onSave(phases: MedicationPhase[]): void;
  onClose(): void;
}

function MoveCycleSheet({ medication, cycle, onSave, onClose }: MoveCycleSheetProps) {
  const { t } = useTranslation('medications');
  const [startDate, setStartDate] = useState(cycle.startDate);
  const phases = moveCycle(medication.phases, cycle, startDate);
  const previousEndDate = keepPhasesBefore(medication.phases, cycle.startDate).at(-1)?.endDate;
  const error =
    previousEndDate && startDate <= previousEndDate
      ? t('cycle.overlapsPrevious', { date: formatDate(previousEndDate) })
      : undefined;
  const canSave = !error && startDate !== cycle.startDate;
  return (
    <Sheet title={t('cycle.move', { number: cycle.number })} onClose={onClose}>
      <Card>
        <Field label={t('cycle.newStartDate')} hint={t('cycle.moveHint')} error={error}>
          <DateInput
            mode="date"
            label={t('cycle.newStartDate')}
            value={startDate}
            isInvalid={!!error}
            onChange={setStartDate}
          />
        </Field>
      </Card>
      {canSave && <PhaseList phases={keepPhasesFrom(phases, startDate)} today={null} />}
      <Button
        label={t('cycle.saveDates')}
        isDisabled={!canSave}
        onPress={() => {
          onClose();
          onSave(phases);
        }}
      />
    </Sheet>
  );
}
