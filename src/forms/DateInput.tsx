import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/overlays/Sheet';
import { toCalendarDate, toClockTime, toLocalDateTime } from '@/dates/calendar';
import { formatDate, formatTime } from '@/i18n/format';
import { useServices } from '@/services/ServicesContext';

import { PickerButton } from './PickerButton';

// No zone changes its clocks on this date, so every time of day exists.
const TIME_REFERENCE_DATE = '2001-01-15';

const MODES = {
  date: {
    icon: 'calendar-outline',
    placeholderKey: 'chooseDate',
    parse: (value: string) => toLocalDateTime(value, '12:00'),
    serialise: toCalendarDate,
    format: formatDate,
  },
  time: {
    icon: 'clock-outline',
    placeholderKey: 'chooseTime',
    parse: (value: string) => toLocalDateTime(TIME_REFERENCE_DATE, value),
    serialise: toClockTime,
    format: formatTime,
  },
} as const;

interface DateValueProps {
  mode: keyof typeof MODES;
  label: string;
  /** A CalendarDate or a ClockTime, according to mode. */
  value: string | null;
  onChange(value: string): void;
}

export function DateInput({
  isInvalid,
  onClear,
  ...props
}: DateValueProps & { isInvalid?: boolean; onClear?(): void }) {
  const { t } = useTranslation('forms');
  const [isOpen, setIsOpen] = useState(false);
  const { icon, placeholderKey, format } = MODES[props.mode];
  return (
    <>
      <PickerButton
        label={props.label}
        icon={icon}
        valueText={props.value ? format(props.value) : null}
        placeholder={t(placeholderKey)}
        isInvalid={isInvalid}
        onPress={() => setIsOpen(true)}
        onClear={onClear}
      />
      {isOpen && <DatePickerDialog {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** Open while it is rendered. */
export function DatePickerDialog({
  mode,
  label,
  value,
  onChange,
  onClose,
}: DateValueProps & { onClose(): void }) {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const { parse, serialise } = MODES[mode];
  const [pendingDate, setPendingDate] = useState(() => (value ? parse(value) : new Date()));

  function confirmDate(date: Date) {
    onClose();
    onChange(serialise(date));
  }

  if (Platform.OS === 'android') {
    return (
      <DatePicker mode={mode} value={pendingDate} onChange={confirmDate} onDismiss={onClose} />
    );
  }
  return (
    <Sheet title={label} onClose={onClose}>
      <DatePicker mode={mode} value={pendingDate} onChange={setPendingDate} onDismiss={onClose} />
      <Button label={t('done')} onPress={() => confirmDate(pendingDate)} />
    </Sheet>
  );
}
