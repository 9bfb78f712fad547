import { ImportError } from '../errors';
import type { Columns } from './fields';
import { findForeignCurrency, matchUnit, POUND, splitWords } from './units';

/** Currency codes that are also English words. */
const ORDINARY_WORDS = /\b(all|top|try|cup|pen|mad|bob|ron)\b/gi;

/**
 * A title such as "Prices in EUR per gram" gives the unit of columns whose headers name none.
 * Prose is too loose to convert by, so the operator is asked to put the unit in the header.
 */
export function checkTitle(title: string, columns: Columns): void {
  const words = splitWords(title.replace(ORDINARY_WORDS, ''));
  const currency = words.map(findForeignCurrency).find(Boolean);
  const unitWords = words.filter(
    (word, index) => POUND.test(word) || words[index - 1] === 'in' || words[index - 1] === 'per',
  );

  for (const [{ quantity }, { header, factor }] of columns) {
    if (!quantity) continue;
    if (currency && quantity.units.isUsd && !/usd|\$/i.test(header)) {
      throw new ImportError(
        `The title names the currency ${currency}, but "${header}" must be in USD. ` +
          `If it is, rename it "${header} USD".`,
      );
    }
    const otherUnit = unitWords.find((word) => {
      const unit = matchUnit([word], quantity.units);
      return unit.type === 'known' && unit.factor !== '1';
    });
    if (otherUnit && factor === undefined) {
      throw new ImportError(
        `The title names the unit "${otherUnit}", but "${header}" names none. ` +
          `Put its unit in the header, such as "${header} (${otherUnit})".`,
      );
    }
  }
}
