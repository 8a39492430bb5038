import { useTranslation } from 'react-i18next';

import { toCalendarDate } from '@/dates/calendar';
import { useNow } from '@/dates/useNow';
import { usePagedQuery } from '@/records/usePagedQuery';
import { TreatmentRow } from '@/treatments/components/TreatmentRow';
import { listTreatments } from '@/treatments/repository';

import { DiaryList, type TabListProps } from './DiaryList';

export function TreatmentList({ header }: TabListProps) {
  const { t } = useTranslation('treatments');
  const today = toCalendarDate(useNow());
  const pages = usePagedQuery(['treatments', today], (store, limit) =>
    listTreatments(store, today, limit),
  );
  return (
    <DiaryList
      tab="treatments"
      header={header}
      pages={pages}
      getGroupTitle={({ period }) => t(`periods.${period}`)}
      renderItem={(treatment) => <TreatmentRow treatment={treatment} />}
    />
  );
}
