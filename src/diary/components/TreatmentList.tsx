import { formatDate } from '@/i18n/format';
import { usePagedQuery } from '@/records/usePagedQuery';
import { TreatmentRow } from '@/treatments/components/TreatmentRow';
import { listTreatments } from '@/treatments/repository';

import { DiaryList } from './DiaryList';

export function TreatmentList() {
  const pages = usePagedQuery(['treatments'], listTreatments);
  return (
    <DiaryList
      tab="treatments"
      pages={pages}
      getGroupTitle={({ startDate }) => formatDate(startDate, 'monthYear')}
      renderItem={(treatment) => <TreatmentRow treatment={treatment} />}
    />
  );
}
