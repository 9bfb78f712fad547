import { ImportError } from '../errors';
import { findForeignCurrency, mentionsUsd } from './currencies';
import type { Columns } from './fields';
import { getCellText, type SheetRow } from './sheet';
import { FRACTION_UNITS, isOtherUnit, isUnitWord, splitWords } from './units';

/** Free text that can state the unit of a whole table: its title, or a footnote. */
export interface Caption {
  /** The subject of an error message, such as "The title". */
  location: string;
  text: string;
}

/** Distinguishes "Weights in lb" from an identifier, such as the code "GR 86" or the region "LB". */
const FOOTNOTE_MARKER =
  /^\*[^*]|:|\p{L}\/\p{L}|\b(in|per|against|base|currency|(unit|price|rate|cost|weight|assay|content|value)s?)\b/iu;

/** A word with its denominators, so that `g per kg` is neither grams nor kilograms. */
const PHRASE = /(in )?\S+( per (troy |metric )?\S+)*/g;

/** The words of each unit in `text`. A single character counts only after "in", "(" or ":". */
function listUnits(text: string): string[][] {
  const phrases = splitWords(text.replace(/[([:]/g, ' in ')).join(' ').match(PHRASE) ?? [];
  return phrases
    .filter((phrase) => phrase.length > 1)
    .map((phrase) => phrase.split(' ').filter(isUnitWord));
}

/** Reads a row without a number or a date, omitting identifiers and repeated headers. */
export function readFootnote(
  { line, cells }: SheetRow,
  headers: string[],
  columns: Columns,
): Caption {
  const numericIndexes = [...columns]
    .filter(([{ quantity, isDate }]) => quantity ?? isDate)
    .map(([, { index }]) => index);
  const texts = cells
    .map((cell) => getCellText(cell))
    .filter(
      (text, index) =>
        text !== headers[index] && (numericIndexes.includes(index) || FOOTNOTE_MARKER.test(text)),
    );
  return { location: `The footnote on line ${line}`, text: texts.filter(Boolean).join(' ') };
}

/**
 * A caption such as "Prices in EUR per gram" gives the unit of columns whose headers name none.
 * Free text is not a safe basis for a conversion, so the error asks for the unit in the header.
 */
export function checkCaption({ location, text }: Caption, columns: Columns): void {
  const currency = findForeignCurrency(text);
  const captionUnits = listUnits(text);

  for (const [{ quantity }, { header, factor }] of columns) {
    // A percentage that is read as a fraction is out of range, so a "%" cannot cause a wrong value.
    if (!quantity || quantity.units === FRACTION_UNITS) continue;
    if (currency && quantity.units.isUsd && !mentionsUsd(header)) {
      throw new ImportError(
        `${location} names the currency ${currency}, but "${header}" must be in USD. ` +
          `If it is, rename it "${header} USD".`,
      );
    }
    const otherUnit = captionUnits.find((words) => isOtherUnit(words, quantity.units));
    if (otherUnit && factor === undefined) {
      throw new ImportError(
        `${location} names the unit "${otherUnit.join('/')}", but "${header}" names none. ` +
          `Put its unit in the header: ${quantity.units.description}.`,
      );
    }
  }
}
