import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

import { ApiError } from '@/api/errors';
import type { AttachmentContent } from '@/api/generated/types.gen';
import type { Db } from '@/db/database';
import { createId } from '@/db/ids';
import { localFiles } from '@/db/schema/localFiles';
import { getAccountFilePath } from '@/session/accountFiles';

import { type FileContext, getStore } from '../context';
import { type Attachment, insertAttachment, type OwnedParent } from '../repository';
import { getExtension, toFileName } from './fileNames';

type Bytes = Uint8Array<ArrayBuffer>;

export interface NewFile extends Pick<
  AttachmentContent,
  'kind' | 'title' | 'mimeType' | 'waveform'
> {
  bytes: Bytes;
  durationSec?: number | null;
}

const activeDownloads = new Map<string, Promise<void>>();

export function getFilePath(
  { accountId }: FileContext,
  { ownerId, id, mimeType }: Pick<Attachment, 'ownerId' | 'id' | 'mimeType'>,
): string {
  return getAccountFilePath(accountId, `${ownerId}_${id}${getExtension(mimeType)}`);
}

/** Stores file and its attachment row, or neither. It does not apply the limit per record. */
export async function addAttachment(
  context: FileContext,
  { ownerId, parentType, parentId }: OwnedParent,
  { bytes, kind, title, mimeType, durationSec = null, waveform = null }: NewFile,
  id = createId(),
): Promise<void> {
  const content: AttachmentContent = {
    parentType,
    parentId,
    kind,
    title,
    fileName: toFileName({ title, mimeType }),
    mimeType,
    sizeBytes: bytes.length,
    durationSec,
    waveform,
    contentSha256: await computeSha256(bytes),
    uploadState: 'pending',
  };
  const path = getFilePath(context, { ownerId, id, mimeType });
  await writeFileWithRows(context, path, bytes, async (db) => {
    await insertAttachment({ ...getStore(context, ownerId), db }, id, content);
    await trackFile(db, { path, ownerId, attachmentId: id, origin: 'original' });
  });
}

/** Resolves to the URI of the attachment's file, downloading it if this phone lacks it. */
export async function getAttachmentUri(
  context: FileContext,
  attachment: Attachment,
): Promise<string> {
  const path = await ensureLocalFile(context, attachment);
  const uri = await context.services.fileStorage.getUri(path);
  if (uri === null) throw new Error(`File was removed: attachmentId=${attachment.id}`);
  return uri;
}

/** Resolves to the attachment's content, downloading it if this phone lacks it. */
export async function readAttachment(context: FileContext, attachment: Attachment): Promise<Bytes> {
  return context.services.fileStorage.readFile(await ensureLocalFile(context, attachment));
}

/** Resolves to the URI of a copy that is named after the title, for another app to open. */
export async function createOutgoingCopy(
  context: FileContext,
  attachment: Attachment,
): Promise<string> {
  const bytes = await readAttachment(context, attachment);
  return context.services.fileStorage.writeOutgoingFile(toFileName(attachment), bytes);
}

async function ensureLocalFile(context: FileContext, attachment: Attachment): Promise<string> {
  const path = getFilePath(context, attachment);
  if (await context.services.fileStorage.getUri(path)) {
    await trackDownload(context.database.db, attachment, path);
    return path;
  }
  if (!activeDownloads.has(path)) {
    const download = downloadFile(context, attachment, path);
    activeDownloads.set(
      path,
      download.finally(() => activeDownloads.delete(path)),
    );
  }
  await activeDownloads.get(path);
  return path;
}

async function downloadFile(
  context: FileContext,
  attachment: Attachment,
  path: string,
): Promise<void> {
  const { ownerId: patientId, id: attachmentId } = attachment;
  if (attachment.uploadState !== 'uploaded') {
    throw new ApiError('file_not_uploaded', `File is not uploaded: attachmentId=${attachmentId}`);
  }
  const bytes = await context.services.attachmentApi.downloadContent({ patientId, attachmentId });
  if ((await computeSha256(bytes)) !== attachment.contentSha256) {
    throw new ApiError('checksum_mismatch', `Download is damaged: attachmentId=${attachmentId}`);
  }
  await writeFileWithRows(context, path, bytes, (db) => trackDownload(db, attachment, path));
}

/** The file goes first, so that no row ever refers to a file that was not written. */
async function writeFileWithRows(
  { services, database, onChange }: FileContext,
  path: string,
  bytes: Bytes,
  writeRows: (db: Db) => Promise<void>,
): Promise<void> {
  await services.fileStorage.writeFile(path, bytes);
  try {
    await database.runTransaction(writeRows);
  } catch (error) {
    await services.fileStorage.deleteFile(path);
    throw error;
  }
  onChange();
}

function trackDownload(db: Db, { ownerId, id }: Attachment, path: string): Promise<void> {
  return trackFile(db, { path, ownerId, attachmentId: id, origin: 'download' });
}

/** Records that file was used now. A file that is already tracked keeps its origin. */
async function trackFile(
  db: Db,
  file: Omit<typeof localFiles.$inferInsert, 'lastUsedAt'>,
): Promise<void> {
  const lastUsedAt = Date.now();
  await db
    .insert(localFiles)
    .values({ ...file, lastUsedAt })
    .onConflictDoUpdate({ target: localFiles.path, set: { lastUsedAt } });
}

async function computeSha256(bytes: Bytes): Promise<string> {
  const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
  return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
