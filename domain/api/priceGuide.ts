import { z } from 'zod';
import { assaySchema } from './catalog';
import type { Endpoint, EndpointResponse } from './endpoint';
import { searchTextSchema } from './search';

const priceSchema = z.string().regex(/^\d{1,12}(\.\d{1,40})?$/, 'must be a number, such as 950.25');

/** What decides the order of catalysts by value. A metal without a quote is left out. */
const rankingPricesSchema = z.object({
  pt: priceSchema.optional().describe('USD paid for each troy ounce of platinum contained'),
  pd: priceSchema.optional().describe('The same for palladium'),
  rh: priceSchema.optional().describe('The same for rhodium'),
  costPerKg: priceSchema.describe('USD deducted for each kg of monolith'),
});

export const getPriceGuideEndpoint = {
  method: 'GET',
  url: '/price-guide',
  schema: {
    summary: 'The matches of a car-model search at the quartiles of value, at the given prices',
    querystring: rankingPricesSchema.extend({ q: searchTextSchema }),
    response: {
      200: z.object({
        /** `null` if there are too many matches to rank. */
        matchCount: z.number().nullable(),
        /** The lower, then the upper; `null` if too many or too few match, or one has no value. */
        quartiles: z.array(assaySchema).nullable(),
      }),
    },
  },
} satisfies Endpoint;

export type RankingPrices = z.infer<typeof rankingPricesSchema>;
export type PriceGuide = EndpointResponse<typeof getPriceGuideEndpoint>;
