import { z } from 'zod';
import { METALS } from '../metals';
import { NO_CONTENT, type Endpoint, type EndpointResponse } from './endpoint';
import {
  createListSchema,
  currencyCodeSchema,
  dailyValuesSchema,
  pricingQuerySchema,
} from './fields';

export const MAX_EXTRA_CURRENCIES = 20;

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

const priceColumnSchema = z.array(
  z
    .string()
    .regex(/^\d+(\.\d+)?$/)
    .nullable(),
);

/** Each column has one entry for each of `days`. The last of those is the server's day. */
const marketInputsSchema = z.object({
  region: z.string(),
  currency: z.string(),
  days: z.array(z.string()).min(1),
  usdPerOz: z.record(z.enum(METALS), priceColumnSchema),
  quotedAt: z.record(z.enum(METALS), z.string().nullable()),
  /** Units per USD, by currency. */
  rates: z.record(z.string(), priceColumnSchema),
  deductions: pricingInputsSchema.shape.deductions,
});

export const versionedMarketSchema = marketInputsSchema.extend({ version: z.string() });

export const getMarketEndpoint = {
  method: 'GET',
  url: '/market',
  schema: {
    summary: 'A year of closes and rates, and the deductions; 204 if knownVersion is current',
    querystring: pricingQuerySchema.extend({
      extraCurrencies: createListSchema(currencyCodeSchema, MAX_EXTRA_CURRENCIES).optional(),
      knownVersion: z.string().optional(),
    }),
    response: { 200: versionedMarketSchema, ...NO_CONTENT },
  },
} satisfies Endpoint;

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
export type MarketInputs = z.infer<typeof marketInputsSchema>;
export type LatestQuote = z.infer<typeof latestQuoteSchema>;
export type LatestQuotes = EndpointResponse<typeof getLatestQuotesEndpoint>;
