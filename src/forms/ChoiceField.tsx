import { type FieldValues, useController } from 'react-hook-form';

import { Chip } from '@/components/Chip';
import { WrapRow } from '@/components/Layout';
import type { Option } from '@/components/SegmentedControl';

import { Field, type FormFieldProps } from './Field';

/** One of a few options, as chips. Pressing the selected chip of an optional field clears it. */
export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...labelProps
}: FormFieldProps<Values, Output> & { options: Option<unknown>[] }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...labelProps} error={fieldState.error?.message}>
      <WrapRow role="radiogroup" aria-label={labelProps.label}>
        {options.map(({ value, label }) => {
          const isSelected = value === field.value;
          return (
            <Chip
              key={label}
              role="radio"
              label={label}
              isSelected={isSelected}
              onPress={() => field.onChange(isSelected && labelProps.isOptional ? null : value)}
            />
          );
        })}
      </WrapRow>
    </Field>
  );
}
