import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';

import { t } from '@/i18n';

import { useFileContext } from '../context';
import { createOutgoingCopy } from '../files/localFiles';
import { describeOpenError, showErrorDialog } from '../messages';
import type { Attachment } from '../repository';

export interface FileActions {
  /** Whether the file is being downloaded or copied for one of the actions. */
  isPreparing: boolean;
  /** Opens an image or a PDF. */
  openFile(): void;
  shareFile(): void;
}

export function useFileActions(attachment: Attachment): FileActions {
  const context = useFileContext();
  const { documentViewer, shareSheet } = context.services;
  const copy = useMutation({ mutationFn: () => createOutgoingCopy(context, attachment) });

  // Callbacks given to mutate are dropped on unmount, so a slow download opens over no other screen.
  function runWithCopy(action: (uri: string) => Promise<void>): void {
    if (copy.isPending) return;
    copy.mutate(undefined, {
      onSuccess: (uri) => void action(uri).catch(showOpenError),
      onError: showOpenError,
    });
  }

  async function openPdf(uri: string): Promise<void> {
    if (await documentViewer.openPdf(uri)) return;
    showErrorDialog(t('attachments:openFailed'), t('attachments:noPdfApp'));
  }

  return {
    isPreparing: copy.isPending,
    openFile() {
      if (attachment.kind === 'image') router.push(`/files/${attachment.id}`);
      else runWithCopy(openPdf);
    },
    shareFile: () => runWithCopy((uri) => shareSheet.shareFile(uri, attachment.mimeType)),
  };
}

function showOpenError(error: unknown): void {
  showErrorDialog(t('attachments:openFailed'), describeOpenError(error));
}
