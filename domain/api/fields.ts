import { z } from 'zod';
import { Decimal, type DecimalString } from '../decimal';
import { DEFAULT_REGION, isCurrencyCode, isRegionCode } from '../regions';

/** Lower case, as PostgreSQL returns it, so that ids compare equal as strings. */
export const idSchema = z.guid('must be a UUID').toLowerCase();

export const idParamsSchema = z.object({ id: idSchema });

export const regionCodeSchema = z
  .string()
  .refine(isRegionCode, 'must be an ISO 3166 country code, such as ZA');

export const currencyCodeSchema = z
  .string()
  .refine(isCurrencyCode, 'must be an ISO 4217 currency code, such as ZAR');

export const regionOrDefaultSchema = z
  .string()
  .refine(
    (region) => region === DEFAULT_REGION || isRegionCode(region),
    `must be an ISO 3166 country code, such as ZA, or "${DEFAULT_REGION}"`,
  );

/** Accepted by every route that returns amounts. */
export const pricingQuerySchema = z.object({
  region: regionOrDefaultSchema.optional(),
  currency: currencyCodeSchema.optional(),
});

export type PricingQuery = z.infer<typeof pricingQuerySchema>;

/** Accepted by routes that can leave out their amounts, for a client that derives them itself. */
export const valuesQuerySchema = pricingQuerySchema.extend({
  values: z
    .enum(['true', 'false'], 'must be true or false')
    .default('true')
    .transform((text) => text === 'true'),
});

export const dailyValuesSchema = z.array(z.string().nullable());

/** A comma-separated query parameter. Repeated items count once. */
export function createListSchema<Item extends string>(
  itemSchema: z.ZodType<Item, string>,
  maxLength: number,
) {
  return z
    .string()
    .transform((text) => text.split(',').filter(Boolean))
    .pipe(z.array(itemSchema).max(maxLength, `must list at most ${maxLength} items`))
    .transform((items) => [...new Set(items)]);
}

/** A decimal request field, sent as a number or a string. */
export function createDecimalSchema(limits: {
  min: DecimalString;
  max: DecimalString;
  decimals: number;
}) {
  const { min, max, decimals } = limits;
  const message = `must be a number from ${min} to ${max} with at most ${decimals} decimals`;
  const isWithinLimits = (value: Decimal) =>
    value.gte(min) && value.lte(max) && value.decimalPlaces() <= decimals;
  return z
    .union([z.number(), z.string().regex(/^-?\d{1,20}(\.\d{1,20})?$/, message)], message)
    .transform((value) => new Decimal(value))
    .refine(isWithinLimits, message)
    .transform((value): DecimalString => value.toFixed());
}

/** Control characters other than tab and line breaks. PostgreSQL cannot store NUL. */
const CONTROL_CHARACTER = /[^\P{Cc}\t\r\n]/u;

export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .refine((text) => [...text].length <= maxLength, `must have at most ${maxLength} characters`)
    .refine((text) => !CONTROL_CHARACTER.test(text), 'must not contain control characters');
}

export function createRequiredTextSchema(maxLength: number) {
  return createTextSchema(maxLength).min(1, 'must not be empty');
}

export const MAX_QUANTITY = 9999;

export const quantitySchema = z
  .int(`must be a whole number from 1 to ${MAX_QUANTITY}`)
  .min(1)
  .max(MAX_QUANTITY);

export const timestampSchema = z.iso
  .datetime({ offset: true, error: 'must be an ISO 8601 date and time' })
  .refine((text) => text >= '1900' && text < '9999-12-31T', 'must be between 1900 and 9999')
  .transform((text) => new Date(text).toISOString());

export const MAX_PAGE = 500;

export const pageSchema = z.coerce
  .number<number>(`must be a whole number from 1 to ${MAX_PAGE}`)
  .int()
  .min(1)
  .max(MAX_PAGE)
  .default(1);
