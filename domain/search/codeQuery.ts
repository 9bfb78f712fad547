import { MIN_KEY_LENGTH, WILDCARD, foldLookAlikes, toQueryGroups } from './keys';

/** More than any code has. Without a bound, a query of 100 words would have 5,000 phrases. */
const MAX_PHRASE_GROUPS = 12;

export interface CodeQuery {
  /** Includes wildcards. */
  key: string;
  foldedKey: string;
  hasWildcard: boolean;
  /** The folded key of each run of consecutive typed words, other than the whole query. */
  foldedPhrases: string[];
}

export function parseCodeQuery(query: string): CodeQuery {
  const groups = toQueryGroups(query);
  const key = groups.join('');
  const foldedGroups = groups.map(foldLookAlikes);
  const phrases = new Set<string>();
  for (let start = 0; start < groups.length; start++) {
    const maxEnd = Math.min(groups.length, start + MAX_PHRASE_GROUPS);
    for (let end = start + 1; end <= maxEnd; end++) {
      const phrase = foldedGroups.slice(start, end).join('');
      if (phrase.length >= MIN_KEY_LENGTH && phrase.length < key.length) phrases.add(phrase);
    }
  }
  return {
    key,
    foldedKey: foldedGroups.join(''),
    hasWildcard: key.includes(WILDCARD),
    foldedPhrases: [...phrases],
  };
}
