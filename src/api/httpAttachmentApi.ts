import type { AttachmentApi } from '@/services/attachmentApi';

import type { Client } from './generated/client';
import { client as defaultClient } from './generated/client.gen';
import { downloadContent, startUpload, uploadContent } from './generated/sdk.gen';

const IDLE_TIMEOUT_MS = 60_000;

export function createHttpAttachmentApi(client: Client = defaultClient): AttachmentApi {
  return {
    startUpload: async (key) => (await startUpload({ client, body: key })).data.uploadState,

    async uploadContent({ patientId, attachmentId }, file, { signal, onProgress }) {
      const controller = new AbortController();
      signal.addEventListener('abort', () => controller.abort());
      // The generated serialiser would turn React Native's file reference into JSON.
      const form = new FormData();
      form.append('file', file);
      await runWithIdleTimeout(controller, (resetTimeout) =>
        uploadContent({
          client,
          path: { attachment_id: attachmentId },
          query: { patientId },
          body: { file },
          bodySerializer: () => form,
          headers: { 'Content-Type': 'multipart/form-data' },
          signal: controller.signal,
          timeout: 0,
          onUploadProgress({ progress }) {
            resetTimeout();
            onProgress(progress ?? 0);
          },
        }),
      );
    },

    async downloadContent({ patientId, attachmentId }) {
      const controller = new AbortController();
      const response: { data: unknown } = await runWithIdleTimeout(controller, (resetTimeout) =>
        downloadContent({
          client,
          path: { attachment_id: attachmentId },
          query: { patientId },
          responseType: 'arraybuffer',
          signal: controller.signal,
          timeout: 0,
          onDownloadProgress: resetTimeout,
        }),
      );
      return new Uint8Array(response.data as ArrayBuffer);
    },
  };
}

/** A transfer may take any time on a slow connection, as long as it makes progress. */
async function runWithIdleTimeout<Result>(
  controller: AbortController,
  transfer: (resetTimeout: () => void) => Promise<Result>,
): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function resetTimeout(): void {
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), IDLE_TIMEOUT_MS);
  }
  resetTimeout();
  try {
    return await transfer(resetTimeout);
  } finally {
    clearTimeout(timer);
  }
}
