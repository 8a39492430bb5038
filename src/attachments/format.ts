import { t } from '@/i18n';
import { formatDate, formatNumber, formatTime, joinDetails } from '@/i18n/format';

import { MEGABYTE } from './limits';
import type { Attachment } from './repository';

const KILOBYTE = 1_024;

/** 75 seconds is "1:15". */
export function formatTimer(durationSec: number): string {
  const wholeSeconds = Math.floor(durationSec);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

/** Rounds up, so that a file just over a limit never reads as equal to it. */
export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes < 1_000 * KILOBYTE) {
    return t('attachments:kilobytes', { size: Math.ceil(sizeBytes / KILOBYTE) });
  }
  const size = formatNumber(Math.ceil((10 * sizeBytes) / MEGABYTE) / 10);
  return t('attachments:megabytes', { size });
}

/** "PDF · 1.2 MB" or "Voice note · 0:20". */
export function describeAttachment({ kind, durationSec, sizeBytes }: Attachment): string {
  const size = durationSec === null ? formatFileSize(sizeBytes) : formatTimer(durationSec);
  return joinDetails(t(`attachments:kinds.${kind}`), size);
}

/** "Photo, 8 Jan at 10:30". */
export function createDefaultTitle(kind: Attachment['kind']): string {
  return t('attachments:defaultTitle', {
    kind: t(`attachments:kinds.${kind}`),
    date: formatDate(Date.now(), 'dayMonth'),
    time: formatTime(Date.now()),
  });
}
