import type { DatePickerProps } from '@/services/datePicker';
import { radii, spacing, typography } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { format, isValid, parse } from 'date-fns';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function DatePicker({ mode, value, onChange }: DatePickerProps) {
  const { colors, scheme } = useTheme();
  return (
    <input
      type={mode}
      aria-label={`Choose a ${mode}`}
      defaultValue={format(value, INPUT_FORMATS[mode])}
      onChange={(event) => {
        const date = parse(event.target.value, INPUT_FORMATS[mode], value);
        if (isValid(date)) onChange(date);
      }}
      style={{
        font: `${typography.section.fontSize}px sans-serif`,
        padding: spacing.lg,
        border: 'none',
        borderRadius: radii.tile,
        background: colors.card,
        color: colors.text,
        colorScheme: scheme,
      }}
    />
  );
}
