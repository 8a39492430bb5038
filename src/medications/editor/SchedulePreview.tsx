import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { Section } from '@/components/Section';
import { getToday } from '@/dates/calendar';

import type { MedicationFieldsProps } from './formValues';
import { scheduleSchema } from './medicationSchema';
import { hasHiddenChange } from './scheduleChange';
import { PhaseList } from '../components/PhaseList';

/** Shows the dates that Save would store, once the plan is complete. */
export function SchedulePreview({ control }: MedicationFieldsProps) {
  const { t } = useTranslation('medications');
  const values = useWatch({ control, name: 'schedule' });
  const schedule = scheduleSchema.safeParse(values).data;
  if (!schedule || values.plan.kind === null) return null;
  return (
    <Section title={t('editor.preview')}>
      {values.original && hasHiddenChange(values.original) && (
        <Notice tone="amber" message={t('editor.replacesLaterChange')} />
      )}
      <PhaseList phases={schedule.phases} today={getToday()} />
    </Section>
  );
}
