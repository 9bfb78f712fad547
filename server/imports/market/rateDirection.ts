import { isCurrencyCode } from '@troyline/domain/regions';
import { ImportError } from '../errors';
import { CURRENCY_NAMES } from '../table/currencies';
import type { Column } from '../table/fields';
import { toHeaderKey } from '../table/matchHeader';
import { splitWords } from '../table/units';

/** With the base USD, a EUR rate is `per-base` as 1 USD = 0.9 EUR, and `in-base` as 1 EUR = 1.11 USD. */
export const DIRECTIONS = ['per-base', 'in-base'] as const;
export type Direction = (typeof DIRECTIONS)[number];

/** A `--direction` option. Without a currency, it applies to all that have none of their own. */
export interface DirectionOption {
  currency?: string;
  direction: Direction;
}

/** The rates of `currency` against `base` in a file. */
export interface RateColumn extends Pick<Column, 'header' | 'isMapped'> {
  currency: string;
  base: string;
  captionText: string;
}

const HEADER_MULTIPLE = /(?<!\d)(10?,000|10{1,4})(?!\d)/;
/** A 10 without "per" is usually part of a date or a time. */
const CAPTION_MULTIPLE = /(?<!\d)(10?,000|10{2,4}|(?<=per )10)(?!\d)/i;
const CURRENCY_PAIR = /\b[A-Z]{3} ?\/ ?[A-Z]{3}\b/;

/** A slash does not count as "per", because EUR/USD is written for both directions. */
function listPhrasesAfter(preposition: 'per' | 'in', text: string): string[] {
  const words = splitWords(text.replaceAll('/', ' ')).join(' ');
  return words.split(new RegExp(`\\b${preposition} (?:the |one |1 )?`)).slice(1);
}

function startsWithCurrency(phrase: string, currency: string): boolean {
  const phraseKey = toHeaderKey(phrase.replace(/^us \$/, 'usd'));
  const names = [currency, CURRENCY_NAMES.of(currency) ?? currency];
  return names.some((name) => phraseKey.startsWith(toHeaderKey(name)));
}

function readHeaderDirection({ header, currency, base }: RateColumn): Direction | undefined {
  const [denominator = ''] = listPhrasesAfter('per', header);
  if (startsWithCurrency(denominator, base)) return 'per-base';
  return startsWithCurrency(denominator, currency) ? 'in-base' : undefined;
}

/** Captions can describe each column separately, so each of their phrases counts. */
function mayBeInBase({ header, captionText, currency, base }: RateColumn): boolean {
  return (
    (header.includes('/') && header.toUpperCase().includes(currency)) ||
    CURRENCY_PAIR.test(captionText) ||
    listPhrasesAfter('per', captionText).some((phrase) => !startsWithCurrency(phrase, base)) ||
    listPhrasesAfter('in', captionText).some((phrase) => startsWithCurrency(phrase, base))
  );
}

function findOptionDirection({ currency }: RateColumn, options: DirectionOption[]) {
  const option =
    options.findLast((candidate) => candidate.currency === currency) ??
    options.findLast((candidate) => candidate.currency === undefined);
  return option?.direction;
}

export function findStatedDirection(column: RateColumn, options: DirectionOption[]) {
  return findOptionDirection(column, options) ?? readHeaderDirection(column);
}

/** Throws for a header such as "100 JPY" or, with the base USD, "ZAR per EUR": no direction fits. */
export function assertPlainRate({ header, captionText, currency, base }: RateColumn): void {
  const otherCurrency = header
    .match(/(?<![A-Z])[A-Z]{3}(?![A-Z])/g)
    ?.find((code) => isCurrencyCode(code) && code !== currency && code !== base);
  const conflict =
    otherCurrency ??
    HEADER_MULTIPLE.exec(header)?.[0] ??
    CAPTION_MULTIPLE.exec(captionText)?.[0] ??
    /\bcents\b/i.exec(`${header} ${captionText}`)?.[0];
  if (!conflict) return;
  throw new ImportError(
    `The file names ${conflict}, but "${header}" would be read as the rate between ` +
      `1 ${currency} and 1 ${base}. Check --base, or convert the column and rename it.`,
  );
}

interface DirectionEvidence {
  /** The direction that agrees with the stored rates, if just one does. */
  storedDirection?: Direction;
  /** The headers of the file's rates that are known to be `in-base`. */
  inBaseHeaders: string[];
}

/** Returns `undefined` if the direction is in doubt. */
export function chooseDirection(
  column: RateColumn,
  options: DirectionOption[],
  { storedDirection, inBaseHeaders }: DirectionEvidence,
): Direction | undefined {
  const optionDirection = findOptionDirection(column, options);
  if (optionDirection) return optionDirection;

  const headerDirection = readHeaderDirection(column);
  // With a rate a row, all currencies share one header, which an option for one of them can refute.
  if (headerDirection === 'per-base' && inBaseHeaders.includes(column.header)) {
    return storedDirection;
  }
  if (column.isMapped) return headerDirection ?? storedDirection;
  if (!headerDirection && mayBeInBase(column)) return storedDirection;
  if (!headerDirection && !storedDirection && inBaseHeaders.length > 0) return undefined;

  const direction = headerDirection ?? 'per-base';
  return (storedDirection ?? direction) === direction ? direction : undefined;
}
