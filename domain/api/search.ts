import { z } from 'zod';
import { MAX_KEY_LENGTH, MIN_KEY_LENGTH, isSearchable, toQueryKey } from '../search/keys';
import { MATCH_KINDS } from '../search/matchCode';
import { catalystRecordSchema, catalystSummarySchema } from './catalog';
import { narrowResponse, type Endpoint } from './endpoint';
import { pageSchema, valuesQuerySchema } from './fields';

export const SEARCH_MODES = ['code', 'model'] as const;
export const SEARCH_PAGE_SIZE = 20;

const TOO_LONG_MESSAGE = `must have at most ${MAX_KEY_LENGTH} letters or digits`;

export const searchTextSchema = z
  .string()
  .max(4 * MAX_KEY_LENGTH, { error: TOO_LONG_MESSAGE, abort: true })
  .refine(isSearchable, `must have at least ${MIN_KEY_LENGTH} letters or digits`)
  .refine((text) => toQueryKey(text).length <= MAX_KEY_LENGTH, TOO_LONG_MESSAGE);

const searchModeSchema = z.enum(SEARCH_MODES, 'must be code or model');

const matchSchema = z.object({
  /** `null` in car-model mode. */
  match: z.enum(MATCH_KINDS).nullable(),
  matchedAlias: z.string().nullable(),
});

const searchResultSchema = catalystRecordSchema.extend(matchSchema.shape);

const recordPageSchema = z.object({
  items: z.array(searchResultSchema),
  nextPage: z.number().nullable(),
  /** The mode that found `items`. Only with `fallback` can it differ from the requested one. */
  mode: searchModeSchema,
  /** A trailing year or generation that was left out, because nothing matches it. */
  omittedText: z.string().nullable(),
});

const valuedPageSchema = recordPageSchema.extend({
  items: z.array(catalystSummarySchema.extend(matchSchema.shape)),
});

export const searchCatalystsEndpoint = {
  method: 'GET',
  url: '/catalysts',
  schema: {
    summary: 'Search by code, serial number or car model',
    querystring: valuesQuerySchema.extend({
      q: searchTextSchema,
      mode: searchModeSchema.default('code'),
      fallback: z
        .stringbool({ truthy: ['true'], falsy: ['false'], error: 'must be true or false' })
        .optional()
        .describe('Whether to search in the other mode if only that one has a direct match'),
      page: pageSchema,
    }),
    response: { 200: z.union([valuedPageSchema, recordPageSchema]) },
  },
} satisfies Endpoint;

export const searchRecordsEndpoint = narrowResponse(searchCatalystsEndpoint, recordPageSchema);

export type SearchMode = (typeof SEARCH_MODES)[number];
export type SearchMatch = z.infer<typeof matchSchema>;
export type SearchResult = z.infer<typeof searchResultSchema>;

export interface SearchRequest {
  q: string;
  mode: SearchMode;
  fallback?: boolean;
}

export interface SearchOutcome<Item> {
  items: Item[];
  mode: SearchMode;
  omittedText: string | null;
}
