import { toQueryGroups, toSearchKey } from './keys';

interface CodeSegment {
  text: string;
  isDifferent: boolean;
}

/** The indexes in `key` of a longest common subsequence of `key` and `queryKey`. */
function findCommonIndexes(key: string, queryKey: string): number[] {
  let previousRow: number[][] = [];
  for (const [keyIndex, keyCharacter] of [...key].entries()) {
    const row: number[][] = [];
    for (const [queryIndex, queryCharacter] of [...queryKey].entries()) {
      const above = previousRow[queryIndex] ?? [];
      const left = row[queryIndex - 1] ?? [];
      const diagonal =
        keyCharacter === queryCharacter ? [...(previousRow[queryIndex - 1] ?? []), keyIndex] : [];
      row.push(
        [above, left, diagonal].reduce((best, next) => (next.length > best.length ? next : best)),
      );
    }
    previousRow = row;
  }
  return previousRow.at(-1) ?? [];
}

/** Keys of equal length are compared by position, so that both swapped characters are marked. */
function findMatchingIndexes(key: string, queryKey: string): number[] {
  if (key.length !== queryKey.length) return findCommonIndexes(key, queryKey);
  return [...key].flatMap((character, index) => (character === queryKey[index] ? [index] : []));
}

/** Splits `code` into runs, marking the letters and digits that `query` does not have. */
export function markDifferences(code: string, query: string): CodeSegment[] {
  const matchingIndexes = findMatchingIndexes(toSearchKey(code), toQueryGroups(query).join(''));
  const segments: CodeSegment[] = [];
  let keyIndex = 0;
  for (const character of code) {
    const keyLength = toSearchKey(character).length;
    const isDifferent = keyLength > 0 && !matchingIndexes.includes(keyIndex);
    keyIndex += keyLength;

    const lastSegment = segments.at(-1);
    if (lastSegment?.isDifferent === isDifferent) lastSegment.text += character;
    else segments.push({ text: character, isDifferent });
  }
  return segments;
}
