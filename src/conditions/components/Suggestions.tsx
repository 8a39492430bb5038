import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/errors';
import type { ConditionMatch } from '@/api/generated/types.gen';
import { Notice } from '@/components/Notice';
import { LoadingState } from '@/components/states';

import { MatchList } from './MatchList';
import { useConditionSearch } from '../hooks/useConditionSearch';

interface SuggestionsProps {
  text: string;
  prefersTumourTypes: boolean;
  onSelect(match: ConditionMatch): void;
}

/** The matches for text, or the reason that there are none. */
export function Suggestions({ text, prefersTumourTypes, onSelect }: SuggestionsProps) {
  const { t } = useTranslation(['conditions', 'common']);
  const { data: matches, error, isPaused, refetch } = useConditionSearch(text, prefersTumourTypes);
  const retryAction = { label: t('common:retry'), onPress: () => void refetch() };

  if (isPaused || hasErrorCode(error, 'network')) {
    return (
      <Notice
        tone="amber"
        icon="wifi-off"
        title={t('common:needsInternet.title')}
        message={t('search.offline')}
        action={isPaused ? undefined : retryAction}
      />
    );
  }
  if (error) return <Notice tone="amber" message={t('search.failed')} action={retryAction} />;
  if (!matches) return <LoadingState />;
  if (matches.length === 0) {
    return <Notice tone="muted" icon="magnify" message={t('search.noMatches')} />;
  }
  return <MatchList matches={matches} onSelect={onSelect} />;
}
