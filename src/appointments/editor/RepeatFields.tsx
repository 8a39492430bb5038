import { getISODay } from 'date-fns';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { SwitchRow } from '@/components/SwitchRow';
import { toCalendarDate } from '@/dates/calendar';
import { DateField } from '@/forms/DateField';
import { FormCard } from '@/forms/FormCard';
import { WeekdaysField } from '@/forms/WeekdaysField';
import { formatDateRange } from '@/i18n/format';

import { listSeriesTimes, MAX_SERIES_LENGTH } from '../series';
import type { AppointmentForm } from './appointmentForm';

export function RepeatFields({ form: { control, setValue } }: { form: AppointmentForm }) {
  const { t } = useTranslation('appointments');
  const { field } = useController({ control, name: 'isRepeating' });
  const [startsAt, repeatRule] = useWatch({ control, name: ['startsAt', 'repeatRule'] });
  const dates = listSeriesTimes(startsAt, repeatRule).map(toCalendarDate);

  function setIsRepeating(isRepeating: boolean) {
    if (repeatRule.weekdays.length === 0) setValue('repeatRule.weekdays', [getISODay(startsAt)]);
    field.onChange(isRepeating);
  }

  return (
    <ListCard>
      <SwitchRow
        title={t('repeat.label')}
        subtitle={t('repeat.hint')}
        value={field.value}
        onChange={setIsRepeating}
      />
      {field.value && (
        <FormCard>
          <WeekdaysField
            control={control}
            name="repeatRule.weekdays"
            label={t('repeat.weekdays')}
          />
          <DateField control={control} name="repeatRule.endDate" label={t('repeat.endDate')} />
          {dates.length > 1 && dates.length <= MAX_SERIES_LENGTH && (
            <Notice
              tone="blue"
              icon="calendar-multiple"
              title={t('repeat.summary', { total: dates.length })}
              message={formatDateRange(dates[0]!, dates.at(-1)!)}
            />
          )}
        </FormCard>
      )}
    </ListCard>
  );
}
