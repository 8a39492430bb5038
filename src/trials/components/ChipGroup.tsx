import { Chip } from '@/components/Chip';
import { WrapRow } from '@/components/Layout';
import type { Option } from '@/components/SegmentedControl';
import { Field } from '@/forms/Field';

interface ChipGroupProps<Value> {
  label: string;
  hint?: string;
  options: Option<NoInfer<Value>>[];
  value: Value;
  onChange(value: Value): void;
}

/** One of a few options, for a choice that applies at once and so belongs to no form. */
export function ChipGroup<Value>({ label, hint, options, value, onChange }: ChipGroupProps<Value>) {
  return (
    <Field label={label} hint={hint}>
      <WrapRow role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </WrapRow>
    </Field>
  );
}
