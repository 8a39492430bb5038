import { t } from '@/i18n';
import type { PickedFile } from '@/services/filePicker';
import type { JpegSettings } from '@/services/imageEncoder';
import type { Services } from '@/services/types';

import { type FileContext, getStore } from '../context';
import { createDefaultTitle, formatFileSize } from '../format';
import { MAX_IMAGE_BYTES, MAX_PDF_BYTES } from '../limits';
import { countFreeSlots, type OwnedParent } from '../repository';
import { toPdfTitle } from './fileNames';
import { addAttachment, type NewFile } from './localFiles';

// Quality drops before size: 2,560 pixels along a photographed A4 letter is about 220 dots an inch.
const JPEG_ATTEMPTS: JpegSettings[] = [
  { maxEdgePixels: 2_560, quality: 0.8 },
  { maxEdgePixels: 2_560, quality: 0.6 },
  { maxEdgePixels: 2_048, quality: 0.6 },
  { maxEdgePixels: 1_400, quality: 0.5 },
];
// PDF readers accept the signature anywhere in this many leading bytes.
const PDF_HEADER_BYTES = 1_024;

export interface ImportResult {
  addedCount: number;
  /** Whether any file was left out because the record was full. */
  hasReachedLimit: boolean;
  /** Why each other file was refused, in the user's words. */
  refusals: string[];
}

type Refusal = { reason: string };

/** Attaches each of files that is valid, and deletes the picker's copies. */
export async function importFiles(
  context: FileContext,
  parent: OwnedParent,
  kind: 'image' | 'pdf',
  files: PickedFile[],
): Promise<ImportResult> {
  const { services } = context;
  const result: ImportResult = { addedCount: 0, hasReachedLimit: false, refusals: [] };
  for (const [index, file] of files.entries()) {
    const title = createDefaultTitle(kind) + (files.length > 1 ? ` (${index + 1})` : '');
    const refuseFile = (reason: string) =>
      result.refusals.push(t('attachments:refusals.line', { name: file.name ?? title, reason }));
    try {
      if ((await countFreeSlots(getStore(context, parent.ownerId), parent.parentId)) === 0) {
        result.hasReachedLimit = true;
        continue;
      }
      const prepared = await (kind === 'pdf' ? preparePdf : prepareImage)(services, file, title);
      if ('reason' in prepared) {
        refuseFile(prepared.reason);
        continue;
      }
      await addAttachment(context, parent, prepared);
      result.addedCount += 1;
    } catch {
      refuseFile(t('attachments:refusals.notStored'));
    } finally {
      await services.fileStorage.deleteTemporaryFile(file.uri);
    }
  }
  return result;
}

async function preparePdf(
  { fileStorage }: Services,
  file: PickedFile,
  defaultTitle: string,
): Promise<NewFile | Refusal> {
  // Checked before reading, because the file may not fit in memory.
  const sizeBytes = await fileStorage.getTemporaryFileSize(file.uri);
  if (sizeBytes === 0) return { reason: t('attachments:refusals.empty') };
  if (sizeBytes > MAX_PDF_BYTES) {
    const sizes = { size: formatFileSize(sizeBytes), maximum: formatFileSize(MAX_PDF_BYTES) };
    return { reason: t('attachments:refusals.pdfTooLarge', sizes) };
  }
  const bytes = await fileStorage.readTemporaryFile(file.uri);
  if (!String.fromCharCode(...bytes.subarray(0, PDF_HEADER_BYTES)).includes('%PDF-')) {
    return { reason: t('attachments:refusals.notPdf') };
  }
  const title = toPdfTitle(file.name ?? '') || defaultTitle;
  return { kind: 'pdf', mimeType: 'application/pdf', title, bytes };
}

/** Always re-encodes, even a small JPEG, because that is what removes its location. */
async function prepareImage(
  { fileStorage, imageEncoder }: Services,
  file: PickedFile,
  title: string,
): Promise<NewFile | Refusal> {
  if ((await fileStorage.getTemporaryFileSize(file.uri)) === 0) {
    return { reason: t('attachments:refusals.empty') };
  }
  for (const settings of JPEG_ATTEMPTS) {
    const uri = await imageEncoder.encodeJpeg(file.uri, settings).catch(() => null);
    if (uri === null) return { reason: t('attachments:refusals.notImage') };
    const bytes = await fileStorage.readTemporaryFile(uri);
    await fileStorage.deleteTemporaryFile(uri);
    if (bytes.length <= MAX_IMAGE_BYTES) {
      return { kind: 'image', mimeType: 'image/jpeg', title, bytes };
    }
  }
  return { reason: t('attachments:refusals.imageTooLarge') };
}
