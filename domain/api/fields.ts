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

/** Accepted by every route that returns amounts. */
export const pricingQuerySchema = z.object({
  region: z
    .string()
    .refine(
      (region) => region === DEFAULT_REGION || isRegionCode(region),
      `must be an ISO 3166 country code, such as ZA, or "${DEFAULT_REGION}"`,
    )
    .optional(),
  currency: currencyCodeSchema.optional(),
});

export type PricingQuery = z.infer<typeof pricingQuerySchema>;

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
