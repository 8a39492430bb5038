import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Column } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { spacing } from '@/theme/tokens';

import type { Archive, MissingFile } from './archive/createArchive';
import { groupItems } from './groupItems';
import type { ExportFormat, ExportResult } from './useExport';

const MAX_LISTED_FILE_COUNT = 10;

interface ExportOutcomeProps {
  format: ExportFormat;
  result: ExportResult;
  onShare(archive: Archive): Promise<void>;
}

export function ExportOutcome({ format, result, onShare }: ExportOutcomeProps) {
  const { t } = useTranslation('dataExport');
  const { isSynced, incompleteArchive } = result;
  const share = useMutation({ mutationFn: onShare });
  return (
    <>
      {incompleteArchive ? (
        <MissingFilesNotice files={incompleteArchive.missingFiles} />
      ) : (
        <Notice
          tone="green"
          icon="check-circle-outline"
          title={t(`formats.${format}.ready`)}
          message={t('readyMessage')}
        />
      )}
      {!isSynced && <Notice tone="amber" icon="cloud-off-outline" message={t('notSynced')} />}
      <ErrorNotice error={share.error} />
      {incompleteArchive && (
        <Button
          label={t('missingFiles.share')}
          isLoading={share.isPending}
          onPress={() => share.mutate(incompleteArchive)}
        />
      )}
    </>
  );
}

function MissingFilesNotice({ files }: { files: MissingFile[] }) {
  const { t } = useTranslation('dataExport');
  const filesByReason = groupItems(files.slice(0, MAX_LISTED_FILE_COUNT), ({ reason }) => reason);
  const unlistedCount = files.length - MAX_LISTED_FILE_COUNT;
  return (
    <Notice
      tone="amber"
      icon="file-alert-outline"
      title={t('missingFiles.title', { count: files.length })}
      message={t('missingFiles.message')}
    >
      <Column gap="sm" style={{ paddingTop: spacing.sm }}>
        {[...filesByReason].map(([reason, group]) => (
          <View key={reason}>
            {group.map(({ attachmentId, title }) => (
              <AppText key={attachmentId} variant="secondaryLabel">
                {title}
              </AppText>
            ))}
            <AppText variant="secondary">{t(`missingFiles.reasons.${reason}`)}</AppText>
          </View>
        ))}
        {unlistedCount > 0 && (
          <AppText variant="secondary">{t('missingFiles.more', { count: unlistedCount })}</AppText>
        )}
      </Column>
    </Notice>
  );
}
