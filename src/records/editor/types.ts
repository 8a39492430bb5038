import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import type { TableName } from '@/api/generated/types.gen';
import type { Store } from '@/db/store';
import type { RecordContent } from '@/db/tables';

import type { Draft } from '../drafts';

export interface DeleteChoice {
  label: string;
  recordIds: string[];
}

export interface EditorState<Table extends TableName, Values extends FieldValues> {
  form: UseFormReturn<Values, unknown, RecordContent<Table>>;
  /** Fixed before a new record is saved, so that attachments and questions can refer to it. */
  recordId: string;
  isNew: boolean;
}

export interface RecordEditorProps<Table extends TableName, Values extends FieldValues> {
  table: Table;
  /** Absent for a new record. */
  recordId?: string;
  /** Separates drafts: those of new entries of different trackers, or of one record's editors. */
  draftKey?: string;
  title: string;
  /** The question that confirms deletion. Without it the editor has no Delete button. */
  deleteTitle?: string;
  /** By default the only choice is to delete this record. */
  deleteChoices?: DeleteChoice[];
  /** Validates the form's values, which must be JSON, and converts them to the record's content. */
  schema: z.ZodType<RecordContent<Table>, Values>;
  /** content is null for a new record. Not called when a draft is restored. */
  getInitialValues(
    content: RecordContent<Table> | null,
    store: Store,
  ): NoInfer<Values> | Promise<NoInfer<Values>>;
  /** Further writes, in the transaction that saves the record. */
  afterSave?(
    store: Store,
    content: RecordContent<Table>,
    values: NoInfer<Values>,
    draft: Draft<Table>,
  ): Promise<void>;
  /** Further writes, in the transaction that deletes the record. */
  afterDelete?(store: Store, recordId: string): Promise<void>;
  children(editor: EditorState<Table, NoInfer<Values>>): ReactNode;
}
