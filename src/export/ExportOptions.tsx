import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { KeepAwake } from '@/attachments/components/KeepAwake';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Column } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import { useLocalQuery } from '@/session/localData';
import { listSharedPatients } from '@/session/patientSelection';
import { spacing } from '@/theme/tokens';

import { ExportOutcome } from './ExportOutcome';
import type { Exporter, ExportFormat } from './useExport';

const TILES = {
  pdf: { icon: 'file-document-outline', tone: 'red' },
  archive: { icon: 'folder-zip-outline', tone: 'blue' },
} as const;

export function ExportOptions({ exporter }: { exporter: Exporter }) {
  const { t } = useTranslation('dataExport');
  const sharedPatients = useLocalQuery(['sharedPatients'], listSharedPatients).data ?? [];
  return (
    <>
      {sharedPatients.length > 0 && <Notice tone="blue" message={t('ownDiaryOnly')} />}
      <FormatCard format="pdf" exporter={exporter} />
      <FormatCard format="archive" exporter={exporter} />
      <AppText variant="secondary" color="muted">
        {t('privacy')}
      </AppText>
    </>
  );
}

function FormatCard({ format, exporter }: { format: ExportFormat; exporter: Exporter }) {
  const { t } = useTranslation(['dataExport', 'common']);
  const { mutation, progress, startExport, cancelExport, shareArchive } = exporter;
  const isCurrent = mutation.variables === format;
  return (
    <ListCard>
      <Column gap="xs" style={styles.card}>
        <ListRow
          leading={<IconTile {...TILES[format]} />}
          title={t(`formats.${format}.title`)}
          subtitle={t(`formats.${format}.description`)}
        />
        <Column style={styles.controls}>
          {isCurrent && mutation.isSuccess && (
            <ExportOutcome format={format} result={mutation.data} onShare={shareArchive} />
          )}
          {isCurrent && mutation.isError && (
            <Notice
              tone="red"
              icon="alert-circle-outline"
              title={t('failed.title')}
              message={t('failed.message')}
            />
          )}
          {isCurrent && mutation.isPending ? (
            <>
              <KeepAwake />
              <AppText variant="secondaryLabel">{progress.message}</AppText>
              <ProgressBar fraction={progress.fraction} label={t('progress.label')} />
              <Button label={t('common:cancel')} variant="plain" isCompact onPress={cancelExport} />
            </>
          ) : (
            <Button
              label={t(`formats.${format}.action`)}
              variant="tinted"
              isDisabled={mutation.isPending}
              onPress={() => startExport(format)}
            />
          )}
        </Column>
      </Column>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, paddingBottom: spacing.lg },
  controls: { paddingHorizontal: spacing.lg },
});
