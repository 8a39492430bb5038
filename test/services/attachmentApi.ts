import { ApiError } from '@/api/errors';
import type { AttachmentApi } from '@/services/attachmentApi';

/** Stores whatever it is sent. The server's checks are tested on the real server. */
export function createFakeAttachmentApi() {
  const files = new Map<string, Uint8Array<ArrayBuffer>>();
  const api: AttachmentApi = {
    startUpload: async ({ attachmentId }) => (files.has(attachmentId) ? 'uploaded' : 'pending'),
    async uploadContent({ attachmentId }, file) {
      files.set(attachmentId, await file.bytes());
    },
    async downloadContent({ attachmentId }) {
      const bytes = files.get(attachmentId);
      if (!bytes) throw new ApiError('not_found', `No file: attachmentId=${attachmentId}`, 404);
      return bytes;
    },
  };
  return {
    files,
    startUpload: jest.fn(api.startUpload),
    uploadContent: jest.fn(api.uploadContent),
    downloadContent: jest.fn(api.downloadContent),
  };
}
