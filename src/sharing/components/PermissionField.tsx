import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { zPermission } from '@/api/generated/zod.gen';
import { Column } from '@/components/Layout';
import { OptionCard } from '@/components/OptionCard';
import { Section } from '@/components/Section';
import type { FormFieldProps } from '@/forms/Field';

import { PERMISSION_APPEARANCE } from './PermissionBadge';

export function PermissionField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: FormFieldProps<Values, Output>) {
  const { t } = useTranslation('sharing');
  const { field } = useController({ control, name });
  return (
    <Section title={label}>
      <Column role="radiogroup" aria-label={label} gap="sm">
        {zPermission.options.map((permission) => (
          <OptionCard
            key={permission}
            {...PERMISSION_APPEARANCE[permission]}
            label={t(`permissions.${permission}.name`)}
            description={t(`permissions.${permission}.description`)}
            isSelected={field.value === permission}
            onPress={() => field.onChange(permission)}
          />
        ))}
      </Column>
    </Section>
  );
}
