import { router } from 'expo-router';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { formatTime } from '@/i18n/format';
import { SyncBadge } from '@/sync/components/SyncBadge';

import type { Medication } from '../repository';

export function MedicationRow({ medication }: { medication: Medication }) {
  const { dose, schedule } = medication.phases[0]!;
  return (
    <ListRow
      leading={<IconTile icon="pill" tone="plum" />}
      title={`${medication.name} ${dose}`}
      subtitle={schedule.map(formatTime).join(', ')}
      onPress={() => router.push(`/medications/${medication.id}`)}
    >
      <SyncBadge record={medication} />
    </ListRow>
  );
}
