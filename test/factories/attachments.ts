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

/** A PDF's signature, padded with zeros. */
export function buildPdfBytes(sizeBytes: number) {
  const bytes = new Uint8Array(sizeBytes);
  bytes.set(Buffer.from('%PDF-1.4'));
  return bytes;
}

export const PDF_BYTES = buildPdfBytes(100);
