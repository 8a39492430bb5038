import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/overlays/Sheet';
import type { Option } from '@/components/SegmentedControl';
import { sizes, typography } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { Field, type FormFieldProps, useInputStyles } from './Field';
import { PickerButton } from './PickerButton';

interface SelectFieldProps<Values extends FieldValues, Output> extends FormFieldProps<
  Values,
  Output
> {
  options: Option<string>[];
  /** The label of the option that stands for null. */
  emptyLabel?: string;
}

/** One of many options, in the platform's picker. */
export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  emptyLabel,
  ...labelProps
}: SelectFieldProps<Values, Output>) {
  const { t } = useTranslation(['forms', 'common']);
  const { field, fieldState } = useController({ control, name });
  const { colors } = useTheme();
  const inputStyles = useInputStyles();
  const [isOpen, setIsOpen] = useState(false);
  const placeholder = emptyLabel ?? t('choose');

  const picker = (
    <Picker<string>
      accessibilityLabel={labelProps.label}
      selectedValue={field.value ?? ''}
      onValueChange={(value) => field.onChange(value || null)}
      dropdownIconColor={colors.text}
      itemStyle={{ color: colors.text }}
      style={{
        minHeight: sizes.button,
        borderWidth: 0,
        fontSize: typography.body.fontSize,
        color: colors.text,
        backgroundColor: 'transparent',
      }}
    >
      {[{ value: '', label: placeholder }, ...options].map((option) => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );

  // The iOS picker is a tall wheel, so it opens in a sheet.
  return (
    <Field {...labelProps} error={fieldState.error?.message}>
      {Platform.OS === 'ios' ? (
        <PickerButton
          label={labelProps.label}
          icon="unfold-more-horizontal"
          valueText={options.find(({ value }) => value === field.value)?.label ?? null}
          placeholder={placeholder}
          isInvalid={fieldState.invalid}
          onPress={() => setIsOpen(true)}
        />
      ) : (
        <View style={[inputStyles.box, fieldState.invalid && inputStyles.invalid]}>{picker}</View>
      )}
      {isOpen && (
        <Sheet title={labelProps.label} onClose={() => setIsOpen(false)}>
          {picker}
          <Button label={t('common:done')} onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </Field>
  );
}
