import { useFieldArray, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { TextField } from '@/forms/TextField';

import { MIN_CHOICE_COUNT, type TrackerControl } from './trackerForm';

export function ChoiceListFields({ control }: { control: TrackerControl }) {
  const { t } = useTranslation('trackers');
  const { fields, append, remove } = useFieldArray({ control, name: 'choices' });
  const errors = useFormState({ control }).errors.choices;
  const listError = errors?.root?.message;
  return (
    <>
      {fields.map(({ id }, index) => (
        <View key={id} style={[styles.row, errors?.[index] && styles.invalidRow]}>
          <View style={styles.input}>
            <TextField
              control={control}
              name={`choices.${index}.label`}
              label={t('editor.choice', { number: index + 1 })}
            />
          </View>
          {fields.length > MIN_CHOICE_COUNT && (
            <IconButton
              icon="close-circle"
              variant="plain"
              label={t('editor.removeChoice', { number: index + 1 })}
              onPress={() => remove(index)}
            />
          )}
        </View>
      ))}
      {!!listError && <Notice tone="red" icon="alert-circle-outline" message={listError} />}
      <Button
        label={t('editor.addChoice')}
        icon="plus"
        variant="tinted"
        onPress={() => append({ label: '' })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  invalidRow: { alignItems: 'center' },
  input: { flex: 1 },
});
