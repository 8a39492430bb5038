import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { z } from 'zod';

import { Notice } from '@/components/Notice';
import type { Store } from '@/db/store';
import { TextField } from '@/forms/TextField';
import { createResolver } from '@/forms/validation';
import { useAccount } from '@/session/AccountContext';
import { invalidateLocalQueries, useStore } from '@/session/localData';
import { requestSync } from '@/sync/syncStatus';

type OptionalText = string | null;

interface AutoSavedFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  initialText: OptionalText;
  schema: z.ZodType<OptionalText, OptionalText>;
  /** baseText is what this field last saved, so that a change made elsewhere can be detected. */
  saveText(store: Store, baseText: OptionalText, text: OptionalText): Promise<void>;
}

const REFRESH_DELAY_MS = 600;

/** A multiline field that saves every keystroke to its record, with no Save button. */
export function AutoSavedField({ initialText, schema, saveText, ...props }: AutoSavedFieldProps) {
  const { t } = useTranslation();
  const saveMutation = useKeystrokeMutation(initialText, saveText);
  const form = useForm({
    defaultValues: { text: initialText },
    resolver: createResolver(z.object({ text: schema })),
  });
  const submitText = form.handleSubmit(({ text }) => saveMutation.mutate(text));
  return (
    <>
      <TextField
        {...props}
        control={form.control}
        name="text"
        multiline
        onChangeText={(text) => {
          form.setValue('text', text);
          void submitText();
        }}
      />
      {saveMutation.isError && (
        <Notice
          tone="red"
          icon="alert-circle-outline"
          title={t('saveFailed.title')}
          message={t('saveFailed.message')}
          action={{ label: t('retry'), onPress: submitText }}
        />
      )}
    </>
  );
}

/** Unlike useLocalMutation, it refreshes queries and syncs only once typing has paused. */
function useKeystrokeMutation(
  initialText: OptionalText,
  saveText: AutoSavedFieldProps['saveText'],
) {
  const { database } = useAccount();
  const store = useStore();
  const queryClient = useQueryClient();
  const baseTextRef = useRef(initialText);
  const refreshTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  return useMutation({
    mutationFn: (text: OptionalText) =>
      database.runTransaction(async (db) => {
        await saveText({ ...store, db }, baseTextRef.current, text);
        baseTextRef.current = text;
      }),
    onSuccess() {
      clearTimeout(refreshTimerRef.current);
      refreshTimerRef.current = setTimeout(() => {
        void invalidateLocalQueries(queryClient);
        void requestSync();
      }, REFRESH_DELAY_MS);
    },
  });
}
