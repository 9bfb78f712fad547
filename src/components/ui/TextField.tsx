import type { DecimalString } from '@troyline/domain/decimal';
import { formatNumber } from '@troyline/domain/format';
import { listNumberReadings, type Magnitude } from '@troyline/domain/numberInput';
import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

export interface TextFieldProps extends FieldProps, InputProps {
  /** Makes this a number field, which shows its unit, and how it read an ambiguous number. */
  number?: { unit: string; magnitude: Magnitude };
}

/** Thousands are set off by a space, which no reader takes for a decimal mark. */
export function describeReading(reading: DecimalString, unit: string): string {
  return `Read as ${formatNumber(reading).replaceAll(',', '\u00a0')} ${unit}`;
}

export function TextField({ label, tag, hint, error, number, ...props }: TextFieldProps) {
  const [reading, otherReading] = number
    ? listNumberReadings(props.value ?? '', number.magnitude)
    : [];
  const readingHint = number && reading && otherReading && describeReading(reading, number.unit);
  return (
    <Field label={label} tag={tag} error={error} hint={hint ?? readingHint}>
      <Input
        aria-label={number ? `${label}, ${number.unit}` : label}
        inputMode={number && 'decimal'}
        trailing={number && <Text color="muted">{number.unit}</Text>}
        isInvalid={error !== undefined}
        {...props}
      />
    </Field>
  );
}
