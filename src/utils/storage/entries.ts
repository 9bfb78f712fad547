/** What the phone stores apart from price lists, which `listStorage.ts` keeps for each user. */
import { sessionSchema } from '@troyline/domain/api/accounts';
import { catalystRecordSchema } from '@troyline/domain/api/catalog';
import { offerSchema } from '@troyline/domain/api/contactRequests';
import { currencyCodeSchema, regionCodeSchema } from '@troyline/domain/api/fields';
import { SEARCH_MODES } from '@troyline/domain/api/search';
import { PERIODS } from '@troyline/domain/trend';
import { z } from 'zod';
import { calculatorSettingsSchema } from '../calculator/settings';
import { selectionSchema } from '../chart/selection';
import { storedMarketSchema } from '../viewerMarket';
import { watchlistSchema } from '../watchlist/watches';
import { CACHE_KEY_PREFIX } from './deviceStorage';

const pricingSchema = z.object({ region: regionCodeSchema, currency: currencyCodeSchema });

const recentSearchSchema = z.object({
  q: z.string(),
  mode: z.enum(SEARCH_MODES),
  /** The first page that the server returned; absent if only the phone was searched. */
  resultIds: z.array(z.string()).optional(),
});

const catalystsSchema = z.array(catalystRecordSchema);

export const ENTRIES = {
  pricing: { key: 'pricing', schema: pricingSchema.nullable() },
  session: { key: 'session', schema: sessionSchema.nullable() },
  /** The refresh tokens of sessions that ended on the phone, but not yet on the server. */
  pendingSignOuts: { key: 'pending-sign-outs', schema: z.array(z.string()) },
  unconfirmedOffers: { key: 'unconfirmed-offers', schema: z.array(offerSchema) },
  recentSearches: { key: 'recent-searches', schema: z.array(recentSearchSchema) },
  watchlist: { key: 'watchlist', schema: watchlistSchema },
  period: { key: 'period', schema: z.literal(PERIODS) },
  chart: { key: 'chart', schema: selectionSchema },
  calculator: { key: 'calculator', schema: calculatorSettingsSchema },
  market: { key: 'market', schema: storedMarketSchema.nullable() },
  watchedCatalysts: { key: 'watched-catalysts', schema: catalystsSchema },
  viewedCatalysts: { key: `${CACHE_KEY_PREFIX}viewed-catalysts`, schema: catalystsSchema },
  searchedCatalysts: { key: `${CACHE_KEY_PREFIX}searched-catalysts`, schema: catalystsSchema },
};
