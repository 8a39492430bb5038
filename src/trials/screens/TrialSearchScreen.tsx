import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/overlays/Sheet';
import { StackHeader } from '@/components/screen/headers';
import { Screen } from '@/components/screen/Screen';
import { ScreenFrame } from '@/components/screen/ScreenFrame';
import { SearchField } from '@/components/SearchField';
import { QueryState } from '@/components/states';
import { useDebouncedValue } from '@/components/useDebouncedValue';

import { BirthYearForm } from '../components/BirthYearForm';
import { FilterSheet } from '../components/FilterSheet';
import { NoResults } from '../components/NoResults';
import { ResultList } from '../components/ResultList';
import { SearchChips } from '../components/SearchChips';
import { useTrialResults } from '../hooks/serverQueries';
import { useSearchOptions } from '../hooks/useSearchOptions';
import { buildSearchRequest, MAX_KEYWORD_LENGTH, type SearchOptions } from '../searchOptions';

export function TrialSearchScreen() {
  const { t } = useTranslation('trials');
  const query = useSearchOptions();
  if (query.data) return <TrialSearch options={query.data} />;
  return (
    <Screen header={<StackHeader title={t('title')} />}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}

function TrialSearch({ options }: { options: SearchOptions }) {
  const { t } = useTranslation('trials');
  const [text, setText] = useState(options.diagnosis ?? '');
  const [openSheet, setOpenSheet] = useState<'age' | 'filters' | null>(null);
  const keyword = useDebouncedValue(text.trim());
  const query = useTrialResults(buildSearchRequest(keyword, options));
  const { birthYear, ignoresAge, textContext } = options;
  const birthYearTitle = t('birthYear.title', { context: textContext });
  const closeSheet = () => setOpenSheet(null);

  return (
    <ScreenFrame
      header={
        <StackHeader title={t('title')}>
          <IconButton
            icon="tune-variant"
            label={t('filters.title')}
            onPress={() => setOpenSheet('filters')}
          />
        </StackHeader>
      }
    >
      <ResultList
        query={query}
        textContext={textContext}
        header={
          <>
            <SearchField
              label={t('search.label')}
              value={text}
              onChangeText={setText}
              maxLength={MAX_KEYWORD_LENGTH}
            />
            <SearchChips
              options={options}
              onEditAge={() => setOpenSheet('age')}
              onEditFilters={() => setOpenSheet('filters')}
            />
            {birthYear === null && !ignoresAge && openSheet !== 'age' && (
              <Card>
                <AppText role="heading" aria-level={2} variant="label">
                  {birthYearTitle}
                </AppText>
                <BirthYearForm birthYear={null} skipLabel={t('birthYear.skip')} />
              </Card>
            )}
          </>
        }
        renderEmptyState={(results) => (
          <NoResults
            results={results}
            preferences={options}
            keyword={keyword}
            onChangeKeyword={setText}
          />
        )}
      />
      {openSheet === 'filters' && <FilterSheet preferences={options} onClose={closeSheet} />}
      {openSheet === 'age' && (
        <Sheet title={birthYearTitle} onClose={closeSheet}>
          <Card>
            <BirthYearForm
              birthYear={birthYear}
              skipLabel={t('birthYear.clear')}
              onDone={closeSheet}
            />
          </Card>
        </Sheet>
      )}
    </ScreenFrame>
  );
}
