import { z } from 'zod';
import { narrowResponse, type Endpoint } from './endpoint';
import { createNotFoundError, type ApiError } from './errors';
import {
  createListSchema,
  dailyValuesSchema,
  idParamsSchema,
  idSchema,
  valuesQuerySchema,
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

/** When a catalyst's weight or content last changed, and the last value published before that. */
export const revisionSchema = z.object({
  revisedAt: z.string(),
  lastPublished: z.object({ day: z.string(), netUsd: z.string() }).nullable(),
});

/** A catalyst without amounts. Of two records with one id, the later `updatedAt` is the newer. */
export const catalystRecordSchema = catalystSchema.extend({
  revision: revisionSchema.nullable(),
  isWithdrawn: z.boolean(),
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
export type Revision = z.infer<typeof revisionSchema>;
export type CatalystRecord = z.infer<typeof catalystRecordSchema>;
export type CatalystSummary = z.infer<typeof catalystSummarySchema>;
export type CatalystDetail = z.infer<typeof catalystDetailSchema>;

export function createCatalystNotFoundError(): ApiError {
  return createNotFoundError('This catalyst is no longer in the catalog.');
}

const recordListSchema = z.object({ items: z.array(catalystRecordSchema) });

export const getCatalystEndpoint = {
  method: 'GET',
  url: '/catalysts/:id',
  schema: {
    summary: 'A catalyst, its value, and the inputs of its calculation table',
    params: idParamsSchema,
    querystring: valuesQuerySchema,
    response: { 200: z.union([catalystDetailSchema, catalystRecordSchema]) },
  },
} satisfies Endpoint;

export const getCatalystSummariesEndpoint = {
  method: 'GET',
  url: '/catalyst-summaries',
  schema: {
    summary: 'Several catalysts; unknown ids are omitted, and withdrawn ones unless values=false',
    querystring: valuesQuerySchema.extend({
      ids: createListSchema(idSchema, MAX_WATCHED_CATALYSTS),
    }),
    response: {
      200: z.union([z.object({ items: z.array(catalystSummarySchema) }), recordListSchema]),
    },
  },
} satisfies Endpoint;

export const getCatalystRecordsEndpoint = narrowResponse(
  getCatalystSummariesEndpoint,
  recordListSchema,
);
