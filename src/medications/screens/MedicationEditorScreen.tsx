import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { MedicationContent } from '@/api/generated/types.gen';
import { zMedicationContent, zMedicationPhase } from '@/api/generated/zod.gen';
import { getToday } from '@/dates/calendar';
import { DateField } from '@/forms/DateField';
import { FormCard } from '@/forms/FormCard';
import { TextField } from '@/forms/TextField';
import { checkDateOrder } from '@/forms/validation';
import { RecordEditor } from '@/records/editor/RecordEditor';

import { TimesField } from '../components/TimesField';

const phaseSchema = zMedicationPhase
  .extend({ schedule: zMedicationPhase.shape.schedule.min(1) })
  .superRefine(checkDateOrder);
const medicationSchema = zMedicationContent.extend({ phases: z.array(phaseSchema) });

function buildNewMedication(): MedicationContent {
  const phase = { dose: '', schedule: [], startDate: getToday(), endDate: null, weekdays: null };
  return { name: '', phases: [phase], asNeeded: false, instructions: null, active: true };
}

export function MedicationEditorScreen({ medicationId }: { medicationId?: string }) {
  const { t } = useTranslation('medications');
  return (
    <RecordEditor
      table="medications"
      recordId={medicationId}
      title={medicationId ? t('editTitle') : t('newTitle')}
      deleteTitle={t('deleteTitle')}
      schema={medicationSchema}
      getInitialValues={(content) => content ?? buildNewMedication()}
    >
      {({ form: { control } }) => (
        <>
          <FormCard>
            <TextField control={control} name="name" label={t('fields.name')} autoCorrect={false} />
            <TextField
              control={control}
              name="phases.0.dose"
              label={t('fields.dose')}
              hint={t('doseHint')}
              autoCapitalize="none"
              autoCorrect={false}
            />
            <TimesField control={control} name="phases.0.schedule" label={t('fields.schedule')} />
          </FormCard>
          <FormCard>
            <DateField control={control} name="phases.0.startDate" label={t('fields.startDate')} />
            <DateField
              control={control}
              name="phases.0.endDate"
              label={t('fields.endDate')}
              isOptional
            />
            <TextField
              control={control}
              name="instructions"
              label={t('fields.instructions')}
              isOptional
            />
          </FormCard>
        </>
      )}
    </RecordEditor>
  );
}
