import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { TownMatch } from '@/api/generated/types.gen';
import { zTownSearchRequest } from '@/api/generated/zod.gen';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { goBack, StackHeader } from '@/components/screen/headers';
import { Screen } from '@/components/screen/Screen';
import { SearchField } from '@/components/SearchField';
import { QueryState } from '@/components/states';
import { useDebouncedValue } from '@/components/useDebouncedValue';
import { FormCard } from '@/forms/FormCard';
import { t } from '@/i18n';
import { joinDetails } from '@/i18n/format';
import { COUNTRY_OPTIONS } from '@/profile/countries';

import { ChipGroup } from '../components/ChipGroup';
import { formatDistance, RADIUS_OPTIONS_KM } from '../distances';
import { useTowns } from '../hooks/serverQueries';
import { useSearchOptions, useUpdatePreferences } from '../hooks/useSearchOptions';

const MIN_QUERY_LENGTH = 2;

export function LocationScreen() {
  const [text, setText] = useState('');
  const optionsQuery = useSearchOptions();
  const updatePreferences = useUpdatePreferences();
  const isSearching = text.trim().length >= MIN_QUERY_LENGTH;

  function selectTown(town: TownMatch) {
    updatePreferences({ town });
    setText('');
    Keyboard.dismiss();
  }

  return (
    <Screen
      header={<StackHeader title={t('trials:location.title')} />}
      footer={!isSearching && <Button label={t('common:done')} onPress={goBack} />}
    >
      <SearchField
        label={t(optionsQuery.data?.town ? 'trials:location.changeLabel' : 'trials:location.label')}
        value={text}
        onChangeText={setText}
        autoCapitalize="words"
        textContentType="addressCity"
        maxLength={zTownSearchRequest.shape.query.maxLength!}
      />
      {isSearching ? (
        <TownResults text={text.trim()} onSelect={selectTown} />
      ) : (
        <QueryState query={optionsQuery}>
          {({ town, radiusKm }) =>
            town ? (
              <SelectedArea town={town} radiusKm={radiusKm} />
            ) : (
              <Notice icon="map-marker-outline" message={t('trials:location.explanation')} />
            )
          }
        </QueryState>
      )}
      <AppText variant="secondary" color="muted">
        {t('trials:location.credit')}
      </AppText>
    </Screen>
  );
}

function TownResults({ text, onSelect }: { text: string; onSelect(town: TownMatch): void }) {
  const query = useTowns(useDebouncedValue(text));
  if (query.data?.length === 0)
    return <Notice tone="amber" message={t('trials:location.noTowns')} />;
  return (
    <QueryState query={query}>
      {(towns) => (
        <ListCard>
          {towns.map((town) => (
            <ListRow
              key={town.id}
              title={town.name}
              subtitle={describeSurroundings(town)}
              onPress={() => onSelect(town)}
            />
          ))}
        </ListCard>
      )}
    </QueryState>
  );
}

function SelectedArea({ town, radiusKm }: { town: TownMatch; radiusKm: number | null }) {
  const updatePreferences = useUpdatePreferences();
  return (
    <>
      <ListCard>
        <ListRow
          leading={<IconTile icon="map-marker-outline" />}
          title={town.name}
          subtitle={describeSurroundings(town)}
          trailing={
            <IconButton
              icon="close"
              variant="plain"
              label={t('trials:location.removeTown', { town: town.name })}
              onPress={() => updatePreferences({ town: null, radiusKm: null, sort: 'fit' })}
            />
          }
        />
      </ListCard>
      <FormCard>
        <ChipGroup
          label={t('trials:location.radius')}
          hint={t('trials:location.radiusHint')}
          options={[
            ...RADIUS_OPTIONS_KM.map((value) => ({ value, label: formatDistance(value) })),
            { value: null, label: t('trials:location.anyDistance') },
          ]}
          value={radiusKm}
          onChange={(value) => updatePreferences({ radiusKm: value })}
        />
      </FormCard>
    </>
  );
}

function describeSurroundings({ nearbyCity, region, countryCode }: TownMatch): string {
  const country = COUNTRY_OPTIONS.find((option) => option.value === countryCode)?.label;
  return joinDetails(
    nearbyCity && t('trials:location.near', { city: nearbyCity }),
    region,
    country,
  );
}
