import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/Card';
import { SwitchRow } from '@/components/SwitchRow';

import type { AppointmentForm } from './appointmentForm';

interface SeriesEditFieldProps {
  control: AppointmentForm['control'];
  laterCount: number;
}

export function SeriesEditField({ control, laterCount }: SeriesEditFieldProps) {
  const { t } = useTranslation('appointments');
  const { field } = useController({ control, name: 'appliesToSeries' });
  return (
    <ListCard>
      <SwitchRow
        title={t('series.apply', { count: laterCount })}
        subtitle={t('series.applyHint')}
        value={field.value}
        onChange={field.onChange}
      />
    </ListCard>
  );
}
