import { Decimal, type DecimalString } from '@troyline/domain/decimal';
import { formatNumber } from '@troyline/domain/format';
import {
  formatNumberInput,
  listNumberReadings,
  type Magnitude,
} from '@troyline/domain/numberInput';

export interface Unit {
  symbol: string;
  /** Converts to the unit of the value formula. */
  factor: DecimalString;
  magnitude: Magnitude;
  /** A prefill is displayed rounded down to this, as amounts are. The formula gets all of it. */
  prefillDecimals?: number;
}

/** `max` and `prefill` are in the unit of the value formula. */
export interface FieldDefinition {
  label: string;
  unit: Unit;
  max: DecimalString;
  prefill: DecimalString | undefined;
  /** Returns the error of a number, in `unit`, that is within range but cannot be meant. */
  findError?: (reading: Decimal) => string | undefined;
}

export interface NumberField extends Pick<FieldDefinition, 'label' | 'unit'> {
  text: string;
  /** In the unit of the value formula; `null` if the field is empty or has an error. */
  value: DecimalString | null;
  /** In `unit`; set only if `text` can be read in two ways. */
  chosenReading?: DecimalString;
  /** Completes a sentence that starts with `label`. */
  error?: string;
  /** Whether the user made it differ from its prefill. */
  isOverridden: boolean;
}

/** Keeps a converted limit round: 220,000 lb. */
const LIMIT_SIGNIFICANT_DIGITS = 3;

/** Drops the error of a `factor` that is a rounded inverse, which would show 70 as 69.99. */
const PREFILL_SIGNIFICANT_DIGITS = 18;

function formatQuantity(value: DecimalString, symbol: string): string {
  return formatNumber(value) + (symbol === '%' ? symbol : ` ${symbol}`);
}

function convertPrefill(prefill: DecimalString, { factor, prefillDecimals }: Unit): DecimalString {
  return Decimal.div(prefill, factor)
    .toSignificantDigits(PREFILL_SIGNIFICANT_DIGITS)
    .toDecimalPlaces(prefillDecimals ?? PREFILL_SIGNIFICANT_DIGITS, Decimal.ROUND_DOWN)
    .toFixed();
}

/** `text` is what the user typed, and is read in the present unit; without it the prefill shows. */
export function readNumberField(
  { label, unit, max, prefill, findError }: FieldDefinition,
  text: string | undefined,
): NumberField {
  const displayedPrefill = prefill && convertPrefill(prefill, unit);
  if (text === undefined) {
    const prefillText = displayedPrefill ? formatNumberInput(displayedPrefill, unit.magnitude) : '';
    return { label, unit, text: prefillText, value: prefill ?? null, isOverridden: false };
  }

  const field = { label, unit, text, value: null, isOverridden: true };
  if (text.trim() === '') return { ...field, isOverridden: prefill !== undefined };

  const readings = listNumberReadings(text, unit.magnitude);
  if (readings.length === 0) return { ...field, error: 'must be a number' };

  const limit = Decimal.div(max, unit.factor).toSignificantDigits(LIMIT_SIGNIFICANT_DIGITS);
  const reading = readings.find((candidate) => limit.gte(candidate));
  if (reading === undefined) {
    return { ...field, error: `must be at most ${formatQuantity(limit.toFixed(), unit.symbol)}` };
  }
  const error = findError?.(new Decimal(reading));
  if (error) return { ...field, error };

  const isPrefill = prefill !== undefined && reading === displayedPrefill;
  return {
    ...field,
    value: isPrefill ? prefill : Decimal.mul(reading, unit.factor).toFixed(),
    chosenReading: readings.length > 1 ? reading : undefined,
    isOverridden: !isPrefill,
  };
}
