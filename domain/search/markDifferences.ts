import { parseCodeQuery, type CodeQuery } from './codeQuery';
import { foldLookAlikes, toQueryKey, toSearchKey } from './keys';
import { findQueryIndex } from './matchCode';

export interface CodeSegment {
  text: string;
  isDifferent: boolean;
}

/** The indexes in `key` of a longest common subsequence of `key` and `otherKey`. */
function findCommonIndexes(key: string, otherKey: string): number[] {
  let previousRow: number[][] = [];
  for (const [keyIndex, keyCharacter] of [...key].entries()) {
    const row: number[][] = [];
    for (const [otherIndex, otherCharacter] of [...otherKey].entries()) {
      const above = previousRow[otherIndex] ?? [];
      const left = row[otherIndex - 1] ?? [];
      const diagonal =
        keyCharacter === otherCharacter ? [...(previousRow[otherIndex - 1] ?? []), keyIndex] : [];
      row.push(
        [above, left, diagonal].reduce((best, next) => (next.length > best.length ? next : best)),
      );
    }
    previousRow = row;
  }
  return previousRow.at(-1) ?? [];
}

/**
 * A query that lines up with the key, or with a part of it, is compared by position: both swapped
 * characters are then marked, and the untyped rest of the key is not.
 */
function findMatchingIndexes(key: string, query: CodeQuery): number[] {
  const offset = key.length === query.key.length ? 0 : findQueryIndex(query, foldLookAlikes(key));
  if (offset === -1) return findCommonIndexes(key, query.key);
  return [...key].flatMap((character, index) =>
    character === (query.key[index - offset] ?? character) ? [index] : [],
  );
}

/** `matchingIndexes` are indexes in `toKey(text)`. */
function splitIntoSegments(
  text: string,
  toKey: (text: string) => string,
  matchingIndexes: number[],
): CodeSegment[] {
  const segments: CodeSegment[] = [];
  let keyIndex = 0;
  for (const character of text) {
    const keyLength = toKey(character).length;
    const isDifferent = keyLength > 0 && !matchingIndexes.includes(keyIndex);
    keyIndex += keyLength;

    const lastSegment = segments.at(-1);
    if (lastSegment?.isDifferent === isDifferent) lastSegment.text += character;
    else segments.push({ text: character, isDifferent });
  }
  return segments;
}

/** Splits `code` into runs, marking the letters and digits that `query` does not have. */
export function markDifferences(code: string, query: string): CodeSegment[] {
  const matchingIndexes = findMatchingIndexes(toSearchKey(code), parseCodeQuery(query));
  return splitIntoSegments(code, toSearchKey, matchingIndexes);
}

/** Splits `query` into runs, marking what `code` does not have; `null` unless `query` is longer. */
export function markExtraCharacters(code: string, query: string): CodeSegment[] | null {
  const foldedKey = foldLookAlikes(toSearchKey(code));
  const foldedQueryKey = parseCodeQuery(query).foldedKey;
  if (foldedQueryKey.length <= foldedKey.length) return null;
  const offset = foldedQueryKey.indexOf(foldedKey);
  const matchingIndexes =
    offset === -1
      ? findCommonIndexes(foldedQueryKey, foldedKey)
      : [...foldedKey].map((_, index) => offset + index);
  return splitIntoSegments(query, toQueryKey, matchingIndexes);
}
