import { z } from 'zod';
import { METALS } from '../metals';
import type { Endpoint, EndpointResponse } from './endpoint';
import { dailyValuesSchema, pricingQuerySchema } from './fields';

const quoteSchema = z.object({ usdPerOz: z.string(), quotedAt: z.string() }).nullable();

/** With an assay, everything that the value formula needs, so the app can apply it offline. */
export const pricingInputsSchema = z.object({
  prices: z.object({
    currency: z.string(),
    perUsd: z.string(),
    quotes: z.object({ Pt: quoteSchema, Pd: quoteSchema, Rh: quoteSchema }),
  }),
  deductions: z.object({
    regionCode: z.string(),
    recoveryPt: z.string(),
    recoveryPd: z.string(),
    recoveryRh: z.string(),
    moisturePct: z.string(),
    recyclingCostPerKg: z.string(),
    logisticsPerUnit: z.string(),
  }),
});

const latestQuoteSchema = z.object({
  metal: z.enum(METALS),
  perOz: z.string(),
  quotedAt: z.string(),
  previousPerOz: z.string().nullable(),
  previousDay: z.string().nullable(),
  sparkline: dailyValuesSchema,
});

export const getLatestQuotesEndpoint = {
  method: 'GET',
  url: '/quotes/latest',
  schema: {
    summary: 'The latest price of each quoted metal, and the close before it',
    querystring: pricingQuerySchema,
    response: {
      200: pricingInputsSchema.extend({ currency: z.string(), quotes: z.array(latestQuoteSchema) }),
    },
  },
} satisfies Endpoint;

export type PricingInputs = z.infer<typeof pricingInputsSchema>;
export type LatestQuote = z.infer<typeof latestQuoteSchema>;
export type LatestQuotes = EndpointResponse<typeof getLatestQuotesEndpoint>;
