import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { zAttachmentContent } from '@/api/generated/zod.gen';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/overlays/Sheet';
import { updateRecord } from '@/db/records';
import { TextField } from '@/forms/TextField';
import { createResolver } from '@/forms/validation';
import { useLocalMutation } from '@/session/localData';

import type { Attachment } from '../repository';

const resolver = createResolver(zAttachmentContent.pick({ title: true }));

interface RenameSheetProps {
  attachment: Attachment;
  onClose(): void;
}

export function RenameSheet({ attachment, onClose }: RenameSheetProps) {
  const { t } = useTranslation(['attachments', 'common']);
  const form = useForm({ defaultValues: { title: attachment.title }, resolver });
  const rename = useLocalMutation((store, changes: { title: string }) =>
    updateRecord(store, 'attachments', attachment.id, changes),
  );
  // A failure is shown in a dialog, which an open sheet would cover.
  const submitForm = form.handleSubmit((changes) => rename.mutate(changes, { onSettled: onClose }));
  return (
    <Sheet title={t('options.rename')} onClose={onClose}>
      <TextField
        control={form.control}
        name="title"
        label={t('options.fileName')}
        hint={t('options.fileNameHint')}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <Button label={t('options.saveName')} isLoading={rename.isPending} onPress={submitForm} />
    </Sheet>
  );
}
