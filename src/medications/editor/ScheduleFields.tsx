import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { MedicationContent } from '@/api/generated/types.gen';
import { getToday } from '@/dates/calendar';
import { DateField } from '@/forms/DateField';
import { FormCard } from '@/forms/FormCard';
import { WeekdaysField } from '@/forms/WeekdaysField';

import { CycleFields } from './CycleFields';
import { DoseField } from './DoseField';
import { EffectiveDateField } from './EffectiveDateField';
import type { MedicationFieldsProps, MedicationValues } from './formValues';
import type { Plan } from './plan';
import { PlanKindField } from './PlanKindField';
import { StepFields } from './StepFields';
import { TimesField } from './TimesField';

interface ScheduleFieldsProps {
  form: UseFormReturn<MedicationValues, unknown, MedicationContent>;
}

export function ScheduleFields({ form: { control, setValue } }: ScheduleFieldsProps) {
  const { t } = useTranslation('medications');
  const [kind, original] = useWatch({ control, name: ['schedule.plan.kind', 'schedule.original'] });
  const hasEnded = original?.plan.kind === null;

  // Steps and cycles count from the start date, so a different kind must not inherit a past one.
  function resetStartDate(newKind: Plan['kind']) {
    if (!original || original.plan.startDate > getToday()) return;
    const startDate = newKind === original.plan.kind ? original.plan.startDate : getToday();
    setValue('schedule.plan.startDate', startDate);
  }

  return (
    <>
      <PlanKindField
        control={control}
        title={hasEnded ? t('editor.restartQuestion') : t('editor.kindQuestion')}
        onChange={resetStartDate}
      />
      {(kind === 'daily' || kind === 'weekdays') && (
        <RegularFields control={control} hasWeekdays={kind === 'weekdays'} />
      )}
      {kind === 'cycles' && <CycleFields control={control} />}
      {kind === 'steps' && <StepFields control={control} />}
      {kind === 'asNeeded' && (
        <FormCard>
          <DoseField control={control} />
        </FormCard>
      )}
      <EffectiveDateField control={control} />
    </>
  );
}

function RegularFields({ control, hasWeekdays }: MedicationFieldsProps & { hasWeekdays: boolean }) {
  const { t } = useTranslation('medications');
  return (
    <FormCard>
      <DoseField control={control} />
      {hasWeekdays && (
        <WeekdaysField
          control={control}
          name="schedule.plan.weekdays"
          label={t('fields.weekdays')}
        />
      )}
      <TimesField control={control} name="schedule.plan.times" label={t('fields.schedule')} />
      <DateField control={control} name="schedule.plan.startDate" label={t('fields.startDate')} />
      <DateField
        control={control}
        name="schedule.plan.endDate"
        label={t('fields.endDate')}
        isOptional
      />
    </FormCard>
  );
}
