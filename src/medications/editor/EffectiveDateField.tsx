import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip';
import { WrapRow } from '@/components/Layout';
import { Section } from '@/components/Section';
import { addCalendarDays, type CalendarDate, getToday } from '@/dates/calendar';
import { DateInput } from '@/forms/DateInput';
import { Field } from '@/forms/Field';
import { FormCard } from '@/forms/FormCard';
import { formatDate } from '@/i18n/format';

import type { MedicationFieldsProps } from './formValues';
import { getEarliestEffectiveDate, needsEffectiveDate } from './scheduleChange';

/** Asks "from when?" once the dose or times of a stored medication have changed. */
export function EffectiveDateField({ control }: MedicationFieldsProps) {
  const { t } = useTranslation('medications');
  const schedule = useWatch({ control, name: 'schedule' });
  const { field, fieldState } = useController({ control, name: 'schedule.effectiveDate' });
  if (!needsEffectiveDate(schedule)) return null;

  const today = getToday();
  const earliestDate = getEarliestEffectiveDate(schedule.plan, schedule.original);
  const shortcuts: { date: CalendarDate; label: string }[] = [
    { date: today, label: t('days.today') },
    { date: addCalendarDays(today, 1), label: t('days.tomorrow') },
  ].filter(({ date }) => date >= earliestDate);
  const { startDate } = schedule.plan;
  if (startDate > earliestDate && !shortcuts.some(({ date }) => date === startDate)) {
    shortcuts.push({ date: startDate, label: formatDate(startDate, 'dayMonth') });
  }
  if (!shortcuts.some(({ date }) => date === earliestDate)) {
    const label = t('editor.change.fromStart', { date: formatDate(earliestDate, 'dayMonth') });
    shortcuts.push({ date: earliestDate, label });
  }

  return (
    <Section title={t('editor.change.title')}>
      <FormCard>
        <Field
          label={t('editor.change.label')}
          hint={t('editor.change.hint')}
          error={fieldState.error?.message}
        >
          <WrapRow role="radiogroup" aria-label={t('editor.change.title')}>
            {shortcuts.map(({ date, label }) => (
              <Chip
                key={date}
                role="radio"
                label={label}
                isSelected={date === field.value}
                onPress={() => field.onChange(date)}
              />
            ))}
          </WrapRow>
          <DateInput
            mode="date"
            label={t('editor.change.label')}
            value={field.value}
            isInvalid={fieldState.invalid}
            onChange={field.onChange}
          />
        </Field>
      </FormCard>
    </Section>
  );
}
