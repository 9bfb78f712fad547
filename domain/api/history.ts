import { z } from 'zod';
import { METALS } from '../metals';
import { RANGES } from '../ranges';
import { revisionSchema } from './catalog';
import type { Endpoint } from './endpoint';
import { createListSchema, dailyValuesSchema, idSchema, pricingQuerySchema } from './fields';

export const MAX_CHARTED_CATALYSTS = 3;

const RANGE_MESSAGE = `must be one of ${RANGES.join(', ')}`;

const datedValueSchema = z.object({ day: z.string(), value: z.string() });

const rangeSummarySchema = z.object({
  range: z.literal(RANGES),
  first: datedValueSchema,
  last: datedValueSchema,
  high: datedValueSchema,
  low: datedValueSchema,
  average: z.string().nullable(),
  quotedDays: z.number(),
  moved: z
    .object({
      Pt: z.string(),
      Pd: z.string(),
      Rh: z.string(),
      floor: z.string(),
      exchangeRate: z.string(),
    })
    .nullable(),
});

const historySeriesSchema = z.object({
  key: z.string(),
  kind: z.enum(['metal', 'catalyst', 'priceList']),
  label: z.string(),
  values: dailyValuesSchema,
  current: z.object({ value: z.string(), quotedAt: z.string().nullable() }).nullable(),
  summaries: z.array(rangeSummarySchema),
  revision: revisionSchema.nullable(),
});

export const getHistoryEndpoint = {
  method: 'GET',
  url: '/history',
  schema: {
    summary: 'Daily values of metals, catalysts and a price list; by default the three metals',
    querystring: pricingQuerySchema.extend({
      metal: createListSchema(z.enum(METALS, 'must be Pt, Pd or Rh'), METALS.length).optional(),
      catalystId: createListSchema(idSchema, MAX_CHARTED_CATALYSTS).optional(),
      priceListId: createListSchema(idSchema, 1).optional(),
      range: z.coerce
        .number<number>(RANGE_MESSAGE)
        .pipe(z.literal(RANGES, RANGE_MESSAGE))
        .default(30),
    }),
    response: {
      200: z.object({
        currency: z.string(),
        days: z.array(z.string()),
        series: z.array(historySeriesSchema),
        lastDayWithoutRate: z.string().nullable(),
      }),
    },
  },
} satisfies Endpoint;

export type HistorySeries = z.infer<typeof historySeriesSchema>;
