import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip';
import { Column, WrapRow } from '@/components/Layout';
import { TextField } from '@/forms/TextField';
import { useLocalQuery } from '@/session/localData';

import { filterSuggestions, listRecentValues, type SuggestedField } from '../suggestions';
import type { AppointmentForm } from './appointmentForm';

interface SuggestionFieldProps {
  control: AppointmentForm['control'];
  name: SuggestedField;
}

/** A text field that offers its values from other appointments. */
export function SuggestionField({ control, name }: SuggestionFieldProps) {
  const { t } = useTranslation('appointments');
  const { field } = useController({ control, name });
  const { data: recentValues = [] } = useLocalQuery(['recentValues', name], (store) =>
    listRecentValues(store, name),
  );
  const suggestions = filterSuggestions(recentValues, field.value ?? '');
  return (
    <Column gap="sm">
      <TextField
        control={control}
        name={name}
        label={t(`fields.${name}`)}
        isOptional
        autoCapitalize={name === 'clinician' ? 'words' : 'sentences'}
      />
      {suggestions.length > 0 && (
        <WrapRow role="group" aria-label={t(`suggestions.${name}`)}>
          {suggestions.map((value) => (
            <Chip key={value} icon="history" label={value} onPress={() => field.onChange(value)} />
          ))}
        </WrapRow>
      )}
    </Column>
  );
}
