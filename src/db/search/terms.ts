const MAX_TERM_LENGTH = 40;
// Other punctuation only separates terms.
const TERM_PATTERN = /\p{L}+|\p{N}+(?:[.,]\p{N}+)?|[%_]/gu;
const APOSTROPHES = /['’]/g;
const WORD_JOINERS = /(?<=\D)['’-]/g;
const MIN_PLURAL_LENGTH = 4;

// Unicode does not decompose these into a base letter and an accent.
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};

/** "O’Neill" is found by "o", "neill" and "oneill". */
export function extractDocumentTerms(text: string): string[] {
  const foldedText = foldText(text);
  return splitTerms(`${foldedText} ${foldedText.replace(WORD_JOINERS, '')}`);
}

/** A document matches if each of these starts one of its terms. "scans" also finds "scan". */
export function extractQueryPrefixes(query: string): string[] {
  return splitTerms(foldText(query).replace(APOSTROPHES, '')).map((term) =>
    term.length >= MIN_PLURAL_LENGTH ? term.replace(/s$/, '') : term,
  );
}

/** The number of prefixes that start a term of text. */
export function countMatchingPrefixes(text: string, prefixes: string[]): number {
  const terms = extractDocumentTerms(text);
  return prefixes.filter((prefix) => terms.some((term) => term.startsWith(prefix))).length;
}

/** Removes case and accents. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}ßæœøłđıς]/gu, (character) => LETTER_REPLACEMENTS[character] ?? '');
}

function splitTerms(foldedText: string): string[] {
  const terms = foldedText.match(TERM_PATTERN) ?? [];
  return [...new Set(terms.map((term) => term.slice(0, MAX_TERM_LENGTH).replace(',', '.')))];
}
