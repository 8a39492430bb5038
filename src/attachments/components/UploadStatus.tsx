import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import { SyncBadge } from '@/sync/components/SyncBadge';
import { spacing } from '@/theme/tokens';

import { describeUploadError } from '../messages';
import type { Attachment } from '../repository';
import { type UploadStatus, useUploadStatuses } from '../transfer/UploadQueue';
import { retryUploads } from '../transfer/useUploadQueue';

function useUploadStatus({ id, uploadState }: Attachment): UploadStatus | undefined {
  return useUploadStatuses((statuses) => (uploadState === 'pending' ? statuses[id] : undefined));
}

/** Shows nothing for a draft, or once the server has both the row and its file. */
export function UploadBadge({ attachment }: { attachment: Attachment }) {
  const { t } = useTranslation('attachments');
  const status = useUploadStatus(attachment);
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
      return <Badge tone="red" icon="alert-circle-outline" label={t('upload.failed')} />;
    case 'onOtherDevice':
      return <Badge icon="cellphone" label={t('upload.onOtherPhone')} />;
    default: {
      const isQueued = attachment.syncState === 'synced' && attachment.uploadState === 'pending';
      return <SyncBadge record={isQueued ? { ...attachment, syncState: 'local' } : attachment} />;
    }
  }
}

export function UploadFailureNotice({ attachment }: { attachment: Attachment }) {
  const { t } = useTranslation();
  const status = useUploadStatus(attachment);
  if (status?.state !== 'failed') return null;
  return (
    <View style={styles.notice}>
      <Notice
        tone="amber"
        icon="cloud-alert-outline"
        message={describeUploadError(status.error)}
        action={{ label: t('retry'), onPress: retryUploads }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
