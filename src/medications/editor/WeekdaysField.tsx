import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip';
import { WrapRow } from '@/components/Layout';
import { Field } from '@/forms/Field';

import { formatWeekday } from '../descriptions';
import type { MedicationFieldsProps } from './formValues';

const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export function WeekdaysField({ control }: MedicationFieldsProps) {
  const { t } = useTranslation('medications');
  const { field, fieldState } = useController({ control, name: 'schedule.plan.weekdays' });

  function toggleWeekday(weekday: number) {
    const others = field.value.filter((other) => other !== weekday);
    field.onChange(field.value.includes(weekday) ? others : [...others, weekday].sort());
  }

  return (
    <Field label={t('fields.weekdays')} error={fieldState.error?.message}>
      <WrapRow role="group" aria-label={t('fields.weekdays')}>
        {ISO_WEEKDAYS.map((weekday) => (
          <Chip
            key={weekday}
            role="checkbox"
            label={formatWeekday(weekday)}
            isSelected={field.value.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </WrapRow>
    </Field>
  );
}
