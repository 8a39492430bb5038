import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import type { Condition } from '@/conditions/repository';

const MAX_BADGE_COUNT = 3;

export function ConditionBadges({ conditions }: { conditions: Condition[] }) {
  const { t } = useTranslation('guidance');
  const hiddenCount = conditions.length - MAX_BADGE_COUNT;
  return (
    <>
      {conditions.slice(0, MAX_BADGE_COUNT).map(({ id, label }) => (
        <Badge key={id} tone="green" label={label} />
      ))}
      {hiddenCount > 0 && <Badge label={t('conditions.more', { count: hiddenCount })} />}
    </>
  );
}
