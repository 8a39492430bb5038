import type { ShareSheet } from '@/services/shareSheet';

/** Text goes to the clipboard, and a file is downloaded. */
export const shareSheet: ShareSheet = {
  shareText: (text) => navigator.clipboard.writeText(text),
  async shareFile(uri) {
    const fileName = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
    Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
  },
};
