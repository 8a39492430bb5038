import { TextInput } from 'react-native';

import { getToday, toLocalDateTime } from '@/dates/calendar';
import type { DatePickerProps } from '@/services/datePicker';

export function DatePicker({ mode, onChange }: DatePickerProps) {
  return (
    <TextInput
      testID="date-picker"
      onChangeText={(text) =>
        onChange(mode === 'date' ? toLocalDateTime(text) : toLocalDateTime(getToday(), text))
      }
    />
  );
}
