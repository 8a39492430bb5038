import { router } from 'expo-router';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { formatDateRange } from '@/i18n/format';
import { SyncBadge } from '@/sync/components/SyncBadge';

import type { Treatment } from '../repository';

const KIND_ICONS = {
  surgery: 'hospital-box-outline',
  radiotherapy: 'target',
  chemotherapy: 'iv-bag',
  other: 'medical-bag',
} as const;

export function TreatmentRow({ treatment }: { treatment: Treatment }) {
  return (
    <ListRow
      leading={<IconTile icon={KIND_ICONS[treatment.kind]} />}
      title={treatment.title}
      subtitle={formatDateRange(treatment.startDate, treatment.endDate)}
      onPress={() => router.push(`/treatments/${treatment.id}`)}
    >
      <SyncBadge record={treatment} />
    </ListRow>
  );
}
