import { Decimal, type DecimalString } from './decimal';
import { foldDigits } from './digits';

/**
 * Decides what `1,200` and `1.200` most likely mean: 1.2 for a `small` quantity, such as a weight,
 * and 1200 for a `large` one, such as a price. A `percent` is small, and may carry its sign.
 */
export type Magnitude = 'small' | 'large' | 'percent';

const MAX_INPUT_LENGTH = 24;

/** Turkish puts the sign first. */
const PERCENT_SIGN = /^[%٪％]\s*|\s*[%٪％]$/;

const ONE_AMBIGUOUS_MARK = /^[1-9]\d{0,2}[.,]\d{3}$/;
// U+066B and U+066C are the Arabic decimal and thousands marks, which are never ambiguous.
const UNGROUPED = /^(\d+[.,\u066b]?\d*|[.,\u066b]\d+)$/;
/** Groups: the integer part, its thousands mark, and the decimals after a different mark. */
const GROUPED = /^([1-9]\d{0,2}([.,\s'’\u066c])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,\u066b](\d*))?$/;

function parseUngrouped(text: string): DecimalString | null {
  return UNGROUPED.test(text) ? new Decimal(text.replace(/\D/, '.')).toFixed() : null;
}

function parseGrouped(text: string): DecimalString | null {
  const [, integerPart, , decimals = ''] = GROUPED.exec(text) ?? [];
  return integerPart
    ? new Decimal(`${integerPart.replace(/\D/g, '')}.${decimals}`).toFixed()
    : null;
}

/** The non-negative numbers that `input` can mean, likeliest first: none, one or two. */
export function listNumberReadings(input: string, magnitude: Magnitude): DecimalString[] {
  if (input.trim().length > MAX_INPUT_LENGTH) return [];
  const foldedInput = foldDigits(input.trim());
  const text = magnitude === 'percent' ? foldedInput.replace(PERCENT_SIGN, '') : foldedInput;

  const readings = [parseUngrouped(text), parseGrouped(text)].filter((value) => value !== null);
  return magnitude === 'large' ? readings.reverse() : readings;
}

/** Reads a non-negative number as people type it. Returns `null` for anything else. */
export function parseNumberInput(input: string, magnitude: Magnitude): DecimalString | null {
  return listNumberReadings(input, magnitude)[0] ?? null;
}

/** Text for a prefilled field, which `parseNumberInput` reads back as `value`. */
export function formatNumberInput(value: DecimalString, magnitude: Magnitude): string {
  const text = new Decimal(value).toFixed();
  return magnitude === 'large' && ONE_AMBIGUOUS_MARK.test(text) ? `${text}0` : text;
}
