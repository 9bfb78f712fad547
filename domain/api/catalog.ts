import { z } from 'zod';
import type { Endpoint } from './endpoint';
import {
  createListSchema,
  dailyValuesSchema,
  idParamsSchema,
  idSchema,
  pricingQuerySchema,
} from './fields';
import { pricingInputsSchema } from './market';

const MONOLITH_TYPES = ['ceramic', 'metallic'] as const;
export const MAX_WATCHED_CATALYSTS = 50;

export const assaySchema = z.object({
  monolithWeightKg: z.string(),
  ptGpt: z.string(),
  pdGpt: z.string(),
  rhGpt: z.string(),
});

export const catalystSchema = z.object({
  id: z.string(),
  code: z.string(),
  serialAliases: z.array(z.string()),
  brand: z.string(),
  carModels: z.array(z.string()),
  manufacturer: z.string(),
  monolithType: z.enum(MONOLITH_TYPES).nullable(),
  bodyMetal: z.string(),
  ...assaySchema.shape,
  photoIds: z.array(z.string()),
  updatedAt: z.string(),
});

const catalogValueSchema = z.object({
  net: z.string(),
  offerLow: z.string(),
  offerHigh: z.string(),
  currency: z.string(),
  belowRecoveryCost: z.boolean(),
  quotedAt: z.string().nullable(),
});

/** What a row in a list shows. */
export const catalystSummarySchema = catalystSchema
  .pick({ id: true, code: true, brand: true, carModels: true, photoIds: true })
  .extend({
    ...assaySchema.shape,
    value: catalogValueSchema.nullable(),
    sparkline: dailyValuesSchema,
  });

export const catalystDetailSchema = z.object({
  ...catalystSchema.shape,
  ...catalystSummarySchema.shape,
  ...pricingInputsSchema.shape,
});

export type MonolithType = (typeof MONOLITH_TYPES)[number];
export type Catalyst = z.infer<typeof catalystSchema>;
export type CatalystSummary = z.infer<typeof catalystSummarySchema>;
export type CatalystDetail = z.infer<typeof catalystDetailSchema>;

export const getCatalystEndpoint = {
  method: 'GET',
  url: '/catalysts/:id',
  schema: {
    summary: 'A catalyst, its value, and the inputs of its calculation table',
    params: idParamsSchema,
    querystring: pricingQuerySchema,
    response: { 200: catalystDetailSchema },
  },
} satisfies Endpoint;

export const getCatalystSummariesEndpoint = {
  method: 'GET',
  url: '/catalyst-summaries',
  schema: {
    summary: 'Values and sparklines of several catalysts; unknown and removed ids are omitted',
    querystring: pricingQuerySchema.extend({
      ids: createListSchema(idSchema, MAX_WATCHED_CATALYSTS),
    }),
    response: { 200: z.object({ items: z.array(catalystSummarySchema) }) },
  },
} satisfies Endpoint;
