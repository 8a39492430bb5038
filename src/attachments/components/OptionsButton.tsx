import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { confirmDestructiveAction, showDialog } from '@/components/overlays/dialog';
import { showToast } from '@/components/overlays/toast';
import { deleteRecord } from '@/db/records';
import { formatDateTime, joinDetails } from '@/i18n/format';
import { useLocalMutation } from '@/session/localData';

import { describeAttachment } from '../format';
import type { Attachment } from '../repository';
import { RenameSheet } from './RenameSheet';

interface OptionsButtonProps {
  attachment: Attachment;
  onShare(): void;
}

/** Offers to rename, share or delete attachment. */
export function OptionsButton({ attachment, onShare }: OptionsButtonProps) {
  const { t } = useTranslation(['attachments', 'common']);
  const { title } = attachment;
  const [isRenaming, setIsRenaming] = useState(false);
  const deletion = useLocalMutation((store) => deleteRecord(store, 'attachments', attachment.id));

  async function showOptions() {
    const choice = await showDialog({
      title,
      message: joinDetails(describeAttachment(attachment), formatDateTime(attachment.createdAt)),
      choices: [
        { value: 'rename', label: t('options.rename'), variant: 'tinted' },
        { value: 'share', label: t('options.share'), variant: 'tinted' },
        { value: 'delete', label: t('options.delete'), variant: 'plain', tone: 'red' },
      ],
    });
    if (choice === 'rename') setIsRenaming(true);
    if (choice === 'share') onShare();
    if (choice === 'delete') await confirmDeletion();
  }

  async function confirmDeletion() {
    const isConfirmed = await confirmDestructiveAction({
      title: t('options.deleteTitle', { title }),
      message: t('options.deleteMessage'),
      confirmLabel: t('common:delete'),
    });
    if (!isConfirmed) return;
    // Deleting unmounts this button, which would drop an onSuccess. The mutation shows a failure.
    await deletion
      .mutateAsync()
      .then(() => showToast(t('options.deleted')))
      .catch(() => {});
  }

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        variant="plain"
        label={t('options.label', { title })}
        onPress={showOptions}
      />
      {isRenaming && <RenameSheet attachment={attachment} onClose={() => setIsRenaming(false)} />}
    </>
  );
}
