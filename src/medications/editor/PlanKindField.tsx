import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Column } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { OptionCard } from '@/components/OptionCard';
import { Section } from '@/components/Section';
import { useIsNarrowLayout } from '@/components/useIsNarrowLayout';

import type { MedicationFieldsProps } from './formValues';
import type { Plan } from './plan';

const ICONS: Record<Plan['kind'], IconName> = {
  daily: 'white-balance-sunny',
  weekdays: 'calendar-week',
  cycles: 'autorenew',
  steps: 'stairs-down',
  asNeeded: 'medical-bag',
};
const KINDS = Object.keys(ICONS) as Plan['kind'][];

interface PlanKindFieldProps extends MedicationFieldsProps {
  title: string;
  onChange(kind: Plan['kind']): void;
}

/** Collapses to the chosen kind, which keeps the rest of the form in view. */
export function PlanKindField({ control, title, onChange }: PlanKindFieldProps) {
  const { t } = useTranslation('medications');
  const { field, fieldState } = useController({ control, name: 'schedule.plan.kind' });
  const [isChanging, setIsChanging] = useState(false);
  const isNarrow = useIsNarrowLayout();

  function selectKind(kind: Plan['kind']) {
    setIsChanging(false);
    if (kind === field.value) return;
    field.onChange(kind);
    onChange(kind);
  }

  return (
    <Section title={title}>
      {fieldState.error && (
        <AppText role="alert" variant="secondaryLabel" color="red">
          {fieldState.error.message}
        </AppText>
      )}
      {field.value === null || isChanging ? (
        <Column role="radiogroup" aria-label={title} gap="sm">
          {KINDS.map((kind) => (
            <OptionCard
              key={kind}
              icon={isNarrow ? undefined : ICONS[kind]}
              tone="plum"
              label={t(`editor.kinds.${kind}.label`)}
              description={t(`editor.kinds.${kind}.description`)}
              isSelected={kind === field.value}
              onPress={() => selectKind(kind)}
            />
          ))}
        </Column>
      ) : (
        <ListCard>
          <ListRow
            leading={<IconTile icon={ICONS[field.value]} tone="plum" />}
            title={t(`editor.kinds.${field.value}.label`)}
            trailing={
              <Button
                label={t('editor.changeKind')}
                accessibilityLabel={t('editor.changeKindLabel')}
                variant="tinted"
                isCompact
                onPress={() => setIsChanging(true)}
              />
            }
          />
        </ListCard>
      )}
    </Section>
  );
}
