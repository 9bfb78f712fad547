import isEqual from 'lodash/isEqual.js';
import { findForeignCurrency } from './currencies';
import type { Field, Quantity } from './fields';
import { isUnitWord, matchUnit, splitWords, type UnitMatch } from './units';

export interface HeaderMatch {
  /** 0 for the field's documented name, then the order of its synonyms. */
  rank: number;
  unit: UnitMatch;
}

const NO_UNIT: UnitMatch = { type: 'absent' };

/** Equal for headers that differ only in case, spacing, accents or punctuation. */
export function toHeaderKey(header: string): string {
  return splitWords(header).join('');
}

/** Returns `words` without the consecutive ones that spell `nameKey`, or `null` if none do. */
function removeName(words: string[], nameKey: string): string[] | null {
  for (let start = 0; start < words.length; start++) {
    let prefix = '';
    for (let end = start; end < words.length && nameKey.startsWith(prefix); end++) {
      prefix += words[end];
      if (prefix === nameKey) return [...words.slice(0, start), ...words.slice(end + 1)];
    }
  }
  return null;
}

/** Matches one unit in two spellings, such as `ppm (g/t)`. */
function matchRepeatedUnit(words: string[], { units }: Quantity): UnitMatch | undefined {
  for (let index = 1; index < words.length; index++) {
    const first = matchUnit(words.slice(0, index), units);
    if (first.type === 'known' && isEqual(first, matchUnit(words.slice(index), units)))
      return first;
  }
  return undefined;
}

function matchUnitWords(words: string[], quantity: Quantity): UnitMatch {
  const neutralWords = ['in', ...(quantity.neutralWords ?? [])];
  const unitWords = words.filter((word) => !neutralWords.includes(word));
  return matchRepeatedUnit(unitWords, quantity) ?? matchUnit(unitWords, quantity.units);
}

function matchName(words: string[], name: string, quantity?: Quantity): UnitMatch | null {
  const headerKey = words.join('');
  const nameKey = toHeaderKey(name);
  if (headerKey === nameKey) return NO_UNIT;
  if (!quantity || !headerKey.includes(nameKey)) return null;

  const otherWords = removeName(words, nameKey);
  if (otherWords) return matchUnitWords(otherWords, quantity);

  // A header without word boundaries, such as WEIGHTKG.
  if (!headerKey.startsWith(nameKey)) return null;
  const unit = matchUnitWords([headerKey.slice(nameKey.length)], quantity);
  return unit.type === 'unknown' ? null : unit;
}

/** Splits a header into the words that state a unit and all the others. */
function partitionUnitWords(header: string): [string[], string[]] {
  const bracketedWords = splitWords(/[([].*[)\]]/.exec(header)?.[0] ?? '');
  const currencyWords = splitWords(findForeignCurrency(header) ?? '');
  const words = splitWords(header);
  const unitWords = words.filter(
    (word, index) =>
      isUnitWord(word) ||
      bracketedWords.includes(word) ||
      currencyWords.includes(word) ||
      [word, words[index - 1]].includes('per'),
  );
  return [unitWords, words.filter((word) => !unitWords.includes(word))];
}

function findUnit(header: string, { quantity }: Field): UnitMatch {
  if (!quantity?.units.factors.length) return NO_UNIT;
  const [unitWords] = partitionUnitWords(header);
  return matchUnitWords(unitWords, quantity);
}

/** A documented name can contain its unit, so "weight_kg (lb)" contradicts itself. */
function matchDocumentedName(words: string[], field: Field): UnitMatch | null {
  const unit = matchName(words, field.name, field.quantity);
  if (!unit || unit.type === 'unknown') return unit;
  const nameUnit = findUnit(field.name, field);
  if (nameUnit.type !== 'known') return unit;
  if (unit.type === 'absent' || unit.factor === nameUnit.factor) return nameUnit;
  return { type: 'unknown', reason: 'names two different units' };
}

/** Matches a header that is one of the field's names, with or without a unit. */
export function matchHeader(header: string, field: Field): HeaderMatch | null {
  const words = splitWords(header);
  const matches = [
    matchDocumentedName(words, field),
    ...(field.synonyms ?? []).map((name) => matchName(words, name, field.quantity)),
  ].flatMap((unit, rank) => (unit ? [{ rank, unit }] : []));
  return matches.find(({ unit }) => unit.type !== 'unknown') ?? matches[0] ?? null;
}

/** Reads the unit of a header that `--column` assigned to `field`, and ignores its other words. */
export function matchMappedHeader(header: string, field: Field): HeaderMatch {
  const unit = matchHeader(header, field)?.unit;
  return { rank: 0, unit: unit?.type === 'known' ? unit : findUnit(header, field) };
}

/** For the price field, true of "Gold price" and false of "Price (EUR)". */
export function hasOtherSubject(header: string, field: Field): boolean {
  const [, nameWords] = partitionUnitWords(header);
  if (nameWords.length === 0) return false;
  const match = matchHeader(nameWords.join(' '), field);
  return !match || match.unit.type === 'unknown';
}
