import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TrialRecord } from '@/api/generated/types.gen';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card, ListCard } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { Section } from '@/components/Section';

import { describePhases, PHASES } from '../descriptions';

const MAX_UNCOLLAPSED_LENGTH = 450;
const COLLAPSED_LINE_COUNT = 7;

export function AboutSection({ trial }: { trial: TrialRecord }) {
  const { t } = useTranslation('trials');
  const rows = [
    ...PHASES.filter((phase) => trial.phases.includes(phase)).map((phase) => ({
      label: describePhases([phase]),
      value: t(`phaseMeanings.phase${phase}`),
    })),
    {
      label: t('trial.observational'),
      value: trial.isObservational ? t('trial.observationalMeaning') : '',
    },
    { label: t('trial.interventions'), value: trial.interventions.join('; ') },
    { label: t('trial.conditions'), value: trial.conditions.join('; ') },
    { label: t('trial.sponsor'), value: trial.sponsor ?? '' },
  ].filter((row) => row.value !== '');
  return (
    <Section title={t('trial.about')}>
      {trial.summary !== '' && <SummaryCard summary={trial.summary} />}
      <ListCard>
        {rows.map((row) => (
          <DetailRow key={row.label} {...row} />
        ))}
      </ListCard>
    </Section>
  );
}

function SummaryCard({ summary }: { summary: string }) {
  const { t } = useTranslation('trials');
  const [isCollapsed, setIsCollapsed] = useState(summary.length > MAX_UNCOLLAPSED_LENGTH);
  return (
    <Card>
      <AppText
        selectable={!isCollapsed}
        numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}
      >
        {isCollapsed ? summary.replace(/\s+/g, ' ') : summary}
      </AppText>
      {isCollapsed && (
        <Button
          label={t('trial.readMore')}
          variant="tinted"
          isCompact
          onPress={() => setIsCollapsed(false)}
        />
      )}
    </Card>
  );
}
