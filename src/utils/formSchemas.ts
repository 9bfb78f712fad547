import { quantitySchema } from '@troyline/domain/api/fields';
import { parseNumberInput, type Magnitude } from '@troyline/domain/numberInput';
import { z } from 'zod';

/**
 * Reads a field's text as a number, then applies the API's own rule for that number. Text that is
 * no number reaches `apiSchema` as an empty string, so that its error states that rule too.
 */
export function createNumberTextSchema<Output>(
  magnitude: Magnitude,
  apiSchema: z.ZodType<Output, string | number>,
) {
  return z
    .string()
    .transform((text): string | number => parseNumberInput(text, magnitude) ?? '')
    .pipe(apiSchema);
}

export const quantityTextSchema = z
  .string()
  .transform((text) => Number(parseNumberInput(text, 'large')))
  .pipe(quantitySchema);
