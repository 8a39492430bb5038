import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { TrackerType } from '@/api/generated/types.gen';
import { zTrackerType } from '@/api/generated/zod.gen';
import { AppText } from '@/components/AppText';
import { ListCard } from '@/components/Card';
import { SwitchRow } from '@/components/SwitchRow';
import { ChoiceField } from '@/forms/ChoiceField';
import { DateField } from '@/forms/DateField';
import { Field } from '@/forms/Field';
import { FormCard } from '@/forms/FormCard';
import { TextField } from '@/forms/TextField';

import { ChoiceListFields } from './ChoiceListFields';
import type { TrackerControl } from './trackerForm';

export function TrackerFields({ control, isNew }: { control: TrackerControl; isNew: boolean }) {
  const { t } = useTranslation('trackers');
  const [type, builtIn] = useWatch({ control, name: ['type', 'builtIn'] });
  const isSeizure = builtIn === 'seizure';
  const typeOptions = zTrackerType.options.map((value) => ({
    value,
    label: t(`types.${value}.label`),
  }));
  return (
    <>
      <FormCard>
        <TextField control={control} name="name" label={t('editor.name')} />
        {isNew && (
          <ChoiceField
            control={control}
            name="type"
            label={t('editor.type')}
            hint={t(`types.${type}.hint`)}
            options={typeOptions}
          />
        )}
        {!isNew && !isSeizure && (
          <Field label={t('editor.type')} hint={t('editor.typeIsFixed')}>
            <AppText>{t(`types.${type}.label`)}</AppText>
          </Field>
        )}
      </FormCard>
      {!isSeizure && (
        <FormCard>
          {type === 'choice' ? (
            <ChoiceListFields control={control} />
          ) : (
            <MeasureFields control={control} type={type} />
          )}
        </FormCard>
      )}
      <FormCard>
        <DateField
          control={control}
          name="reminderTime"
          mode="time"
          label={t('editor.reminder')}
          isOptional
        />
      </FormCard>
      {!isNew && <ArchiveField control={control} />}
    </>
  );
}

function MeasureFields({ control, type }: { control: TrackerControl; type: TrackerType }) {
  const { t } = useTranslation(['trackers', 'common']);
  const directionOptions = [
    { value: true, label: type === 'boolean' ? t('common:yes') : t('editor.higher') },
    { value: false, label: type === 'boolean' ? t('common:no') : t('editor.lower') },
    { value: null, label: t('editor.neither') },
  ];
  return (
    <>
      {type === 'scale' && (
        <>
          <TextField control={control} name="lowLabel" label={t('editor.lowLabel')} />
          <TextField control={control} name="highLabel" label={t('editor.highLabel')} />
        </>
      )}
      {(type === 'count' || type === 'number') && (
        <TextField
          control={control}
          name="unit"
          label={t('editor.unit')}
          hint={t(`editor.unitHints.${type}`)}
          autoCapitalize="none"
          isOptional
        />
      )}
      <ChoiceField
        control={control}
        name="higherIsBetter"
        label={t('editor.direction')}
        hint={t('editor.directionHint')}
        options={directionOptions}
      />
    </>
  );
}

function ArchiveField({ control }: { control: TrackerControl }) {
  const { t } = useTranslation('trackers');
  const { field } = useController({ control, name: 'archived' });
  return (
    <ListCard>
      <SwitchRow
        title={t('editor.archive')}
        subtitle={t('editor.archiveHint')}
        value={field.value}
        onChange={field.onChange}
      />
    </ListCard>
  );
}
