import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/Card';
import { Section } from '@/components/Section';
import { toCalendarDate } from '@/dates/calendar';

import { isAvailableAsNeeded } from '../schedule';
import { useRecentDoseRecords } from '../useRecentDoseRecords';
import { AsNeededRow } from './AsNeededRow';

export function AsNeededSection({ now }: { now: number }) {
  const { t } = useTranslation('medications');
  const today = toCalendarDate(now);
  const medications = useRecentDoseRecords(today).data?.medications.filter((medication) =>
    isAvailableAsNeeded(medication, today),
  );
  if (!medications?.length) return null;
  return (
    <Section title={t('asNeeded.title')}>
      <ListCard>
        {medications.map((medication) => (
          <AsNeededRow key={medication.id} medication={medication} now={now} linksToMedication />
        ))}
      </ListCard>
    </Section>
  );
}
