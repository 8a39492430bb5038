import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import type { TrialListSource, TrialSearchResponse } from '@/api/generated/types.gen';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Column } from '@/components/Layout';
import { useContentPadding } from '@/components/screen/ScreenFrame';
import { useRefreshControl } from '@/components/screen/useRefreshControl';
import { Section } from '@/components/Section';
import { NeedsInternetState, QueryState } from '@/components/states';
import { formatDate, formatNumber } from '@/i18n/format';
import { spacing } from '@/theme/tokens';

import { useSavedTrials } from '../hooks/savedTrials';
import type { TrialResultsQuery } from '../hooks/serverQueries';
import type { Participant } from '../participant';
import { SavedTrialList } from './SavedTrialList';
import { TrialCard } from './TrialCard';

interface ResultListProps extends Pick<Participant, 'textContext'> {
  query: TrialResultsQuery;
  header: ReactNode;
  renderEmptyState(results: TrialSearchResponse): ReactNode;
}

export function ResultList({ query, header, renderEmptyState, textContext }: ResultListProps) {
  const isOnline = useIsOnline();
  const items = isOnline ? (query.data?.items ?? []) : [];
  const source = items.length > 0 ? query.data?.source : null;
  return (
    <FlashList
      data={items}
      keyExtractor={(trial) => trial.trialId}
      renderItem={({ item }) => <TrialCard trial={item} textContext={textContext} />}
      ListHeaderComponent={
        <Column style={styles.header}>
          {header}
          {source && <ResultCount query={query} source={source} />}
        </Column>
      }
      ListEmptyComponent={
        <Column>
          {isOnline ? (
            <QueryState query={query}>{renderEmptyState}</QueryState>
          ) : (
            <NeedsInternetState />
          )}
          {(!isOnline || query.isError) && <SavedTrialsSection />}
        </Column>
      }
      ListFooterComponent={source && <ResultFooter query={query} source={source} />}
      // Otherwise the list would scroll to follow a trial that a new search has moved.
      maintainVisibleContentPosition={{ disabled: true }}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(query.refetch)}
      contentContainerStyle={useContentPadding()}
    />
  );
}

interface ResultSummaryProps {
  query: TrialResultsQuery;
  source: TrialListSource;
}

function ResultCount({ query, source }: ResultSummaryProps) {
  const { t } = useTranslation('trials');
  const count = query.data?.totalCount ?? 0;
  return (
    <Section
      title={t('search.count', { count, value: formatNumber(count) })}
      accessory={
        <AppText variant="secondary" color="muted">
          {query.isPlaceholderData
            ? t('search.searching')
            : t('search.updated', { date: formatDate(source.updatedOn) })}
        </AppText>
      }
    />
  );
}

function ResultFooter({ query, source }: ResultSummaryProps) {
  const { t } = useTranslation('trials');
  return (
    <Column>
      <ErrorNotice error={query.error} />
      {query.hasNextPage && (
        <Button
          label={t('search.showMore')}
          variant="tinted"
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
      <AppText variant="secondary" color="muted">
        {t('search.source', { name: source.name, date: formatDate(source.updatedOn) })}
      </AppText>
    </Column>
  );
}

function SavedTrialsSection() {
  const { t } = useTranslation('trials');
  const savedTrials = useSavedTrials().data ?? [];
  if (savedTrials.length === 0) return null;
  return (
    <Section title={t('saved.title')}>
      <SavedTrialList savedTrials={savedTrials} />
    </Section>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.md } });
