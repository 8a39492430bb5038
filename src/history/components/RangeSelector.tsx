import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { WrapRow } from '@/components/Layout';
import { type Option, SegmentedControl } from '@/components/SegmentedControl';
import { DateInput } from '@/forms/DateInput';
import { Field } from '@/forms/Field';
import type { DateRange } from '@/trackers/types';

import type { RangeSelection } from '../rangeSelection';

const DAY_COUNTS = [7, 30, 90];
const DATE_FIELDS = [
  { name: 'startDate', labelKey: 'range.from' },
  { name: 'endDate', labelKey: 'range.to' },
] as const;

type RangeOption = number | 'custom';

interface RangeSelectorProps {
  selection: RangeSelection;
  /** The dates that selection stands for. A custom range starts from them. */
  range: DateRange;
  onChange(selection: RangeSelection): void;
}

export function RangeSelector({ selection, range, onChange }: RangeSelectorProps) {
  const { t } = useTranslation('history');
  const isCustom = typeof selection !== 'number';
  const options: Option<RangeOption>[] = [
    ...DAY_COUNTS.map((count) => ({ value: count, label: t('range.days', { count }) })),
    { value: 'custom', label: t('range.custom') },
  ];
  return (
    <>
      <SegmentedControl<RangeOption>
        options={options}
        value={isCustom ? 'custom' : selection}
        onChange={(value) => onChange(value === 'custom' ? range : value)}
      />
      {isCustom && (
        <Card>
          <WrapRow>
            {DATE_FIELDS.map(({ name, labelKey }) => (
              <View key={name} style={styles.date}>
                <Field label={t(labelKey)}>
                  <DateInput
                    mode="date"
                    label={t(labelKey)}
                    value={range[name]}
                    onChange={(date) => onChange({ ...range, [name]: date })}
                  />
                </Field>
              </View>
            ))}
          </WrapRow>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  date: { flexGrow: 1, flexBasis: 155 },
});
