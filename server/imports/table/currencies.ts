import { BASE_CURRENCY } from '@troyline/domain/market';
import { CURRENCY_CODES } from '@troyline/domain/regions';

const FOREIGN_CURRENCY_CODES = CURRENCY_CODES.filter((code) => code !== BASE_CURRENCY);

const CODES_THAT_ARE_WORDS = ['ALL', 'TOP', 'TRY', 'CUP', 'PEN', 'MAD', 'BOB', 'RON'];

/** Has a name for every ISO 4217 code, past or present, and `undefined` for any other. */
export const CURRENCY_NAMES = new Intl.DisplayNames('en', { type: 'currency', fallback: 'none' });

function createWordPattern(alternatives: string[], flags = ''): RegExp {
  return new RegExp(`(?<!\\p{L})(${alternatives.join('|')})(?!\\p{L})`, `u${flags}`);
}

const FOREIGN_CURRENCY_PATTERNS = [
  createWordPattern(
    FOREIGN_CURRENCY_CODES.filter((code) => !CODES_THAT_ARE_WORDS.includes(code)),
    'i',
  ),
  // "TRY per ounce", but not "ALL PRICES".
  createWordPattern(CODES_THAT_ARE_WORDS.map((code) => `${code}(?! (?!per|PER)\\p{L})`)),
  // "Canadian dollars".
  createWordPattern(
    FOREIGN_CURRENCY_CODES.map((code) => `${CURRENCY_NAMES.of(code) ?? code}s?`),
    'i',
  ),
  /\b(euro|rand|yen|yuan|rmb|sterling|franc|rupee|ro?uble|zloty|peso|kron[aeo]r?|lira|reais|dirham|baht)s?\b/i,
  /(?<!(per|\/) ?)\bpounds?\b/i,
  /\b(aus?|australian|can?|canadian|cdn|mex|nz) ?(\$|dollars?)/i,
  // "A$" and "HK$", but not "US$" or "Pt$".
  /(?<![a-z])(?!us|pt|pd|rh|in)[a-z]{1,2}\$/i,
  // "R/oz", but not "R. Smith" or "R&D".
  /(?<![\p{L}&])(R|Rs|RM|Rp|kr|zł|Kč|Ft)(?![\p{L}\d.&])/u,
  /(?!\$)\p{Sc}/u,
];

/** Returns the code, name or sign by which `text` names a currency other than the US dollar. */
export function findForeignCurrency(text: string): string | undefined {
  const spaced = text.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2');
  return FOREIGN_CURRENCY_PATTERNS.map((pattern) => pattern.exec(spaced)?.[0]).find(Boolean);
}

/** False for a bare `$`, which other dollars use too. */
export function mentionsUsd(text: string): boolean {
  return /usd|\bus ?(\$|dollar)/i.test(text);
}
