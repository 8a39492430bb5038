import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import type { ClockTime } from '@/dates/calendar';
import { DateInput, DatePickerDialog } from '@/forms/DateInput';
import { Field, type FormFieldProps } from '@/forms/Field';

/** Edits a sorted list of distinct times of day. */
export function TimesField<Values extends FieldValues, Output>({
  control,
  name,
  ...labelProps
}: FormFieldProps<Values, Output>) {
  const { t } = useTranslation('medications');
  const { field, fieldState } = useController({ control, name });
  const [isAdding, setIsAdding] = useState(false);
  const times: ClockTime[] = field.value;
  const setTimes = (newTimes: ClockTime[]) => field.onChange([...new Set(newTimes)].sort());

  return (
    <Field {...labelProps} error={fieldState.error?.message}>
      {times.map((time, index) => {
        const otherTimes = times.filter((other) => other !== time);
        return (
          <DateInput
            key={time}
            mode="time"
            label={t('editor.timeNumber', { number: index + 1 })}
            value={time}
            onChange={(newTime) => setTimes([...otherTimes, newTime])}
            onClear={() => setTimes(otherTimes)}
          />
        );
      })}
      <Button
        label={t('editor.addTime')}
        icon="plus"
        variant="tinted"
        isCompact
        onPress={() => setIsAdding(true)}
      />
      {isAdding && (
        <DatePickerDialog
          mode="time"
          label={t('editor.addTime')}
          value={times.length === 0 ? '08:00' : '20:00'}
          onChange={(time) => setTimes([...times, time])}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Field>
  );
}
