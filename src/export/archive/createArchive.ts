import { hasErrorCode } from '@/api/errors';
import type { TableName } from '@/api/generated/types.gen';
import { type FileContext, getStore } from '@/attachments/context';
import { readAttachment } from '@/attachments/files/localFiles';
import { extractContent } from '@/db/rows';
import type { Store } from '@/db/store';
import { type StoredRecord, TABLE_NAMES } from '@/db/tables';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/format';
import { listCarers } from '@/trackers/repository';

import { listDrafts, listRecords, readPages } from '../repository';
import { throwIfAborted } from '../throwIfAborted';
import { createPathAllocator } from './filePaths';
import { ZipWriter } from './ZipWriter';

/** docs/settings.md describes the format, and when this number changes. */
const FORMAT_VERSION = 1;
/** The part of the progress bar that files fill. Records fill the rest. */
const FILES_FRACTION = 0.8;

export interface ExportProgress {
  fraction: number;
  message: string;
}

export interface MissingFile {
  attachmentId: string;
  title: string;
  reason: 'offline' | 'notUploaded' | 'failed';
}

export interface Archive {
  uri: string;
  missingFiles: MissingFile[];
}

export interface ArchiveOptions {
  fileName: string;
  email: string;
  /** Whether a sync succeeded just before the export. */
  isSynced: boolean;
  signal: AbortSignal;
  onProgress(progress: ExportProgress): void;
}

/** Streams the account's own rows and files to a ZIP file, one attachment or page at a time. */
export async function createArchive(
  context: FileContext,
  options: ArchiveOptions,
): Promise<Archive> {
  const { fileName, email, isSynced, signal } = options;
  const store = getStore(context, context.accountId);
  const file = context.services.fileStorage.openOutgoingFile(fileName);
  try {
    const zip = new ZipWriter(file.write, signal);
    const missingFiles = await addAttachments(zip, context, options);
    await addRecords(zip, store, options);
    const manifest = {
      format: 'linnet-archive',
      version: FORMAT_VERSION,
      exportedAt: Date.now(),
      isSynced,
      account: { id: store.accountId, email },
      carers: await listCarers(store),
      missingFiles,
    };
    await zip.addFile('manifest.json', formatJson(manifest));
    await zip.addFile('README.txt', renderReadme(missingFiles));
    zip.end();
    return { uri: file.close(), missingFiles };
  } catch (error) {
    file.discard();
    throw error;
  }
}

/** Resolves to the files that could not be read. Their rows have a path of null. */
async function addAttachments(
  zip: ZipWriter,
  context: FileContext,
  { signal, onProgress }: ArchiveOptions,
): Promise<MissingFile[]> {
  const attachments = await listRecords(getStore(context, context.accountId), 'attachments');
  const total = attachments.length;
  const allocatePath = createPathAllocator();
  const pathsById = new Map<string, string>();
  const missingFiles: MissingFile[] = [];

  for (const [index, attachment] of attachments.entries()) {
    const { id, title } = attachment;
    const message = t('dataExport:progress.files', { number: index + 1, total });
    onProgress({ fraction: (FILES_FRACTION * index) / total, message });
    const bytes = await readAttachment(context, attachment).catch((error) => {
      missingFiles.push({ attachmentId: id, title, reason: classifyError(error) });
      return null;
    });
    throwIfAborted(signal);
    if (bytes === null) continue;
    const path = allocatePath(attachment);
    await zip.addFile(path, bytes, 0);
    pathsById.set(id, path);
  }

  const rows = attachments.map((row) => ({
    ...toArchiveRow(row),
    path: pathsById.get(row.id) ?? null,
  }));
  await zip.addFile('records/attachments.json', formatJson(rows));
  return missingFiles;
}

async function addRecords(
  zip: ZipWriter,
  store: Store,
  { onProgress }: ArchiveOptions,
): Promise<void> {
  const tables = TABLE_NAMES.filter((table) => table !== 'attachments');
  for (const [index, table] of tables.entries()) {
    const fraction = FILES_FRACTION + ((1 - FILES_FRACTION) * index) / tables.length;
    onProgress({ fraction, message: t('dataExport:progress.records') });
    await addTable(zip, store, table);
  }
  await zip.addFile('records/drafts.json', formatJson(await listDrafts(store)));
}

/** Writes a JSON array a page at a time, with one row on each line. */
async function addTable(zip: ZipWriter, store: Store, table: TableName): Promise<void> {
  const entry = zip.openEntry(`records/${table}.json`);
  let separator = '\n';
  await entry.append('[');
  await readPages(store, table, async (records) => {
    const lines = records.map((record) => JSON.stringify(toArchiveRow(record)));
    await entry.append(separator + lines.join(',\n'));
    separator = ',\n';
  });
  await entry.append('\n]\n');
  entry.end();
}

function classifyError(error: unknown): MissingFile['reason'] {
  if (hasErrorCode(error, 'network')) return 'offline';
  return hasErrorCode(error, 'file_not_uploaded') ? 'notUploaded' : 'failed';
}

function toArchiveRow(record: StoredRecord<TableName>): object {
  const { id, authorId, createdAt, updatedAt, syncState } = record;
  return { id, authorId, createdAt, updatedAt, syncState, content: extractContent(record) };
}

function formatJson(value: unknown): string {
  return `${JSON.stringify(value, null, 2)}\n`;
}

function renderReadme(missingFiles: MissingFile[]): string {
  const lines: string[] = [t('dataExport:readme.introduction', { date: formatDate(Date.now()) })];
  if (missingFiles.length > 0) {
    lines.push('', `${t('dataExport:missingFiles.title', { count: missingFiles.length })}:`);
    for (const { title, reason } of missingFiles) {
      lines.push(`- ${title}: ${t(`dataExport:missingFiles.reasons.${reason}`)}`);
    }
  }
  return `${lines.join('\n')}\n`;
}
