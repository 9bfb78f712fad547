import { zodResolver } from '@hookform/resolvers/zod';
import { markdownPctSchema } from '@troyline/domain/api/priceLists';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { createNumberTextSchema, quantityTextSchema } from './formSchemas';

const markdownTextSchema = createNumberTextSchema('percent', markdownPctSchema);

/** Validates through the forms' resolver, which picks other messages than `safeParse` does. */
async function resolveField(schema, text) {
  const resolver = zodResolver(z.object({ field: schema }));
  const { values, errors } = await resolver({ field: text }, undefined, { fields: {} });
  return values.field ?? errors.field.message;
}

test.each(['10%', '10 %', '%10', '١٠٪', '１０％'])('the percentage "%s" is 10', async (text) => {
  expect(await resolveField(markdownTextSchema, text)).toBe('10');
});

test.each(['', 'abc', '%', '1%0', '-5', '51', '9'.repeat(22)])(
  'the percentage "%s" gets the rule of its field',
  async (text) => {
    expect(await resolveField(markdownTextSchema, text)).toMatch(/^must be a number from 0 to 50/);
  },
);

test.each(['', 'abc', '0', '2.5', '10%', '10000', '9'.repeat(22)])(
  'the quantity "%s" gets the rule of its field',
  async (text) => {
    expect(await resolveField(quantityTextSchema, text)).toBe(
      'must be a whole number from 1 to 9999',
    );
  },
);
