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
  title: string;
}

/** The words after "per". A slash does not count, because EUR/USD is written for both directions. */
function findDenominator(text: string): string | undefined {
  const words = splitWords(text.replaceAll('/', ' ')).join(' ');
  return /\bper (?:the |one |1 )?(.+)/.exec(words)?.[1]?.replace(/^us \$/, 'usd');
}

function readDirection(text: string, { currency, base }: RateColumn): Direction | undefined {
  const denominatorKey = toHeaderKey(findDenominator(text) ?? '');
  const isDenominator = (code: string) =>
    [code, CURRENCY_NAMES.of(code) ?? code].some((name) =>
      denominatorKey.startsWith(toHeaderKey(name)),
    );
  if (isDenominator(base)) return 'per-base';
  return isDenominator(currency) ? 'in-base' : undefined;
}

function findOptionDirection({ currency }: RateColumn, options: DirectionOption[]) {
  const option =
    options.findLast((candidate) => candidate.currency === currency) ??
    options.findLast((candidate) => candidate.currency === undefined);
  return option?.direction;
}

export function findStatedDirection(column: RateColumn, options: DirectionOption[]) {
  return findOptionDirection(column, options) ?? readDirection(column.header, column);
}

/** Throws for a header such as "100 JPY" or, with the base USD, "ZAR per EUR": no direction fits. */
export function assertPlainRate({ header, title, currency, base }: RateColumn): void {
  const otherCurrency = header
    .match(/(?<![A-Z])[A-Z]{3}(?![A-Z])/g)
    ?.find((code) => isCurrencyCode(code) && code !== currency && code !== base);
  const conflict =
    otherCurrency ??
    /(?<!\d)10{1,4}(?!\d)/.exec(header)?.[0] ??
    /\bcents\b/i.exec(`${header} ${title}`)?.[0];
  if (!conflict) return;
  throw new ImportError(
    `The file names ${conflict}, but "${header}" would be read as the rate between ` +
      `1 ${currency} and 1 ${base}. Check --base, or convert the column and rename it.`,
  );
}

/**
 * Returns `undefined` if the direction is in doubt. `storedDirection` is the one that agrees with
 * the stored rates, if just one does.
 */
export function chooseDirection(
  column: RateColumn,
  options: DirectionOption[],
  storedDirection?: Direction,
): Direction | undefined {
  const { header, title, currency, isMapped } = column;
  const optionDirection = findOptionDirection(column, options);
  if (optionDirection) return optionDirection;

  const headerDirection = readDirection(header, column);
  if (isMapped) return headerDirection ?? storedDirection;

  const isCurrencyPair = header.includes('/') && header.toUpperCase().includes(currency);
  const isTitleInDoubt = findDenominator(title) && readDirection(title, column) !== 'per-base';
  if (!headerDirection && (isCurrencyPair || isTitleInDoubt)) return storedDirection;

  const direction = headerDirection ?? 'per-base';
  return (storedDirection ?? direction) === direction ? direction : undefined;
}
