import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { ComparisonOutcome, TrialRecord } from '@/api/generated/types.gen';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';

import { describeAgeLimits, describeRequirement } from '../descriptions';
import { getAppliedBirthYear, type SearchOptions } from '../searchOptions';
import { OUTCOME_STYLES } from './outcomeStyles';

interface ComparisonSectionProps {
  trial: TrialRecord;
  options: SearchOptions;
}

export function ComparisonSection({ trial, options }: ComparisonSectionProps) {
  const { t } = useTranslation('trials');
  const { ageRequirement, requirements } = trial;
  const hasRows = ageRequirement !== null || requirements.length > 0;
  const year = getAppliedBirthYear(options);
  return (
    <Section title={t('comparison.title', { context: options.textContext })}>
      {hasRows && (
        <ListCard>
          {ageRequirement && (
            <ComparisonRow
              title={describeAgeLimits(ageRequirement)}
              outcome={ageRequirement.outcome}
              basis={year === null ? null : t('search.birthYear', { year })}
            />
          )}
          {requirements.map((requirement) => (
            <ComparisonRow
              key={requirement.kind}
              title={describeRequirement(requirement)}
              outcome={requirement.outcome}
              basis={t('comparison.quotation', { text: requirement.sourceText })}
            />
          ))}
          {requirements.length > 0 && (
            <Button
              label={t('comparison.editDetails')}
              variant="plain"
              isCompact
              onPress={() => router.push('/trials/details')}
            />
          )}
        </ListCard>
      )}
      <AppText variant="secondary" color="muted">
        {t(hasRows ? 'comparison.furtherCriteria' : 'comparison.none')}
      </AppText>
    </Section>
  );
}

interface ComparisonRowProps {
  title: string;
  outcome: ComparisonOutcome;
  basis: string | null;
}

function ComparisonRow({ title, outcome, basis }: ComparisonRowProps) {
  const { t } = useTranslation('trials');
  const { icon, tone } = OUTCOME_STYLES[outcome];
  return (
    <ListRow leading={<IconTile icon={icon} tone={tone} size={32} />} title={title}>
      <AppText variant="secondaryLabel" color={tone}>
        {t(`outcomes.${outcome}`)}
      </AppText>
      {basis !== null && (
        <AppText variant="secondary" color="muted">
          {basis}
        </AppText>
      )}
    </ListRow>
  );
}
