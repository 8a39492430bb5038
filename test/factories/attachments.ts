import type { AttachmentContent } from '@/api/generated/types.gen';

export function buildAttachment(
  parentId: string,
  overrides: Partial<AttachmentContent> = {},
): AttachmentContent {
  return {
    parentType: 'treatment',
    parentId,
    kind: 'pdf',
    title: 'Letter',
    fileName: 'letter.pdf',
    mimeType: 'application/pdf',
    sizeBytes: 100,
    durationSec: null,
    contentSha256: '0'.repeat(64),
    uploadState: 'pending',
    ...overrides,
  };
}
