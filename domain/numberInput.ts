import { Decimal, type DecimalString } from './decimal';

/**
 * Decides what `1,200` and `1.200` mean: 1.2 for a `small` quantity (a weight or a percentage),
 * and 1200 for a `large` one (a content or a price).
 */
export type Magnitude = 'small' | 'large';

const MAX_INPUT_LENGTH = 24;

const ONE_AMBIGUOUS_MARK = /^[1-9]\d{0,2}[.,]\d{3}$/;
const UNGROUPED = /^(\d+[.,]?\d*|[.,]\d+)$/;
/** Groups: the integer part, its thousands mark, and the decimals after a different mark. */
const GROUPED = /^([1-9]\d{0,2}([.,\s'’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

/** Reads a non-negative number as people type it. Returns `null` for anything else. */
export function parseNumberInput(input: string, magnitude: Magnitude): DecimalString | null {
  const text = input.trim();
  if (text.length > MAX_INPUT_LENGTH) return null;

  const hasThousandsMark = magnitude === 'large' && ONE_AMBIGUOUS_MARK.test(text);
  if (UNGROUPED.test(text) && !hasThousandsMark) {
    return new Decimal(text.replace(',', '.')).toFixed();
  }
  const [, integerPart, , decimals = ''] = GROUPED.exec(text) ?? [];
  return integerPart
    ? new Decimal(`${integerPart.replace(/\D/g, '')}.${decimals}`).toFixed()
    : null;
}

/** Text for a prefilled field, which `parseNumberInput` reads back as `value`. */
export function formatNumberInput(value: DecimalString, magnitude: Magnitude): string {
  const text = new Decimal(value).toFixed();
  return magnitude === 'large' && ONE_AMBIGUOUS_MARK.test(text) ? `${text}0` : text;
}
