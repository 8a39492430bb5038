import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { WrapRow } from '@/components/Layout';
import { toCalendarDate, toClockTime, toLocalDateTime } from '@/dates/calendar';

import { DateInput } from './DateInput';
import { Field, type FormFieldProps } from './Field';

/** Edits an instant in epoch milliseconds as a local date and time. */
export function DateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...labelProps
}: FormFieldProps<Values, Output>) {
  const { t } = useTranslation('forms');
  const { field, fieldState } = useController({ control, name });
  const date = toCalendarDate(field.value);
  const time = toClockTime(field.value);
  return (
    <Field {...labelProps} error={fieldState.error?.message}>
      <WrapRow>
        <View style={styles.date}>
          <DateInput
            mode="date"
            label={t('date')}
            value={date}
            isInvalid={fieldState.invalid}
            onChange={(newDate) => field.onChange(toLocalDateTime(newDate, time).getTime())}
          />
        </View>
        <View style={styles.time}>
          <DateInput
            mode="time"
            label={t('time')}
            value={time}
            isInvalid={fieldState.invalid}
            onChange={(newTime) => field.onChange(toLocalDateTime(date, newTime).getTime())}
          />
        </View>
      </WrapRow>
    </Field>
  );
}

const styles = StyleSheet.create({
  date: { flexGrow: 1, flexBasis: 160 },
  time: { flexGrow: 1, flexBasis: 125 },
});
