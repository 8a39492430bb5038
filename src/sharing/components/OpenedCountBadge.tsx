import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';

export function OpenedCountBadge({ count }: { count: number }) {
  const { t } = useTranslation('sharing');
  return (
    <Badge
      icon="eye-outline"
      tone={count > 0 ? 'green' : 'muted'}
      label={t('summaries.opened', { count })}
    />
  );
}
