import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { WrapRow } from '@/components/Layout';
import { TextField } from '@/forms/TextField';
import { createResolver } from '@/forms/validation';
import { t } from '@/i18n';
import { birthYearTextSchema } from '@/profile/birthYear';
import { useLocalMutation } from '@/session/localData';

import { updateParticipant } from '../participant';
import { updatePreferences } from '../preferences';

const birthYearSchema = z.object({ birthYear: birthYearTextSchema });

interface BirthYearFormProps {
  birthYear: number | null;
  /** The label of the button that searches without an age. */
  skipLabel: string;
  onDone?(): void;
}

export function BirthYearForm({ birthYear, skipLabel, onDone }: BirthYearFormProps) {
  const { control, handleSubmit } = useForm({
    resolver: createResolver(birthYearSchema),
    defaultValues: { birthYear: birthYear?.toString() ?? '' },
  });
  const mutation = useLocalMutation(async (store, year: number | null) => {
    if (year !== null) await updateParticipant(store, { birthYear: year });
    await updatePreferences(store, { ignoresAge: year === null });
  });
  const applyYear = (year: number | null) => mutation.mutate(year, { onSuccess: onDone });
  const submitForm = handleSubmit((values) => applyYear(values.birthYear));
  return (
    <>
      <TextField
        control={control}
        name="birthYear"
        label={t('trials:birthYear.label')}
        hint={t('trials:birthYear.hint')}
        inputMode="numeric"
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
      <WrapRow style={styles.buttons}>
        <Button label={skipLabel} variant="plain" isCompact onPress={() => applyYear(null)} />
        <Button label={t('common:save')} isCompact onPress={submitForm} />
      </WrapRow>
    </>
  );
}

const styles = StyleSheet.create({ buttons: { justifyContent: 'flex-end' } });
