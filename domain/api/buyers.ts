import { z } from 'zod';
import { MAX_DISCOUNT_PCT, MIN_DISCOUNT_PCT } from '../catalogValue';
import { SUBSCRIPTION_STATUSES } from '../subscription';
import { phoneSchema } from './accounts';
import { SIGNED_IN_ONLY, type Endpoint } from './endpoint';
import {
  createDecimalSchema,
  createRequiredTextSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  regionCodeSchema,
} from './fields';

function createDegreesSchema(limit: number) {
  const message = `must be a number from -${limit} to ${limit}`;
  return z
    .union([z.number(), z.string().trim().min(1, message).transform(Number)], message)
    .pipe(z.number(message).min(-limit).max(limit));
}

const latitudeSchema = createDegreesSchema(90);
const longitudeSchema = createDegreesSchema(180);

/** People type `example.com`; an address without a scheme is read as https. */
const websiteSchema = createTextSchema(200)
  .transform((text) => (/^[a-z][a-z0-9+-]*:/i.test(text) ? text : `https://${text}`))
  .pipe(z.httpUrl('must be an http or https address, like https://example.com'));

export const buyerProfileInputSchema = z.object({
  companyName: createRequiredTextSchema(80),
  regionCode: regionCodeSchema,
  address: createRequiredTextSchema(200),
  lat: latitudeSchema,
  lng: longitudeSchema,
  phone: phoneSchema,
  website: websiteSchema.nullable().default(null),
  discountPct: createDecimalSchema({ min: MIN_DISCOUNT_PCT, max: MAX_DISCOUNT_PCT, decimals: 4 }),
  description: createTextSchema(1000).default(''),
  logoId: idSchema.nullable().default(null),
});

const buyerSchema = z.object({
  id: z.string(),
  companyName: z.string(),
  regionCode: z.string(),
  address: z.string(),
  lat: z.number(),
  lng: z.number(),
  phone: z.string(),
  website: z.string().nullable(),
  discountPct: z.string(),
  description: z.string(),
  logoId: z.string().nullable(),
  pageSlug: z.string(),
  pageUrl: z.string(),
});

const buyerProfileSchema = buyerSchema.extend({
  subscriptionStatus: z.enum(SUBSCRIPTION_STATUSES),
  subscriptionExpiresAt: z.string().nullable(),
  subscriptionListedUntil: z.string().nullable(),
});

const buyerSummarySchema = buyerSchema
  .pick({ id: true, companyName: true, discountPct: true, lat: true, lng: true })
  .extend({ distanceKm: z.number().nullable() });

export type Buyer = z.infer<typeof buyerSchema>;
export type BuyerProfile = z.infer<typeof buyerProfileSchema>;
export type BuyerProfileInput = z.output<typeof buyerProfileInputSchema>;
export type BuyerSummary = z.infer<typeof buyerSummarySchema>;

export const listBuyersEndpoint = {
  method: 'GET',
  url: '/buyers',
  schema: {
    summary: 'Active and grace buyers in a region, by distance from lat and lng, or else by name',
    querystring: z
      .object({
        region: regionCodeSchema.optional(),
        lat: latitudeSchema.optional(),
        lng: longitudeSchema.optional(),
        limit: z.coerce.number<number>('must be a positive integer').int().positive().optional(),
      })
      .refine(
        ({ lat, lng }) => (lat === undefined) === (lng === undefined),
        'must have both lat and lng, or neither',
      ),
    response: { 200: z.object({ items: z.array(buyerSummarySchema) }) },
  },
} satisfies Endpoint;

export const getBuyerEndpoint = {
  method: 'GET',
  url: '/buyers/:id',
  schema: {
    summary: 'An active or grace buyer',
    params: idParamsSchema,
    response: { 200: buyerSchema },
  },
} satisfies Endpoint;

export const getBuyerProfileEndpoint = {
  method: 'GET',
  url: '/me/buyer-profile',
  schema: {
    summary: "The user's buyer profile, or 404",
    security: SIGNED_IN_ONLY,
    response: { 200: buyerProfileSchema },
  },
} satisfies Endpoint;

export const putBuyerProfileEndpoint = {
  method: 'PUT',
  url: '/me/buyer-profile',
  schema: {
    summary: "Create or replace the user's buyer profile; the subscription is not affected",
    security: SIGNED_IN_ONLY,
    body: buyerProfileInputSchema,
    response: { 200: buyerProfileSchema },
  },
} satisfies Endpoint;
