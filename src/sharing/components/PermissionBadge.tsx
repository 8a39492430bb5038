import { useTranslation } from 'react-i18next';

import type { Permission } from '@/api/generated/types.gen';
import { Badge } from '@/components/Badge';

export const PERMISSION_APPEARANCE = {
  read: { icon: 'eye-outline', tone: 'blue' },
  add: { icon: 'pencil-plus-outline', tone: 'green' },
} as const;

export function PermissionBadge({ permission }: { permission: Permission }) {
  const { t } = useTranslation('sharing');
  return (
    <Badge {...PERMISSION_APPEARANCE[permission]} label={t(`permissions.${permission}.name`)} />
  );
}
