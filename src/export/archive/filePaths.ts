import { getExtension, toFileName } from '@/attachments/files/fileNames';
import type { Attachment } from '@/attachments/repository';
import { toCalendarDate } from '@/dates/calendar';

/** Returns a function that gives each attachment its own path: "files/2027-01-08 Letter (2).pdf". */
export function createPathAllocator(): (attachment: Attachment) => string {
  const usedKeys = new Set<string>();
  return ({ createdAt, title, mimeType }) => {
    const fileName = toFileName({ title, mimeType });
    const extension = getExtension(mimeType);
    const stem = fileName.slice(0, fileName.length - extension.length);
    // The date also keeps a title such as "CON" from being a name that Windows reserves.
    const prefix = `files/${toCalendarDate(createdAt)} ${stem}`;

    let path = prefix + extension;
    for (let number = 2; usedKeys.has(toKey(path)); number++) {
      path = `${prefix} (${number})${extension}`;
    }
    usedKeys.add(toKey(path));
    return path;
  };
}

/** Most file systems ignore case, and some the Unicode form. */
function toKey(path: string): string {
  return path.normalize().toLowerCase();
}
