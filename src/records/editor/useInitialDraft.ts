import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { TableName } from '@/api/generated/types.gen';
import { createId } from '@/db/ids';
import { getRecord } from '@/db/records';
import { extractContent } from '@/db/rows';
import { useStore } from '@/session/localData';

import { type Draft, getDraft } from '../drafts';
import type { RecordEditorProps } from './types';

export const NEW_DRAFT_KEY = 'new';

export interface InitialDraft<Table extends TableName, Values> {
  draft: Draft<Table, Values>;
  isRestored: boolean;
}

/**
 * Loads the stored draft, or starts one. The data is null if recordId names no record.
 * Not a local query: a sync must never replace what the user is typing.
 */
export function useInitialDraft<Table extends TableName, Values extends FieldValues>({
  table,
  recordId,
  draftKey,
  getInitialValues,
}: Pick<
  RecordEditorProps<Table, Values>,
  'table' | 'recordId' | 'draftKey' | 'getInitialValues'
>): UseQueryResult<InitialDraft<Table, Values> | null> {
  const store = useStore();
  return useQuery({
    queryKey: ['initialDraft', useId()],
    staleTime: Infinity,
    gcTime: 0,
    async queryFn() {
      const key = [recordId, draftKey].filter(Boolean).join('/') || NEW_DRAFT_KEY;
      const storedDraft = await getDraft<Table, Values>(store, table, key);
      if (storedDraft) return { draft: storedDraft, isRestored: true };

      const record = recordId ? await getRecord(store, table, recordId) : null;
      if (recordId && !record) return null;
      const baseContent = record && extractContent<Table>(record);
      const formValues = await getInitialValues(baseContent, store);
      const draft = {
        tableName: table,
        key,
        recordId: recordId ?? createId(),
        formValues,
        baseContent,
      };
      return { draft, isRestored: false };
    },
  });
}
