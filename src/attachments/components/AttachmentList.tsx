import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { ListCard } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { useAccount } from '@/session/AccountContext';

import { describeAttachment } from '../format';
import { useFileActions } from '../hooks/useFileActions';
import { VoiceNoteRow } from '../playback/VoiceNoteRow';
import type { Attachment } from '../repository';
import { FileRowLayout } from './FileRowLayout';
import { OptionsButton } from './OptionsButton';
import { Thumbnail } from './Thumbnail';
import { UploadBadge, UploadFailureNotices } from './UploadStatus';

interface AttachmentListProps {
  attachments: Attachment[];
  canEdit: boolean;
}

export function AttachmentList({ attachments, canEdit }: AttachmentListProps) {
  const { accountId } = useAccount();
  if (attachments.length === 0) return null;
  return (
    <>
      <ListCard>
        {attachments.map((attachment) => (
          <AttachmentRow
            key={attachment.id}
            attachment={attachment}
            // A carer changes only the files that they added.
            canEdit={canEdit && [attachment.ownerId, attachment.authorId].includes(accountId)}
          />
        ))}
      </ListCard>
      <UploadFailureNotices attachments={attachments} />
    </>
  );
}

function AttachmentRow({ attachment, canEdit }: { attachment: Attachment; canEdit: boolean }) {
  const { t } = useTranslation('attachments');
  const { isPreparing, openFile, shareFile } = useFileActions(attachment);
  const trailing = canEdit ? (
    <OptionsButton attachment={attachment} onShare={shareFile} />
  ) : (
    <IconButton
      icon="export-variant"
      variant="plain"
      label={t('shareFile', { title: attachment.title })}
      onPress={shareFile}
    />
  );
  if (attachment.kind === 'voice') {
    return <VoiceNoteRow attachment={attachment} trailing={trailing} />;
  }
  return (
    <FileRowLayout
      title={attachment.title}
      leading={<Thumbnail attachment={attachment} />}
      trailing={trailing}
      onPress={openFile}
    >
      <AppText variant="secondary" color="muted">
        {isPreparing ? t('opening') : describeAttachment(attachment)}
      </AppText>
      <UploadBadge attachment={attachment} />
    </FileRowLayout>
  );
}
