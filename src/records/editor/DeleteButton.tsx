import { router, useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { showDialog } from '@/components/overlays/dialog';
import { showToast } from '@/components/overlays/toast';
import type { Store } from '@/db/store';
import { useLocalMutation } from '@/session/localData';

import { discardDraft, type Draft } from '../drafts';
import { hasLinkedQuestions } from '../linkedQuestions';
import { deleteRecordWithAttachments } from '../repository';
import type { DeleteChoice } from './types';

interface DeleteButtonProps {
  draft: Pick<Draft, 'tableName' | 'key' | 'recordId'>;
  /** The question that confirms deletion. */
  title: string;
  choices?: DeleteChoice[];
  afterDelete?(store: Store, recordId: string): Promise<void>;
}

export function DeleteButton({ draft, title, choices, afterDelete }: DeleteButtonProps) {
  const { t } = useTranslation(['records', 'common']);
  const navigation = useNavigation();
  const deleteMutation = useLocalMutation(async (store, recordIds: string[]) => {
    await discardDraft(store, draft);
    for (const id of recordIds) {
      await deleteRecordWithAttachments(store, draft.tableName, id);
      await afterDelete?.(store, id);
    }
    return hasLinkedQuestions(store, draft.recordId);
  });

  /** Closes the editor and the screens directly beneath it that show the deleted record. */
  function leaveRecord() {
    const closedCount = [...(navigation.getState()?.routes ?? [])]
      .reverse()
      .findIndex(({ params = {} }) => !Object.values(params).includes(draft.recordId));
    if (closedCount > 0) router.dismiss(closedCount);
    else router.dismissTo('/');
  }

  async function confirmDeletion() {
    const offeredChoices = choices ?? [{ label: t('common:delete'), recordIds: [draft.recordId] }];
    const chosenLabel = await showDialog({
      title,
      message: t(draft.tableName === 'conditions' ? 'deleteMessage' : 'deleteWithFilesMessage'),
      choices: [
        ...offeredChoices.map(({ label }, index) => ({
          value: label,
          label,
          tone: 'red' as const,
          variant: index === 0 ? ('filled' as const) : ('tinted' as const),
        })),
        { value: 'cancel', label: t('common:cancel'), variant: 'plain' },
      ],
    });
    const choice = offeredChoices.find(({ label }) => label === chosenLabel);
    if (!choice) return;
    deleteMutation.mutate(choice.recordIds, {
      onSuccess(hasQuestions) {
        showToast(hasQuestions ? t('deletedWithoutQuestions') : t('deleted'));
        leaveRecord();
      },
    });
  }

  return (
    <Button
      label={t('common:delete')}
      icon="trash-can-outline"
      variant="plain"
      tone="red"
      isLoading={deleteMutation.isPending}
      onPress={confirmDeletion}
    />
  );
}
