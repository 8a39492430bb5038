import { type FieldValues, useController } from 'react-hook-form';

import { Chip } from '@/components/Chip';
import { WrapRow } from '@/components/Layout';
import { formatWeekday } from '@/i18n/weekdays';

import { Field, type FormFieldProps } from './Field';

const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** Edits a sorted list of ISO weekdays. */
export function WeekdaysField<Values extends FieldValues, Output>({
  control,
  name,
  ...labelProps
}: FormFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const weekdays: number[] = field.value;

  function toggleWeekday(weekday: number) {
    const others = weekdays.filter((other) => other !== weekday);
    field.onChange(weekdays.includes(weekday) ? others : [...others, weekday].sort());
  }

  return (
    <Field {...labelProps} error={fieldState.error?.message}>
      <WrapRow role="group" aria-label={labelProps.label}>
        {ISO_WEEKDAYS.map((weekday) => (
          <Chip
            key={weekday}
            role="checkbox"
            label={formatWeekday(weekday)}
            isSelected={weekdays.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </WrapRow>
    </Field>
  );
}
