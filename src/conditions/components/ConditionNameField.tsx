import { useState } from 'react';
import { type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { ConditionMatch } from '@/api/generated/types.gen';
import { ListCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Column } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import type { FormFieldProps } from '@/forms/Field';
import { FormCard } from '@/forms/FormCard';
import { TextField } from '@/forms/TextField';

import { CodeBadge } from './CodeBadge';
import { Suggestions } from './Suggestions';

const MIN_QUERY_LENGTH = 2;

interface ConditionNameFieldProps<Values extends FieldValues, Output> extends FormFieldProps<
  Values,
  Output
> {
  codeName: FieldPath<Values>;
  prefersTumourTypes?: boolean;
  autoFocus?: boolean;
  /** match is null when the user types over the name. */
  onMatchChange?(match: ConditionMatch | null): void;
}

/**
 * A card with a text field, followed by suggestions. Typed text is the form's value at once, so it
 * is drafted and saved without a search. Typing clears the code, which may no longer describe it.
 */
export function ConditionNameField<Values extends FieldValues, Output>({
  codeName,
  prefersTumourTypes = false,
  autoFocus = false,
  hint,
  onMatchChange,
  ...fieldProps
}: ConditionNameFieldProps<Values, Output>) {
  const { t } = useTranslation('conditions');
  const { control, name } = fieldProps;
  const { field: nameField } = useController({ control, name });
  const { field: codeField } = useController({ control, name: codeName });
  const startsSearching = autoFocus && codeField.value === null;
  const [isSearching, setIsSearching] = useState(startsSearching);
  const text: string = nameField.value?.trim() ?? '';

  function updateFields(newText: string, match: ConditionMatch | null) {
    codeField.onChange(match?.code ?? null);
    onMatchChange?.(match);
    nameField.onChange(newText);
  }

  function changeText(newText: string) {
    updateFields(newText, null);
    setIsSearching(true);
  }

  function selectMatch(match: ConditionMatch) {
    updateFields(match.label, match);
    endSearch();
  }

  function endSearch() {
    setIsSearching(false);
    Keyboard.dismiss();
  }

  return (
    <>
      <FormCard>
        <Column>
          <TextField
            {...fieldProps}
            hint={text.length < MIN_QUERY_LENGTH ? hint : undefined}
            placeholder={t('fields.labelPlaceholder')}
            autoFocus={startsSearching}
            autoCorrect={false}
            enterKeyHint="search"
            onChangeText={changeText}
          />
          {!isSearching && text !== '' && <CodeBadge code={codeField.value} />}
        </Column>
      </FormCard>
      {isSearching && text.length >= MIN_QUERY_LENGTH && (
        <>
          <Suggestions text={text} prefersTumourTypes={prefersTumourTypes} onSelect={selectMatch} />
          <ListCard>
            <ListRow
              leading={<IconTile icon="pencil-outline" />}
              title={t('search.keepText', { text })}
              subtitle={t('search.keepTextDescription')}
              onPress={endSearch}
            />
          </ListCard>
        </>
      )}
    </>
  );
}
