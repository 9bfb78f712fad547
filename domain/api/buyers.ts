import { z } from 'zod';
import type { Endpoint } from './endpoint';
import { idParamsSchema, regionCodeSchema } from './fields';

function createDegreesSchema(limit: number) {
  const message = `must be a number from -${limit} to ${limit}`;
  return z
    .union([z.number(), z.string().trim().min(1, message).transform(Number)], message)
    .pipe(z.number(message).min(-limit).max(limit));
}

export const latitudeSchema = createDegreesSchema(90);
export const longitudeSchema = createDegreesSchema(180);

export const buyerSchema = z.object({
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

const buyerSummarySchema = buyerSchema
  .pick({ id: true, companyName: true, discountPct: true, lat: true, lng: true })
  .extend({ distanceKm: z.number().nullable() });

export type Buyer = z.infer<typeof buyerSchema>;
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
