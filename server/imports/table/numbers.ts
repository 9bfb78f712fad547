import type { AcceptedRange } from '@troyline/domain/acceptedRanges';
import { Decimal, type DecimalString } from '@troyline/domain/decimal';
import { formatNumber } from '@troyline/domain/format';
import { CellError } from '../errors';
import type { Quantity } from './fields';
import type { Notation, Readings } from './notation';
import { getCellText, type Cell } from './sheet';
import { isUnitWord, matchUnit, splitWords } from './units';

export const DECIMAL_MARKS = ['point', 'comma'] as const;
export type DecimalMark = (typeof DECIMAL_MARKS)[number];

export interface NumberFormat {
  decimalMark: Notation<DecimalMark>;
  isCommaSeparated: boolean;
}

const NUMBER_WITH_UNIT = /^([^\d.,+\-<>~(]*)([+-]?[\d.,][\d.,'’ ]*(?:e[+-]?\d{1,3})?)([^\d+?-]*)$/i;
const UNIT_TEXT = /^[\p{L}\p{Sc}%/ ]*$/u;

/** Each captures the sign, the integer part with its thousands marks, the decimals and exponent. */
const NUMBER_PATTERNS: Record<DecimalMark, RegExp> = {
  point: /^([+-]?)(\d*|[1-9]\d{0,2}(?:[,'’ ]\d{3})+)(?:\.(\d+))?(e[+-]?\d+)?$/i,
  comma: /^([+-]?)(\d*|[1-9]\d{0,2}(?:[.'’ ]\d{3})+)(?:,(\d+))?(e[+-]?\d+)?$/i,
};

function readDigits(digits: string, decimalMark: DecimalMark): string | null {
  const match = NUMBER_PATTERNS[decimalMark].exec(digits);
  if (!match) return null;
  const [, sign, integerPart = '', decimals, exponent = ''] = match;
  return `${sign}${integerPart.replace(/\D/g, '')}${decimals ? `.${decimals}` : ''}${exponent}`;
}

/** Splits a cell such as `$1,200` or `1,2 kg` into its possible values and its unit. */
export function splitNumber(cell: Cell): { readings: Readings<DecimalMark>; unit: string } {
  if (typeof cell !== 'string' && cell.type === 'number') {
    return { readings: { point: cell.value, comma: cell.value }, unit: cell.unit };
  }
  const text = getCellText(cell);
  if (/^\d+$/.test(text)) return { readings: { point: text, comma: text }, unit: '' };

  const [, prefix = '', digits, suffix = ''] =
    NUMBER_WITH_UNIT.exec(text.normalize('NFKC').replace('−', '-')) ?? [];
  const unit = `${prefix} ${suffix}`.trim();
  if (!digits || !UNIT_TEXT.test(unit)) return { readings: { point: null, comma: null }, unit: '' };
  return {
    readings: {
      point: readDigits(digits.trim(), 'point'),
      comma: readDigits(digits.trim(), 'comma'),
    },
    unit,
  };
}

/** Combines a unit written in a row with the factor of the unit in the header, if there is one. */
export function resolveUnitFactor(
  unitText: string,
  quantity: Quantity,
  headerFactor?: DecimalString,
): DecimalString | undefined {
  if (unitText === '') return headerFactor;
  const unit = matchUnit(splitWords(unitText), quantity.units);
  if (unit.type === 'absent') return headerFactor;
  if (unit.type === 'unknown') throw new CellError(unit.reason);
  if (headerFactor !== undefined && headerFactor !== unit.factor) {
    throw new CellError('differs from the unit in the header');
  }
  return unit.factor;
}

/**
 * Without other evidence, `1.125` and `1,125` are decimals only where 1125 is out of range.
 * A comma-separated file never defaults to decimal commas.
 */
function findDefaultMark(
  { point, comma }: Readings<DecimalMark>,
  quantity: Quantity,
  factor: DecimalString,
  format: NumberFormat,
): DecimalMark | undefined {
  if (point === null || comma === null || point === comma) return undefined;
  const exceedsMax = (reading: string) => Decimal.mul(reading, factor).greaterThan(quantity.max);
  if (comma.includes('.'))
    return !format.isCommaSeparated && exceedsMax(point) ? 'comma' : undefined;
  if (format.isCommaSeparated && quantity.hasFineDecimals) return 'point';
  return exceedsMax(comma) ? 'point' : undefined;
}

export function describeOutOfRange({ min, max }: AcceptedRange): string {
  return `outside the range ${formatNumber(min)} to ${formatNumber(max)}; check the unit`;
}

/** Returns the cell's value in the stored unit. */
export function parseQuantity(
  cell: Cell,
  quantity: Quantity,
  headerFactor: DecimalString | undefined,
  format: NumberFormat,
): DecimalString {
  if (getCellText(cell) === '') throw new CellError('is blank, and a blank is not read as 0');
  const { readings, unit } = splitNumber(cell);
  if (unit !== '' && !splitWords(unit).some(isUnitWord)) throw new CellError('is not a number');

  const factor = resolveUnitFactor(unit, quantity, headerFactor) ?? '1';
  const defaultMark = findDefaultMark(readings, quantity, factor, format);
  const reading = format.decimalMark.chooseReading(readings, defaultMark);
  if (reading === null) throw new CellError('is not a number');

  const { min, max, decimals, storedUnit } = quantity;
  const value = Decimal.mul(reading, factor).toDecimalPlaces(decimals, Decimal.ROUND_HALF_UP);
  if (value.lessThan(min) || value.greaterThan(max)) {
    throw new CellError(
      `reads as ${value.toString()} ${storedUnit}, ${describeOutOfRange(quantity)}`,
    );
  }
  return value.toFixed();
}
