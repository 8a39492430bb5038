import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import { SyncBadge } from '@/sync/components/SyncBadge';

import { describeUploadError } from '../messages';
import type { Attachment } from '../repository';
import { type UploadStatus, type UploadStatuses, useUploadStatuses } from '../transfer/UploadQueue';
import { retryUploads } from '../transfer/useUploadQueue';

function getUploadStatus(
  statuses: UploadStatuses,
  { id, uploadState }: Attachment,
): UploadStatus | undefined {
  return uploadState === 'pending' ? statuses[id] : undefined;
}

/** Shows nothing for a draft, or once the server has both the row and its file. */
export function UploadBadge({ attachment }: { attachment: Attachment }) {
  const { t } = useTranslation('attachments');
  const status = useUploadStatuses((statuses) => getUploadStatus(statuses, attachment));
  switch (status?.state) {
    case 'uploading':
      return (
        <>
          <ProgressBar fraction={status.fraction} label={t('upload.label')} />
          <AppText variant="badge" color="accent">
            {t('upload.progress', { percentage: Math.round(100 * status.fraction) })}
          </AppText>
        </>
      );
    case 'failed':
      return <Badge tone="amber" icon="cloud-alert-outline" label={t('upload.failed')} />;
    case 'onOtherDevice':
      return <Badge icon="cellphone" label={t('upload.onOtherPhone')} />;
    default: {
      const isQueued = attachment.syncState === 'synced' && attachment.uploadState === 'pending';
      return <SyncBadge record={isQueued ? { ...attachment, syncState: 'local' } : attachment} />;
    }
  }
}

/** One notice for each cause, however many of attachments it has stopped. */
export function UploadFailureNotices({ attachments }: { attachments: Attachment[] }) {
  const { t } = useTranslation();
  const messages = useUploadStatuses(
    useShallow((statuses) =>
      attachments
        .map((attachment) => getUploadStatus(statuses, attachment))
        .filter((status) => status?.state === 'failed')
        .map(({ error }) => describeUploadError(error)),
    ),
  );
  return [...new Set(messages)].map((message) => (
    <Notice
      key={message}
      tone="amber"
      icon="cloud-alert-outline"
      message={message}
      action={{ label: t('retry'), onPress: retryUploads }}
    />
  ));
}
