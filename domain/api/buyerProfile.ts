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

/**
 * An http or https address whose host is a domain in any script, without a user name. It is not
 * parsed with `URL`, because Expo's implementation has no international domain names.
 */
const WEBSITE_PATTERN =
  /^https?:\/\/([\p{L}\p{N}][\p{L}\p{M}\p{N}-]*\.)+\p{L}[\p{L}\p{M}\p{N}-]+(:\d{1,5})?([/?#].*)?$/iu;

const websiteSchema = createTextSchema(200)
  .transform((text) => (text === '' ? null : addDefaultScheme(text)))
  .pipe(
    z.string().regex(WEBSITE_PATTERN, 'must be a web address, like www.example.com').nullable(),
  );

/** The fields that a buyer edits. */
export const buyerFieldsSchema = z.object({
  companyName: createRequiredTextSchema(80),
  regionCode: regionCodeSchema,
  address: createRequiredTextSchema(200),
  lat: latitudeSchema,
  lng: longitudeSchema,
  phone: phoneSchema,
  website: websiteSchema.nullable(),
  discountPct: createDecimalSchema({ min: MIN_DISCOUNT_PCT, max: MAX_DISCOUNT_PCT, decimals: 4 }),
  description: createTextSchema(1000),
  logoId: idSchema.nullable(),
});

const { website, description, logoId } = buyerFieldsSchema.shape;

const buyerProfileSchema = buyerSchema.extend({
  ownerId: z.string(),
  subscriptionStatus: z.enum(SUBSCRIPTION_STATUSES),
  subscriptionExpiresAt: z.string().nullable(),
  subscriptionListedUntil: z.string().nullable(),
});

export type BuyerProfile = z.infer<typeof buyerProfileSchema>;
export type BuyerProfileInput = z.output<typeof buyerFieldsSchema>;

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
    body: buyerFieldsSchema.extend({
      website: website.default(null),
      description: description.default(''),
      logoId: logoId.default(null),
    }),
    response: { 200: buyerProfileSchema },
  },
} satisfies Endpoint;

export const updateBuyerProfileEndpoint = {
  method: 'PATCH',
  url: '/me/buyer-profile',
  schema: {
    summary: "Change the given fields of the user's buyer profile, and keep the others",
    security: SIGNED_IN_ONLY,
    body: buyerFieldsSchema.partial(),
    response: { 200: buyerProfileSchema },
  },
} satisfies Endpoint;
