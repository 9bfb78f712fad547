import { ImportError } from '../errors';
import type { Columns } from './fields';

/** A power of ten that is the text's only number or follows "per", or one in words. */
const MULTIPLIER =
  /^\D*(10+|10*[,' ]000)([.,]0+)?\D*$|\bper (10+|10*[,.' ]000)\b|\b(hundred|thousand)/i;

export function hasExchangeRates(columns: Columns): boolean {
  return [...columns.keys()].some(({ quantity }) => quantity?.isExchangeRate);
}

export function isMultiplier(text: string): boolean {
  return MULTIPLIER.test(text);
}

/** `remedy` says what to do if `text`, found at `location`, is not a multiplier after all. */
export function createMultiplierError(location: string, text: string, remedy: string): ImportError {
  return new ImportError(
    `${location} holds "${text}", but every rate would be read as for 1 unit. If it is a number ` +
      `of units, convert those rates to 1 unit and delete it. If not, ${remedy}.`,
  );
}
