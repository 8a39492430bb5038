import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { WrapRow } from '@/components/Layout';
import { Sheet } from '@/components/overlays/Sheet';
import { SwitchRow } from '@/components/SwitchRow';
import { Field } from '@/forms/Field';
import { FormCard } from '@/forms/FormCard';

import { describePhases, PHASES } from '../descriptions';
import { useUpdatePreferences } from '../hooks/useSearchOptions';
import type { SearchPreferences } from '../preferences';
import { ChipGroup } from './ChipGroup';

interface FilterSheetProps {
  preferences: SearchPreferences;
  onClose(): void;
}

export function FilterSheet({ preferences, onClose }: FilterSheetProps) {
  const { t } = useTranslation(['trials', 'common']);
  const updatePreferences = useUpdatePreferences();
  const { town, sort, phases, includeClosed } = preferences;
  const sorts: SearchPreferences['sort'][] = town ? ['fit', 'distance'] : ['fit'];

  function togglePhase(phase: number) {
    const otherPhases = phases.filter((other) => other !== phase);
    updatePreferences({ phases: phases.includes(phase) ? otherPhases : [...phases, phase].sort() });
  }

  return (
    <Sheet title={t('filters.title')} onClose={onClose}>
      <FormCard>
        <ChipGroup
          label={t('filters.sort')}
          hint={town ? undefined : t('filters.sortNeedsTown')}
          options={sorts.map((value) => ({ value, label: t(`filters.sorts.${value}`) }))}
          value={sort}
          onChange={(value) => updatePreferences({ sort: value })}
        />
        <Field label={t('filters.phase')} hint={t('filters.phaseHint')}>
          <WrapRow>
            {PHASES.map((phase) => (
              <Chip
                key={phase}
                role="checkbox"
                label={describePhases([phase])}
                isSelected={phases.includes(phase)}
                onPress={() => togglePhase(phase)}
              />
            ))}
          </WrapRow>
        </Field>
      </FormCard>
      <ListCard>
        <SwitchRow
          title={t('filters.includeClosed')}
          subtitle={t('filters.includeClosedHint')}
          value={includeClosed}
          onChange={(value) => updatePreferences({ includeClosed: value })}
        />
      </ListCard>
      <Button label={t('common:done')} onPress={onClose} />
    </Sheet>
  );
}
