import type { ComparisonOutcome } from '@/api/generated/types.gen';
import type { IconName } from '@/components/Icon';
import type { Tone } from '@/theme/tokens';

export const OUTCOME_STYLES: Record<ComparisonOutcome, { icon: IconName; tone: Tone }> = {
  match: { icon: 'check', tone: 'green' },
  mismatch: { icon: 'close', tone: 'red' },
  unknown: { icon: 'help', tone: 'amber' },
};
