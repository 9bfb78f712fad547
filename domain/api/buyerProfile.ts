import { z } from 'zod';
import { MAX_DISCOUNT_PCT, MIN_DISCOUNT_PCT } from '../catalogValue';
import { SUBSCRIPTION_STATUSES } from '../subscription';
import { buyerSchema, latitudeSchema, longitudeSchema } from './buyers';
import { SIGNED_IN_ONLY, type Endpoint } from './endpoint';
import {
  createDecimalSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  regionCodeSchema,
} from './fields';
import { phoneSchema } from './signIn';

/** People type `example.com`; an address without a scheme is read as https. */
function addDefaultScheme(address: string): string {
  return /^[a-z][a-z0-9+-]*:/i.test(address) ? address : `https://${address}`;
}

const websiteSchema = createTextSchema(200)
  .transform((text) => (text === '' ? null : addDefaultScheme(text)))
  .pipe(z.httpUrl('must be an http or https address, like https://example.com').nullable());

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

const buyerProfileSchema = buyerSchema.extend({
  ownerId: z.string(),
  subscriptionStatus: z.enum(SUBSCRIPTION_STATUSES),
  subscriptionExpiresAt: z.string().nullable(),
  subscriptionListedUntil: z.string().nullable(),
});

export type BuyerProfile = z.infer<typeof buyerProfileSchema>;
export type BuyerProfileInput = z.output<typeof buyerProfileInputSchema>;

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
