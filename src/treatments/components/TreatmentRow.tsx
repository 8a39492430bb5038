import { router } from 'expo-router';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { joinDetails } from '@/i18n/format';
import { formatLinkCounts } from '@/questions/linkCounts';
import { SyncBadge } from '@/sync/components/SyncBadge';

import { formatTreatmentDates } from '../formatTreatmentDates';
import type { ListedTreatment } from '../repository';

const KIND_ICONS = {
  surgery: 'hospital-box-outline',
  radiotherapy: 'target',
  chemotherapy: 'iv-bag',
  other: 'medical-bag',
} as const;

export function TreatmentRow({ treatment }: { treatment: ListedTreatment }) {
  return (
    <ListRow
      leading={
        <IconTile
          icon={KIND_ICONS[treatment.kind]}
          tone={treatment.period === 'past' ? 'muted' : 'accent'}
        />
      }
      title={treatment.title}
      subtitle={joinDetails(formatTreatmentDates(treatment), formatLinkCounts(treatment))}
      onPress={() => router.push(`/treatments/${treatment.id}`)}
    >
      <SyncBadge record={treatment} />
    </ListRow>
  );
}
