import { MIN_KEY_LENGTH, WILDCARD, foldLookAlikes, toQueryGroups } from './keys';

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
    for (let end = start + 1; end <= groups.length; end++) {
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
