import { router } from 'expo-router';
import { Text } from 'react-native';

import { DateTile } from '@/appointments/components/DateTile';
import { FileRow } from '@/attachments/components/FileRow';
import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { countMatchingPrefixes } from '@/db/search/terms';
import { formatDate, formatDateTime } from '@/i18n/format';
import { createThemedStyles } from '@/theme/useTheme';

import { TAB_APPEARANCE } from '../tabs';
import { extractExcerpt } from './excerpts';
import type { SearchResult } from './repository';

const APPEARANCE = {
  ...TAB_APPEARANCE,
  conditions: { icon: 'clipboard-pulse-outline', tone: 'green' },
  entries: { icon: 'chart-box-outline', tone: 'accent' },
} as const;

interface SearchResultRowProps {
  result: SearchResult;
  prefixes: string[];
}

export function SearchResultRow({ result, prefixes }: SearchResultRowProps) {
  const styles = useStyles();
  const { id, table, title, body, occurredAt, attachment, parentTitle } = result;
  if (table === 'attachments') {
    return attachment && <FileRow attachment={attachment} parentTitle={parentTitle} />;
  }

  // An answer is worth showing even if only its question matches.
  const excerpt = extractExcerpt(body, prefixes) ?? (table === 'questions' ? body : null);
  return (
    <ListRow
      leading={
        table === 'appointments' ? (
          <DateTile instant={occurredAt} tone="blue" />
        ) : (
          <IconTile {...APPEARANCE[table]} />
        )
      }
      title={title}
      subtitle={formatResultDate(result)}
      onPress={() => router.push(`/${table}/${id}`)}
    >
      {!!excerpt && (
        <AppText variant="secondary" numberOfLines={4}>
          {excerpt.split(/(\s+)/).map((word, index) =>
            countMatchingPrefixes(word, prefixes) > 0 ? (
              <Text key={index} style={styles.match}>
                {word}
              </Text>
            ) : (
              word
            ),
          )}
        </AppText>
      )}
    </ListRow>
  );
}

function formatResultDate({ table, occurredAt }: SearchResult): string | null {
  // For these, occurredAt is only the day on which they were added to the app.
  if (table === 'medications' || table === 'conditions') return null;
  const hasTime = table === 'appointments' || table === 'entries';
  return hasTime ? formatDateTime(occurredAt) : formatDate(occurredAt);
}

const useStyles = createThemedStyles(({ tones }) => ({
  match: { fontWeight: '600', backgroundColor: tones.amber.tint },
}));
