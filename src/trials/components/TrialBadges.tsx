import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import type { TrialOverview, TrialStatus } from '@/api/generated/types.gen';
import { Badge } from '@/components/Badge';
import { WrapRow } from '@/components/Layout';
import type { Tone } from '@/theme/tokens';

import { describePhases } from '../descriptions';

const OPEN_STATUS_TONES: Partial<Record<TrialStatus, Tone>> = {
  recruiting: 'green',
  not_yet_recruiting: 'blue',
};

export function isOpenStatus(status: TrialStatus): boolean {
  return status in OPEN_STATUS_TONES;
}

export function StatusBadge({ status }: { status: TrialStatus }) {
  const { t } = useTranslation('trials');
  return <Badge label={t(`statuses.${status}`)} tone={OPEN_STATUS_TONES[status]} />;
}

/** children are further badges. */
export function TrialBadges({ trial, children }: PropsWithChildren<{ trial: TrialOverview }>) {
  return (
    <WrapRow>
      <StatusBadge status={trial.status} />
      {trial.phases.length > 0 && <Badge label={describePhases(trial.phases)} />}
      {children}
    </WrapRow>
  );
}
