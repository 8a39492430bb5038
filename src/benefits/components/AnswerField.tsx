import { subYears } from 'date-fns';
import { useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/Layout';
import { OptionCard } from '@/components/OptionCard';
import { toCalendarDate } from '@/dates/calendar';
import { DatePickerDialog } from '@/forms/DateInput';
import { Field } from '@/forms/Field';
import { FormCard } from '@/forms/FormCard';
import { PickerButton } from '@/forms/PickerButton';
import { SelectField } from '@/forms/SelectField';
import { TextField } from '@/forms/TextField';
import { formatDate } from '@/i18n/format';

import { NOT_SURE, type Question } from '../mainQuestions';
import type { AnswerValues, ValidAnswer } from '../validation';

const MAX_REGION_CARDS = 8;

interface AnswerFieldProps {
  question: Question;
  control: Control<AnswerValues, unknown, ValidAnswer>;
  /** The age already given, which decides where the date picker opens. */
  age?: number | null;
}

export function hasOptionCards({ id, kind, options }: Question): boolean {
  return kind === 'choice' && (id !== 'region' || options.length <= MAX_REGION_CARDS);
}

export function AnswerField(props: AnswerFieldProps) {
  const { t } = useTranslation('benefits');
  const { question, control } = props;
  if (hasOptionCards(question)) return <OptionCards {...props} />;
  if (question.kind === 'date') return <BirthDateField {...props} />;
  return (
    <FormCard>
      {question.kind === 'age' ? (
        <TextField
          control={control}
          name="value"
          label={t('age.label')}
          inputMode="numeric"
          autoFocus
          selectTextOnFocus
        />
      ) : (
        <SelectField
          control={control}
          name="value"
          label={t('region.label')}
          options={question.options}
        />
      )}
    </FormCard>
  );
}

function OptionCards({ question, control }: AnswerFieldProps) {
  const { field } = useController({ control, name: 'value' });
  return (
    <Column role="radiogroup" aria-label={question.title} gap="sm">
      {question.options.map(({ value, ...option }) => (
        <OptionCard
          key={value}
          {...option}
          isSelected={field.value === value}
          onPress={() => field.onChange(value)}
        />
      ))}
    </Column>
  );
}

function BirthDateField({ question, control, age }: AnswerFieldProps) {
  const { t } = useTranslation(['benefits', 'forms']);
  const { field, fieldState } = useController({ control, name: 'value' });
  const [pickerDate, setPickerDate] = useState<string | null>(null);
  const date = field.value === NOT_SURE ? null : field.value;
  const label = t('dateOfBirth.label');
  return (
    <>
      <FormCard>
        <Field label={label} error={fieldState.error?.message}>
          <PickerButton
            label={label}
            icon="calendar-outline"
            valueText={date && formatDate(date)}
            placeholder={t('forms:chooseDate')}
            isInvalid={fieldState.invalid}
            onPress={() => setPickerDate(date ?? toCalendarDate(subYears(Date.now(), age ?? 0)))}
          />
        </Field>
      </FormCard>
      <OptionCards question={question} control={control} />
      {pickerDate !== null && (
        <DatePickerDialog
          mode="date"
          label={label}
          value={pickerDate}
          onChange={field.onChange}
          onClose={() => setPickerDate(null)}
        />
      )}
    </>
  );
}
