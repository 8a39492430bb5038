import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { zCountValue, zScaleValue } from '@/api/generated/zod.gen';
import { ChoiceField } from '@/forms/ChoiceField';
import { SelectField } from '@/forms/SelectField';

import type { Tracker } from '../types';
import type { EntryControl } from './entryForm';
import { NumberField } from './NumberField';
import { ScaleSlider } from './ScaleSlider';

const MAX_CHIP_COUNT = 8;

/** The input that suits the tracker's type. */
export function AnswerField({ control, tracker }: { control: EntryControl; tracker: Tracker }) {
  const { t } = useTranslation(['trackers', 'common']);
  const initialAnswer = useFormState({ control }).defaultValues?.answer;
  const { type, unit } = tracker;
  const typeLabel = t(`entry.valueLabels.${type}`);
  const label = unit ? t('entry.labelWithUnit', { label: typeLabel, unit }) : typeLabel;

  switch (type) {
    case 'scale':
      return (
        <NumberField control={control} label={label} stepSchema={zScaleValue}>
          <ScaleSlider control={control} tracker={tracker} />
        </NumberField>
      );
    case 'count':
      return <NumberField control={control} label={label} stepSchema={zCountValue} />;
    case 'number':
      return <NumberField control={control} label={label} />;
    case 'boolean': {
      const options = [
        { value: '1', label: t('common:yes') },
        { value: '0', label: t('common:no') },
      ];
      return <ChoiceField control={control} name="answer" label={label} options={options} />;
    }
    case 'choice': {
      // An entry keeps its choice after that choice is removed from the tracker.
      const choices = new Set(tracker.choices);
      if (initialAnswer) choices.add(initialAnswer);
      const options = [...choices].map((choice) => ({ value: choice, label: choice }));
      const OptionsField = options.length > MAX_CHIP_COUNT ? SelectField : ChoiceField;
      return <OptionsField control={control} name="answer" label={label} options={options} />;
    }
  }
}
