import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { getStore, useFileContext } from '@/attachments/context';
import { getToday } from '@/dates/calendar';
import { t } from '@/i18n';
import { useAccount } from '@/session/AccountContext';
import { requestSync, useSyncStatus } from '@/sync/syncStatus';

import { type Archive, type ExportProgress, createArchive } from './archive/createArchive';
import { renderDocument } from './document/renderDocument';
import { throwIfAborted } from './throwIfAborted';

export type ExportFormat = 'pdf' | 'archive';

export interface ExportResult {
  /** False if the sync before the export failed, so other phones' changes may be absent. */
  isSynced: boolean;
  /** An archive that lacks files. It is not shared until the user has seen which. */
  incompleteArchive: Archive | null;
}

export interface Exporter {
  mutation: UseMutationResult<ExportResult, Error, ExportFormat>;
  progress: ExportProgress;
  startExport(format: ExportFormat): void;
  cancelExport(): void;
  shareArchive(archive: Archive): Promise<void>;
}

/** Runs one export at a time. Leaving the screen cancels it. */
export function useExport(): Exporter {
  const context = useFileContext();
  const { printer, shareSheet } = context.services;
  const { accountId, email } = useAccount();
  const [progress, setProgress] = useState<ExportProgress>({ fraction: 0, message: '' });
  const abortController = useRef<AbortController | null>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  const shareArchive = ({ uri }: Archive) => shareSheet.shareFile(uri, 'application/zip');

  async function runExport(format: ExportFormat): Promise<ExportResult> {
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    const fileTitle = t('dataExport:fileTitle', { date: getToday() });

    await requestSync();
    throwIfAborted(signal);
    const isSynced = useSyncStatus.getState().error === null;

    if (format === 'pdf') {
      setProgress({ fraction: 0.5, message: t('dataExport:progress.records') });
      const document = await renderDocument(getStore(context, accountId));
      throwIfAborted(signal);
      await printer.sharePdf(document, `${fileTitle}.pdf`);
      return { isSynced, incompleteArchive: null };
    }

    const options = {
      fileName: `${fileTitle}.zip`,
      email,
      isSynced,
      signal,
      onProgress: setProgress,
    };
    const archive = await createArchive(context, options);
    if (archive.missingFiles.length > 0) return { isSynced, incompleteArchive: archive };
    await shareArchive(archive);
    return { isSynced, incompleteArchive: null };
  }

  const mutation = useMutation({ mutationFn: runExport });

  function startExport(format: ExportFormat): void {
    setProgress({ fraction: 0, message: t('dataExport:progress.syncing') });
    mutation.mutate(format);
  }

  function cancelExport(): void {
    abortController.current?.abort();
    mutation.reset();
  }

  return { mutation, progress, startExport, cancelExport, shareArchive };
}
