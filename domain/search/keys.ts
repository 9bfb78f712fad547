import { foldDigits } from '../digits';
import { removeAccents } from '../text';

export const MIN_KEY_LENGTH = 2;
export const MAX_KEY_LENGTH = 100;

/** Stands for one illegible character in a query. */
export const WILDCARD = '?';

/** `from[i]` is read as `to[i]`, as in SQL's `translate`. */
interface CharacterMap {
  from: string;
  to: string;
}

const CYRILLIC_TO_LATIN: CharacterMap = { from: 'АВЕКМНОРСТУХІЈЅ', to: 'ABEKMHOPCTYXIJS' };
const GREEK_TO_LATIN: CharacterMap = { from: 'ΑΒΕΖΗΙΚΜΝΟΡΤΥΧ', to: 'ABEZHIKMNOPTYX' };

/** Letters and digits that are confused on stamped steel. */
export const LOOK_ALIKES: CharacterMap = { from: 'OIBSZG', to: '018526' };

function createTranslator({ from, to }: CharacterMap): (text: string) => string {
  const pattern = new RegExp(`[${from}]`, 'g');
  return (text) => text.replace(pattern, (character) => to.charAt(from.indexOf(character)));
}

const foldCyrillic = createTranslator(CYRILLIC_TO_LATIN);
const foldGreek = createTranslator(GREEK_TO_LATIN);
export const foldLookAlikes = createTranslator(LOOK_ALIKES);

const PRINTABLE_ASCII = /^[ -~]*$/;

function normalizeCode(text: string): string {
  if (PRINTABLE_ASCII.test(text)) return text.toUpperCase();
  return foldGreek(foldCyrillic(foldDigits(removeAccents(text)).toUpperCase()));
}

/** The runs of letters and digits in a code: `4s71-5e211` has the groups `4S71` and `5E211`. */
export function toCodeGroups(code: string): string[] {
  return normalizeCode(code).match(/[\p{L}\p{N}]+/gu) ?? [];
}

export function toQueryGroups(query: string): string[] {
  return normalizeCode(query).match(/[\p{L}\p{N}?]+/gu) ?? [];
}

/**
 * A code's letters and digits in upper case, with Cyrillic and Greek look-alikes read as Latin, and
 * the digits of every script as 0 to 9.
 */
export function toSearchKey(code: string): string {
  return toCodeGroups(code).join('');
}

/** Like `toSearchKey`, but keeps wildcards. */
export function toQueryKey(query: string): string {
  return toQueryGroups(query).join('');
}

export function isSearchable(query: string): boolean {
  return toSearchKey(query).length >= MIN_KEY_LENGTH;
}

/** The order of PostgreSQL's "C" collation; `localeCompare` would differ between phones. */
export function compareKeys(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}
