import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { useTheme } from '@/theme/useTheme';

import type { DatePickerProps } from '../datePicker';

export function DatePicker(props: DatePickerProps) {
  return Platform.OS === 'android' ? <AndroidDialog {...props} /> : <IosPicker {...props} />;
}

/** The library's component resets the open dialog to value whenever a callback prop changes. */
function AndroidDialog({ mode, value, onChange, onDismiss }: DatePickerProps) {
  const reportChange = useEffectEvent(onChange);
  const reportDismissal = useEffectEvent(onDismiss);
  const timestamp = value.getTime();
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: new Date(timestamp),
      onValueChange: (_event, date) => reportChange(date),
      onDismiss: () => reportDismissal(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode, timestamp]);
  return null;
}

function IosPicker({ mode, value, onChange, onDismiss }: DatePickerProps) {
  const { scheme, tones } = useTheme();
  return (
    <DateTimePicker
      mode={mode}
      value={value}
      display={mode === 'date' ? 'inline' : 'spinner'}
      themeVariant={scheme}
      accentColor={tones.accent.color}
      style={{ alignSelf: 'center' }}
      onValueChange={(_event, date) => onChange(date)}
      onDismiss={onDismiss}
    />
  );
}
