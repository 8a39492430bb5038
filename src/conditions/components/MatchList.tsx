import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ConditionMatch } from '@/api/generated/types.gen';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { Column } from '@/components/Layout';
import { spacing } from '@/theme/tokens';

import { MatchRow } from './MatchRow';

const INITIAL_MATCH_COUNT = 4;

interface MatchListProps {
  matches: ConditionMatch[];
  onSelect(match: ConditionMatch): void;
}

export function MatchList({ matches, onSelect }: MatchListProps) {
  const { t } = useTranslation('conditions');
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleMatches = isExpanded ? matches : matches.slice(0, INITIAL_MATCH_COUNT);
  return (
    <Column gap="sm">
      <AppText
        aria-live="polite"
        variant="secondaryLabel"
        color="muted"
        style={{ paddingHorizontal: spacing.lg }}
      >
        {t('search.matchCount', { count: matches.length })}
      </AppText>
      <ListCard>
        {visibleMatches.map((match) => (
          <MatchRow
            key={`${match.code} ${match.label}`}
            match={match}
            onPress={() => onSelect(match)}
          />
        ))}
        {visibleMatches.length < matches.length && (
          <Button
            label={t('search.showAll', { count: matches.length })}
            variant="plain"
            isCompact
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListCard>
    </Column>
  );
}
