import type { CodeQuery } from './codeQuery';
import { WILDCARD, compareKeys, foldLookAlikes, toCodeGroups } from './keys';

export const MATCH_KINDS = ['exact', 'prefix', 'partial', 'close'] as const;
export type MatchKind = (typeof MATCH_KINDS)[number];

const MAX_CLOSE_MATCHES = 10;
const MIN_TYPO_QUERY_LENGTH = 3;
/** A shorter query starts so many codes in some spelling that they would crowd out its typos. */
const MIN_LOOK_ALIKE_PREFIX_LENGTH = 5;

/** A catalyst's code, or one of its aliases. */
export interface Candidate {
  id: string;
  code: string;
}

interface CodeMatch extends Candidate {
  match: MatchKind;
  /** The index of the rule that matched; lower is likelier. */
  ruleIndex: number;
  /** Orders the matches of one rule; lower is likelier. */
  distance: number;
  key: string;
  /** What the server's index for the rule is ordered by. */
  indexKey: string;
}

interface ParsedCode {
  key: string;
  foldedKey: string;
  foldedGroups: string[];
}

/** `match` is `null` in car-model mode, which has no close matches. */
export function isDirectMatch({ match }: { match: MatchKind | null }): boolean {
  return match !== 'close';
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

/** The index at which the query occurs in `foldedKey`, with any character for a wildcard; or -1. */
export function findQueryIndex(query: CodeQuery, foldedKey: string): number {
  // A key holds only letters, digits and wildcards, so it needs no escaping.
  return foldedKey.search(new RegExp(query.foldedKey.replaceAll(WILDCARD, '.'), 'u'));
}

/** Of the suffixes of `key` that start with `text`, the first in key order. */
function findFirstSuffix(key: string, text: string): string {
  const suffixes = Array.from({ length: key.length }, (_, index) => key.slice(index));
  return suffixes.filter((suffix) => suffix.startsWith(text)).sort(compareKeys)[0] ?? key;
}

interface MatchRule {
  kind: MatchKind;
  matches: (query: CodeQuery, code: ParsedCode) => boolean;
  /**
   * For a rule that can match thousands of codes: the key of the server's index for it. Its matches
   * are taken in that order, not by distance, so that the server reads only the first entries.
   */
  getIndexKey?: (query: CodeQuery, code: ParsedCode) => string;
}

/** In order of likelihood. */
const MATCH_RULES: MatchRule[] = [
  { kind: 'exact', matches: (query, code) => code.key === query.key },
  {
    kind: 'prefix',
    matches: (query, code) => code.key.startsWith(query.key),
    getIndexKey: (_, code) => code.key,
  },
  {
    kind: 'partial',
    matches: (query, code) => code.key.includes(query.key),
    getIndexKey: (query, code) => findFirstSuffix(code.key, query.key),
  },
  { kind: 'close', matches: (query, code) => code.foldedKey === query.foldedKey },
  {
    kind: 'close',
    matches: (query, code) =>
      query.key.length >= MIN_LOOK_ALIKE_PREFIX_LENGTH &&
      code.foldedKey.startsWith(query.foldedKey),
    getIndexKey: (_, code) => code.foldedKey,
  },
  { kind: 'close', matches: (query, code) => query.foldedPhrases.includes(code.foldedKey) },
  { kind: 'close', matches: omitsOneGroup },
  {
    kind: 'close',
    matches: (query, code) =>
      query.key.length >= MIN_TYPO_QUERY_LENGTH && isOneEditApart(query.foldedKey, code.foldedKey),
  },
  {
    kind: 'close',
    matches: (query, code) => code.foldedKey.includes(query.foldedKey),
    getIndexKey: (query, code) => findFirstSuffix(code.foldedKey, query.foldedKey),
  },
];

const WILDCARD_RULES: MatchRule[] = [
  { kind: 'close', matches: (query, code) => findQueryIndex(query, code.foldedKey) === 0 },
  { kind: 'close', matches: (query, code) => findQueryIndex(query, code.foldedKey) > 0 },
];

/** The number of characters, in either key, that have no counterpart in the other. */
function countUnpairedCharacters(left: string, right: string): number {
  let unpairedRight = right;
  for (const character of left) unpairedRight = unpairedRight.replace(character, '');
  const pairCount = right.length - unpairedRight.length;
  return left.length + right.length - 2 * pairCount;
}

function matchCode(query: CodeQuery, { id, code }: Candidate): CodeMatch | null {
  const groups = toCodeGroups(code);
  const foldedGroups = groups.map(foldLookAlikes);
  const parsedCode = { key: groups.join(''), foldedKey: foldedGroups.join(''), foldedGroups };
  const rules = query.hasWildcard ? WILDCARD_RULES : MATCH_RULES;
  const ruleIndex = rules.findIndex(({ matches }) => matches(query, parsedCode));
  const rule = rules[ruleIndex];
  if (!rule) return null;
  const distance = rule.getIndexKey ? 0 : countUnpairedCharacters(query.key, parsedCode.key);
  const indexKey = rule.getIndexKey?.(query, parsedCode) ?? parsedCode.key;
  return { id, code, match: rule.kind, ruleIndex, distance, key: parsedCode.key, indexKey };
}

/** A total order, so that the result does not depend on the order of the candidates. */
function sortMatches(matches: CodeMatch[], keyField: 'key' | 'indexKey'): CodeMatch[] {
  return matches.sort(
    (left, right) =>
      left.ruleIndex - right.ruleIndex ||
      left.distance - right.distance ||
      compareKeys(left[keyField], right[keyField]) ||
      compareKeys(left.id, right.id) ||
      compareKeys(left.key, right.key),
  );
}

/** Orders the matching candidates, keeping each catalyst once under its best match. */
export function rankCandidates(query: CodeQuery, candidates: Candidate[]): CodeMatch[] {
  const matches = candidates
    .map((candidate) => matchCode(query, candidate))
    .filter((match) => match !== null);

  const bestMatchById = new Map<string, CodeMatch>();
  for (const match of sortMatches(matches, 'indexKey')) {
    if (!bestMatchById.has(match.id)) bestMatchById.set(match.id, match);
  }
  const bestMatches = [...bestMatchById.values()];
  const directMatches = bestMatches.filter(isDirectMatch);
  const closeMatches = bestMatches.slice(directMatches.length).slice(0, MAX_CLOSE_MATCHES);
  return [...directMatches, ...sortMatches(closeMatches, 'key')];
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
