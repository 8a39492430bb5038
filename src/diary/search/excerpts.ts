import { countMatchingPrefixes } from '@/db/search/terms';

const EXCERPT_WORD_COUNT = 18;
const LEADING_WORD_COUNT = 5;

/** The words around the first match in the best-matching line of body, or null without a match. */
export function extractExcerpt(body: string, prefixes: string[]): string | null {
  const lines = body.split('\n');
  const matchCounts = lines.map((line) => countMatchingPrefixes(line, prefixes));
  const words = lines[matchCounts.indexOf(Math.max(...matchCounts))]!.split(/\s+/);
  const matchIndex = words.findIndex((word) => countMatchingPrefixes(word, prefixes) > 0);
  if (matchIndex === -1) return null;

  const lastStartIndex = words.length - EXCERPT_WORD_COUNT;
  const startIndex = Math.max(0, Math.min(matchIndex - LEADING_WORD_COUNT, lastStartIndex));
  const excerpt = words.slice(startIndex, startIndex + EXCERPT_WORD_COUNT).join(' ');
  return `${startIndex > 0 ? '…' : ''}${excerpt}${startIndex < lastStartIndex ? '…' : ''}`;
}
