import type { CodeQuery } from './codeQuery';
import { WILDCARD, foldLookAlikes, toCodeGroups } from './keys';

export const MATCH_KINDS = ['exact', 'prefix', 'partial', 'close'] as const;
export type MatchKind = (typeof MATCH_KINDS)[number];

const MAX_CLOSE_MATCHES = 10;
const MIN_TYPO_QUERY_LENGTH = 4;

/** A catalyst's code, or one of its aliases. */
export interface Candidate {
  id: string;
  code: string;
}

export interface CodeMatch extends Candidate {
  kind: MatchKind;
  /** The index of the rule that matched; lower is likelier. */
  ruleIndex: number;
  /** Orders close matches of one rule; lower is likelier. */
  distance: number;
}

interface ParsedCode {
  key: string;
  foldedKey: string;
  foldedGroups: string[];
}

/** One wrong, missing, extra or swapped character. */
function isOneEditApart(left: string, right: string): boolean {
  let index = 0;
  while (index < left.length && left[index] === right[index]) index++;
  const isSwap = left[index] === right[index + 1] && left[index + 1] === right[index];
  return (
    left.slice(index + 1) === right.slice(index + 1) ||
    left.slice(index + 1) === right.slice(index) ||
    left.slice(index) === right.slice(index + 1) ||
    (isSwap && left.slice(index + 2) === right.slice(index + 2))
  );
}

function omitsOneGroup(query: CodeQuery, { foldedGroups }: ParsedCode): boolean {
  return foldedGroups.some(
    (_, omittedIndex) =>
      foldedGroups.filter((_, index) => index !== omittedIndex).join('') === query.foldedKey,
  );
}

/** The index at which a wildcard query occurs in the code, or -1. */
function findWildcardIndex(query: CodeQuery, code: ParsedCode): number {
  if (!query.hasWildcard) return -1;
  // A key holds only letters, digits and wildcards, so it needs no escaping.
  return code.foldedKey.search(new RegExp(query.foldedKey.replaceAll(WILDCARD, '.'), 'u'));
}

type MatchRule = [kind: MatchKind, matches: (query: CodeQuery, code: ParsedCode) => boolean];

/** In order of likelihood. */
const MATCH_RULES: MatchRule[] = [
  ['exact', (query, code) => code.key === query.key],
  ['prefix', (query, code) => code.key.startsWith(query.key)],
  ['partial', (query, code) => code.key.includes(query.key)],
  ['close', (query, code) => code.foldedKey === query.foldedKey],
  ['close', (query, code) => code.foldedKey.startsWith(query.foldedKey)],
  ['close', (query, code) => findWildcardIndex(query, code) === 0],
  ['close', (query, code) => findWildcardIndex(query, code) > 0],
  ['close', (query, code) => query.foldedPhrases.includes(code.foldedKey)],
  ['close', omitsOneGroup],
  [
    'close',
    (query, code) =>
      query.key.length >= MIN_TYPO_QUERY_LENGTH && isOneEditApart(query.foldedKey, code.foldedKey),
  ],
];

/** The number of characters, in either key, that have no counterpart in the other. */
function countUnpairedCharacters(left: string, right: string): number {
  let unpairedRight = right;
  for (const character of left) unpairedRight = unpairedRight.replace(character, '');
  const pairCount = right.length - unpairedRight.length;
  return left.length + right.length - 2 * pairCount;
}

export function matchCode(query: CodeQuery, { id, code }: Candidate): CodeMatch | null {
  const groups = toCodeGroups(code);
  const foldedGroups = groups.map(foldLookAlikes);
  const parsedCode = { key: groups.join(''), foldedKey: foldedGroups.join(''), foldedGroups };
  for (const [ruleIndex, [kind, matches]] of MATCH_RULES.entries()) {
    if (!matches(query, parsedCode)) continue;
    const distance = kind === 'close' ? countUnpairedCharacters(query.key, parsedCode.key) : 0;
    return { id, code, kind, ruleIndex, distance };
  }
  return null;
}

/**
 * Orders the matching candidates, keeping each catalyst once under its best match. Equally good
 * matches keep their order in `candidates`.
 */
export function rankCandidates(query: CodeQuery, candidates: Candidate[]): CodeMatch[] {
  const matches = candidates
    .map((candidate) => matchCode(query, candidate))
    .filter((match) => match !== null)
    .sort((left, right) => left.ruleIndex - right.ruleIndex || left.distance - right.distance);

  const bestMatchById = new Map<string, CodeMatch>();
  for (const match of matches) {
    if (!bestMatchById.has(match.id)) bestMatchById.set(match.id, match);
  }
  const bestMatches = [...bestMatchById.values()];
  const directCount = bestMatches.filter((match) => match.kind !== 'close').length;
  return bestMatches.slice(0, directCount + MAX_CLOSE_MATCHES);
}

export function listCandidates(catalyst: Candidate & { serialAliases: string[] }): Candidate[] {
  return [catalyst.code, ...catalyst.serialAliases].map((code) => ({ id: catalyst.id, code }));
}

/** The alias that matches `query` better than the catalyst's own code does, if there is one. */
export function findMatchedAlias(
  query: CodeQuery,
  catalyst: Candidate & { serialAliases: string[] },
): string | null {
  if (catalyst.serialAliases.length === 0) return null;
  const [bestMatch] = rankCandidates(query, listCandidates(catalyst));
  return bestMatch && bestMatch.code !== catalyst.code ? bestMatch.code : null;
}
