import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { showDialog } from '@/components/overlays/dialog';
import { showToast } from '@/components/overlays/toast';
import { t } from '@/i18n';
import type { FilePicker, PickedFile } from '@/services/filePicker';
import { useStore } from '@/session/localData';

import { useFileContext } from '../context';
import { importFiles, type ImportResult } from '../files/importFiles';
import {
  describeLimit,
  showCameraDeniedDialog,
  showErrorDialog,
  showLimitToast,
} from '../messages';
import { countFreeSlots, type Parent } from '../repository';

export interface FileImport {
  /** Whether chosen files are being checked and stored. */
  isImporting: boolean;
  /** Lets the user choose files of kind, and attaches them. */
  addFiles(kind: 'image' | 'pdf'): void;
}

export function useFileImport(parent: Parent): FileImport {
  const context = useFileContext();
  const store = useStore();
  const [isImporting, setIsImporting] = useState(false);
  const mutation = useMutation({
    async mutationFn(kind: 'image' | 'pdf') {
      const freeSlotCount = await countFreeSlots(store, parent.parentId);
      if (freeSlotCount === 0) return showLimitToast();
      const { filePicker } = context.services;
      const files =
        kind === 'pdf' ? await filePicker.pickPdfs() : await pickImages(filePicker, freeSlotCount);
      setIsImporting(files.length > 0);
      showResult(await importFiles(context, { ...parent, ownerId: store.ownerId }, kind, files));
    },
    onError: () => showErrorDialog(t('attachments:refusals.title'), t('attachments:pickerFailed')),
    onSettled: () => setIsImporting(false),
  });
  return {
    isImporting,
    addFiles(kind) {
      if (!mutation.isPending) mutation.mutate(kind);
    },
  };
}

async function pickImages(filePicker: FilePicker, maxCount: number): Promise<PickedFile[]> {
  const source = await showDialog({
    title: t('attachments:photo.title'),
    message: t('attachments:photo.message'),
    choices: [
      { value: 'camera', label: t('attachments:photo.camera') },
      { value: 'library', label: t('attachments:photo.library'), variant: 'tinted' },
    ],
  });
  if (source === null) return [];
  if (source === 'library') return filePicker.pickImages(maxCount);
  if (await filePicker.requestCameraPermission()) return filePicker.takePhoto();
  await showCameraDeniedDialog();
  return [];
}

function showResult({ addedCount, hasReachedLimit, refusals }: ImportResult): void {
  if (refusals.length > 0) {
    const lines = hasReachedLimit ? [...refusals, describeLimit()] : refusals;
    showErrorDialog(t('attachments:refusals.title'), lines.join('\n\n'));
  } else if (hasReachedLimit) {
    showLimitToast();
  } else if (addedCount > 0) {
    showToast(t('attachments:added', { count: addedCount }));
  }
}
