import { endOfDay } from 'date-fns';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { showDialog } from '@/components/overlays/dialog';
import { showToast } from '@/components/overlays/toast';
import { addCalendarDays, type CalendarDate, toLocalDateTime } from '@/dates/calendar';
import { DatePickerDialog } from '@/forms/DateInput';
import { useLocalMutation } from '@/session/localData';

import { type Medication, stopMedication } from '../repository';

interface StopButtonProps {
  medication: Medication;
  today: CalendarDate;
}

export function StopButton({ medication, today }: StopButtonProps) {
  const { t } = useTranslation(['medications', 'common']);
  const [isPickingDate, setIsPickingDate] = useState(false);
  const stopMutation = useLocalMutation((store, lastDate: CalendarDate) => {
    const stoppedAt = Math.min(Date.now(), endOfDay(toLocalDateTime(lastDate)).getTime());
    return stopMedication(store, medication, stoppedAt);
  });

  async function confirmStop() {
    const choice = await showDialog({
      title: t('stop.title', { name: medication.name }),
      message: t('stop.message'),
      choices: [
        { value: 'now', label: t('stop.now'), tone: 'red' },
        { value: 'earlier', label: t('stop.earlier'), tone: 'red', variant: 'tinted' },
        { value: 'cancel', label: t('common:cancel'), variant: 'plain' },
      ],
    });
    if (choice === 'now') stopMutation.mutate(today);
    if (choice === 'earlier') setIsPickingDate(true);
  }

  function stopAfterDate(lastDate: CalendarDate) {
    if (lastDate > today) showToast(t('stop.futureDate'), 'refusal');
    else stopMutation.mutate(lastDate);
  }

  return (
    <>
      <Button
        label={t('stop.action')}
        icon="stop-circle-outline"
        variant="plain"
        tone="red"
        onPress={confirmStop}
      />
      {isPickingDate && (
        <DatePickerDialog
          mode="date"
          label={t('stop.lastDay')}
          value={addCalendarDays(today, -1)}
          onChange={stopAfterDate}
          onClose={() => setIsPickingDate(false)}
        />
      )}
    </>
  );
}
