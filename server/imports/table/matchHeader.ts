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
    let spelled = '';
    for (let end = start; end < words.length && nameKey.startsWith(spelled); end++) {
      spelled += words[end];
      if (spelled === nameKey) return [...words.slice(0, start), ...words.slice(end + 1)];
    }
  }
  return null;
}

function matchUnitWords(words: string[], quantity: Quantity): UnitMatch {
  const neutralWords = ['in', ...(quantity.neutralWords ?? [])];
  return matchUnit(
    words.filter((word) => !neutralWords.includes(word)),
    quantity.units,
  );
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

/** Matches a header that is one of the field's names, with or without a unit. */
export function matchHeader(header: string, field: Field): HeaderMatch | null {
  const words = splitWords(header);
  const matches = [field.name, ...(field.synonyms ?? [])].flatMap((name, rank) => {
    const unit = matchName(words, name, field.quantity);
    return unit ? [{ rank, unit }] : [];
  });
  const [firstMatch] = matches;
  if (!firstMatch) return null;

  // A documented name can contain a unit, so "weight_kg (lb)" contradicts itself.
  if (firstMatch.rank === 0 && firstMatch.unit.type === 'known') {
    const { unit } = matchMappedHeader(field.name, field);
    if (unit.type === 'known' && unit.factor !== firstMatch.unit.factor) {
      return { rank: 0, unit: { type: 'unknown', reason: 'names two different units' } };
    }
  }
  return matches.find(({ unit }) => unit.type !== 'unknown') ?? firstMatch;
}

/** Reads the unit of a header that `--column` assigned to `field`, whose other words are free. */
export function matchMappedHeader(header: string, { quantity }: Field): HeaderMatch {
  if (!quantity) return { rank: 0, unit: NO_UNIT };
  const bracketedWords = splitWords(/[([].*[)\]]/.exec(header)?.[0] ?? '');
  const unitWords = splitWords(header).filter(
    (word, index, words) =>
      isUnitWord(word) || bracketedWords.includes(word) || words[index - 1] === 'per',
  );
  const hasUnits = quantity.units.factors.length > 0;
  return { rank: 0, unit: hasUnits ? matchUnitWords(unitWords, quantity) : NO_UNIT };
}
