import { type FieldValues, useController } from 'react-hook-form';

import { DateInput } from './DateInput';
import { Field, type FormFieldProps } from './Field';

/** Edits a CalendarDate, or a ClockTime when mode is "time". */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  mode = 'date',
  ...labelProps
}: FormFieldProps<Values, Output> & { mode?: 'date' | 'time' }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...labelProps} error={fieldState.error?.message}>
      <DateInput
        mode={mode}
        label={labelProps.label}
        value={field.value}
        isInvalid={fieldState.invalid}
        onChange={field.onChange}
        onClear={labelProps.isOptional ? () => field.onChange(null) : undefined}
      />
    </Field>
  );
}
