import { formatNumber } from '@troyline/domain/format';
import { parseNumberInput, type Magnitude } from '@troyline/domain/numberInput';
import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

export interface TextFieldProps extends FieldProps, InputProps {
  /** Makes this a number field, which shows its unit and what it read. */
  number?: { unit: string; magnitude: Magnitude };
}

/** Thousands are set off by a space, which no reader takes for a decimal mark. */
function describeReading({
  value = '',
  number,
}: Pick<TextFieldProps, 'value' | 'number'>): string | undefined {
  const reading = number && parseNumberInput(value, number.magnitude);
  if (!reading) return undefined;
  return `Read as ${formatNumber(reading).replaceAll(',', '\u00a0')} ${number.unit}`;
}

export function TextField({ label, tag, hint, error, number, ...props }: TextFieldProps) {
  return (
    <Field
      label={label}
      tag={tag}
      error={error}
      hint={hint ?? describeReading({ value: props.value, number })}
    >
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
