import partition from 'lodash/partition.js';
import sum from 'lodash/sum.js';
import { ImportError } from '../errors';
import { findForeignCurrency } from './currencies';
import type { Columns } from './fields';
import { getColumnName, IGNORED_FIELD_NAME } from './matchColumns';
import { createMultiplierError, isMultiplier } from './multipliers';
import { getCellText, type Cell } from './sheet';
import { isOtherUnit, isUnitWord, RATE_UNITS, splitWords } from './units';

/** A column with more distinct texts is not one of units. The limit bounds time and memory. */
const MAX_DISTINCT_TEXTS = 200;

/** Two letters with no digit between them: `MG` and `B.M.W.`, but not `2024-09-27T10:00Z`. */
const WORD = /\p{L}[^\p{L}\d]*\p{L}/u;

function isUnitText(text: string): boolean {
  const words = splitWords(text.replace(findForeignCurrency(text) ?? '', ''));
  return words.every((word) => word === 'per' || isUnitWord(word));
}

function countCells(textCounts: Map<string, number>, texts: string[]): number {
  return sum(texts.map((text) => textCounts.get(text)));
}

/** Samples the columns that no field reads, to find those that would change the result if one did. */
export class IgnoredColumns {
  private readonly textCountsByIndex = new Map<number, Map<string, number>>();
  private readonly usedIndexes: Set<number>;

  constructor(
    private readonly headers: string[],
    private readonly columns: Columns,
  ) {
    this.usedIndexes = new Set([...columns.values()].map(({ index }) => index));
  }

  observeRow(cells: Cell[]): void {
    for (const [index, cell] of cells.entries()) {
      if (cell === '' || this.usedIndexes.has(index)) continue;
      const textCounts = this.textCountsByIndex.get(index) ?? new Map<string, number>();
      if (textCounts.size > MAX_DISTINCT_TEXTS) continue;
      const text = getCellText(cell);
      if (text !== '') textCounts.set(text, (textCounts.get(text) ?? 0) + 1);
      this.textCountsByIndex.set(index, textCounts);
    }
  }

  listHeaders(): string[] {
    return this.headers.filter((header, index) => header && !this.usedIndexes.has(index));
  }

  /** The names of the columns that hold words, as opposed to numbers or dates. */
  listTextColumns(): string[] {
    return [...this.textCountsByIndex]
      .filter(([, textCounts]) => [...textCounts.keys()].some((text) => WORD.test(text)))
      .map(([index]) => getColumnName(this.headers, index));
  }

  assertNoConflictingUnit(): void {
    for (const [index, textCounts] of this.textCountsByIndex) {
      const [unitTexts, otherTexts] = partition([...textCounts.keys()], isUnitText);
      // A grade "G" among other grades is not grams.
      if (countCells(textCounts, unitTexts) < countCells(textCounts, otherTexts)) continue;

      const unit = unitTexts.find((text) => this.isConflictingUnit(text));
      if (unit === undefined) continue;
      const name = this.headers[index] ? `"${this.headers[index]}"` : index + 1;
      throw new ImportError(
        `Column ${name} holds the unit or currency "${unit}", which would be ignored. ` +
          'Put it in the header of the figures that it applies to, and delete the column.',
      );
    }
  }

  assertNoMultiplier(): void {
    for (const [index, textCounts] of this.textCountsByIndex) {
      const [multipliers, otherTexts] = partition([...textCounts.keys()], isMultiplier);
      const [multiplier] = multipliers;
      // A 100 among row numbers or daily lows is not a multiplier.
      const otherNumbers = otherTexts.filter((text) => /[2-9]/.test(text));
      if (!multiplier || countCells(textCounts, multipliers) < countCells(textCounts, otherNumbers))
        continue;

      const name = getColumnName(this.headers, index);
      const remedy = `add --column "${IGNORED_FIELD_NAME}=${name}"`;
      throw createMultiplierError(`Column "${name}"`, multiplier, remedy);
    }
  }

  private isConflictingUnit(text: string): boolean {
    return [...this.columns].some(([{ quantity }, { factor }]) => {
      if (!quantity) return false;
      const isMoney = quantity.units.isUsd || quantity.units === RATE_UNITS;
      if (isMoney && findForeignCurrency(text)) return true;
      return isOtherUnit(splitWords(text), quantity.units, factor);
    });
  }
}
