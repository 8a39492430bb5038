import DateTimePicker from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import { useTheme } from '@/theme/useTheme';

import type { DatePickerProps } from '../datePicker';

export function DatePicker({ mode, value, onChange, onDismiss }: DatePickerProps) {
  const { scheme, tones } = useTheme();
  const iosDisplay = mode === 'date' ? 'inline' : 'spinner';
  return (
    <DateTimePicker
      mode={mode}
      value={value}
      display={Platform.OS === 'ios' ? iosDisplay : 'default'}
      themeVariant={scheme}
      accentColor={tones.accent.color}
      style={{ alignSelf: 'center' }}
      onValueChange={(_event, date) => onChange(date)}
      onDismiss={onDismiss}
    />
  );
}
