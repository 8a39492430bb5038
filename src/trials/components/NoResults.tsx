import { useTranslation } from 'react-i18next';

import type { TrialSearchResponse } from '@/api/generated/types.gen';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';

import { useUpdatePreferences } from '../hooks/useSearchOptions';
import type { SearchPreferences } from '../preferences';

interface NoResultsProps {
  results: TrialSearchResponse;
  preferences: SearchPreferences;
  keyword: string;
  onChangeKeyword(keyword: string): void;
}

/** Says why there are no results, and offers to drop each thing that narrows the search. */
export function NoResults({ results, preferences, keyword, onChangeKeyword }: NoResultsProps) {
  const { t } = useTranslation('trials');
  const updatePreferences = useUpdatePreferences();
  if (!results.source) {
    return (
      <EmptyState
        icon="flask-empty-outline"
        title={t('noTrials.title')}
        message={t('noTrials.message')}
      />
    );
  }

  const [family] = results.tumourFamilies;
  const suggestions = [
    preferences.radiusKm !== null && {
      label: t('noResults.anywhere'),
      onPress: () => updatePreferences({ radiusKm: null }),
    },
    preferences.phases.length > 0 && {
      label: t('noResults.anyPhase'),
      onPress: () => updatePreferences({ phases: [] }),
    },
    family !== undefined &&
      family.toLowerCase() !== keyword.toLowerCase() && {
        label: t('noResults.tumourOnly', { keyword: family }),
        onPress: () => onChangeKeyword(family),
      },
    keyword !== '' && { label: t('noResults.anyKeyword'), onPress: () => onChangeKeyword('') },
  ].filter((suggestion) => suggestion !== false);
  return (
    <>
      <EmptyState icon="magnify" title={t('noResults.title')} message={t('noResults.message')} />
      {suggestions.map((suggestion, index) => (
        <Button key={suggestion.label} {...suggestion} variant={index ? 'tinted' : 'filled'} />
      ))}
    </>
  );
}
