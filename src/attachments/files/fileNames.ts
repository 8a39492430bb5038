import type { Attachment } from '../repository';

export const EXTENSION_BY_MIME_TYPE: Record<string, string> = {
  'application/pdf': '.pdf',
  'audio/mp4': '.m4a',
  'audio/webm': '.webm',
  'image/jpeg': '.jpg',
};

// At up to 4 bytes a character, this fits the 255 bytes that file systems allow.
const MAX_FILE_NAME_CHARACTERS = 60;
// At up to 2 UTF-16 units a character, this fits a title with a part number after it.
const MAX_TITLE_CHARACTERS = 90;

export function getExtension(mimeType: string): string {
  return Object.hasOwn(EXTENSION_BY_MIME_TYPE, mimeType) ? EXTENSION_BY_MIME_TYPE[mimeType]! : '';
}

/** Returns the title as a name that is valid on every file system. It need not be unique. */
export function toFileName({ title, mimeType }: Pick<Attachment, 'title' | 'mimeType'>): string {
  const safeTitle = title
    .replaceAll(':', '.')
    .replace(/[\u0000-\u001f\\/*?"<>|#%[\]^\s]+/g, ' ')
    .replace(/^[. ]+/, '');
  return (truncateText(safeTitle, MAX_FILE_NAME_CHARACTERS) || 'file') + getExtension(mimeType);
}

/** "Clinic_letter.PDF" becomes "Clinic letter". The result may be empty. */
export function toPdfTitle(fileName: string): string {
  return normaliseTitle(
    fileName
      .trim()
      .replace(/\.pdf$/i, '')
      .replace(/_|%20/g, ' '),
  );
}

export function normaliseTitle(text: string): string {
  return truncateText(text.normalize().replace(/[\u0000-\u001f\s]+/g, ' '), MAX_TITLE_CHARACTERS);
}

function truncateText(text: string, maxCharacterCount: number): string {
  return Array.from(text.trim()).slice(0, maxCharacterCount).join('').trim();
}
