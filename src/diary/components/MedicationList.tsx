import { useTranslation } from 'react-i18next';

import { MedicationRow } from '@/medications/components/MedicationRow';
import { listMedications } from '@/medications/repository';
import { usePagedQuery } from '@/records/usePagedQuery';

import { DiaryList, type TabListProps } from './DiaryList';

export function MedicationList({ header }: TabListProps) {
  const { t } = useTranslation('medications');
  const pages = usePagedQuery(['medications'], listMedications);
  return (
    <DiaryList
      tab="medications"
      header={header}
      pages={pages}
      getGroupTitle={({ isCurrent }) => (isCurrent ? t('current') : t('past'))}
      renderItem={(medication) => <MedicationRow medication={medication} />}
    />
  );
}
