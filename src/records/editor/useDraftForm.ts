import { useEffect } from 'react';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import type { TableName } from '@/api/generated/types.gen';
import { createResolver } from '@/forms/validation';
import { useLocalQuery, useStore } from '@/session/localData';

import { hasDraftAttachments, saveDraft } from '../drafts';
import { hasLinkedQuestions } from '../linkedQuestions';
import type { InitialDraft } from './useInitialDraft';

/** A form that stores every change as a draft, so that terminating the app loses nothing. */
export function useDraftForm<Table extends TableName, Values extends FieldValues, Output>(
  { draft, isRestored }: InitialDraft<Table, Values>,
  schema: z.ZodType<Output, Values>,
): { form: UseFormReturn<Values, unknown, Output>; hasChanges: boolean } {
  const store = useStore();
  const form = useForm<Values, unknown, Output>({
    defaultValues: draft.formValues as DefaultValues<Values>,
    resolver: createResolver(schema),
  });
  const { data: hasChildren = false } = useLocalQuery(
    ['hasDraftChildren', draft.recordId],
    async (store) =>
      (await hasDraftAttachments(store, draft)) ||
      (draft.baseContent === null && (await hasLinkedQuestions(store, draft.recordId))),
  );

  const { getValues, subscribe } = form;
  useEffect(() => {
    const storeDraft = () => void saveDraft(store, { ...draft, formValues: getValues() });
    // Files and questions are found again through the draft's recordId, even if nothing was typed.
    if (hasChildren) storeDraft();
    return subscribe({ formState: { values: true }, callback: storeDraft });
  }, [store, draft, hasChildren, getValues, subscribe]);

  return { form, hasChanges: form.formState.isDirty || isRestored || hasChildren };
}
