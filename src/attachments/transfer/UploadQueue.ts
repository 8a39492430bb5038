import { onlineManager } from '@tanstack/react-query';
import { and, eq } from 'drizzle-orm';
import { create } from 'zustand';

import { ApiError } from '@/api/errors';
import type { Db } from '@/db/database';
import { attachments } from '@/db/schema/attachments';
import { SyncScheduler } from '@/sync/engine/SyncScheduler';

import type { FileContext } from '../context';
import { getFilePath } from '../files/localFiles';
import type { Attachment } from '../repository';

const FIRST_RETRY_DELAY_MS = 5_000;
// Long, because each attempt can cost 20 MB of mobile data.
const MAX_RETRY_DELAY_MS = 30 * 60_000;
// Sending the same bytes again would get the same answer.
const PERMANENT_ERROR_CODES = ['file_too_large', 'file_type_mismatch', 'audio_too_long'];

export type UploadStatus =
  | { state: 'uploading'; fraction: number }
  | { state: 'failed'; error: unknown }
  | { state: 'onOtherDevice' };

/** By attachment id. An attachment that is waiting for its turn has none. */
export type UploadStatuses = Record<string, UploadStatus | undefined>;

export const useUploadStatuses = create<UploadStatuses>(() => ({}));

/** The queue itself: the rows, of every patient, that the server has without their files. */
export function listPendingUploads(db: Db): Promise<Attachment[]> {
  return db
    .select()
    .from(attachments)
    .where(and(eq(attachments.uploadState, 'pending'), eq(attachments.syncState, 'synced')))
    .orderBy(attachments.createdAt);
}

/** Uploads one file at a time. A file that fails backs off on its own, and blocks no other. */
export class UploadQueue {
  private readonly scheduler = new SyncScheduler(() => this.uploadDueFiles());
  private readonly retries = new Map<string, { failureCount: number; dueAt: number }>();
  private readonly abortController = new AbortController();

  constructor(private readonly context: FileContext) {}

  /** Resolves, never rejects, once every file that is due has been tried. */
  processUploads(): Promise<void> {
    return this.scheduler.requestSync();
  }

  /** Tries every pending file now, without waiting for its backoff. */
  retryUploads(): Promise<void> {
    this.retries.clear();
    return this.processUploads();
  }

  stop(): void {
    this.scheduler.stop();
    this.abortController.abort();
    useUploadStatuses.setState({}, true);
  }

  private async uploadDueFiles(): Promise<void> {
    const pendingUploads = await listPendingUploads(this.context.database.db);
    for (const attachment of pendingUploads) {
      if (this.abortController.signal.aborted || !onlineManager.isOnline()) return;
      if ((this.retries.get(attachment.id)?.dueAt ?? 0) > Date.now()) continue;
      try {
        await this.uploadFile(attachment);
      } catch (error) {
        this.recordFailure(attachment.id, error);
      }
    }
    // Rejecting makes the scheduler run again within seconds.
    if (pendingUploads.some(({ id }) => Number.isFinite(this.retries.get(id)?.dueAt))) {
      throw new Error('An upload is waiting to be retried');
    }
  }

  private async uploadFile(attachment: Attachment): Promise<void> {
    const { attachmentApi, fileStorage } = this.context.services;
    const key = { patientId: attachment.ownerId, attachmentId: attachment.id };
    const path = getFilePath(this.context, attachment);

    if ((await fileStorage.getUri(path)) === null) {
      this.setStatus(attachment.id, { state: 'onOtherDevice' });
      // After a restore the server may still have the file, and then marks the row as uploaded.
      if (attachment.ownerId === this.context.accountId) await attachmentApi.startUpload(key);
      this.retries.set(attachment.id, { failureCount: 0, dueAt: Infinity });
      return;
    }

    const onProgress = (fraction: number) =>
      this.setStatus(attachment.id, { state: 'uploading', fraction });
    onProgress(0);
    if ((await attachmentApi.startUpload(key)) === 'pending') {
      const file = await fileStorage.getFormValue(path);
      const { signal } = this.abortController;
      if (signal.aborted) return;
      await attachmentApi.uploadContent(key, file, { signal, onProgress });
    }
    await markUploaded(this.context.database.db, attachment);
    this.retries.delete(attachment.id);
    this.context.onChange();
  }

  private recordFailure(attachmentId: string, error: unknown): void {
    const failureCount = (this.retries.get(attachmentId)?.failureCount ?? 0) + 1;
    const isPermanent = error instanceof ApiError && PERMANENT_ERROR_CODES.includes(error.code);
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
    const dueAt = isPermanent ? Infinity : Date.now() + delayMs;
    this.retries.set(attachmentId, { failureCount, dueAt });
    if (useUploadStatuses.getState()[attachmentId]?.state === 'uploading') {
      this.setStatus(attachmentId, { state: 'failed', error });
    }
  }

  private setStatus(attachmentId: string, status: UploadStatus): void {
    if (this.abortController.signal.aborted) return;
    useUploadStatuses.setState({ [attachmentId]: status });
  }
}

/** Anticipates the next pull. It is not a local edit, so the row's version stays the same. */
async function markUploaded(db: Db, { ownerId, id }: Attachment): Promise<void> {
  await db
    .update(attachments)
    .set({ uploadState: 'uploaded' })
    .where(and(eq(attachments.ownerId, ownerId), eq(attachments.id, id)));
}
