import type { TrackerContent } from '@/api/generated/types.gen';
import { t } from '@/i18n';

export const SCALE_MAX = 10;

/** The words for 0 and for SCALE_MAX. */
export function getScaleLabels(tracker: TrackerContent): { low: string; high: string } {
  return {
    low: tracker.lowLabel ?? t('trackers:scale.low'),
    high: tracker.highLabel ?? t('trackers:scale.high'),
  };
}
