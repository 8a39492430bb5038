import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { DateField } from '@/forms/DateField';
import { FormCard } from '@/forms/FormCard';
import { TextField } from '@/forms/TextField';

import { DoseField } from './DoseField';
import type { MedicationFieldsProps } from './formValues';
import { TimesField } from './TimesField';

export function CycleFields({ control }: MedicationFieldsProps) {
  const { t } = useTranslation('medications');
  const doseChanges = useFieldArray({ control, name: 'schedule.plan.doseChanges' });
  return (
    <>
      <FormCard>
        <DoseField control={control} />
        <TimesField control={control} name="schedule.plan.times" label={t('fields.schedule')} />
      </FormCard>
      <FormCard>
        <TextField
          control={control}
          name="schedule.plan.doseDayCount"
          label={t('editor.cycles.doseDayCount')}
          hint={t('editor.cycles.doseDayCountHint')}
          inputMode="numeric"
        />
        <TextField
          control={control}
          name="schedule.plan.lengthDays"
          label={t('editor.cycles.lengthDays')}
          hint={t('editor.cycles.lengthDaysHint')}
          inputMode="numeric"
        />
        <TextField
          control={control}
          name="schedule.plan.lastCycleNumber"
          label={t('editor.cycles.lastCycleNumber')}
          inputMode="numeric"
        />
      </FormCard>
      <FormCard>
        <DateField control={control} name="schedule.plan.startDate" label={t('fields.startDate')} />
        <TextField
          control={control}
          name="schedule.plan.firstCycleNumber"
          label={t('editor.cycles.firstCycleNumber')}
          inputMode="numeric"
        />
      </FormCard>
      {doseChanges.fields.map(({ id }, index) => (
        <FormCard key={id}>
          <TextField
            control={control}
            name={`schedule.plan.doseChanges.${index}.cycleNumber`}
            label={t('editor.cycles.changeNumber')}
            inputMode="numeric"
          />
          <DoseField
            control={control}
            name={`schedule.plan.doseChanges.${index}.dose`}
            label={t('editor.cycles.changeDose')}
          />
          <Button
            label={t('editor.cycles.removeChange')}
            variant="plain"
            tone="red"
            isCompact
            onPress={() => doseChanges.remove(index)}
          />
        </FormCard>
      ))}
      <Button
        label={t('editor.cycles.addChange')}
        icon="plus"
        variant="tinted"
        onPress={() => doseChanges.append({ cycleNumber: '', dose: '' })}
      />
    </>
  );
}
