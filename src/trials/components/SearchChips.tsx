import { router } from 'expo-router';

import { Chip } from '@/components/Chip';
import { WrapRow } from '@/components/Layout';
import { t } from '@/i18n';

import { describePhases } from '../descriptions';
import { formatDistance } from '../distances';
import { useSavedTrials } from '../hooks/savedTrials';
import { getAppliedBirthYear, type SearchOptions } from '../searchOptions';

interface SearchChipsProps {
  options: SearchOptions;
  onEditAge(): void;
  onEditFilters(): void;
}

/** Shows everything that narrows or orders the search, and opens each to change it. */
export function SearchChips({ options, onEditAge, onEditFilters }: SearchChipsProps) {
  const savedCount = useSavedTrials().data?.length ?? 0;
  const year = getAppliedBirthYear(options);
  const filterLabels = [
    options.sort === 'distance' && t('trials:filters.sorts.distance'),
    options.phases.length > 0 && describePhases(options.phases),
    options.includeClosed && t('trials:search.includesClosed'),
  ].filter((label) => label !== false);
  return (
    <WrapRow>
      <Chip
        icon="plus"
        label={year ? t('trials:search.birthYear', { year }) : t('trials:search.addAge')}
        isSelected={year !== null}
        onPress={onEditAge}
      />
      <Chip
        icon="map-marker-outline"
        label={describeArea(options)}
        isSelected={options.town !== null}
        onPress={() => router.push('/trials/location')}
      />
      {filterLabels.map((label) => (
        <Chip key={label} label={label} isSelected onPress={onEditFilters} />
      ))}
      <Chip
        icon="plus"
        label={t('trials:details.title', { context: options.textContext })}
        isSelected={Object.values(options.trialDetails ?? {}).some((value) => value !== null)}
        onPress={() => router.push('/trials/details')}
      />
      {savedCount > 0 && (
        <Chip
          icon="bookmark-outline"
          label={t('trials:search.saved', { count: savedCount })}
          onPress={() => router.push('/trials/saved')}
        />
      )}
    </WrapRow>
  );
}

function describeArea({ town, radiusKm }: SearchOptions): string {
  if (!town) return t('trials:search.anywhere');
  if (radiusKm === null) return t('trials:search.anyDistance', { town: town.name });
  return t('trials:search.withinRadius', { distance: formatDistance(radiusKm), town: town.name });
}
