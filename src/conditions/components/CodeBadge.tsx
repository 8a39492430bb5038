import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';

/** Shows whether the name in a field was chosen from the classification or typed. */
export function CodeBadge({ code }: { code: string | null }) {
  const { t } = useTranslation('conditions');
  if (code === null) return <Badge icon="pencil-outline" label={t('code.ownWords')} />;
  return <Badge tone="green" icon="check" label={t('code.badge', { code })} />;
}
