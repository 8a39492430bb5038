import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { ListCard } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/overlays/Sheet';
import { formatDate, joinDetails } from '@/i18n/format';
import { getParentHref } from '@/records/parents';

import { describeAttachment } from '../format';
import { useFileActions } from '../hooks/useFileActions';
import { useTogglePlayback } from '../playback/useTogglePlayback';
import { VoiceNoteRow } from '../playback/VoiceNoteRow';
import type { Attachment } from '../repository';
import { FileRowLayout } from './FileRowLayout';
import { Thumbnail } from './Thumbnail';
import { UploadBadge } from './UploadStatus';

interface FileRowProps {
  attachment: Attachment;
  /** Null if the record has been deleted. */
  parentTitle: string | null;
}

/** A file away from its record. The row leads to the record, and its button opens the file. */
export function FileRow({ attachment, parentTitle }: FileRowProps) {
  const { t } = useTranslation('attachments');
  const { title, kind, parentType, parentId, createdAt } = attachment;
  const { isPreparing, openFile } = useFileActions(attachment);
  const recordTitle = parentTitle ?? t('files.noRecord');
  const href = parentTitle === null ? '/conflicts' : getParentHref(parentType, parentId);
  return (
    <FileRowLayout
      title={title}
      leading={<Thumbnail attachment={attachment} />}
      trailing={
        kind === 'voice' ? (
          <PlayButton attachment={attachment} recordTitle={recordTitle} />
        ) : (
          <IconButton
            icon="eye-outline"
            variant="tinted"
            label={t('files.open', { title })}
            onPress={openFile}
          />
        )
      }
      onPress={() => router.push(href)}
    >
      <AppText variant="secondaryLabel" color="accent">
        {recordTitle}
      </AppText>
      <AppText variant="secondary" color="muted">
        {isPreparing
          ? t('opening')
          : joinDetails(formatDate(createdAt, 'dayMonth'), describeAttachment(attachment))}
      </AppText>
      <UploadBadge attachment={attachment} />
    </FileRowLayout>
  );
}

function PlayButton({ attachment, recordTitle }: { attachment: Attachment; recordTitle: string }) {
  const { t } = useTranslation('attachments');
  const togglePlayback = useTogglePlayback();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="play"
        variant="tinted"
        label={t('player.play', { title: attachment.title })}
        onPress={() => setIsOpen(togglePlayback(attachment))}
      />
      {isOpen && (
        <Sheet title={recordTitle} onClose={() => setIsOpen(false)}>
          <ListCard>
            <VoiceNoteRow attachment={attachment} />
          </ListCard>
        </Sheet>
      )}
    </>
  );
}
