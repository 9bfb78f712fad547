import { ImportError } from '../errors';
import { findForeignCurrency, mentionsUsd } from './currencies';
import type { Columns } from './fields';
import { isOtherUnit, isUnitWord, splitWords } from './units';

/** A word with its denominators, so that `g per kg` is neither grams nor kilograms. */
const PHRASE = /(in )?\S+( per (troy |metric )?\S+)*/g;

/** The words of each unit in `title`. A single character counts only after "in", "(" or ":". */
function listUnits(title: string): string[][] {
  const phrases = splitWords(title.replace(/[([:]/g, ' in ')).join(' ').match(PHRASE) ?? [];
  return phrases
    .filter((phrase) => phrase.length > 1)
    .map((phrase) => phrase.split(' ').filter(isUnitWord));
}

/**
 * A title such as "Prices in EUR per gram" gives the unit of columns whose headers name none.
 * Free text is not a safe basis for a conversion, so the error asks for the unit in the header.
 */
export function checkTitle(title: string, columns: Columns): void {
  const currency = findForeignCurrency(title);
  const titleUnits = listUnits(title);

  for (const [{ quantity }, { header, factor }] of columns) {
    if (!quantity) continue;
    if (currency && quantity.units.isUsd && !mentionsUsd(header)) {
      throw new ImportError(
        `The title names the currency ${currency}, but "${header}" must be in USD. ` +
          `If it is, rename it "${header} USD".`,
      );
    }
    const otherUnit = titleUnits.find((words) => isOtherUnit(words, quantity.units));
    if (otherUnit && factor === undefined) {
      throw new ImportError(
        `The title names the unit "${otherUnit.join('/')}", but "${header}" names none. ` +
          `Put its unit in the header: ${quantity.units.description}.`,
      );
    }
  }
}
