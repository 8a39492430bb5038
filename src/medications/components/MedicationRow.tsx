import { router } from 'expo-router';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { getToday } from '@/dates/calendar';
import { SyncBadge } from '@/sync/components/SyncBadge';

import { describeMedication, getMedicationTitle } from '../descriptions';
import type { Medication } from '../repository';
import { isCurrent } from '../schedule';

export function MedicationRow({ medication }: { medication: Medication }) {
  const today = getToday();
  return (
    <ListRow
      leading={<IconTile icon="pill" tone={isCurrent(medication, today) ? 'plum' : 'muted'} />}
      title={getMedicationTitle(medication, today)}
      subtitle={describeMedication(medication, today)}
      onPress={() => router.push(`/medications/${medication.id}`)}
    >
      <SyncBadge record={medication} />
    </ListRow>
  );
}
