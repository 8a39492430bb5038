import { useState } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/SegmentedControl';
import { DateField } from '@/forms/DateField';
import { Field } from '@/forms/Field';
import { formatDateRange } from '@/i18n/format';

import { DEFAULT_RANGE_DAYS, getRecentRange, type SummaryFormValues } from '../summaryForm';

const PRESET_DAY_COUNTS = [7, DEFAULT_RANGE_DAYS, 90];

type RangePreset = number | 'custom';

export function SummaryRangeFields({ form }: { form: UseFormReturn<SummaryFormValues> }) {
  const { t } = useTranslation('sharing', { keyPrefix: 'summaryForm' });
  const { control } = form;
  const [preset, setPreset] = useState<RangePreset>(DEFAULT_RANGE_DAYS);
  const dates = useWatch({ control, name: ['rangeFrom', 'rangeTo'] });
  const isCustom = preset === 'custom';

  function selectPreset(newPreset: RangePreset) {
    setPreset(newPreset);
    if (newPreset === 'custom') return;
    const { rangeFrom, rangeTo } = getRecentRange(newPreset);
    form.setValue('rangeFrom', rangeFrom);
    form.setValue('rangeTo', rangeTo, { shouldValidate: true });
  }

  return (
    <>
      <Field label={t('rangeLabel')} hint={isCustom ? t('rangeHint') : formatDateRange(...dates)}>
        <SegmentedControl<RangePreset>
          options={[
            ...PRESET_DAY_COUNTS.map((count) => ({ value: count, label: t('days', { count }) })),
            { value: 'custom', label: t('customRange') },
          ]}
          value={preset}
          onChange={selectPreset}
        />
      </Field>
      {isCustom && (
        <>
          <DateField control={control} name="rangeFrom" label={t('rangeFrom')} />
          <DateField control={control} name="rangeTo" label={t('rangeTo')} />
        </>
      )}
    </>
  );
}
