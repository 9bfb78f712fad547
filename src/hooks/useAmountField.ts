import { createDecimalSchema } from '@troyline/domain/api/fields';
import type { DecimalString } from '@troyline/domain/decimal';
import { useState } from 'react';
import { createNumberTextSchema } from '../utils/formSchemas';

const amountTextSchema = createNumberTextSchema(
  'large',
  createDecimalSchema({ min: '0.01', max: '999999999999', decimals: 2 }),
);

const INVALID_AMOUNT_MESSAGE = 'Type an amount above zero, such as 3500 or 3500.50.';

/** The state of a money field. `saveAmount` returns a message to refuse the amount. */
export function useAmountField(
  { amount, currency }: { amount?: DecimalString; currency: string },
  saveAmount: (amount: DecimalString) => string | undefined,
) {
  const [text, setText] = useState(amount ?? '');
  const [error, setError] = useState<string>();
  return {
    value: text,
    error,
    number: { unit: currency, magnitude: 'large' } as const,
    onChangeText: (nextText: string) => {
      setText(nextText);
      setError(undefined);
    },
    onSubmitEditing: () => {
      const parsed = amountTextSchema.safeParse(text);
      setError(parsed.success ? saveAmount(parsed.data) : INVALID_AMOUNT_MESSAGE);
    },
  };
}
