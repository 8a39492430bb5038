import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip';
import { WrapRow } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { DateTimeField } from '@/forms/DateTimeField';
import { Field } from '@/forms/Field';
import { formatDateTime } from '@/i18n/format';

import type { EntryControl } from './entryForm';

export function EntryTimeFields({ control, isNew }: { control: EntryControl; isNew: boolean }) {
  const { t } = useTranslation('trackers');
  const { field } = useController({ control, name: 'recordedAt' });
  const isNow = field.value === null;
  return (
    <>
      {isNew && (
        <Field label={t('entry.when')}>
          <WrapRow role="radiogroup" aria-label={t('entry.when')}>
            <Chip
              role="radio"
              label={t('entry.now')}
              isSelected={isNow}
              onPress={() => field.onChange(null)}
            />
            <Chip
              role="radio"
              icon="clock-outline"
              label={t('entry.earlier')}
              isSelected={!isNow}
              onPress={() => field.onChange(field.value ?? Date.now())}
            />
          </WrapRow>
        </Field>
      )}
      {!isNow && (
        <DateTimeField control={control} name="recordedAt" label={t('entry.dateAndTime')} />
      )}
    </>
  );
}

/** For a new entry, which starts with a time only if it is a restored draft in which one was set. */
export function DraftTimeNotice({ control }: { control: EntryControl }) {
  const { t } = useTranslation('trackers');
  const { field, formState } = useController({ control, name: 'recordedAt' });
  if (field.value === null || field.value !== formState.defaultValues?.recordedAt) return null;
  return (
    <Notice
      tone="amber"
      icon="clock-alert-outline"
      title={t('entry.draftTimeTitle')}
      message={t('entry.draftTimeMessage', { time: formatDateTime(field.value) })}
      action={{ label: t('entry.useNow'), onPress: () => field.onChange(null) }}
    />
  );
}
