import type { UploadRequest, UploadState } from '@/api/generated/types.gen';

/** Every method rejects with an ApiError. */
export interface AttachmentApi {
  /** Resolves to "uploaded" if the server already has the file. */
  startUpload(key: UploadRequest): Promise<UploadState>;
  uploadContent(
    key: UploadRequest,
    file: Blob,
    options: { signal: AbortSignal; onProgress(fraction: number): void },
  ): Promise<void>;
  downloadContent(key: UploadRequest): Promise<Uint8Array<ArrayBuffer>>;
}
