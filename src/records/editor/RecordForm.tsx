import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { TableName } from '@/api/generated/types.gen';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { confirmDestructiveAction, showDialog } from '@/components/overlays/dialog';
import { showToast } from '@/components/overlays/toast';
import { goBack, StackHeader } from '@/components/screen/headers';
import { Screen } from '@/components/screen/Screen';
import type { RecordContent } from '@/db/tables';
import { useLocalMutation } from '@/session/localData';

import { completeDraft, discardDraft } from '../drafts';
import { hasLinkedQuestions, unlinkQuestions } from '../linkedQuestions';
import { saveEdit } from '../repository';
import { DeleteButton } from './DeleteButton';
import type { RecordEditorProps } from './types';
import { useDraftForm } from './useDraftForm';
import type { InitialDraft } from './useInitialDraft';

interface RecordFormProps<
  Table extends TableName,
  Values extends FieldValues,
> extends RecordEditorProps<Table, Values> {
  initialDraft: InitialDraft<Table, Values>;
  onRestart(): void;
}

export function RecordForm<Table extends TableName, Values extends FieldValues>({
  table,
  title,
  deleteTitle,
  deleteChoices,
  schema,
  afterSave,
  afterDelete,
  children,
  initialDraft,
  onRestart,
}: RecordFormProps<Table, Values>) {
  const { t } = useTranslation(['records', 'common', 'forms']);
  const { draft, isRestored } = initialDraft;
  const { recordId, baseContent } = draft;
  const isNew = baseContent === null;
  const { form, hasChanges } = useDraftForm(initialDraft, schema);

  const saveMutation = useLocalMutation(async (store, content: RecordContent<Table>) => {
    await saveEdit(store, table, recordId, baseContent, content);
    await afterSave?.(store, content, form.getValues(), draft);
    await completeDraft(store, draft);
  });
  const discardMutation = useLocalMutation(async (store) => {
    await discardDraft(store, draft);
    const hasQuestions = isNew && (await hasLinkedQuestions(store, recordId));
    if (hasQuestions) await unlinkQuestions(store, recordId);
    return hasQuestions;
  });

  const submitForm = form.handleSubmit((content) =>
    saveMutation.mutate(content, {
      onSuccess() {
        showToast(t('saved'));
        goBack();
      },
    }),
  );

  function discardChanges(onDiscarded: () => void) {
    discardMutation.mutate(undefined, {
      onSuccess(hasQuestions) {
        if (hasQuestions) showToast(t('questionsKept'));
        onDiscarded();
      },
    });
  }

  async function closeEditor() {
    const choice = hasChanges
      ? await showDialog({
          title: t('leave.title'),
          message: t('leave.message'),
          choices: [
            { value: 'keepEditing', label: t('leave.keepEditing') },
            { value: 'keepDraft', label: t('leave.keepDraft'), variant: 'tinted' },
            { value: 'discard', label: t('leave.discard'), variant: 'plain', tone: 'red' },
          ],
        })
      : 'discard';
    if (choice === 'keepDraft') goBack();
    if (choice === 'discard') discardChanges(goBack);
  }

  async function restartEditor() {
    const isConfirmed = await confirmDestructiveAction({
      title: t('discardDraft.title'),
      message: t('discardDraft.message'),
      confirmLabel: t('startAgain'),
    });
    if (isConfirmed) discardChanges(onRestart);
  }

  return (
    <Screen
      header={<StackHeader title={title} dismissal="close" onDismiss={closeEditor} />}
      footer={
        <>
          {Object.keys(form.formState.errors).length > 0 && (
            <AppText variant="secondaryLabel" color="red" isCentered>
              {t('forms:checkFields')}
            </AppText>
          )}
          <Button
            label={t('common:save')}
            isLoading={saveMutation.isPending || saveMutation.isSuccess}
            onPress={submitForm}
          />
        </>
      }
    >
      {isRestored && (
        <Notice
          icon="file-restore-outline"
          message={t('draftRestored')}
          action={{ label: t('startAgain'), onPress: restartEditor }}
        />
      )}
      {children({ form, recordId, isNew })}
      {!isNew && !!deleteTitle && (
        <DeleteButton
          draft={draft}
          title={deleteTitle}
          choices={deleteChoices}
          afterDelete={afterDelete}
        />
      )}
    </Screen>
  );
}
